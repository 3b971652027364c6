import { MINUTE } from '@core/time'
import { expect, it } from 'vitest'

import {
  describeOnBothDatabases,
  type TestDatabase,
} from '../../__tests__/support/databases'
import { startServerWithFeed } from '../../__tests__/support/feed'
import { formGroup, join, ok } from '../../__tests__/support/game'
import {
  describeWithRealReleases,
  realRelease,
} from '../../__tests__/support/realReleases'
import type { TestPlayer } from '../../__tests__/support/server'
import { chance } from '../../demo/chance'
import { season, unzipTables, zipRelease, zipTables } from '../../demo/release'
import * as naive from './naive'

const FRIENDS = ['ada', 'ben', 'cho', 'dee', 'eli', 'fay', 'gus', 'hal']
/** The round before which each of the latecomers signs up, and joins. */
const SIGNS_UP = { gus: 3, hal: 5 }
const JOINS = { fay: 4, gus: 3, hal: 6 }
const LATE_GROUP_STARTS = 4

/** The release as it stood after a round of 2025. Older years go, to keep it quick. */
function after(tables, round: number) {
  const stood = Object.entries(tables).map(([name, { columns, rows }]) => {
    const kept = rows.filter(
      ({ year, round: number }) =>
        year === undefined ||
        year === '2024' ||
        (year === '2025' && (!name.startsWith('races-') || number <= round)),
    )
    return [name, { columns, rows: kept }]
  })
  return zipTables(Object.fromEntries(stood))
}

function resultOf(tables, round: number): naive.Picks {
  const rows = tables['races-race-results'].rows.filter(
    (row) => row.year === '2025' && row.round === String(round),
  )
  const placed = (place) =>
    rows.find((row) => row.positionNumber === place).driverId
  const pole = rows.find((row) => row.polePosition === 'true').driverId
  return { p1: placed('1'), p2: placed('2'), p3: placed('3'), pole }
}

/** A shuffle of the real podium and one outsider, so that scores vary widely. */
function guess(friend: string, round, result: naive.Picks): naive.Picks {
  const likely = [result.p1, result.p2, result.p3, ...round.entryIds]
  const [p1, p2, p3, fourth] = [...new Set(likely)]
    .filter((id) => round.entryIds.includes(id))
    .slice(0, 4)
    .sort((a, b) => chance(friend, round.id, a) - chance(friend, round.id, b))
  return {
    p1,
    p2,
    p3,
    pole: chance(friend, round.id, 'pole') < 0.7 ? p1 : fourth,
  }
}

async function expectGroup(
  url: string,
  members: TestPlayer[],
  rounds: naive.Played[],
  everyPair: boolean,
) {
  const ids = members.map(({ id }) => id)
  const table = naive.table(rounds, ids)
  expect((await ok(members[0].get(url))).rows).toMatchObject(table)

  const latest = rounds.at(-1)!
  const view = await ok(members[0].get(`${url}/rounds/${latest.id}`))
  expect(view.rows).toHaveLength(ids.length)
  for (const me of members) {
    expect(view.rows.find(({ userId }) => userId === me.id)).toMatchObject({
      picks: latest.picks[me.id] ?? null,
      points: naive.score(latest, me.id).points,
    })
    const { rank, points, movement } = table.find(
      (row) => row.userId === me.id,
    )!
    const summary = (await ok(me.get('/groups'))).find(({ id }) =>
      url.endsWith(id),
    )
    expect(summary.place).toMatchObject({ rank, points, movement })
    // A record lists every round, so not every pair needs asking every time.
    if (me !== members[0] && !everyPair) continue
    await Promise.all(
      ids
        .filter((them) => them !== me.id)
        .map(async (them) =>
          expect(await ok(me.get(`${url}/compare/${them}`))).toMatchObject(
            naive.headToHead(rounds, me.id, them),
          ),
        ),
    )
  }
}

async function playSeason(database: TestDatabase, zip: Uint8Array) {
  const tables = unzipTables(zip)
  await database.reset()
  const game = await startServerWithFeed(database.db)
  await game.publish(after(tables, 0), '2025-03-01T00:00:00Z')
  const calendar = await ok(game.guest.get('/rounds'))

  const ada = await game.player('ada')
  const players = [ada]
  const [whole, late] = [await formGroup(ada), await formGroup(ada)]
  await ok(
    ada.patch(late.url, { firstRoundId: calendar[LATE_GROUP_STARTS - 1].id }),
  )
  const played: naive.Played[] = []

  for (const { id, number, locksAt, raceDate } of calendar) {
    game.setTime(Date.parse(locksAt) - MINUTE)
    for (const friend of FRIENDS.slice(1))
      if ((SIGNS_UP[friend] ?? 1) === number)
        players.push(await game.player(friend))
    const members = players.filter(
      (player) => (JOINS[player.id] ?? 1) <= number,
    )
    for (const member of members)
      for (const group of [whole, late]) await ok(join(member, group))

    const round = await ok(game.guest.get(`/rounds/${id}`))
    const result = resultOf(tables, number)
    const picks = {}
    for (const player of players.filter(
      (p) => chance(p.id, id, 'misses') > 0.25,
    )) {
      picks[player.id] = guess(player.id, round, result)
      await ok(player.put(`/rounds/${id}/prediction`, picks[player.id]))
    }
    await game.publish(after(tables, number), `${raceDate}T23:59:00Z`)
    played.push({ id, result, picks })

    const everyPair = number % 6 === 0
    await expectGroup(whole.url, members, played, everyPair)
    if (number >= LATE_GROUP_STARTS)
      await expectGroup(
        late.url,
        members,
        played.slice(LATE_GROUP_STARTS - 1),
        everyPair,
      )
    for (const [scope, ranked] of Object.entries({
      global: players,
      friends: members,
    }))
      expect(
        (await ok(ada.get(`/leaderboard?scope=${scope}`))).rows,
      ).toMatchObject(
        naive.ranking(
          played,
          ranked.map((player) => player.id),
        ),
      )
  }
  return played
}

describeOnBothDatabases(
  'eight friends, against a naive recomputation',
  (database) => {
    it('play a short simulated season', async () => {
      const release = zipRelease(season(2025, { rounds: 6, after: 6 }))
      expect(await playSeason(database, release)).toHaveLength(6)
    })

    describeWithRealReleases("on F1DB's data", () => {
      it('play the 2025 season', { timeout: 300_000 }, async () => {
        expect(
          await playSeason(database, realRelease('2025-final')),
        ).toHaveLength(24)
      })
    })
  },
)
