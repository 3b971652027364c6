import type { Round, RoundDetail } from '@core/schemas/season'

import type { Catalog, CatalogRound } from '../catalog'
import { hasLocked } from '../rules/settle'
import { statusOf } from '../rules/timeline'
import { driversView } from './drivers'
import { trackNotes } from './trackNotes'

/** All that the clock changes in a round's view. */
export function momentOf(
  round: CatalogRound,
  now: number,
): Pick<Round, 'status' | 'locked'> {
  return { status: statusOf(round, now), locked: hasLocked(round, now) }
}

export function roundView(
  catalog: Catalog,
  round: CatalogRound,
  now: number,
): Round {
  const { id, season, number, name, shortName, raceDate, locksAt } = round
  const { country, countryCode, circuit, sessions, lockProvisional } =
    round.feed.facts
  const { status, locked } = momentOf(round, now)
  return {
    id,
    season,
    number,
    name,
    shortName,
    country,
    countryCode,
    circuitId: circuit.id,
    circuitName: circuit.name,
    raceDate,
    status,
    locksAt,
    lockProvisional: lockProvisional && !round.override.locksAt && !locked,
    locked,
    sessions: sessions.map(({ slug, ...session }) => ({
      id: `${id}-${slug}`,
      roundId: id,
      ...session,
    })),
    entryIds: driversView(catalog, season, round.entryKeys).map(
      (driver) => driver.id,
    ),
    result: round.result,
  }
}

export function roundDetailView(
  catalog: Catalog,
  round: CatalogRound,
  now: number,
): RoundDetail {
  const { circuit } = round.feed.facts
  const { place, street, clockwise, ...facts } = circuit
  return {
    ...roundView(catalog, round, now),
    circuit: { ...facts, notes: trackNotes(circuit) },
  }
}
