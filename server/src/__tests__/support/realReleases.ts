import { existsSync, readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { describe } from 'vitest'

const FOLDER = fileURLToPath(
  new URL('../../../../../shared/f1db/', import.meta.url),
)

/** Oldest first. */
export const REAL_RELEASES = [
  '2025-preseason',
  '2025-r05',
  '2025-final',
  '2026-preseason',
  '2026-r02',
  '2026-r11',
  '2026-r11-reinstated',
] as const

export type RealRelease = (typeof REAL_RELEASES)[number]

/** Call it inside a test or hook: a skipped suite's body still runs. */
export function realRelease(name: RealRelease): Uint8Array {
  return readFileSync(`${FOLDER}${name}.zip`)
}

/** A suite that needs F1DB's own releases, which are kept outside the repository. */
export function describeWithRealReleases(title: string, suite: () => void) {
  const absent = !existsSync(FOLDER)
  const reason = absent ? ' (skipped: ../shared/f1db is absent)' : ''
  describe.skipIf(absent)(`${title}${reason}`, suite)
}
