import { eq, inArray, sql } from 'drizzle-orm'

import type { Db } from '../db/database'
import { groups, memberships } from '../db/schema/groups'

/** Set with any change to a group, so that every server drops what it holds of it. */
export const NEXT_VERSION = { version: sql`${groups.version} + 1` }

/** Writes a change, if any, and marks the group as changed. */
export async function touchGroup(
  tx: Db,
  groupKey: number,
  change: Partial<typeof groups.$inferInsert> = {},
): Promise<void> {
  await tx
    .update(groups)
    .set({ ...change, ...NEXT_VERSION })
    .where(eq(groups.key, groupKey))
}

/** Marks the player's groups as changed. They are locked in key order, so two calls cannot deadlock. */
export async function touchGroupsOf(tx: Db, playerKey: number): Promise<void> {
  const locked = tx
    .select({ key: groups.key })
    .from(groups)
    .innerJoin(memberships, eq(memberships.groupKey, groups.key))
    .where(eq(memberships.playerKey, playerKey))
    .orderBy(groups.key)
    .for('no key update', { of: groups })
  await tx.update(groups).set(NEXT_VERSION).where(inArray(groups.key, locked))
}
