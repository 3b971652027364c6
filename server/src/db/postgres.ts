import { SECOND } from '@core/time'
import { DrizzleQueryError } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'

import {
  type Database,
  type Db,
  drizzleOptions,
  MIGRATION_LOCK,
} from './database'

export async function open(
  url: string,
  migrationsFolder: string,
): Promise<Database> {
  // Two pools, so that transactions waiting for a lock never keep reads waiting.
  const statements = createPool(url, { query_timeout: 15 * SECOND })
  const transactions = createPool(url, {})
  const close = async (): Promise<void> => {
    await Promise.all([statements.end(), transactions.end()])
  }

  try {
    await migrateAlone(transactions, migrationsFolder)
  } catch (cause) {
    await close()
    throw new Error('DATABASE_URL: cannot open the database', { cause })
  }

  const db: Db = drizzle(statements, drizzleOptions)
  // Drizzle's own version never returns a connection on which BEGIN failed.
  db.transaction = async (work, config) => {
    const client = await transactions.connect().catch((cause: Error) => {
      throw new DrizzleQueryError('connect', [], cause)
    })
    try {
      const connection: Db = drizzle(client, drizzleOptions)
      return await connection.transaction(work, config)
    } finally {
      client.release()
    }
  }
  return { db, close }
}

function createPool(url: string, config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    ...config,
  })
  // A lost connection fails its query and is replaced. Unheard, its event would end the process.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))
  return pool
}

async function migrateAlone(
  pool: pg.Pool,
  migrationsFolder: string,
): Promise<void> {
  const client = await pool.connect()
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK])
    await migrate(drizzle(client), { migrationsFolder })
  } finally {
    // Closing the connection frees the lock.
    client.release(true)
  }
}
