import type { Db } from '../db/database'
import { buildCatalog, type Catalog, type Catalogs } from './catalog'
import { readState, readVersion } from './store'

export function createCatalogs(db: Db): Catalogs {
  let held: Catalog | undefined
  let loading: Promise<Catalog> | undefined

  // A change raises the version, so tables read between two equal versions belong together.
  async function load(): Promise<Catalog> {
    const version = await readVersion(db)
    if (held?.version === version) return held
    const state = await readState(db)
    if ((await readVersion(db)) !== version) return load()
    held = buildCatalog(version, state)
    return held
  }

  const refresh = () =>
    (loading ??= load().finally(() => (loading = undefined)))

  async function at(version: number): Promise<Catalog> {
    if (held?.version === version) return held
    const catalog = await refresh()
    // A load that was already under way may be too old.
    return catalog.version >= version ? catalog : refresh()
  }

  return { at, latest: async () => at(await readVersion(db)) }
}
