import { pointsFor, perfectPicks } from '@core/scoring'
import { expect, it } from 'vitest'

import { describeOnBothDatabases } from '../../__tests__/support/databases'
import { startServerWithFeed } from '../../__tests__/support/feed'
import {
  describeWithRealReleases,
  REAL_RELEASES,
  realRelease,
} from '../../__tests__/support/realReleases'
import { pick, picksOf } from './players'

const PUBLISHED = [
  '2025-01-15',
  '2025-04-21',
  '2025-12-08',
  '2026-02-20',
  '2026-03-16',
  '2026-07-27',
  '2026-07-29',
]

const currentId = (id) => id.replace('andrea-kimi', 'kimi')

describeWithRealReleases('seven releases in order', () =>
  describeOnBothDatabases('with players', (database) => {
    it('lose and move no pick, and score each one', async () => {
      const server = await startServerWithFeed(database.db)
      const get = async (url) => (await server.guest.get(url)).body
      const players = await Promise.all(
        ['ann', 'bob', 'cat'].map(async (id) => ({
          ...(await server.player(id)),
          saved: new Map<string, string[]>(),
        })),
      )

      for (const [step, name] of REAL_RELEASES.entries()) {
        await server.publish(realRelease(name), PUBLISHED[step])
        const open = (await get('/rounds')).filter(
          ({ locked, status }) => !locked && status !== 'cancelled',
        )
        // Ann keeps her first picks. The others pick anew, each from another part of the list.
        for (const [seat, player] of players.entries())
          for (const { id, number, entryIds } of open) {
            if (seat === 0 && player.saved.has(id)) continue
            const first = (number + step + seat) % (seat === 2 ? 16 : 7)
            const ids = entryIds.slice(first, first + 4)
            await pick(player, id, picksOf(...ids))
            player.saved.set(id, ids.map(currentId))
          }
      }

      for (const season of [2025, 2026]) {
        const rounds = await get(`/rounds?season=${season}`)
        const named = (await get(`/drivers?season=${season}`)).map((d) => d.id)
        expect(rounds).toHaveLength(24)

        for (const { saved, get } of players) {
          const expected = rounds.map(({ id, result, status }) => {
            const picks = picksOf(...saved.get(id))
            const unscored = status === 'cancelled' ? 0 : null
            const points = result
              ? pointsFor(picks, perfectPicks(result))
              : unscored
            expect(named).toEqual(expect.arrayContaining(saved.get(id)))
            return { roundId: id, ...picks, points }
          })
          const { body: predictions } = await get('/me/predictions')
          expect(
            predictions.filter(({ roundId }) => roundId.startsWith(season)),
          ).toMatchObject(expected)

          const total = expected.reduce((sum, { points }) => sum + points, 0)
          const { body } = await get(`/leaderboard?season=${season}`)
          expect(total).toBeGreaterThan(0)
          expect(body.me.points).toBe(total)
        }
      }
    }, 240_000)
  }),
)
