import { basename } from 'node:path/posix'
import { crc32 } from 'node:zlib'

import { unzipSync } from 'fflate'

import { FeedError } from './model'

const MAX_UNZIPPED_MB = 32
const DIRECTORY_BYTES = 64 * 1024

/** The named files of a zip, from whichever folder holds them. */
export function unzipFiles(
  zip: Uint8Array,
  names: readonly string[],
): Map<string, Uint8Array> {
  const files = new Map<string, Uint8Array>()
  for (const [path, bytes] of Object.entries(inflate(zip, names))) {
    const name = basename(path)
    if (files.has(name)) throw new FeedError(`The zip holds ${name} twice`)
    if (!listsChecksum(zip, bytes))
      throw new FeedError(`${name} is damaged: its checksum is wrong`)
    files.set(name, bytes)
  }
  return files
}

function inflate(zip: Uint8Array, names: readonly string[]) {
  let unzipped = 0
  try {
    // fflate allocates the declared size and never grows it, so that is the one to limit.
    return unzipSync(zip, {
      filter({ name, size, originalSize }) {
        if (!names.includes(basename(name))) return false
        unzipped += Math.max(size, originalSize)
        if (unzipped > MAX_UNZIPPED_MB * 2 ** 20)
          throw new FeedError(
            `The release unzips to more than ${MAX_UNZIPPED_MB} MB`,
          )
        return true
      },
    })
  } catch (error) {
    if (error instanceof FeedError) throw error
    throw new FeedError(
      `The release is not a whole zip file (${(error as Error).message})`,
    )
  }
}

// fflate neither checks nor exposes the checksums, which the directory at a zip's end lists.
function listsChecksum(zip: Uint8Array, file: Uint8Array): boolean {
  const checksum = Buffer.alloc(4)
  checksum.writeUInt32LE(crc32(file))
  return Buffer.from(zip.subarray(-DIRECTORY_BYTES)).includes(checksum)
}
