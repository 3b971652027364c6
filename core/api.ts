import { z } from 'zod'

import {
  nameBodySchema,
  signInBodySchema,
  signInSchema,
  userSchema,
} from './schemas/accounts'
import { idSchema, seasonQuerySchema } from './schemas/common'
import {
  codeBodySchema,
  groupBodySchema,
  groupChangeSchema,
  groupDetailSchema,
  groupRoundSchema,
  groupSchema,
  groupSummarySchema,
  headToHeadSchema,
  inviteSchema,
  playerSchema,
} from './schemas/groups'
import { picksBodySchema, predictionSchema } from './schemas/predictions'
import { purchaseSchema, sandboxAccountSchema } from './schemas/purchases'
import { leaderboardQuerySchema, leaderboardSchema } from './schemas/ranking'
import {
  driverSchema,
  roundDetailSchema,
  roundSchema,
  standingKindSchema,
  standingsSchema,
} from './schemas/season'
import { demoSchema, statusSchema } from './schemas/status'

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  url: string
  summary: string
  access: 'guest' | 'player' | 'operator'
  params?: z.ZodType
  query?: z.ZodType
  body?: z.ZodType
  /** Left out where the reply is 204. */
  reply?: z.ZodType
}

const byId = z.object({ id: idSchema })
const byMember = byId.extend({ uid: idSchema })

