import { nameKey } from '@core/schemas/names'
import { eq } from 'drizzle-orm'

import type { Db } from '../db/database'
import { violates } from '../db/errors'
import { players } from '../db/schema/accounts'
import { touchGroupsOf } from '../groups/versions'
import { ApiError } from '../http/errors'
import { changeRoster } from '../ranking/roster'
import { lockPlayer } from './lock'

export type PlayerRow = typeof players.$inferSelect

/** The account of the sign-in service's subject, made on first use. */
export async function ensurePlayer(
  db: Db,
  id: string,
  now: number,
): Promise<PlayerRow> {
  const [known] = await db.select().from(players).where(eq(players.id, id))
  if (known) return known
  const [created] = await db
    .insert(players)
    .values({ id, createdAt: new Date(now) })
    .onConflictDoNothing()
    .returning()
  return created ?? ensurePlayer(db, id, now)
}

/** `displayName` has been through core's schema. */
export async function setDisplayName(
  db: Db,
  playerKey: number,
  displayName: string,
): Promise<void> {
  try {
    await db.transaction(async (tx) => {
      const player = await lockPlayer(tx, playerKey)
      // First, since a new name blocks anyone who holds a group and refers to the player.
      await touchGroupsOf(tx, playerKey)
      await tx
        .update(players)
        .set({ displayName, nameKey: nameKey(displayName) })
        .where(eq(players.key, playerKey))
      if (player.displayName === null) await changeRoster(tx, playerKey)
    })
  } catch (error) {
    if (violates(error, 'players_name_key_unique'))
      throw new ApiError('name_taken', 'That name is taken. Try another')
    throw error
  }
}

/** Sessions, predictions, memberships and owned groups go with the player's row. */
export async function deletePlayer(db: Db, playerKey: number): Promise<void> {
  await db.transaction(async (tx) => {
    await lockPlayer(tx, playerKey)
    await touchGroupsOf(tx, playerKey)
    await tx.delete(players).where(eq(players.key, playerKey))
    await changeRoster(tx, playerKey)
  })
}
