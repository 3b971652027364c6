import { expect, test } from 'vitest'

import { cards } from '../../__tests__/arbitraries'
import { buildTable, placeOf, seasonLines } from '../table'

const season = cards({
  Ada: [12, 0, 3, 0],
  Ben: [5, 0, 10, null],
  Cho: [null, 0, 23, 0],
  Dev: [2, null, 0, 0],
})
const summary = (range) =>
  buildTable(season, range).map((row) => [
    row.rank,
    row.userId,
    row.points,
    row.movement,
    row.roundWins,
  ])

test('movement is what the latest round did, and a round of zeros has no winner', () => {
  expect(summary({ from: 0, to: 3 })).toEqual([
    [1, 'Cho', 23, 3, 1],
    [2, 'Ada', 15, -1, 1],
    [2, 'Ben', 15, 0, 0],
    [4, 'Dev', 2, -1, 0],
  ])
  expect(summary({ from: 0, to: 4 }).map((row) => row[3])).toEqual([0, 0, 0, 0])
})

test('nobody moves in the first round of a range', () => {
  expect(summary({ from: 2, to: 3 }).map((row) => row[3])).toEqual([0, 0, 0, 0])
})

test('the player ahead is the nearest with more points', () => {
  const range = { from: 0, to: 4 }
  const table = buildTable(season, range)
  expect(table.map((row) => placeOf(table, row, range))).toMatchObject([
    { ahead: null, lead: 8 },
    { ahead: { displayName: 'Cho', gap: 8 }, lead: null },
    { ahead: { displayName: 'Cho', gap: 8 }, lead: null },
    { ahead: { displayName: 'Ben', gap: 13 }, lead: null },
  ])
})

test("a season's lines follow the rank and the gap to the leader of the day", () => {
  expect(seasonLines(season, { from: 0, to: 3 })[2]).toEqual({
    userId: 'Cho',
    ranks: [4, 4, 1],
    gaps: [12, 12, 0],
  })
})
