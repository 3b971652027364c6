import { notifier } from './notifier'
import { createResultsWatcher } from './resultsWatcher'
import type { PushService } from './types'

export const push: PushService = {
  ...notifier,
  ...createResultsWatcher(),
  getToken: async () => null,
}
