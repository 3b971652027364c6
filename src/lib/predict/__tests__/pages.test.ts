import { expect, test } from '@jest/globals'

import { describePage, pageOf } from '../pages'

test('a page holds 50 places, and an empty ranking has one page', () => {
  expect([0, 1, 50, 51, 1_000_000].map(pageOf)).toEqual([1, 1, 1, 2, 20_000])
})

test('the last page ends at the last player', () => {
  expect(describePage(2, 1203)).toBe('51–100 of 1,203')
  expect(describePage(25, 1203)).toBe('1,201–1,203 of 1,203')
})
