import { type RoundPhase, roundPhase } from '@core/rounds'
import type { Slot } from '@core/schemas/predictions'
import type { RaceResult } from '@core/schemas/season'

/** Picks or a result, as the keys of four drivers. */
export type DriverKeys = Record<Slot, number>

export interface CatalogRound {
  key: number
  id: string
  season: number
  number: number
  /** Such as "Miami Grand Prix". */
  name: string
  shortName: string
  raceDate: string
  locksAt: string
  /** Locked for good, whatever the times say. */
  closed: boolean
  cancelled: boolean
  /** Null for a cancelled round, as is `resultKeys`. */
  result: RaceResult | null
  resultKeys: DriverKeys | null
  entryKeys: number[]
}

/** The seasons' drivers, rounds and results at one version. `now` is in milliseconds. */
export interface Catalog {
  readonly version: number
  /** Every playable season, newest first. */
  readonly seasons: readonly number[]
  /** Null until a release has loaded. */
  currentSeason(now: number): number | null
  /** In calendar order, cancelled ones included. */
  roundsOf(season: number): readonly CatalogRound[]
  round(id: string): CatalogRound | undefined
  roundByKey(key: number): CatalogRound | undefined
  /** Takes a former id too. */
  driverKey(id: string): number | undefined
  driverId(key: number): string
}

export interface Catalogs {
  /** The catalog at this version or, if the database has moved on, a later one. No query when it is held. */
  at(version: number): Promise<Catalog>
  /** Asks the database for the version first. */
  latest(): Promise<Catalog>
}

export function phaseOf(round: CatalogRound, now: number): RoundPhase {
  const { closed, cancelled, locksAt, result } = round
  const status = cancelled ? 'cancelled' : 'scheduled'
  return roundPhase({ status, locked: closed, locksAt, result }, now)
}
