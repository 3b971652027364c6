import { HOUR, MINUTE } from '@core/time'
import { describe, expect, it } from 'vitest'

import {
  changeRound,
  dropRound,
  findRound,
  season,
} from '../../../demo/release'
import { pollInterval } from '../schedule'
import { startGame } from './game'

const base = season(2026, { rounds: 6, after: 2 })
const renamed = (release, id, to) =>
  changeRound(release, id, {
    grandPrix: { ...findRound(release, id).grandPrix, id: to },
  })

describe('a release that has lost something', () => {
  const emptied = (table) => (tables) => (tables[table].rows = [])
  const twoSeasons = [...season(2025, { rounds: 2, after: 2 }), ...season(2026)]

  it.each([
    [
      'a result',
      base,
      season(2026, { rounds: 6, after: 1 }),
      /results .*2026-china/,
    ],
    [
      'a round that was run',
      base,
      dropRound(base, '2026-china'),
      /results .*2026-china/,
    ],
    ['most of a calendar', base, base.slice(0, 2), /lost 4 of its 6 rounds/],
    [
      'the end of a calendar',
      twoSeasons,
      twoSeasons.slice(0, -5),
      /lost 5 of its/,
    ],
    [
      'a whole season',
      twoSeasons,
      twoSeasons.slice(0, 2),
      /2026 calendar has lost/,
    ],
  ])('is refused when that is %s', (_, before, after, cause) => {
    expect(() => startGame(before).load(after)).toThrow(cause)
  })

  it.each([
    ['races-driver-standings', base, /driver standings of 2026/],
    ['races-constructor-standings', base, /team standings of 2026/],
    ['seasons-entrants-drivers', season(2026), /entrants of 2026/],
  ])('is refused when %s is emptied', (table, release, cause) => {
    expect(() => startGame(release).load(release, emptied(table))).toThrow(
      cause,
    )
  })

  it('is taken once the operator has cancelled those rounds', () => {
    const game = startGame(base)
    for (const id of ['2026-canada', '2026-monaco'])
      game.override(id, { cancelled: true })
    expect(game.load(base.slice(0, 2)).phase('2026-japan')).toBe('void')
  })

  it('cannot erase a result that the operator has spoken for', () => {
    const game = startGame(base, '2026-03-20T00:00:00Z')
    const { resultKeys } = game.round('2026-china')
    game
      .override('2026-china', { cancelled: true })
      .load(season(2026, { rounds: 6, after: 1 }))
      .override('2026-china', { cancelled: undefined })
    expect(game.round('2026-china').resultKeys).toEqual(resultKeys)
  })
})

describe('a round', () => {
  it('is the same one under a new id, at its circuit on its weekend', () => {
    const game = startGame(base).override('2026-japan', {
      entryKeys: [1, 2, 3],
    })
    const { key } = game.round('2026-japan')
    game.load(renamed(base, '2026-japan', 'pacific'))
    expect(game.round('2026-japan')).toMatchObject({
      key,
      id: '2026-pacific',
      cancelled: false,
      entryKeys: [1, 2, 3],
    })
    expect(game.load(base).round('2026-japan')).toMatchObject({
      key,
      formerIds: ['2026-pacific'],
    })
  })

  it('is not confused with a new one that takes its old id', () => {
    const game = startGame(dropRound(base, '2026-monaco'))
    const { key } = game.round('2026-japan')
    game.load(
      renamed(renamed(base, '2026-japan', 'pacific'), '2026-monaco', 'japan'),
    )
    expect(game.round('2026-pacific').key).toBe(key)
    expect(game.round('2026-japan').key).not.toBe(key)
  })

  it('is cancelled, not renamed, when another circuit takes its weekend', () => {
    const { circuit } = findRound(base, '2026-monaco')
    const replaced = changeRound(base, '2026-japan', { circuit })
    const game = startGame(base).load(renamed(replaced, '2026-japan', 'europe'))
    expect(game.phase('2026-japan')).toBe('void')
    expect(game.phase('2026-europe')).toBe('open')
  })

  it('is left as it was by a release that says the same', () => {
    const game = startGame(base)
    const before = game.state()
    expect(game.at('2026-06-01').load(base).state()).toEqual(before)
  })
})

describe('the current season', () => {
  const next = season(2026, { rounds: 2 })
  const run = (after) => season(2025, { rounds: 2, after })

  it.each([
    ['is that of the next round', [...run(1), ...next], '2025-03-18', 2025],
    ['waits for a late result', [...run(1), ...next], '2025-03-27', 2025],
    ['does not wait for ever', [...run(1), ...next], '2025-04-15', 2026],
    ['moves on with the last result', [...run(2), ...next], '2025-03-24', 2026],
    ['stays until a calendar appears', run(2), '2026-02-01', 2025],
    [
      'stays when the release is stale',
      [...run(2), ...next],
      '2027-06-01',
      2026,
    ],
    [
      'follows a clock set before the results',
      [...run(2), ...season(2026, { rounds: 2, after: 2 })],
      '2025-03-01',
      2025,
    ],
  ])('%s', (_, release, time, expected) => {
    const game = startGame(release, time)
    expect(game.catalog().currentSeason(game.now())).toBe(expected)
  })
})

describe('the wait between polls', () => {
  function waitAt(release, time, failures = 0) {
    const game = startGame(release, time)
    return pollInterval(game.catalog().rounds, failures, game.now())
  }
  const japanRun = season(2026, { rounds: 6, after: 3 })

  it.each([
    ['midweek', base, '2026-03-26T23:59:00Z', 6 * HOUR],
    ['on Friday', base, '2026-03-27T00:00:00Z', 10 * MINUTE],
    [
      'on race day, with the result in',
      japanRun,
      '2026-03-29T20:00:00Z',
      10 * MINUTE,
    ],
    [
      'on Monday, with the result in',
      japanRun,
      '2026-03-30T00:00:00Z',
      6 * HOUR,
    ],
    ['while the result is late', base, '2026-04-15T00:00:00Z', 10 * MINUTE],
    [
      'in the off-season',
      season(2025, { rounds: 1, after: 1 }),
      '2026-01-01',
      6 * HOUR,
    ],
  ])('%s', (_, release, time, wait) => {
    expect(waitAt(release, time)).toBe(wait)
  })

  it('is long on the weekend of a cancelled round', () => {
    const game = startGame(base).load(dropRound(base, '2026-japan'))
    const saturday = Date.parse('2026-03-28')
    expect(pollInterval(game.catalog().rounds, 0, saturday)).toBe(6 * HOUR)
  })

  it('doubles from a minute after failures, up to the usual wait', () => {
    const minutes = (time) =>
      [1, 2, 3, 5, 2000].map(
        (failures) => waitAt(base, time, failures) / MINUTE,
      )
    expect(minutes('2026-03-24')).toEqual([1, 2, 4, 16, 360])
    expect(minutes('2026-03-28')).toEqual([1, 2, 4, 10, 10])
  })
})
