import fs from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { sql } from 'drizzle-orm'
import { expect, it, onTestFinished, vi } from 'vitest'

import { openDatabase } from '../open'
import { gameState } from '../schema/season'

function tempFolder() {
  const folder = fs.mkdtempSync(join(tmpdir(), 'embedded-'))
  onTestFinished(() => fs.rmSync(folder, { recursive: true }))
  return folder
}

it('syncs the log to disk before a commit returns, and keeps it over a restart', async () => {
  const dataDir = join(tempFolder(), 'not', 'made', 'yet')
  const first = await openDatabase({ dataDir })

  const fsync = vi.spyOn(fs, 'fsyncSync')
  await first.db.execute(sql`select 1`)
  expect(fsync).not.toHaveBeenCalled()
  await first.db.update(gameState).set({ version: 41 })

  const wal = join(dataDir, 'postgres', 'pg_wal')
  const walFiles = fs.readdirSync(wal).map((f) => fs.statSync(join(wal, f)).ino)
  const [descriptor] = fsync.mock.lastCall!
  expect(walFiles).toContain(fs.fstatSync(descriptor).ino)
  fsync.mockRestore()
  await first.close()

  const second = await openDatabase({ dataDir })
  expect(await second.db.select().from(gameState)).toMatchObject([
    { version: 41 },
  ])
  await second.close()
})

it('starts after a kill during its very first start', async () => {
  const dataDir = tempFolder()
  fs.mkdirSync(join(dataDir, 'postgres.new'))
  fs.writeFileSync(join(dataDir, 'postgres.new', 'PG_VERSION'), '19\n')
  const { db, close } = await openDatabase({ dataDir })
  expect(await db.select().from(gameState)).toHaveLength(1)
  await close()
})
