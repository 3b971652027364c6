import { once } from 'node:events'
import { createRequire } from 'node:module'
import { extname } from 'node:path'
import { Worker } from 'node:worker_threads'

import { MINUTE } from '@core/time'

import { FeedError, type Release } from './model'

const TIME_LIMIT_MINUTES = 2

// From source the worker needs tsx. The package has it built, beside the server.
function workerEntry(): { url: URL; execArgv: string[] } {
  const here = import.meta.url
  const extension = extname(new URL(here).pathname)
  return extension === '.ts'
    ? {
        url: new URL('worker.ts', here),
        execArgv: ['--require', createRequire(here).resolve('tsx/cjs')],
      }
    : { url: new URL(`feed-worker${extension}`, here), execArgv: [] }
}

/** `readRelease` on a thread of its own, so that requests go on and its memory is given back. */
export async function readInWorker(
  zip: Uint8Array,
  signal: AbortSignal,
): Promise<Release> {
  const { url, execArgv } = workerEntry()
  const worker = new Worker(url, {
    execArgv,
    workerData: zip,
    resourceLimits: { maxOldGenerationSizeMb: 64, maxYoungGenerationSizeMb: 4 },
  })
  const timeout = AbortSignal.timeout(TIME_LIMIT_MINUTES * MINUTE)
  try {
    const [release] = await once(worker, 'message', {
      signal: AbortSignal.any([signal, timeout]),
    })
    return release
  } catch (error) {
    signal.throwIfAborted()
    throw new FeedError(
      timeout.aborted
        ? `Reading the release took over ${TIME_LIMIT_MINUTES} minutes`
        : (error as Error).message,
    )
  } finally {
    await worker.terminate()
  }
}
