import { DAY, MINUTE } from '@core/time'

import type { FeedSession, RoundFacts } from './model'
import type { Row } from './tables'

type Race = Row<'races'>

// The feed gives no ends, so `minutes` is the time that the timetable allows.
const SESSIONS = [
  ['practice-1', 'freePractice1', 'Practice 1', 'practice', 60],
  ['practice-2', 'freePractice2', 'Practice 2', 'practice', 60],
  ['practice-3', 'freePractice3', 'Practice 3', 'practice', 60],
  ['sprint-qualifying', 'sprintQualifying', 'Sprint Qualifying', 'sprint', 45],
  ['sprint', 'sprintRace', 'Sprint', 'sprint', 60],
  ['qualifying', 'qualifying', 'Qualifying', 'qualifying', 60],
  ['race', 'race', 'Race', 'race', 120],
] as const

/** Every weekend has these, so they are listed before they have a date. */
const CERTAIN = ['practice-1', 'qualifying', 'race']

const instant = (ms: number) => new Date(ms).toISOString()

// A date far from the race is a slip, or left over from before a postponement.
// Believing it could lock the round for good, months early.
function isInRaceWeek(date: string, raceDate: string): boolean {
  const lead = Date.parse(raceDate) - Date.parse(date)
  return lead >= -DAY && lead <= 7 * DAY
}

function sessionsOf(race: Race): FeedSession[] {
  const row = { ...race, raceDate: race.date, raceTime: race.time }
  const sessions = SESSIONS.flatMap(([slug, column, name, type, minutes]) => {
    const listed = row[`${column}Date`]
    if (!listed && !CERTAIN.includes(slug)) return []
    const date = listed && isInRaceWeek(listed, race.date) ? listed : null
    const time = row[`${column}Time`]
    const start = date && time ? Date.parse(`${date}T${time}Z`) : null
    const startsAt = start === null ? null : instant(start)
    const endsAt = start === null ? null : instant(start + minutes * MINUTE)
    return [{ slug, name, type, date, startsAt, endsAt }]
  })
  return sessions.every(({ startsAt }) => startsAt)
    ? sessions.sort((a, b) => `${a.startsAt}`.localeCompare(`${b.startsAt}`))
    : sessions
}

/** A round's sessions, and its lock: the start of qualifying, or the earliest that could be. */
export function weekendOf(
  race: Race,
): Pick<RoundFacts, 'sessions' | 'locksAt' | 'lockProvisional'> {
  const sessions = sessionsOf(race)
  const qualifying = sessions.find(({ type }) => type === 'qualifying')
  const day = qualifying?.date
    ? Date.parse(qualifying.date)
    : Date.parse(race.date) - DAY
  return {
    sessions,
    locksAt: qualifying?.startsAt ?? instant(day),
    lockProvisional: !qualifying?.startsAt,
  }
}
