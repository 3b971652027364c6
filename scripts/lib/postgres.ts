import { execFile, execFileSync } from 'node:child_process'
import { existsSync, readdirSync } from 'node:fs'
import { chown, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { promisify } from 'node:util'

import getPort from 'get-port'
import which from 'which'

export interface Cluster {
  /** The superuser's address of the `postgres` database. */
  url: string
  start(): Promise<void>
  /** `immediate` is a crash: the next start replays the log. */
  stop(mode: 'fast' | 'immediate'): Promise<void>
  remove(): Promise<void>
}

const DEBIAN_VERSIONS = '/usr/lib/postgresql'

export const HOW_TO_GET_POSTGRES =
  'Install PostgreSQL (Debian: apt-get install postgresql), or put its initdb on PATH.'

/** The folder of PostgreSQL's server programs, which Debian keeps off PATH. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => Number(b) - Number(a))
    : []
  const initdb = [
    'initdb',
    ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin/initdb')),
  ].flatMap((name) => which.sync(name, { nothrow: true }) ?? [])[0]
  return initdb && dirname(initdb)
}

/** PostgreSQL refuses to run as root. */
function owner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres']))
  return { uid: id('-u'), gid: id('-g') }
}

/** A throwaway cluster on loopback. By default it never syncs, so it outlives a crash but not a power cut. */
export async function startCluster(
  binaries: string,
  serverOptions = '-F',
): Promise<Cluster> {
  const folder = await mkdtemp(join(tmpdir(), 'f1w-postgres-'))
  const user = owner()
  if (user) await chown(folder, user.uid, user.gid)
  const call = async (program: string, ...args: string[]) => {
    const options = { ...user, cwd: folder }
    await promisify(execFile)(
      join(binaries, program),
      ['--pgdata=data', ...args],
      options,
    )
  }
  const port = await getPort({ host: '127.0.0.1' })
  const settings = `${serverOptions} -h 127.0.0.1 -p ${port} -k ${folder} -N 300`
  const start = () => call('pg_ctl', 'start', '--log=log', '-o', settings)
  const stop = (mode: string) => call('pg_ctl', 'stop', `--mode=${mode}`)

  await call(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  )
  await start()
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(join(folder, 'data/postmaster.pid')))
        await stop('immediate')
      await rm(folder, { recursive: true })
    },
  }
}
