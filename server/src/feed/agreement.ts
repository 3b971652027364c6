import { FeedError, FIRST_SEASON } from './model'
import {
  fileName,
  isPlayable,
  raceKey,
  refuseRepeats,
  roundId,
  type Tables,
} from './tables'

/** Refuses a release whose files contradict themselves or each other. */
export function checkAgreement(tables: Tables): void {
  const races = tables.races.filter(isPlayable)
  if (races.length === 0)
    throw new FeedError(
      `${fileName('races')} has no race from ${FIRST_SEASON} on`,
    )
  refuseRepeats('races', races.map(raceKey))
  refuseRepeats('races', races.map(roundId))
  const misdated = races.find(({ date, year }) => !date.startsWith(`${year}`))
  if (misdated)
    throw new FeedError(
      `${fileName('races')} dates ${roundId(misdated)} ${misdated.date}`,
    )

  const calendar = new Map(races.map((race) => [raceKey(race), race]))
  const results = tables.results.filter(isPlayable)
  for (const [table, rows] of [
    ['races-race-results', results],
    ['races-driver-standings', tables.driverStandings],
    ['races-constructor-standings', tables.teamStandings],
  ] as const) {
    const stray = rows.find((row) => !calendar.has(raceKey(row)))
    if (stray)
      throw new FeedError(
        `${fileName(table)} has ${raceKey(stray)}, which is not in the calendar`,
      )
    refuseRepeats(
      table,
      rows.map((row) => {
        const { id } =
          'driverId' in row
            ? tables.driver(row.driverId)
            : tables.team(row.constructorId)
        return `${id} in ${raceKey(row)}`
      }),
    )
  }

  // A calendar renumbered without its results would score the wrong rounds.
  const moved = results.find(
    (row) => calendar.get(raceKey(row))?.id !== row.raceId,
  )
  if (moved)
    throw new FeedError(
      `${fileName('races-race-results')} and the calendar disagree on which race is ${raceKey(moved)}`,
    )
}
