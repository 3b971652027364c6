import { expect, test } from 'vitest'

import { nextOpenRound, roundPhase } from '../rounds'

const locksAt = '2026-03-07T05:00:00Z'
const lock = Date.parse(locksAt)
const round = { status: 'scheduled', locked: false, locksAt, result: null }

test('a round locks at the instant that qualifying starts', () => {
  expect(roundPhase(round, lock - 1)).toBe('open')
  expect(roundPhase(round, lock)).toBe('locked')
})

test('a lock, a result or a cancellation holds whatever the time', () => {
  expect(roundPhase({ ...round, locked: true }, 0)).toBe('locked')
  expect(roundPhase({ ...round, result: {} }, 0)).toBe('scored')
  expect(roundPhase({ ...round, status: 'cancelled' }, 0)).toBe('void')
})

test('a late result does not hold up the next round', () => {
  const next = { ...round, locksAt: '2026-03-14T07:00:00Z' }
  expect(nextOpenRound([round, next], lock)).toBe(next)
})
