import { api } from '@core/api'

import { request } from '@/lib/api/request'
import { runInBackground } from '@/lib/background/task'
import { push } from '@/lib/push'

import { startResultsNotifications, syncReminders } from './notifications'

/** Sets up what has to work with no screen: results handlers and the background task. */
export function startBackgroundWork(): void {
  startResultsNotifications()
  runInBackground([
    async () => syncReminders(await request(api.rounds, { query: {} })),
    async () => push.checkResults(await request(api.status)),
  ])
}
