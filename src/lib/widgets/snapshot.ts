import { api } from '@core/api'
import type { StandingKind } from '@core/schemas/season'

import { request } from '@/lib/api/request'

import type { Snapshot } from './types'

/**
 * Hands `keep` each part of the snapshot that loads and is not empty, and then
 * fails if any part did. So a bad load never replaces a good one.
 */
export async function loadSnapshot(
  keep: (parts: Snapshot) => unknown,
): Promise<void> {
  const parts: Snapshot = {}
  async function loadTable(kind: StandingKind): Promise<void> {
    const standings = await request(api.standings, { query: { kind } })
    if (standings.rows.length > 0) parts[`${kind}s`] = standings
  }
  async function loadRounds(): Promise<void> {
    const rounds = await request(api.rounds, { query: {} })
    if (rounds.length > 0) parts.rounds = rounds
  }

  const loads = [loadTable('driver'), loadTable('team'), loadRounds()]
  await Promise.allSettled(loads)
  await keep(parts)
  await Promise.all(loads)
}
