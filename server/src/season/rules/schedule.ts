import { DAY, HOUR, MINUTE } from '@core/time'

import type { HeldRound } from './state'
import { currentSeason, spanOf } from './timeline'

const BUSY_INTERVAL = 10 * MINUTE
const QUIET_INTERVAL = 6 * HOUR
const FIRST_RETRY = MINUTE

const startOfDay = (ms: number) => Math.floor(ms / DAY) * DAY

/** On a race weekend, and after it for as long as the feed owes its result. */
function isBusy(rounds: readonly HeldRound[], now: number): boolean {
  const season = currentSeason(rounds, now)
  return rounds.some((round) => {
    const { start, end } = spanOf(round)
    if (round.cancelled || now < startOfDay(start)) return false
    const owed = round.season === season && !round.feed.result
    return owed || now < startOfDay(end) + DAY
  })
}

/** The wait between two polls. After a failure it starts at a minute and doubles. */
export function pollInterval(
  rounds: readonly HeldRound[],
  failures: number,
  now: number,
): number {
  const interval = isBusy(rounds, now) ? BUSY_INTERVAL : QUIET_INTERVAL
  if (failures === 0) return interval
  return Math.min(FIRST_RETRY * 2 ** (failures - 1), interval)
}
