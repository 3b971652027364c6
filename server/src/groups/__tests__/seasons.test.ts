import { beforeEach, expect, it } from 'vitest'

import { describeOnBothDatabases } from '../../__tests__/support/databases'
import { startServerWithFeed } from '../../__tests__/support/feed'
import {
  AUSTRALIA,
  CHINA,
  formGroup,
  JAPAN,
  ok,
  outcome,
  picksOf,
  PRESEASON,
  save,
  startGame,
} from '../../__tests__/support/game'
import { dropRound, moveSessions, season, withResult } from '../../demo/release'

const RESULT = 'RUS ANT LEC RUS'

describeOnBothDatabases("a group's range", (database) => {
  beforeEach(() => database.reset())

  it('keeps its table when a cancelled first round comes back months later', async () => {
    const game = await startGame(database)
    const [ada] = await game.newPlayers(1)
    const { url } = await formGroup(ada)
    await ok(ada.patch(url, { firstRoundId: CHINA }))
    for (const round of [AUSTRALIA, JAPAN]) await ok(save(ada, round, RESULT))

    await game.publish(dropRound(PRESEASON, CHINA))
    expect((await ok(ada.get(url))).firstRoundId).toBe(JAPAN)
    expect(await outcome(ada.patch(url, { firstRoundId: CHINA }))).toBe(
      '409 cancelled',
    )

    const autumn = { qualifying: '2026-10-03', race: '2026-10-04' }
    const release = [AUSTRALIA, JAPAN].reduce(
      (run, round) => withResult(run, round, picksOf(RESULT)),
      moveSessions(PRESEASON, CHINA, autumn),
    )
    await game.publish(release, '2026-04-01T00:00:00Z')
    expect(await ok(ada.get(url))).toMatchObject({
      scoredRoundIds: [AUSTRALIA, JAPAN],
      countsFrom: 1,
      rows: [{ points: 23, scores: [23, 23] }],
    })
    expect((await ok(ada.get('/leaderboard?scope=friends'))).me.points).toBe(46)
  })

  it('starts again each season, and earlier ones stay readable', async () => {
    const game = await startServerWithFeed(database.db)
    const [ada, ben] = [await game.player('ada'), await game.player('ben')]
    const { url } = await formGroup(ada, ben)
    expect(await ok(ada.get(url))).toMatchObject({
      season: null,
      rows: [{}, {}],
    })
    expect(await ok(ada.get('/leaderboard'))).toMatchObject({ rows: [] })

    const calendar = season(2025, { rounds: 1 })
    await game.publish(calendar, '2025-03-01T00:00:00Z')
    await ok(ada.patch(url, { firstRoundId: '2025-australia' }))
    await ok(save(ben, '2025-australia', RESULT))
    const lastYear = withResult(calendar, '2025-australia', picksOf(RESULT))
    await game.publish([...lastYear, ...PRESEASON], '2026-01-01T00:00:00Z')

    const pointsOf = async (path: string) =>
      (await ok(ben.get(path))).rows.map((row) => `${row.userId} ${row.points}`)
    for (const path of [
      `${url}?`,
      '/leaderboard?',
      '/leaderboard?scope=friends',
    ]) {
      expect(await pointsOf(path)).toEqual(['ada 0', 'ben 0'])
      expect(await pointsOf(`${path}&season=2025`)).toEqual(['ben 23', 'ada 0'])
      expect(await outcome(ben.get(`${path}&season=1999`))).toBe(
        '404 not_found',
      )
    }
    expect((await ok(ben.get(`${url}/compare/ada`))).wins).toBe(0)
    expect((await ok(ben.get(`${url}/compare/ada?season=2025`))).wins).toBe(1)
    expect((await ok(ben.get('/me'))).seasonPoints).toBe(0)

    await ok(ben.delete(`${url}/members/ben`))
    expect(await pointsOf('/leaderboard?scope=friends&season=2025')).toEqual([
      'ben 23',
    ])
  })
})
