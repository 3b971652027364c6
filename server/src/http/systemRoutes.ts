import { instantSchema } from '@core/schemas/common'
import { sql } from 'drizzle-orm'
import { z } from 'zod'

import { clockTimeSchema } from '../settings'
import type { Context } from './context'
import { ApiError } from './errors'

export function systemRoutes(
  { route, db, clock }: Context,
  isLoading: () => Promise<boolean>,
): void {
  route(
    {
      method: 'GET',
      url: '/health',
      summary:
        '200 once it has tried to load a season, while it reaches its database',
      access: 'guest',
      reply: z.object({ status: z.literal('ok') }),
    },
    async () => {
      await db.execute(sql`select 1`)
      if (await isLoading())
        throw new ApiError('unavailable', 'The season is being loaded')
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