/** Every route that the app calls. The server and the client are both built from it. */
export const api = {
  status: {
    method: 'GET',
    url: '/status',
    summary: "The current season, the feed's health and how to sign in",
    access: 'guest',
    reply: statusSchema,
  },
  standings: {
    method: 'GET',
    url: '/standings',
    summary: "The drivers' or teams' championship",
    access: 'guest',
    query: z.object({ kind: standingKindSchema.default('driver') }),
    reply: standingsSchema,
  },
  rounds: {
    method: 'GET',
    url: '/rounds',
    summary: "A season's rounds by race date, cancelled ones included",
    access: 'guest',
    query: seasonQuerySchema,
    reply: z.array(roundSchema),
  },
  round: {
    method: 'GET',
    url: '/rounds/:id',
    summary: 'A round with its circuit',
    access: 'guest',
    params: byId,
    reply: roundDetailSchema,
  },
  drivers: {
    method: 'GET',
    url: '/drivers',
    summary:
      "The next open round's entry list or, given a season, everyone entered or picked in it, in championship order",
    access: 'guest',
    query: seasonQuerySchema,
    reply: z.array(driverSchema),
  },

  signIn: {
    method: 'POST',
    url: '/auth/signin',
    summary: 'Trade an ID token for a session token',
    access: 'guest',
    body: signInBodySchema,
    reply: signInSchema,
  },
  signOut: {
    method: 'POST',
    url: '/auth/signout',
    summary: 'Revoke this session',
    access: 'player',
  },
  me: {
    method: 'GET',
    url: '/me',
    summary: 'The caller, with season points and global rank',
    access: 'player',
    reply: userSchema,
  },
  setName: {
    method: 'PUT',
    url: '/me/name',
    summary: 'Choose or change the display name',
    access: 'player',
    body: nameBodySchema,
    reply: userSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    url: '/me',
    summary: 'Delete the account, its predictions and the groups it owns',
    access: 'player',
  },

  savePrediction: {
    method: 'PUT',
    url: '/rounds/:id/prediction',
    summary: 'Save picks, until the lock',
    access: 'player',
    params: byId,
    body: picksBodySchema,
    reply: predictionSchema,
  },
  myPredictions: {
    method: 'GET',
    url: '/me/predictions',
    summary: "The caller's saved predictions of every season, by race date",
    access: 'player',
    reply: z.array(predictionSchema),
  },
  leaderboard: {
    method: 'GET',
    url: '/leaderboard',
    summary: "A page of the ranking, and the caller's row",
    access: 'player',
    query: leaderboardQuerySchema,
    reply: leaderboardSchema,
  },

  invite: {
    method: 'GET',
    url: '/invites/:code',
    summary: 'The name and size of the group behind a code',
    access: 'guest',
    params: codeBodySchema,
    reply: inviteSchema,
  },
  createGroup: {
    method: 'POST',
    url: '/groups',
    summary: 'Create a group',
    access: 'player',
    body: groupBodySchema,
    reply: groupSchema,
  },
  joinGroup: {
    method: 'POST',
    url: '/groups/join',
    summary: 'Join by code or link',
    access: 'player',
    body: codeBodySchema,
    reply: groupSchema,
  },
  myGroups: {
    method: 'GET',
    url: '/groups',
    summary: "The caller's groups, and place in each",
    access: 'player',
    reply: z.array(groupSummarySchema),
  },
  group: {
    method: 'GET',
    url: '/groups/:id',
    summary: 'A group with its table',
    access: 'player',
    params: byId,
    query: seasonQuerySchema,
    reply: groupDetailSchema,
  },
  groupRound: {
    method: 'GET',
    url: '/groups/:id/rounds/:roundId',
    summary: 'Who has picked a round and, after the lock, what',
    access: 'player',
    params: byId.extend({ roundId: idSchema }),
    reply: groupRoundSchema,
  },
  headToHead: {
    method: 'GET',
    url: '/groups/:id/compare/:uid',
    summary: "The caller's record against a member",
    access: 'player',
    params: byMember,
    query: seasonQuerySchema,
    reply: headToHeadSchema,
  },
  changeGroup: {
    method: 'PATCH',
    url: '/groups/:id',
    summary: 'Owner: rename, set the first round, or hand over',
    access: 'player',
    params: byId,
    body: groupChangeSchema,
    reply: groupSchema,
  },
  renewCode: {
    method: 'POST',
    url: '/groups/:id/code',
    summary: 'Owner: replace the code',
    access: 'player',
    params: byId,
    reply: groupSchema,
  },
  removeMember: {
    method: 'DELETE',
    url: '/groups/:id/members/:uid',
    summary: 'Leave or, as the owner, remove a member',
    access: 'player',
    params: byMember,
  },
  removedMembers: {
    method: 'GET',
    url: '/groups/:id/removed',
    summary: 'Owner: who may not rejoin',
    access: 'player',
    params: byId,
    reply: z.array(playerSchema),
  },
  letBack: {
    method: 'DELETE',
    url: '/groups/:id/removed/:uid',
    summary: 'Owner: let a removed member rejoin',
    access: 'player',
    params: byMember,
  },
  deleteGroup: {
    method: 'DELETE',
    url: '/groups/:id',
    summary: 'Owner: delete the group',
    access: 'player',
    params: byId,
  },

  sandboxBuy: {
    method: 'POST',
    url: '/sandbox/buy',
    summary: 'Grant Premium to a sandbox store account, free of charge',
    access: 'guest',
    body: sandboxAccountSchema,
    reply: purchaseSchema,
  },
  sandboxRestore: {
    method: 'POST',
    url: '/sandbox/restore',
    summary: "A sandbox store account's purchase, if it has one",
    access: 'guest',
    body: sandboxAccountSchema,
    reply: z.object({ purchase: purchaseSchema.nullable() }),
  },
  advanceDemo: {
    method: 'POST',
    url: '/demo/advance',
    summary: 'Demo only: play the weekend one step forward',
    access: 'guest',
    reply: demoSchema,
  },
} as const satisfies Record<string, Endpoint>

/** An endpoint's address with its parameters filled in. */
export function pathOf(
  { url }: Pick<Endpoint, 'url'>,
  params: Record<string, string> = {},
): string {
  // An empty or dot segment would be resolved away, to another route.
  return url.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent((params[name] ?? '').replace(/^\.{0,2}$/, '-')),
  )
}
