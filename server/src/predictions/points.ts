import type { Picks } from '@core/schemas/predictions'
import { perfectPicks, pointsFor } from '@core/scoring'

import type { CatalogRound } from '../season/catalog'

/** Null until the round is scored or void. */
export function roundPoints(
  { result, cancelled }: CatalogRound,
  picks: Picks | null,
): number | null {
  if (result) return pointsFor(picks, perfectPicks(result))
  return cancelled ? 0 : null
}
