import type { Response } from 'playwright-core'
import { expect, test } from 'vitest'

import { startWorld } from './support'

test('the first load has under 1 MB of compressed JavaScript, and no Skia', async () => {
  const world = await startWorld()
  const loaded: Response[] = []
  const page = await world.open('/', {
    as: await world.player('Ada'),
    prepare: (blank) => blank.on('response', (reply) => loaded.push(reply)),
  })
  await page.getByRole('tab').first().waitFor()
  await page.waitForLoadState('networkidle')

  const scripts = loaded.filter((reply) => reply.url().endsWith('.js'))
  const sizes = await Promise.all(scripts.map((js) => js.request().sizes()))
  const bytes = sizes.reduce((sum, size) => sum + size.responseBodySize, 0)
  expect(bytes).toBeGreaterThan(0)
  expect(bytes).toBeLessThan(1_000_000)

  expect(loaded.map((reply) => reply.url()).join()).not.toContain('canvaskit')
  for (const script of scripts)
    // Names from inside CanvasKit's loader and Skia's web bindings.
    expect(
      /MakeWebGLCanvasSurface|JsiSkPath/.test(await script.text()),
      `Skia in ${script.url()}`,
    ).toBe(false)
})
