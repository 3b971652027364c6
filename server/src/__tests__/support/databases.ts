import { randomBytes } from 'node:crypto'

import { sql } from 'drizzle-orm'
import pg from 'pg'
import { afterAll, beforeAll, describe } from 'vitest'

import type { Database, Db } from '../../db/database'
import { openDatabase } from '../../db/open'
import { gameState } from '../../db/schema/season'

export const postgresUrl = process.env.TEST_DATABASE_URL

export interface TestDatabase {
  kind: 'embedded' | 'PostgreSQL'
  /** Set once the suite's tests run. */
  db: Db
  /** Empties every table. Build a new server afterwards, since versions start again. */
  reset(): Promise<void>
}

/** A new, empty database on the server that TEST_DATABASE_URL names. */
export async function createPostgresDatabase() {
  const name = `test_${randomBytes(8).toString('hex')}`
  const run = async (statement: string) => {
    const client = new pg.Client(postgresUrl)
    await client.connect()
    await client.query(statement).finally(() => client.end())
  }
  await run(`create database ${name}`)
  const url = new URL(postgresUrl!)
  url.pathname = name
  return { url: url.href, drop: () => run(`drop database ${name} (force)`) }
}

async function openFresh(kind: TestDatabase['kind']): Promise<Database> {
  if (kind === 'embedded') return openDatabase()
  const { url, drop } = await createPostgresDatabase()
  const { db, close } = await openDatabase({ databaseUrl: url })
  return { db, close: () => close().then(drop) }
}

async function emptyTables(db: Db) {
  const { rows } = await db.execute<{ name: string }>(
    sql`select quote_ident(tablename) as name from pg_tables where schemaname = 'public'`,
  )
  const tables = rows.map(({ name }) => name).join(', ')
  await db.execute(sql.raw(`truncate ${tables} restart identity`))
  await db.insert(gameState).values({})
}

function describeOn(
  kind: TestDatabase['kind'],
  title: string,
  suite: (database: TestDatabase) => void,
) {
  const skipped = kind === 'PostgreSQL' && !postgresUrl
  const reason = skipped ? ' (skipped: TEST_DATABASE_URL is not set)' : ''
  describe.skipIf(skipped)(`${title}, on ${kind}${reason}`, () => {
    let opened: Database
    const database = {
      kind,
      reset: () => emptyTables(opened.db),
    } as TestDatabase
    beforeAll(async () => {
      opened = await openFresh(kind)
      database.db = opened.db
    })
    afterAll(() => opened?.close())
    suite(database)
  })
}

/** Runs a suite once on each database. Opening one takes seconds, so use it once a file. */
export function describeOnBothDatabases(
  title: string,
  suite: (database: TestDatabase) => void,
) {
  describeOn('embedded', title, suite)
  describeOn('PostgreSQL', title, suite)
}
