import { api } from '@core/api'
import type { Status } from '@core/schemas/status'
import AsyncStorage from '@react-native-async-storage/async-storage'

import { request } from '@/lib/api/request'
import { oneAtATime } from '@/lib/oneAtATime'

import type { ResultsHandler, ResultsWatcher } from './types'

const KEY = 'seen-results'

/** Kept for the device, not the account, so that signing in replays nothing. */
interface Seen {
  version: number
  /** By round id. A correction moves it, and a driver's new id does not. */
  finalizedAt: Record<string, string>
}

export function createResultsWatcher(): ResultsWatcher {
  const handlers = new Set<ResultsHandler>()

  async function check({ version, season, seasons }: Status): Promise<void> {
    const stored = await AsyncStorage.getItem(KEY)
    const seen = stored ? (JSON.parse(stored) as Seen) : null
    if (season === null || seen?.version === version) return

    // A season's last result can be what makes the next season current.
    const calendars = await Promise.all(
      seasons
        .filter((year) => year === season || year === season - 1)
        .map((year) => request(api.rounds, { query: { season: year } })),
    )
    const finalizedAt = { ...seen?.finalizedAt }
    const events = calendars.flat().flatMap((round) => {
      const before = finalizedAt[round.id]
      if (!round.result || round.result.finalizedAt === before) return []
      finalizedAt[round.id] = round.result.finalizedAt
      return { round, corrected: before !== undefined }
    })
    await AsyncStorage.setItem(KEY, JSON.stringify({ version, finalizedAt }))

    // What the first check finds is history.
    if (!seen) return
    for (const event of events)
      await Promise.allSettled(
        [...handlers].map(async (handler) => handler(event)),
      )
  }

  return {
    checkResults: oneAtATime(check),
    onResults(handler) {
      handlers.add(handler)
      return () => void handlers.delete(handler)
    },
  }
}
