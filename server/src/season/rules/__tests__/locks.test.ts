import { HOUR } from '@core/time'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import {
  changeRound,
  dropRound,
  moveSessions,
  season,
  withResult,
} from '../../../demo/release'
import { FeedError } from '../../../feed/model'
import { ApiError } from '../../../http/errors'
import { parsed, startGame } from './game'

const JAPAN = '2026-japan'
const LOCK = '2026-03-28T06:00:00.000Z'
const LATER = '2026-03-29T01:00:00.000Z'
const AFTER_LOCK = '2026-03-28T07:00:00.000Z'
const RESULT = { p1: 1, p2: 2, p3: 3, pole: 1 }

const base = season(2026, { rounds: 4 })
const postponed = moveSessions(base, JAPAN, { qualifying: LATER })
const dropped = dropRound(base, JAPAN)
const inOctober = changeRound(base, JAPAN, { sessions: { race: '2026-10-04' } })

describe('a lock from the feed', () => {
  it('moves when a postponement is learned before it', () => {
    const game = startGame(base).at('2026-03-28T05:59:59.999Z').load(postponed)
    expect(game.round(JAPAN).locksAt).toBe(LATER)
    expect(game.at(AFTER_LOCK).phase(JAPAN)).toBe('open')
  })

  it('stays when a postponement is learned at or after it', () => {
    const game = startGame(base).at(LOCK).load(postponed)
    expect(game.round(JAPAN).locksAt).toBe(LOCK)
    expect(game.phase(JAPAN)).toBe('locked')
  })

  it('stays when a provisional one passed before the time was known', () => {
    const tbc = moveSessions(base, JAPAN, { qualifying: '2026-03-28' })
    const game = startGame(tbc).at('2026-03-28T01:00:00Z').load(base)
    expect(game.phase(JAPAN)).toBe('locked')
  })

  it('holds for a round with a result, whatever its times say', () => {
    const game = startGame(withResult(base, JAPAN))
    expect(game.round(JAPAN)).toMatchObject({ closed: true, locksAt: LOCK })
  })
})

describe('a cancelled round that returns', () => {
  it('takes its new lock, though the old one passed meanwhile', () => {
    const game = startGame(base).load(dropped).at('2026-07-01').load(dropped)
    expect(game.phase(JAPAN)).toBe('void')
    expect(game.load(inOctober).phase(JAPAN)).toBe('open')
    expect(game.round(JAPAN).locksAt).toBe('2026-10-03T00:00:00.000Z')
  })

  it("drops an operator's lock that was meant for the old weekend", () => {
    const game = startGame(base).override(JAPAN, { locksAt: LATER })
    game.load(dropped).at('2026-07-01').load(inOctober)
    expect(game.phase(JAPAN)).toBe('open')
    expect(game.round(JAPAN).override).toEqual({})
  })

  it('stays locked on the same weekend, if its picks had been shown', () => {
    const game = startGame(base).at(AFTER_LOCK).load(dropped).load(postponed)
    expect(game.phase(JAPAN)).toBe('locked')
  })

  it('opens on another weekend, even if its picks had been shown', () => {
    const game = startGame(base).at(AFTER_LOCK).load(dropped).load(inOctober)
    expect(game.phase(JAPAN)).toBe('open')
  })
})

describe("the operator's lock", () => {
  it('outlasts later releases, until it is cleared', () => {
    const game = startGame(base).override(JAPAN, { locksAt: LATER }).load(base)
    expect(game.round(JAPAN).locksAt).toBe(LATER)
    game.override(JAPAN, { locksAt: undefined })
    expect(game.round(JAPAN).locksAt).toBe(LOCK)
  })

  it('cannot reopen a round, by being set or by being cleared', () => {
    const late = startGame(base).at(AFTER_LOCK)
    expect(() => late.override(JAPAN, { locksAt: LATER })).toThrow(
      /cannot reopen/,
    )

    const early = startGame(base)
      .at('2026-03-27T12:00:00Z')
      .override(JAPAN, { locksAt: '2026-03-27T12:00:00.000Z' })
    expect(() => early.override(JAPAN, { locksAt: undefined })).toThrow(
      /cannot reopen/,
    )
  })

  it('cannot lock a far-off round at once', () => {
    expect(() =>
      startGame(base).override(JAPAN, { locksAt: '2025-03-28T06:00:00.000Z' }),
    ).toThrow(/for good/)
  })
})

describe("the operator's result", () => {
  it('is refused for a round that is open', () => {
    expect(() => startGame(base).override(JAPAN, { result: RESULT })).toThrow(
      /takes picks until/,
    )
  })

  it('leaves the round locked when it is cleared', () => {
    const game = startGame(base)
      .at(AFTER_LOCK)
      .override(JAPAN, { result: RESULT })
      .load(postponed)
      .override(JAPAN, { result: undefined })
    expect(game.round(JAPAN)).toMatchObject({ closed: true, result: null })
  })

  it('keeps a round that leaves the calendar from being cancelled', () => {
    const game = startGame(base)
      .at(AFTER_LOCK)
      .override(JAPAN, { result: RESULT })
    expect(game.load(dropped).phase(JAPAN)).toBe('scored')
  })
})

it('never reopens a round on the weekend that it locked, whatever happens', () => {
  const releases = [base, postponed, dropped, withResult(base, JAPAN)].map(
    (release) => parsed(release),
  )
  const steps = fc.oneof(
    fc.constantFrom(...releases).map((next) => (game) => game.load(next)),
    fc.nat(12).map((hours) => (game) => game.at(game.now() + hours * HOUR)),
    fc
      .constantFrom(
        ...[LOCK, LATER, '2026-04-30T00:00:00.000Z', undefined].map(
          (locksAt) => ({ locksAt }),
        ),
        ...[true, false, undefined].map((cancelled) => ({ cancelled })),
        ...[RESULT, undefined].map((result) => ({ result })),
      )
      .map((change) => (game) => game.override(JAPAN, change)),
  )

  fc.assert(
    fc.property(fc.array(steps, { minLength: 8, maxLength: 25 }), (story) => {
      const game = startGame(releases[0], '2026-03-28T00:00:00Z')
      let shown = false
      for (const step of story) {
        try {
          step(game)
        } catch (error) {
          if (!(error instanceof ApiError || error instanceof FeedError))
            throw error
        }
        const phase = game.phase(JAPAN)
        expect(shown && phase === 'open').toBe(false)
        shown ||= phase === 'locked' || phase === 'scored'
      }
    }),
    { seed: 2026, numRuns: 500 },
  )
})
