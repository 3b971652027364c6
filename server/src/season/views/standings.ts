import type { StandingKind, Standings } from '@core/schemas/season'

import type { Catalog } from '../catalog'
import type { HeldSeason } from '../rules/state'
import { driverView, latestChampionship } from './drivers'
import { liveryOf } from './teams'

function driverLabels(catalog: Catalog, { year }: HeldSeason, id: string) {
  const driver = driverView(catalog, year, catalog.driverKey(id)!)
  const { firstName, lastName, code, teamName, colorHex } = driver
  const name = `${firstName} ${lastName}`
  return { name, shortName: lastName, code, teamName, colorHex }
}

function teamLabels({ feed }: HeldSeason, id: string) {
  const name = feed.teamNames[id] ?? id
  return { name, shortName: name, teamName: name, ...liveryOf(id) }
}

/** The season's table or, before its first round, the last season's. */
export function standingsView(
  catalog: Catalog,
  year: number,
  kind: StandingKind,
): Standings {
  const season = latestChampionship(catalog, year)
  if (!season) return { season: year, round: 0, rounds: [], rows: [] }
  const { rounds, rows } = season.feed.tables[kind]
  const round = rounds.at(-1)?.number ?? 0
  return {
    season: season.year,
    round,
    rounds,
    rows: rows.map(({ id, ...figures }) => ({
      kind,
      round,
      entityId: id,
      ...(kind === 'driver'
        ? driverLabels(catalog, season, id)
        : teamLabels(season, id)),
      ...figures,
      fetchedAt: season.fetchedAt,
    })),
  }
}
