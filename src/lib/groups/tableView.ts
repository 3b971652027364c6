import type { RoundRange } from '@core/groups/table'
import type { GroupDetail } from '@core/schemas/groups'
import type { Round } from '@core/schemas/season'

export type TableView =
  { kind: 'season' } | { kind: 'round' | 'from'; roundId: string }

/** The rounds that the group counts. */
export function countedRange(group: GroupDetail): RoundRange {
  return { from: group.countsFrom, to: group.scoredRoundIds.length }
}

/** A view of a round that is no longer scored falls back to the season. */
export function rangeOf(view: TableView, group: GroupDetail): RoundRange {
  const counted = countedRange(group)
  if (view.kind === 'season') return counted
  const from = group.scoredRoundIds.indexOf(view.roundId)
  if (from < 0) return counted
  return { from, to: view.kind === 'round' ? from + 1 : counted.to }
}

export function countsRound(
  { firstRoundId }: GroupDetail,
  round: Round,
  rounds: readonly Round[],
): boolean {
  const first = rounds.find(({ id }) => id === firstRoundId)
  return !first || round.raceDate >= first.raceDate
}
