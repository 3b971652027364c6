import fc from 'fast-check'
import { expect, test } from 'vitest'

import { MAX_ROUND_POINTS, pointsFor, scorePicks } from '../scoring'
import { picks, picksFrom, seeded } from './arbitraries'

test.each([
  ['ABCA', 'BACA', 12],
  ['ABCA', 'ABCA', 23],
  ['ABCA', 'ABCB', 15],
  ['ABCD', 'BCAE', 6],
  ['ABCA', 'DEFA', 3],
  ['DEFA', 'ABCD', 0],
])('picks %s against result %s score %i', (mine, actual, points) => {
  expect(pointsFor(picks(mine), picks(actual))).toBe(points)
})

test('a score is between 0 and 23, and only a perfect one reaches 23', () => {
  const any = picksFrom([...'ABCD'])
  expect(MAX_ROUND_POINTS).toBe(23)
  fc.assert(
    fc.property(any, any, (mine, actual) => {
      const { points, exactPicks } = scorePicks(mine, actual)
      expect(points).toBeGreaterThanOrEqual(0)
      expect(points).toBeLessThanOrEqual(23)
      expect(points === 23).toBe(exactPicks === 4)
    }),
    { ...seeded, numRuns: 1000 },
  )
})
