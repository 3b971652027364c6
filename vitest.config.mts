import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: {
    alias: { '@core': fileURLToPath(new URL('core', import.meta.url)) },
  },
  test: {
    projects: [
      {
        extends: true,
        test: { name: 'core', include: ['core/**/*.test.ts'] },
      },
    ],
  },
})
