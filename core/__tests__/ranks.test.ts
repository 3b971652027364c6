import { expect, test } from 'vitest'

import { ordinal, rankContenders } from '../ranks'

test('ties share a rank, ordered by exact picks and then by account', () => {
  const ranked = rankContenders([
    { name: 'last', points: 10, exactPicks: 9, seniority: 0 },
    { name: 'newer', points: 20, exactPicks: 1, seniority: 3 },
    { name: 'older', points: 20, exactPicks: 1, seniority: 2 },
    { name: 'sharper', points: 20, exactPicks: 2, seniority: 4 },
    { name: 'first', points: 30, exactPicks: 0, seniority: 5 },
  ])
  expect(ranked.map(([{ name }, rank]) => `${rank} ${name}`)).toEqual([
    '1 first',
    '2 sharper',
    '2 older',
    '2 newer',
    '5 last',
  ])
})

test('ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 111, 1002].map(ordinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 111th 1,002nd',
  )
})
