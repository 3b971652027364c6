import { type Picks, podiumSlots, type Slot } from '@core/schemas/predictions'
import type { Driver } from '@core/schemas/season'

import { findDriver, slotNames } from '@/lib/drivers'

/** What became of one pick, in a few words. */
export function explainPick(
  slot: Slot,
  picks: Picks,
  actual: Picks,
  drivers: readonly Driver[],
): string {
  const instead = findDriver(drivers, actual[slot]).lastName
  const isExact = picks[slot] === actual[slot]
  if (slot === 'pole') return isExact ? 'Took pole' : `${instead} took pole`
  if (isExact) return 'Exact place'
  const place = podiumSlots.find((other) => actual[other] === picks[slot])
  return place
    ? `On the podium, in ${slotNames[place]}`
    : `Off the podium. ${instead} was ${slotNames[slot]}`
}
