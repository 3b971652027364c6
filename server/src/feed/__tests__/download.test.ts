import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { gzipSync } from 'node:zlib'

import { describe, expect, it } from 'vitest'

import { download } from '../download'
import { loopbackFeed } from './loopbackFeed'

const { signal } = new AbortController()
const MEGABYTE = Buffer.alloc(2 ** 20)

describe('a download', () => {
  it.each([
    ['etag', 'if-none-match', '"v1"'],
    ['last-modified', 'if-modified-since', 'Sun, 08 Mar 2026 10:00:00 GMT'],
  ])('follows redirects and is conditional on %s', async (sent, asked, tag) => {
    const url = await loopbackFeed(({ url, headers }, response) => {
      if (url !== '/v1.zip') response.writeHead(302, { location: '/v1.zip' })
      else
        response.writeHead(headers[asked] === tag ? 304 : 200, { [sent]: tag })
      response.end('release')
    })
    const { zip, fingerprint: since } = await download(url, { signal })
    expect(zip.toString()).toBe('release')
    expect(await download(url, { signal, since })).toBeNull()

    const elsewhere = await download(`${url}?mirror`, { signal, since })
    expect(elsewhere.fingerprint.digest).toBe(since.digest)
  })

  it('reads a path or a file address', async () => {
    const path = fileURLToPath(import.meta.url)
    for (const source of [path, import.meta.url])
      expect((await download(source, { signal })).zip).toEqual(
        readFileSync(path),
      )
    await expect(download(`${path}.absent`, { signal })).rejects.toThrow(
      /could not be read: ENOENT/,
    )
  })

  it.each([
    ['never answers', () => {}],
    ['stalls half-way', (_, response) => response.write('PK')],
  ])('gives up on a feed that %s', async (_, answer) => {
    await expect(
      download(await loopbackFeed(answer), { signal, timeoutMs: 200 }),
    ).rejects.toThrow('The download took over 0.2 s')
  })

  it.each([
    ['fails', (_, res) => res.writeHead(500).end(), /answered HTTP 500/],
    ['says 304 unasked', (_, res) => res.writeHead(304).end(), /HTTP 304/],
    ['hangs up', (request) => request.destroy(), /could not be read/],
    [
      'sends less than it declared',
      (_, res) =>
        res
          .writeHead(200, { 'content-length': 99 })
          .write('PK', () => res.destroy()),
      /could not be read/,
    ],
    [
      'redirects for ever',
      ({ url }, res) => res.writeHead(302, { location: url }).end(),
      /redirect count/,
    ],
    [
      'never ends',
      (_, res) => res.on('drain', () => res.write(MEGABYTE)).write(MEGABYTE),
      /larger than 25 MB/,
    ],
    [
      'is small only while compressed',
      (_, res) =>
        res
          .writeHead(200, { 'content-encoding': 'gzip' })
          .end(gzipSync(Buffer.alloc(26 * 2 ** 20))),
      /larger than 25 MB/,
    ],
  ])('names the cause when the feed %s', async (_, answer, cause) => {
    await expect(
      download(await loopbackFeed(answer), { signal }),
    ).rejects.toThrow(cause)
  })

  it('keeps the address, which may hold a secret, out of its errors', async () => {
    const url = await loopbackFeed((_, res) => res.writeHead(401).end())
    const { message } = await download(url.replace('//', '//me:secret@'), {
      signal,
    }).catch((error) => error)
    expect(message).toMatch(/^The feed /)
    expect(message).not.toContain('secret')
  })
})
