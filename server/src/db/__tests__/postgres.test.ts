import { sql } from 'drizzle-orm'
import { describe, expect, it, onTestFinished } from 'vitest'

import {
  createPostgresDatabase,
  postgresUrl,
} from '../../__tests__/support/databases'
import { isOutage } from '../errors'
import { openDatabase } from '../open'
import { gameState } from '../schema/season'

async function openMany(count: number) {
  const { url, drop } = await createPostgresDatabase()
  const opened = await Promise.all(
    Array.from({ length: count }, () => openDatabase({ databaseUrl: url })),
  )
  onTestFinished(async () => {
    await Promise.all(opened.map(({ close }) => close()))
    await drop()
  })
  return opened[0]!.db
}

describe.skipIf(!postgresUrl)('PostgreSQL (needs TEST_DATABASE_URL)', () => {
  it('is migrated once by servers that start together', async () => {
    const db = await openMany(4)
    expect(await db.$count(gameState)).toBe(1)
  })

  it('reports lost connections as an outage, and never runs out of them', async () => {
    const db = await openMany(1)
    const hangUp = sql`select pg_terminate_backend(pg_backend_pid())`
    for (let loss = 0; loss < 12; loss++) {
      await expect(db.execute(hangUp)).rejects.toSatisfy(isOutage)
      await expect(
        db.transaction((tx) => tx.execute(hangUp)),
      ).rejects.toSatisfy(isOutage)
    }
    expect(await db.transaction((tx) => tx.$count(gameState))).toBe(1)
    await expect(db.execute(sql`select 1 / 0`)).rejects.not.toSatisfy(isOutage)
  })
})
