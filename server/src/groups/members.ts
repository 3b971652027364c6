import { and, eq, type SQL } from 'drizzle-orm'

import type { Db } from '../db/database'
import { players } from '../db/schema/accounts'
import { groups, memberships, type removals } from '../db/schema/groups'
import { noSuchGroup, noSuchMember, notOwner } from './errors'

type StoredGroup = typeof groups.$inferSelect

export function entryOf(
  table: typeof memberships | typeof removals,
  groupKey: number,
  playerKey: number,
): SQL | undefined {
  return and(eq(table.groupKey, groupKey), eq(table.playerKey, playerKey))
}

export async function isListed(
  tx: Db,
  ...entry: Parameters<typeof entryOf>
): Promise<boolean> {
  return (await tx.$count(entry[0], entryOf(...entry))) > 0
}

/** Every change to a group locks its row first, so changes take turns and the limits hold. */
export async function lockGroup(
  tx: Db,
  which: SQL,
): Promise<StoredGroup | undefined> {
  const [group] = await tx
    .select()
    .from(groups)
    .where(which)
    .for('no key update')
  return group
}

export async function lockAsMember(
  tx: Db,
  groupId: string,
  callerKey: number,
): Promise<StoredGroup> {
  const group = await lockGroup(tx, eq(groups.id, groupId))
  if (group && (await isListed(tx, memberships, group.key, callerKey)))
    return group
  throw noSuchGroup()
}

export async function lockAsOwner(
  tx: Db,
  groupId: string,
  callerKey: number,
): Promise<StoredGroup> {
  const group = await lockAsMember(tx, groupId, callerKey)
  if (group.ownerKey !== callerKey) throw notOwner()
  return group
}

export async function memberKeyOf(
  tx: Db,
  groupKey: number,
  userId: string,
): Promise<number> {
  const [member] = await tx
    .select({ key: players.key })
    .from(memberships)
    .innerJoin(players, eq(players.key, memberships.playerKey))
    .where(and(eq(memberships.groupKey, groupKey), eq(players.id, userId)))
  if (!member) throw noSuchMember()
  return member.key
}
