import type { MemberPicks } from '../schemas/groups'
import type { Slot } from '../schemas/predictions'
import { winnersBy } from './table'

export interface Favourite {
  /** Several where they tie, and none where nobody picked. */
  driverIds: string[]
  votes: number
}

export function favouriteFor(
  slot: Slot,
  members: readonly MemberPicks[],
): Favourite {
  const tally = new Map<string, number>()
  for (const { picks } of members)
    if (picks) tally.set(picks[slot], (tally.get(picks[slot]) ?? 0) + 1)
  const top = winnersBy([...tally], ([, votes]) => votes)
  return {
    driverIds: top.map(([driverId]) => driverId).sort(),
    votes: top[0]?.[1] ?? 0,
  }
}
