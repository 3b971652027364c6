import fc from 'fast-check'
import { expect, test } from 'vitest'

import { cards, picks, picksFrom, seeded } from '../../__tests__/arbitraries'
import { pointsFor } from '../../scoring'
import { bestCase, placeDriver, withImaginedRound } from '../whatIf'

const GRID = [...'ABCDEFGHIJKLMNOPQRSTUV']

function everyResult(drivers) {
  return drivers.flatMap((p1) =>
    drivers.flatMap((p2) =>
      drivers.flatMap((p3) =>
        new Set([p1, p2, p3]).size === 3
          ? drivers.map((pole) => ({ p1, p2, p3, pole }))
          : [],
      ),
    ),
  )
}

test.each([
  { entered: 3, picked: 5, numRuns: 100 },
  { entered: 6, picked: 8, numRuns: 300 },
  { entered: 10, picked: 6, numRuns: 100 },
  { entered: 22, picked: 7, numRuns: 8 },
])(
  'the best case equals brute force over $entered drivers',
  ({ entered, picked, numRuns }) => {
    // Where more are picked than entered, some picks are of drivers who dropped out.
    const entryIds = GRID.slice(0, entered)
    const results = everyResult(entryIds)
    const player = fc.option(picksFrom(GRID.slice(0, picked)))
    fc.assert(
      fc.property(player, player, (mine, theirs) => {
        const gainOf = (result) =>
          pointsFor(mine, result) - pointsFor(theirs, result)
        const most = results.reduce(
          (best, result) => Math.max(best, gainOf(result)),
          -Infinity,
        )
        const { gain, result } = bestCase(mine, theirs, entryIds)
        expect(gain).toBe(most)
        expect(gainOf(result)).toBe(most)
        expect(everyResult([...new Set(Object.values(result))])).toContainEqual(
          result,
        )
        expect(entryIds).toEqual(expect.arrayContaining(Object.values(result)))
      }),
      { ...seeded, numRuns },
    )
  },
  60_000,
)

test('a driver put on the podium twice swaps places, and pole is free', () => {
  expect(placeDriver(picks('ABCA'), 'p1', 'C')).toEqual(picks('CBAA'))
  expect(placeDriver(picks('ABCA'), 'p2', 'B')).toEqual(picks('ABCA'))
  expect(placeDriver(picks('ABCA'), 'pole', 'C')).toEqual(picks('ABCC'))
})

test('an imagined round scores those who picked', () => {
  const members = [
    { userId: 'Ada', picks: picks('ABCA') },
    { userId: 'Ben', picks: null },
  ]
  expect(
    withImaginedRound(cards({ Ada: [1], Ben: [2] }), members, picks('BACA')),
  ).toMatchObject([
    { scores: [1, 12], exacts: [0, 2] },
    { scores: [2, null], exacts: [0, 0] },
  ])
})
