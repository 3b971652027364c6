import { once } from 'node:events'
import { readdir } from 'node:fs/promises'
import { connect } from 'node:net'

import getPort from 'get-port'
import { describe, expect, test } from 'vitest'

import { createHost, DATABASES } from './support/host'
import { keepSaving } from './support/saves'

describe('a server process', { timeout: 240_000 }, () => {
  test.for(DATABASES)(
    'shuts down cleanly under load, on %s',
    async (database, context) => {
      const host = await createHost(context, database)
      const server = await host.start()
      const saves = keepSaving(server, await server.players(8))
      await saves.until(100, 200)
      // Browsers and proxies open connections ahead of need.
      const unused = connect(Number(new URL(server.url).port), '127.0.0.1')
      await once(
        unused.on('error', () => {}),
        'connect',
      )

      let exit
      void server.stop('SIGTERM').then((code) => (exit = code))
      await expect.poll(() => exit).toBe(0)
      await saves.stop()

      expect(
        saves.outcomes.filter((one) => one !== 'no reply' && one !== 200),
      ).toEqual([])
      if (database === 'embedded')
        expect(await readdir(host.env.DATA_DIR)).not.toContain('server.lock')
      await saves.expectKeptBy(await host.start())
    },
  )

  test('stops on a wrong setting, and names it', async (context) => {
    const host = await createHost(context, 'embedded')
    const nobody = `127.0.0.1:${await getPort()}`
    const mistakes = [
      { OIDC_ISSUER: '', ADMIN_TOKEN: 'short-secret' },
      { DATABASE_URL: `postgres://fan:short-secret@${nobody}/game` },
      { DATA_DIR: 'package.json' },
      { PORT: new URL(host.feed.url).port },
    ]
    for (const mistake of mistakes) {
      const server = host.launch(mistake)
      expect(await server.exit).toBe(1)
      for (const name of Object.keys(mistake))
        expect(server.output()).toContain(`${name}:`)
      expect(server.output()).not.toContain('short-secret')
    }
  })
})
