import { createHash, randomBytes } from 'node:crypto'

import { DAY } from '@core/time'
import { and, eq, lt, sql } from 'drizzle-orm'

import { batched } from '../db/batched'
import { type Db, prepared } from '../db/database'
import { sessions } from '../db/schema/accounts'
import type { Caller, FindCaller } from '../http/route'

/** A whole season, so that nobody is signed out at a lock. */
const SESSION_LIFETIME = 365 * DAY

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url')
}

/** Gives the token, of which only the hash is kept. */
export async function startSession(db: Db, playerKey: number): Promise<string> {
  const token = randomBytes(32).toString('base64url')
  await db
    .delete(sessions)
    .where(
      and(
        eq(sessions.playerKey, playerKey),
        lt(sessions.expiresAt, new Date()),
      ),
    )
  await db.insert(sessions).values({
    tokenHash: hashToken(token),
    playerKey,
    expiresAt: new Date(Date.now() + SESSION_LIFETIME),
  })
  return token
}

export async function endSession(db: Db, caller: Caller): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash))
}

/** Asks the database on every request, so a revoked session is dead on all servers at once. */
export function createFindCaller(db: Db): FindCaller {
  const select = prepared<Caller>(
    db,
    'callers',
    sql`
      select p.key, p.id, p.display_name as "displayName",
        s.token_hash as "tokenHash",
        (select version from game_state) as "gameVersion"
      from sessions s join players p on p.key = s.player_key
      where s.token_hash = any(${sql.placeholder('hashes')}::text[])
        and s.expires_at > ${sql.placeholder('now')}::timestamptz`,
  )
  return batched(async (tokens: string[]) => {
    const hashes = tokens.map(hashToken)
    const rows = await select({ hashes, now: new Date().toISOString() })
    const callers = new Map(rows.map((row) => [row.tokenHash, row]))
    return hashes.map((hash) => callers.get(hash))
  })
}
