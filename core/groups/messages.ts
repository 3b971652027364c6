import { ordinal } from '../ranks'
import type { Group, GroupDetail, Player } from '../schemas/groups'
import type { Round } from '../schemas/season'
import { inSentence, listNames, plural } from '../wording'
import { buildTable, winnersBy } from './table'

const RECAP_RANKS = 3
const RECAP_MOST_ROWS = 5

function names(players: readonly Player[], most?: number): string {
  return listNames(
    players.map(({ displayName }) => displayName),
    most,
  )
}

export function invitationText(group: Group, link: string): string {
  return [
    `Join ${inSentence(group.name)} and pick the F1 podium against me.`,
    `Code: ${group.code}`,
    link,
  ].join('\n')
}

/** The time left, unlike a time of day, is right in every friend's zone. */
export function reminderText(
  round: Round,
  waitingFor: readonly Player[],
  timeLeft: string,
  link: string,
): string {
  return [
    `⏱️ Picks for the ${round.name} lock in ${timeLeft}.`,
    `Still to pick: ${names(waitingFor, 10)}.`,
    link,
  ].join('\n')
}

/** "Ana wins with 12 points". */
export function winnerLine<P extends Player>(
  players: readonly P[],
  scoreOf: (player: P) => number | null | undefined,
): string {
  const winners = winnersBy(players, scoreOf)
  if (!winners[0]) return 'Nobody scored'
  const verb = winners.length > 1 ? 'share the win' : 'wins'
  return `${names(winners)} ${verb} with ${plural(scoreOf(winners[0]) ?? 0, 'point')}`
}

/** The group as it stood after a scored round. Nothing for a round that it does not count. */
export function recapText(
  group: GroupDetail,
  round: Round,
  link: string,
): string | undefined {
  const index = group.scoredRoundIds.indexOf(round.id)
  if (index < group.countsFrom) return undefined
  const table = buildTable(group.rows, {
    from: group.countsFrom,
    to: index + 1,
  })

  const lines = [
    `🏁 ${round.name} · ${inSentence(group.name)}`,
    `🏆 ${winnerLine(table, (row) => row.scores[index])}`,
  ]
  const climbers = winnersBy(table, (row) => row.movement)
  if (climbers[0]) {
    const { movement, rank } = climbers[0]
    lines.push(
      climbers.length > 1
        ? `📈 Biggest climbers: ${names(climbers)}, up ${movement}`
        : `📈 Biggest climber: ${names(climbers)}, up ${movement} to ${ordinal(rank)}`,
    )
  }
  const top = table.filter(({ rank }) => rank <= RECAP_RANKS)
  for (const { rank, displayName, points } of top.slice(0, RECAP_MOST_ROWS))
    lines.push(`${ordinal(rank)} ${inSentence(displayName)} · ${points}`)
  if (top.length > RECAP_MOST_ROWS)
    lines.push(`and ${top.length - RECAP_MOST_ROWS} more`)
  return [...lines, link].join('\n')
}
