import { expect, it } from 'vitest'

import { readSettings } from '../settings'

const REQUIRED = { OIDC_ISSUER: 'https://id.example', OIDC_CLIENT_ID: 'app' }

it('defaults to loopback, the real clock, limits on, no proxy and no operator', () => {
  expect(readSettings({ ...REQUIRED, ADMIN_TOKEN: '' })).toMatchObject({
    host: '127.0.0.1',
    clockStart: undefined,
    rateLimits: true,
    trustProxy: [],
    adminToken: undefined,
  })
})

it('takes settings as people type them', () => {
  const typed = {
    PORT: ' 80 ',
    RATE_LIMITS: 'OFF',
    TRUST_PROXY: '::1, 10.0.0.0/8',
  }
  expect(readSettings({ ...REQUIRED, ...typed })).toMatchObject({
    port: 80,
    rateLimits: false,
    trustProxy: ['::1', '10.0.0.0/8'],
  })
})

it.each([
  ['OIDC_ISSUER', undefined],
  ['OIDC_ISSUER', 'http://id.example'],
  ['OIDC_ISSUER', 'http://127.0.0.1.id.example'],
  ['OIDC_CLIENT_ID', ' '],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://db'],
  ['ADMIN_TOKEN', 'short'],
  ['CLOCK_START', '2026-03-07 05:00'],
  ['RATE_LIMITS', 'no'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
])('names %s when it is %j', (name, value) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(
    new RegExp(`^${name}: `),
  )
})
