import { readdirSync, readFileSync } from 'node:fs'

import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api'
import { expect, test } from 'vitest'

import { drizzleOptions } from '../database'

const META = 'server/migrations/meta'

test('the migrations lead to the schema as it is written', async () => {
  const files = import.meta.glob('../schema/*.ts', { eager: true })
  const schema = Object.assign({}, ...Object.values(files))
  const latest = readdirSync(META)
    .filter((name) => name.includes('snapshot'))
    .sort()
    .at(-1)
  const migrated = JSON.parse(readFileSync(`${META}/${latest}`, 'utf8'))
  const written = generateDrizzleJson(
    schema,
    migrated.id,
    undefined,
    drizzleOptions.casing,
  )
  expect(await generateMigration(migrated, written)).toEqual([])
})
