import { api } from '@core/api'
import type { Player } from '@core/schemas/groups'
import { and, eq, inArray, sql } from 'drizzle-orm'

import type { Db } from '../db/database'
import { players } from '../db/schema/accounts'
import { groups, memberships, removals } from '../db/schema/groups'
import { rounds } from '../db/schema/season'
import type { Context } from '../http/context'
import { ApiError } from '../http/errors'
import { unknownRound } from '../season/catalog'
import { unusedCode } from './codes'
import { notOwner } from './errors'
import { entryOf, lockAsMember, lockAsOwner, memberKeyOf } from './members'
import type { GroupReader } from './reader'
import { touchGroup } from './versions'

/** Running a group, and leaving one. */
export function groupOwnerRoutes(
  { route, db }: Context,
  reader: GroupReader,
): void {
  route(api.changeGroup, async ({ caller, params, body }) => {
    const { name, firstRoundId, ownerId } = body
    await db.transaction(async (tx) => {
      // Before the group, as in a release that cancels the round.
      const round = firstRoundId ? await holdRound(tx, firstRoundId) : null
      const { key } = await lockAsOwner(tx, params.id, caller.key)
      if (round === undefined) throw unknownRound()
      if (round?.cancelled)
        throw new ApiError('cancelled', 'That round is cancelled. Pick another')
      await touchGroup(tx, key, {
        name,
        ...(firstRoundId !== undefined && {
          firstRoundKey: round?.key ?? null,
        }),
        ...(ownerId && { ownerKey: await memberKeyOf(tx, key, ownerId) }),
      })
    })
    return (await reader.open(params.id, caller)).group
  })

  route(api.renewCode, async ({ caller, params }) => {
    await db.transaction(async (tx) => {
      const { key } = await lockAsOwner(tx, params.id, caller.key)
      await touchGroup(tx, key, { code: await unusedCode(tx) })
    })
    return (await reader.open(params.id, caller)).group
  })

  route(api.removeMember, ({ caller, params }) =>
    db.transaction(async (tx) => {
      const group = await lockAsMember(tx, params.id, caller.key)
      const isOwner = group.ownerKey === caller.key
      const isLeaving = params.uid === caller.id
      if (!isOwner && !isLeaving) throw notOwner()
      if (isOwner && isLeaving)
        throw new ApiError(
          'owner_cannot_leave',
          'Hand the group over or delete it before you leave',
        )
      const groupKey = group.key
      const playerKey = await memberKeyOf(tx, groupKey, params.uid)
      await tx
        .delete(memberships)
        .where(entryOf(memberships, groupKey, playerKey))
      if (!isLeaving) await tx.insert(removals).values({ groupKey, playerKey })
      await touchGroup(tx, groupKey)
    }),
  )

  route(api.removedMembers, async ({ caller, params }): Promise<Player[]> => {
    const { key, group } = await reader.open(params.id, caller)
    if (group.ownerId !== caller.id) throw notOwner()
    return db
      .select({
        userId: players.id,
        displayName: sql<string>`${players.displayName}`,
      })
      .from(removals)
      .innerJoin(players, eq(players.key, removals.playerKey))
      .where(eq(removals.groupKey, key))
      .orderBy(players.key)
  })

  route(api.letBack, ({ caller, params }) =>
    db.transaction(async (tx) => {
      const { key } = await lockAsOwner(tx, params.id, caller.key)
      const player = tx
        .select({ key: players.key })
        .from(players)
        .where(eq(players.id, params.uid))
      await tx
        .delete(removals)
        .where(
          and(eq(removals.groupKey, key), inArray(removals.playerKey, player)),
        )
    }),
  )

  route(api.deleteGroup, ({ caller, params }) =>
    db.transaction(async (tx) => {
      const { key } = await lockAsOwner(tx, params.id, caller.key)
      await tx.delete(groups).where(eq(groups.key, key))
    }),
  )
}

async function holdRound(
  tx: Db,
  id: string,
): Promise<{ key: number; cancelled: boolean } | undefined> {
  const [round] = await tx
    .select({ key: rounds.key, cancelled: rounds.cancelled })
    .from(rounds)
    .where(eq(rounds.id, id))
    .for('share')
  return round
}
