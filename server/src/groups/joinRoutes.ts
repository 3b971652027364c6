import { randomUUID } from 'node:crypto'

import { api } from '@core/api'
import { MAX_GROUP_MEMBERS, MAX_GROUPS_PER_PLAYER } from '@core/limits'
import type { Invite } from '@core/schemas/groups'
import { eq } from 'drizzle-orm'
import type { FastifyReply } from 'fastify'

import { lockPlayer } from '../accounts/lock'
import type { Db } from '../db/database'
import { groups, memberships, removals } from '../db/schema/groups'
import type { Context } from '../http/context'
import { ApiError } from '../http/errors'
import { bearerToken, requireName } from '../http/route'
import { findInvite, unusedCode } from './codes'
import { unknownCode } from './errors'
import { isListed, lockGroup } from './members'
import type { GroupReader } from './reader'
import { touchGroup } from './versions'

/** The ways into a group. */
export function groupJoinRoutes(
  { route, spend, findCaller, db, clock }: Context,
  reader: GroupReader,
): void {
  /** Past the limit a right code is refused too, or the refusal would tell them apart. */
  async function tryCode(
    code: string,
    reply: FastifyReply,
    playerId: string | undefined,
  ): Promise<Invite> {
    const invite = await findInvite(db, code)
    const limit = playerId ? 'wrongCode' : 'guestWrongCode'
    await spend(limit, reply, { playerId, free: !!invite })
    if (!invite) throw unknownCode()
    return invite
  }

  route(api.invite, async ({ params, request, reply }) => {
    const token = bearerToken(request)
    const caller = token ? await findCaller(token) : undefined
    return tryCode(params.code, reply, caller?.id)
  })

  route(api.createGroup, async ({ caller, body }) => {
    requireName(caller)
    const id = randomUUID()
    await db.transaction(async (tx) => {
      await lockPlayer(tx, caller.key)
      const [group] = await tx
        .insert(groups)
        .values({
          id,
          code: await unusedCode(tx),
          name: body.name,
          ownerKey: caller.key,
          createdAt: new Date(clock.now()),
        })
        .returning()
      await addMember(tx, group!.key, caller.key)
    })
    return (await reader.open(id, caller)).group
  })

  route(api.joinGroup, async ({ caller, body, reply }) => {
    requireName(caller)
    await tryCode(body.code, reply, caller.id)
    const id = await db.transaction(async (tx) => {
      await lockPlayer(tx, caller.key)
      const group = await lockGroup(tx, eq(groups.code, body.code))
      if (!group) throw unknownCode()
      if (!(await isListed(tx, memberships, group.key, caller.key)))
        await addMember(tx, group.key, caller.key)
      return group.id
    })
    return (await reader.open(id, caller)).group
  })
}

/** With the player and the group both locked. */
async function addMember(
  tx: Db,
  groupKey: number,
  playerKey: number,
): Promise<void> {
  if (await isListed(tx, removals, groupKey, playerKey))
    throw new ApiError(
      'removed',
      'The owner removed you from this group. Ask them to let you back',
    )
  const size = await tx.$count(memberships, eq(memberships.groupKey, groupKey))
  if (size >= MAX_GROUP_MEMBERS)
    throw new ApiError(
      'group_full',
      `This group is full: it has ${MAX_GROUP_MEMBERS} members`,
    )
  const joined = await tx.$count(
    memberships,
    eq(memberships.playerKey, playerKey),
  )
  if (joined >= MAX_GROUPS_PER_PLAYER)
    throw new ApiError(
      'group_limit',
      `You are in ${MAX_GROUPS_PER_PLAYER} groups already. Leave one first`,
    )
  await tx.insert(memberships).values({ groupKey, playerKey })
  await touchGroup(tx, groupKey)
}
