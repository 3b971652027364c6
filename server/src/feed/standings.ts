import { groupBy } from './collections'
import type { FeedTable } from './model'

interface StandingAfterRound {
  id: string
  round: number
  positionDisplayOrder: number
  positionNumber: number | null
  points: number
}

/** A season's latest table, with the points that each round added, sprints included. */
export function tableOf(
  calendar: FeedTable['rounds'],
  standings: StandingAfterRound[],
  wins: { id: string; round: number }[],
): FeedTable {
  const after = groupBy(standings, (row) => row.round)
  const rounds = calendar.filter(({ number }) => after.has(number))
  const latest = rounds.at(-1)?.number ?? 0

  function pointsByRound(id: string): number[] {
    let total = 0
    return rounds.map(({ number }) => {
      const before = total
      total = after.get(number)?.find((row) => row.id === id)?.points ?? total
      return Math.round((total - before) * 100) / 100
    })
  }

  const rows = (after.get(latest) ?? [])
    .sort((a, b) => a.positionDisplayOrder - b.positionDisplayOrder)
    .map(({ id, positionNumber, points }, index) => ({
      id,
      position: positionNumber ?? index + 1,
      points,
      wins: wins.filter((win) => win.id === id && win.round <= latest).length,
      pointsByRound: pointsByRound(id),
    }))
  return { rounds, rows }
}
