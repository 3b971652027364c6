import type { RoundRange } from '@core/groups/table'
import type { GroupDetail, GroupRound } from '@core/schemas/groups'
import type { Round } from '@core/schemas/season'

export type TableView =
  { kind: 'season' } | { kind: 'round' | 'from'; roundId: string }

/** A view of a round that is no longer scored falls back to the season. */
export function rangeOf(view: TableView, group: GroupDetail): RoundRange {
  const counted = { from: group.countsFrom, to: group.scoredRoundIds.length }
  if (view.kind === 'season') return counted
  const from = group.scoredRoundIds.indexOf(view.roundId)
  if (from < 0) return counted
  return { from, to: view.kind === 'round' ? from + 1 : counted.to }
}

/** Why a round's result cannot be imagined in this group, if it cannot. */
export function whatIfObstacle(
  group: GroupDetail,
  { phase }: GroupRound,
  roundId: string,
  rounds: readonly Round[],
): string | undefined {
  // Either reply may be the first to learn of the result.
  if (phase === 'scored' || group.scoredRoundIds.includes(roundId))
    return 'The real result is in.'
  if (phase === 'open')
    return 'What if opens at the lock, when picks are shown.'
  if (phase === 'void') return 'This round was cancelled.'
  const place = (id: string | null): number =>
    rounds.findIndex((round) => round.id === id)
  return place(roundId) < place(group.firstRoundId)
    ? "This round comes before the group's first, so it doesn't change the table."
    : undefined
}
