import type { HeadToHead, Outcome, Player } from '../schemas/groups'
import type { Picks } from '../schemas/predictions'
import type { RaceResult } from '../schemas/season'
import { perfectPicks, scorePicks } from '../scoring'

export interface Meeting {
  result: RaceResult
  mine: Picks | null
  theirs: Picks | null
}

/** `meetings` are the scored rounds of the group's range, in calendar order. */
export function compareMembers(
  caller: Player,
  friend: Player,
  meetings: readonly Meeting[],
): HeadToHead {
  const me = { ...caller, points: 0, exactPicks: 0, poles: 0 }
  const them = { ...friend, points: 0, exactPicks: 0, poles: 0 }
  const record = { win: 0, draw: 0, loss: 0 }
  const rounds: HeadToHead['rounds'] = []
  let run = null as HeadToHead['run']

  for (const { result, ...picks } of meetings) {
    if (!picks.mine && !picks.theirs) continue
    const actual = perfectPicks(result)
    const mine = tally(me, picks.mine, actual)
    const theirs = tally(them, picks.theirs, actual)
    const outcome = outcomeOf(mine.points - theirs.points)
    record[outcome]++
    run = { outcome, length: run?.outcome === outcome ? run.length + 1 : 1 }
    const gap = me.points - them.points
    rounds.push({ roundId: result.roundId, result, mine, theirs, outcome, gap })
  }
  const { win: wins, draw: draws, loss: losses } = record
  return { wins, draws, losses, run, me, them, rounds }
}

export function outcomeOf(margin: number): Outcome {
  if (margin === 0) return 'draw'
  return margin > 0 ? 'win' : 'loss'
}

function tally(
  rival: HeadToHead['me'],
  picks: Picks | null,
  actual: Picks,
): { picks: Picks | null; points: number } {
  if (!picks) return { picks, points: 0 }
  const { points, exactPicks, slots } = scorePicks(picks, actual)
  rival.points += points
  rival.exactPicks += exactPicks
  if (slots.pole.mark === 'exact') rival.poles++
  return { picks, points }
}
