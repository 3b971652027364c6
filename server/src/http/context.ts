import type { Demo } from '@core/schemas/status'
import type { FastifyInstance } from 'fastify'

import type { Clock } from '../clock'
import type { Db } from '../db/database'
import type { Settings } from '../settings'
import type { Spend } from './limits'
import type { FindCaller, Route } from './route'

/** What a domain needs to register its routes. */
export interface Context {
  app: FastifyInstance
  route: Route
  spend: Spend
  findCaller: FindCaller
  db: Db
  clock: Clock
  settings: Settings
  /** Gives `status.demo`. Only the demo has it. */
  demo?: () => Demo | Promise<Demo>
}
