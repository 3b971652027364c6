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

type LimitName = keyof typeof LIMITS

/** Throws 429 once the caller has used the limit up. */
export type Spend = (
  limit: LimitName,
  reply: FastifyReply,
  use?: {
    /** Without a player, the caller's address is counted. */
    playerId?: string
    /** Checked against the limit, and not counted. */
    free?: boolean
  },
) => Promise<void>

export async function createLimits(
  app: FastifyInstance,
  enabled: boolean,
): Promise<Spend> {
  if (!enabled) return async () => {}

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

  return async (limit, reply, { playerId, free } = {}) => {
    const { request } = reply
    const limiter = limiters.get(limit)!
    callers.set(
      request,
      playerId ? `player ${playerId}` : normalizeIP(request.ip),
    )
    const use = await limiter(request, { increment: !free })
    if (!use.isAllowed && use.isExceeded) {
      void reply.header('retry-after', use.ttlInSeconds)
      const minutes = Math.ceil(use.ttl / MINUTE)
      const wait = minutes > 1 ? `${minutes} minutes` : 'a minute'
      throw new ApiError('rate_limited', `Too many tries. Try again in ${wait}`)
    }
  }
}
