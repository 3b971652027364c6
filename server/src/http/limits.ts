import { MINUTE } from '@core/time'
import rateLimit, { normalizeIP } from '@fastify/rate-limit'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'

import { ApiError } from './errors'

const LIMITS = {
  write: { max: 120, timeWindow: MINUTE },
  signIn: { max: 20, timeWindow: 10 * MINUTE },
  refusedSignIn: { max: 30, timeWindow: 10 * MINUTE },
  wrongCode: { max: 10, timeWindow: 10 * MINUTE },
  guestWrongCode: { max: 30, timeWindow: 10 * MINUTE },
} as const

/** How many callers each limit remembers. */
const MEMORY = { cache: 50_000 }

export type LimitName = keyof typeof LIMITS

/** Counts one use, or throws 429. The function that it returns takes the use back. */
export type Spend = (
  limit: LimitName,
  reply: FastifyReply,
  /** Without a player, the caller's address is counted. */
  playerId?: string,
) => Promise<() => Promise<unknown>>

export async function createLimits(
  app: FastifyInstance,
  enabled: boolean,
): Promise<Spend> {
  if (!enabled) return async () => async () => {}

  await app.register(rateLimit, { global: false })
  const callers = new WeakMap<FastifyRequest, string>()
  const limiters = new Map(
    Object.entries(LIMITS).map(([name, limit]) => [
      name,
      app.createRateLimit({
        ...limit,
        ...MEMORY,
        keyGenerator: (request) => callers.get(request)!,
      }),
    ]),
  )

  return async (limit, reply, playerId) => {
    const { request } = reply
    const limiter = limiters.get(limit)!
    callers.set(
      request,
      playerId ? `player ${playerId}` : normalizeIP(request.ip),
    )
    const use = await limiter(request)
    if (!use.isAllowed && use.isExceeded) {
      void reply.header('retry-after', use.ttlInSeconds)
      const minutes = Math.ceil(use.ttl / MINUTE)
      const wait = minutes > 1 ? `${minutes} minutes` : 'a minute'
      throw new ApiError('rate_limited', `Too many tries. Try again in ${wait}`)
    }
    return () => limiter(request, { refund: true })
  }
}
