import { api } from '@core/api'

import { request } from '@/lib/api/request'
import { runInBackground } from '@/lib/background/task'
import { push } from '@/lib/push'

/** Sets up what has to work with no screen: results handlers and the background task. */
export function startBackgroundWork(): void {
  runInBackground([async () => push.checkResults(await request(api.status))])
}
