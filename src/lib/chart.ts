const ROUND_STEPS = [1, 2, 5, 10, 20, 25, 50, 100, 200]
const MOST_STEPS = 5

/** Evenly spaced round values that take in zero and all of these. */
export function axisTicks(values: readonly number[]): number[] {
  const low = Math.min(0, ...values)
  const high = Math.max(0, ...values)
  const step =
    ROUND_STEPS.find((size) => (high - low) / size <= MOST_STEPS) ?? 500
  const last = Math.ceil(high / step)
  const first = Math.min(Math.floor(low / step), last - 1)
  return Array.from(
    { length: last - first + 1 },
    (_, index) => (first + index) * step,
  )
}

/** From last place up to first, which is drawn on top. */
export function rankTicks(worstRank: number): number[] {
  const ticks = axisTicks([Math.max(2, worstRank)]).filter((tick) => tick > 1)
  return [1, ...ticks].reverse()
}
