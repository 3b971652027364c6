import { isIPv6 } from 'node:net'

import { type Endpoint, pathOf } from '@core/api'
import { errorSchema } from '@core/schemas/common'
import type { z } from 'zod'

import { DEFAULT_PORT, isTrustedUrl } from '../settings'

/** A command that was not carried out. The message says why. */
export class CommandError extends Error {}

interface Input {
  params?: Record<string, string>
  query?: Record<string, string>
  body?: object
}

export type Client = <Reply>(
  endpoint: Endpoint & { reply: z.ZodType<Reply> },
  input?: Input,
) => Promise<Reply>

type Env = Record<string, string | undefined>

/** SERVER_URL or else the server that this environment's HOST and PORT would start. */
function serverUrl(env: Env): string {
  const given = env.SERVER_URL?.trim()
  if (given) {
    if (isTrustedUrl(given)) return given.replace(/\/+$/, '')
    throw new CommandError(
      'SERVER_URL: Must be an https address, or http on loopback',
    )
  }
  const host = env.HOST?.trim().replace(/^(0\.0\.0\.0|::)$/, '') || '127.0.0.1'
  const port = env.PORT?.trim() || DEFAULT_PORT
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`
}

export function createClient(env: Env): Client {
  const token = env.ADMIN_TOKEN?.trim()
  if (!token || !/^[!-~]+$/.test(token))
    throw new CommandError("ADMIN_TOKEN: Must be set to the server's")
  const base = serverUrl(env)

  return async (endpoint, { params, query, body } = {}) => {
    const path = pathOf(endpoint, params)
    const response = await fetch(
      `${base}${path}?${new URLSearchParams(query)}`,
      {
        method: endpoint.method,
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': 'application/json',
        },
        body: body && JSON.stringify(body),
        redirect: 'error',
      },
    ).catch(({ cause }: Error) => {
      throw new CommandError(`No answer from ${base} (${String(cause)})`)
    })

    const reply: unknown = await response.json().catch(() => undefined)
    const { success, data } = endpoint.reply.safeParse(reply)
    if (response.ok && success) return data
    const message = errorSchema.safeParse(reply).data?.message
    throw new CommandError(
      message === 'No such route'
        ? `The server at ${base} has no ADMIN_TOKEN, so it takes no commands`
        : (message ??
            `${base} gave an unexpected reply (HTTP ${response.status})`),
    )
  }
}
