import { createHash } from 'node:crypto'

import type { FastifyReply } from 'fastify'

import { Serialized } from '../http/route'
import type { Catalog } from './catalog'

interface Held {
  moment: string
  body: Serialized<unknown>
  etag: string
}

const held = new WeakMap<Catalog, Map<string, Held>>()

/**
 * A reply that is serialised once a catalog, with an ETag. `name` says which
 * reply it is, and `moment` is whatever in it follows the clock.
 */
export function cachedReply<Body>(
  reply: FastifyReply,
  catalog: Catalog,
  { name, moment = '' }: { name: string; moment?: string },
  build: () => Body,
): Serialized<Body> {
  const replies = held.get(catalog) ?? new Map<string, Held>()
  held.set(catalog, replies)
  let entry = replies.get(name)
  if (entry?.moment !== moment) {
    const body = new Serialized(build())
    const hash = createHash('sha1').update(body.bytes).digest('base64url')
    entry = { moment, body, etag: `"${hash}"` }
    replies.set(name, entry)
  }

  void reply.header('etag', entry.etag).header('cache-control', 'no-cache')
  if (reply.request.headers['if-none-match']?.includes(entry.etag))
    void reply.status(304)
  return entry.body
}
