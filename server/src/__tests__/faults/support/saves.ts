import { expect, vi } from 'vitest'

import type { Player } from '../../../demo/client'
import { PRESEASON, ROUND, type Running } from './host'
import { PATIENCE } from './process'

const grid = PRESEASON[0]!.seats.map(({ driver }) => driver.id)

/** Valid picks that differ for each count up to 5,000. */
function nthPicks(count: number) {
  const left = [...grid]
  const take = (place: number) =>
    left.splice(Math.floor(place) % left.length, 1)[0]!
  const [p1, p2, p3] = [take(count), take(count / 22), take(count / 22 / 21)]
  return { p1, p2, p3, pole: grid[0]! }
}

/** Each player saves new picks, one after another, until `stop`. */
export function keepSaving(server: Running, players: Player[]) {
  /** A status for each save, or "no reply". */
  const outcomes: (number | string)[] = []
  /** For each player, the last save acknowledged and those tried since, whose fate is unknown. */
  const acceptable = players.map(() => [] as ReturnType<typeof nthPicks>[])
  let running = true

  const loops = players.map(async (player, index) => {
    for (let count = 0; running; count++) {
      const body = nthPicks(count)
      acceptable[index]!.push(body)
      const outcome = await server
        .as(player)
        .savePrediction({ params: { id: ROUND }, body })
        .then(
          () => 200,
          ({ status = 'no reply' }) => status,
        )
      outcomes.push(outcome)
      if (outcome === 200) acceptable[index] = [body]
      if (outcome === 'no reply') return
    }
  })

  return {
    outcomes,
    /** Waits for this many more saves to end in this status. */
    async until(count: number, status: number) {
      const from = outcomes.length
      const seen = () => outcomes.slice(from).filter((one) => one === status)
      await vi.waitUntil(() => seen().length >= count, PATIENCE)
    },
    async stop() {
      running = false
      await Promise.all(loops)
    },
    async expectKeptBy(later: Running) {
      for (const [index, player] of players.entries()) {
        const [{ p1, p2, p3, pole }] = await later.as(player).myPredictions()
        expect(acceptable[index]).toContainEqual({ p1, p2, p3, pole })
      }
    },
  }
}
