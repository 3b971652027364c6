import { type Endpoint, pathOf } from '@core/api'
import { errorSchema } from '@core/schemas/common'
import { SERVER_TIME_HEADER } from '@core/schemas/status'
import { SECOND } from '@core/time'
import axios from 'axios'
import type { z } from 'zod'

import { endSession, loadSession } from '@/lib/auth/session'

import { RequestError } from './errors'
import { noteServerTime } from './serverClock'
import { serverUrl } from './serverUrl'

type Part = 'params' | 'query' | 'body'
type Input<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> }
type Reply<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : void

const http = axios.create({
  baseURL: serverUrl,
  timeout: 10 * SECOND,
  validateStatus: null,
})

function unavailable(): RequestError {
  return new RequestError(
    'unavailable',
    "Can't reach the server. Check your connection and try again.",
  )
}

/** Calls a route of `api`. Fails only with a `RequestError`. */
export async function request<E extends Endpoint>(
  endpoint: E,
  ...[input]: keyof Input<E> extends never ? [] : [Input<E>]
): Promise<Reply<E>> {
  const { params, query, body } = (input ?? {}) as Partial<
    Record<Part, Record<string, string>>
  >
  // Sent on guest routes too, so that limits count the player and not their Wi-Fi.
  const session = await loadSession()
  const response = await http
    .request({
      method: endpoint.method,
      url: pathOf(endpoint, params),
      params: query,
      data: body,
      headers: {
        Authorization: session && `Bearer ${session.token}`,
        // Otherwise axios calls an empty body a form, which the server refuses.
        'Content-Type': body ? 'application/json' : false,
      },
    })
    .catch(() => Promise.reject(unavailable()))

  noteServerTime(String(response.headers[SERVER_TIME_HEADER]))
  if (response.status === 401 && endpoint.access === 'player')
    await endSession(session)
  if (response.status >= 300) {
    const refusal = errorSchema.safeParse(response.data).data
    throw refusal
      ? new RequestError(refusal.code, refusal.message)
      : unavailable()
  }
  const reply = endpoint.reply?.safeParse(response.data)
  if (reply?.error) throw unavailable()
  return reply?.data as Reply<E>
}
