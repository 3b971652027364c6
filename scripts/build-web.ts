import { cp, readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'

import { main, run } from './lib/run'

const OUTPUT = 'dist/web'
const COMPRESSIBLE = /\.(js|css|html|ttf|wasm)$/
// The two higher levels take ten times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }

async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path)
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI))
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes))
}

async function buildWeb(): Promise<void> {
  // Skia's web engine. Expo exports whatever is in public/.
  await cp(
    'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm',
    'public/canvaskit.wasm',
  )
  // The address is for phones: the web app calls the server that serves it.
  await run('expo', ['export', '--platform', 'web', '--output-dir', OUTPUT], {
    EXPO_PUBLIC_SERVER_URL: '',
    WEB_BASE_PATH: '/app',
  })

  const files = await readdir(OUTPUT, { recursive: true })
  await Promise.all(
    files
      .filter((file) => COMPRESSIBLE.test(file))
      .map((file) => precompress(join(OUTPUT, file))),
  )
}

main(buildWeb)
