import { indexById, type Seat, type SeasonState } from './state'

export const NO_TEAM = { teamId: 'unknown', teamName: 'Team TBC', number: null }

/** Seats everyone who is on an entry list or result. Nobody is unseated, since picks may hold them. */
export function seatDrivers(state: SeasonState): SeasonState {
  const drivers = indexById(state.drivers)

  // A later seat replaces an earlier one, so one with no word this season keeps last season's.
  const latest = new Map<number, Seat>()
  const seasons = state.seasons.map((season) => {
    const keyed = (seats: typeof season.feed.seats) =>
      seats.flatMap(({ driverId, ...seat }) => {
        const key = drivers.get(driverId)?.key
        return key === undefined ? [] : [{ key, ...seat }]
      })
    const racing = keyed(season.feed.seats)
    for (const seat of [
      ...season.seats,
      ...keyed(season.feed.reserves),
      ...racing,
    ])
      latest.set(seat.key, seat)

    const keys = new Set([
      ...[...season.seats, ...racing].map(({ key }) => key),
      ...state.rounds
        .filter((round) => round.season === season.year)
        .flatMap(({ entryKeys, resultKeys }) => [
          ...entryKeys,
          ...Object.values(resultKeys ?? {}),
        ]),
    ])
    const seats = [...keys]
      .sort((a, b) => a - b)
      .map((key) => latest.get(key) ?? { key, ...NO_TEAM })
    return { ...season, seats }
  })
  return { ...state, seasons }
}
