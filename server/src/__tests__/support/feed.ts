import { randomUUID } from 'node:crypto'
import { rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import type { Db } from '../../db/database'
import { type Release, zipRelease } from '../../demo/release'
import { startServer } from './server'

/** A test server whose feed is a file that exists while a sync reads it. */
export async function startServerWithFeed(
  db: Db,
  env: Record<string, string> = {},
) {
  const path = join(tmpdir(), `release-${randomUUID()}.zip`)
  const server = await startServer(db, { FEED_URL: path, ...env })

  /** Syncs a release, at `time` if given, and gives the reply. */
  async function offer(release: Release | Uint8Array, time?: string) {
    if (time) server.setTime(time)
    writeFileSync(path, Array.isArray(release) ? zipRelease(release) : release)
    return server.operator
      .post('/admin/feed/sync')
      .finally(() => rmSync(path, { force: true }))
  }

  /** The same, but a refusal throws. */
  async function publish(release: Release | Uint8Array, time?: string) {
    const { status, body } = await offer(release, time)
    if (status !== 200) throw new Error(`${status}: ${body.message}`)
  }

  return { ...server, offer, publish }
}

export type FeedServer = Awaited<ReturnType<typeof startServerWithFeed>>
