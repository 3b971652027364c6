import { MINUTE } from '@core/time'

import type { RunInBackground } from './types'

/** A hidden tab stops polling, so this is its background. A closed one has none. */
export const runInBackground: RunInBackground = (jobs) => {
  setInterval(() => {
    if (document.hidden) void Promise.allSettled(jobs.map((job) => job()))
  }, 5 * MINUTE)
}
