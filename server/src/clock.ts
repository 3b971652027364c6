/** The game's time, in milliseconds. Tokens never use it: they expire by the real clock. */
export interface Clock {
  now(): number
  /** Missing on the real clock. */
  set?(now: number): void
}

/** The real clock or, given a start, a settable one that runs on from there. */
export function createClock(start?: number): Clock {
  if (start === undefined) return { now: () => Date.now() }
  let offset = start - Date.now()
  return {
    now: () => Date.now() + offset,
    set: (now) => {
      offset = now - Date.now()
    },
  }
}
