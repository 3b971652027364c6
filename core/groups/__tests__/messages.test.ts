import { expect, test } from 'vitest'

import { cards } from '../../__tests__/arbitraries'
import { recapText } from '../messages'

function recap(scoresByName, id, countsFrom = 0) {
  const group = {
    name: 'Pals',
    scoredRoundIds: ['one', 'two'],
    countsFrom,
    rows: cards(scoresByName),
  }
  return recapText(group, { id, name: 'Grand Prix' }, 'link')
    ?.split('\n')
    .slice(1, -1)
}

test("an earlier round's recap shows the table as it then stood", () => {
  expect(recap({ Ada: [5, 0], Ben: [2, 23] }, 'one')).toEqual([
    '🏆 Ada wins with 5 points',
    '1st Ada · 5',
    '2nd Ben · 2',
  ])
})

test('ties share the win and the climb', () => {
  expect(
    recap({ Ada: [5, 0], Ben: [0, 12], Cho: [0, 12] }, 'two').slice(0, 2),
  ).toEqual([
    '🏆 Ben and Cho share the win with 12 points',
    '📈 Biggest climbers: Ben and Cho, up 1',
  ])
})

test('a large tie stays short', () => {
  const level = Object.fromEntries(
    [...'ABCDEFGH'].map((name) => [name, [0, 0]]),
  )
  const lines = recap(level, 'two')
  expect([lines.length, lines[0], lines.at(-1)]).toEqual([
    7,
    '🏆 Nobody scored',
    'and 3 more',
  ])
})

test('a right-to-left name does not reorder its line', () => {
  expect(recap({ أحمد: [5, 0] }, 'one')).toContain('1st \u2068أحمد\u2069 · 5')
})

test('a round that the group does not count has none', () => {
  expect(recap({ Ada: [5, 0] }, 'one', 1)).toBeUndefined()
  expect(recap({ Ada: [5, 0] }, 'unscored')).toBeUndefined()
})
