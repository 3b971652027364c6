import type { Group } from '@core/schemas/groups'
import { sql } from 'drizzle-orm'
import { expect } from 'vitest'

import type { Db } from '../../db/database'
import { driverId, season } from '../../demo/release'
import type { TestDatabase } from './databases'
import { startServerWithFeed } from './feed'
import type { TestPlayer } from './server'

export const AUSTRALIA = '2026-australia'
export const CHINA = '2026-china'
export const JAPAN = '2026-japan'
export const AUSTRALIA_LOCK = Date.parse('2026-03-07T05:00:00Z')

/** Four rounds, none run. */
export const PRESEASON = season(2026, { rounds: 4 })

/** From four codes, such as 'RUS ANT LEC RUS'. */
export function picksOf(codes: string) {
  const [p1, p2, p3, pole] = codes.split(' ').map(driverId)
  return { p1: p1!, p2: p2!, p3: p3!, pole: pole! }
}

/** An emptied database with PRESEASON loaded, six days before the first lock. */
export async function startGame(
  database: TestDatabase,
  env: Record<string, string> = {},
) {
  await database.reset()
  const server = await startServerWithFeed(database.db, env)
  await server.publish(PRESEASON)
  let made = 0
  /** Players whom no other test of the file has used. */
  async function newPlayers(count: number) {
    const players: TestPlayer[] = []
    while (players.length < count)
      players.push(await server.player(`idp|${++made}`, `Fan ${made}`))
    return players
  }
  return { ...server, newPlayers }
}

export type Game = Awaited<ReturnType<typeof startGame>>

export async function ok(call: ReturnType<TestPlayer['get']>) {
  const { status, body } = await call
  expect(status, body?.message).toBeLessThan(300)
  return body
}

/** Such as '409 locked', or '200'. */
export async function outcome(call: ReturnType<TestPlayer['get']>) {
  const { status, body } = await call
  return status < 300 ? String(status) : `${status} ${body.code}`
}

export function save(player: TestPlayer, roundId: string, codes: string) {
  return player.put(`/rounds/${roundId}/prediction`, picksOf(codes))
}

export function join(player: TestPlayer, { code }: { code: string }) {
  return player.post('/groups/join', { code })
}

export async function formGroup(owner: TestPlayer, ...members: TestPlayer[]) {
  let group: Group = await ok(owner.post('/groups', { name: 'Paddock' }))
  for (const member of members) group = await ok(join(member, group))
  return { ...group, url: `/groups/${group.id}` }
}

export function tally(outcomes: string[]) {
  const counts: Record<string, number> = {}
  for (const one of outcomes) counts[one] = (counts[one] ?? 0) + 1
  return counts
}

/** Resolves once some statement on this PostgreSQL database is waiting for a lock. */
export function someoneWaits(db: Db) {
  const waiting = sql`
    select 1 from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`
  return expect
    .poll(async () => (await db.execute(waiting)).rows.length)
    .toBeGreaterThan(0)
}
