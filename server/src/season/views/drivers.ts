import type { Driver } from '@core/schemas/season'

import type { Catalog } from '../catalog'
import { NO_TEAM } from '../rules/seats'
import type { HeldSeason } from '../rules/state'
import { liveryOf } from './teams'

/** The latest championship up to this season that has a table. */
export function latestChampionship(
  catalog: Catalog,
  year: number,
): HeldSeason | undefined {
  return catalog.seasons
    .filter((season) => season <= year)
    .map((season) => catalog.season(season))
    .find((season) => season?.feed.tables.driver.rows.length)
}

export function driverView(
  catalog: Catalog,
  year: number,
  key: number,
): Driver {
  const { id, facts } = catalog.driver(key)
  const { code, firstName, lastName, nationality } = facts
  const { teamId, teamName, number } =
    catalog.season(year)?.seats.find((seat) => seat.key === key) ?? NO_TEAM
  const { colorHex } = liveryOf(teamId)
  const car = { teamId, teamName, colorHex, number }
  return { id, code, firstName, lastName, ...car, nationality }
}

/** In championship order, then newcomers by surname. */
export function driversView(
  catalog: Catalog,
  year: number,
  keys: readonly number[],
): Driver[] {
  const table = latestChampionship(catalog, year)?.feed.tables.driver.rows ?? []
  const places = new Map(table.map(({ id }, index) => [id, index]))
  const placeOf = ({ id }: Driver) => places.get(id) ?? table.length
  return keys
    .map((key) => driverView(catalog, year, key))
    .sort(
      (a, b) =>
        placeOf(a) - placeOf(b) || a.lastName.localeCompare(b.lastName, 'en'),
    )
}
