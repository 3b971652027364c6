import { fileURLToPath } from 'node:url'

import type { Database } from './database'
import { gameState } from './schema/season'

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url))

export interface DatabaseChoice {
  databaseUrl?: string
  dataDir?: string
  migrationsFolder?: string
}

/** PostgreSQL, or else the embedded database in `dataDir`, or else one in memory. It comes migrated. */
export async function openDatabase({
  databaseUrl,
  dataDir,
  migrationsFolder = MIGRATIONS,
}: DatabaseChoice = {}): Promise<Database> {
  // Loaded on demand, so that a server pays for one driver only.
  const database = databaseUrl
    ? await (await import('./postgres')).open(databaseUrl, migrationsFolder)
    : await (await import('./embedded')).open(dataDir, migrationsFolder)
  await database.db.insert(gameState).values({}).onConflictDoNothing()
  return database
}
