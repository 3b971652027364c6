import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import helmet from '@fastify/helmet'
import serveStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'

interface WebOptions {
  /** The folder that `build:web` wrote. */
  root: string
  /** The sign-in service, which the page talks to. */
  issuer: string
}

export const WEB_ROOT = fileURLToPath(
  new URL('../../../dist/web', import.meta.url),
)

const PREFIX = '/app'
const ASSET_PATH = /^\/app\/(_expo|assets)\//
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/

function cacheControl(path: string): string {
  return HASHED_FILE.test(path)
    ? 'public, max-age=31536000, immutable'
    : 'no-cache'
}

async function pages(
  app: FastifyInstance,
  { root, issuer }: WebOptions,
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // A provider's token endpoint may be on another host than its issuer.
        'connect-src': ["'self'", 'https:', new URL(issuer).origin],
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
        'upgrade-insecure-requests': null,
      },
    },
    // It would cut a sign-in window off from the page that opened it.
    crossOriginOpenerPolicy: false,
    // That is for the proxy, which holds the certificate.
    strictTransportSecurity: false,
  })
  await app.register(serveStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader('cache-control', cacheControl(path))
    },
  })
  app.addHook('onSend', async (_request, reply) => {
    reply.header('vary', 'accept-encoding')
  })
  app.setNotFoundHandler((request, reply) =>
    ['GET', 'HEAD'].includes(request.method) && !ASSET_PATH.test(request.url)
      ? reply.sendFile('index.html')
      : reply.code(404).send({ code: 'not_found', message: 'No such file' }),
  )
}

/** Serves the web app, where it has been built. Any deep link gets its one page. */
export async function webRoutes(
  app: FastifyInstance,
  options: WebOptions,
): Promise<void> {
  if (!existsSync(join(options.root, 'index.html'))) return
  for (const url of ['/', PREFIX])
    app.get(url, { schema: { hide: true } }, (_request, reply) =>
      reply.redirect(`${PREFIX}/`),
    )
  await app.register(pages, { ...options, prefix: PREFIX })
}
