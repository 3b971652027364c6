import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

import type { RunInBackground } from './types'

const TASK = 'refresh'
const MINUTES_BETWEEN_RUNS = 30

/** Call it at module scope: the system may start the app with no screen at all. */
export const runInBackground: RunInBackground = (jobs) => {
  defineTask(TASK, async () => {
    const outcomes = await Promise.allSettled(jobs.map((job) => job()))
    return outcomes.every(({ status }) => status === 'fulfilled')
      ? BackgroundTaskResult.Success
      : BackgroundTaskResult.Failed
  })
  registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_RUNS }).catch(
    console.warn,
  )
}
