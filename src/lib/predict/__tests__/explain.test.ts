import { expect, test } from '@jest/globals'

import { explainPick } from '../explain'

const drivers = ['Russell', 'Antonelli', 'Leclerc', 'Norris'].map(
  (lastName) => ({ id: lastName, lastName }),
)
const actual = { p1: 'Russell', p2: 'Antonelli', p3: 'Leclerc', pole: 'Norris' }

test.each([
  ['p1', 'Russell', 'Exact place'],
  ['p1', 'Leclerc', 'On the podium, in P3'],
  ['p2', 'Norris', 'Off the podium. Antonelli was P2'],
  ['pole', 'Norris', 'Took pole'],
  ['pole', 'Russell', 'Norris took pole'],
])('%s %s: %s', (slot, pick, words) => {
  expect(explainPick(slot, { [slot]: pick }, actual, drivers)).toBe(words)
})
