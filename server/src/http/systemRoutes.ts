import { instantSchema } from '@core/schemas/common'
import { sql } from 'drizzle-orm'
import { z } from 'zod'

import { clockTimeSchema } from '../settings'
import type { Context } from './context'

export function systemRoutes({ route, db, clock }: Context): void {
  route(
    {
      method: 'GET',
      url: '/health',
      summary: '200 while the server can reach its database',
      access: 'guest',
      reply: z.object({ status: z.literal('ok') }),
    },
    async () => {
      await db.execute(sql`select 1`)
      return { status: 'ok' as const }
    },
  )

  const { set } = clock
  if (set)
    route(
      {
        method: 'PUT',
        url: '/admin/clock',
        summary: "Set the game's clock, which runs on from there",
        access: 'operator',
        body: z.object({ now: clockTimeSchema }),
        reply: z.object({ now: instantSchema }),
      },
      ({ body }) => {
        set(body.now)
        return { now: new Date(body.now).toISOString() }
      },
    )
}
