import { api } from '@core/api'

import { refreshSnapshot } from '@/hooks/useWidgets'
import { request } from '@/lib/api/request'
import { runInBackground } from '@/lib/background/task'
import { push } from '@/lib/push'

import { startResultsNotifications, syncReminders } from './notifications'
import { registerWidgetEntryPoints } from './widgets/entryPoints'

/** Sets up what has to work with no screen: results handlers and the background task. */
export function startBackgroundWork(): void {
  startResultsNotifications()
  push.onResults(refreshSnapshot)
  registerWidgetEntryPoints()
  runInBackground([
    refreshSnapshot,
    async () => syncReminders(await request(api.rounds, { query: {} })),
    async () => push.checkResults(await request(api.status)),
  ])
}
