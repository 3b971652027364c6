import { parentPort, workerData } from 'node:worker_threads'

import { readRelease } from './release'

parentPort?.postMessage(readRelease(workerData))
