import { createHash, randomBytes } from 'node:crypto'

import { createRemoteJWKSet, decodeJwt, jwtVerify } from 'jose'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { type DevProvider, startDevProvider } from '../provider'

let provider: DevProvider
beforeAll(async () => {
  provider = await startDevProvider()
})
afterAll(() => provider.close())

const verifier = randomBytes(32).toString('base64url')

function authorize(query: Record<string, string>) {
  const search = new URLSearchParams({
    client_id: provider.clientId,
    response_type: 'code',
    redirect_uri: 'formulaonewidget://signed-in',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...query,
  })
  return fetch(`${provider.issuer}/authorize?${search}`, { redirect: 'manual' })
}

async function codeFor(account: string) {
  const { headers } = await authorize({ account })
  return new URL(headers.get('location')!).searchParams.get('code')!
}

function exchange(fields: Record<string, string>) {
  return fetch(`${provider.issuer}/token`, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'authorization_code',
      client_id: provider.clientId,
      ...fields,
    }),
  })
}

async function signIn(account: string) {
  const code = await codeFor(account)
  const reply = await exchange({ code, code_verifier: verifier })
  expect(reply.headers.get('access-control-allow-origin')).toBe('*')
  const { payload } = await jwtVerify(
    (await reply.json()).id_token,
    createRemoteJWKSet(new URL(`${provider.issuer}/jwks`)),
    { issuer: provider.issuer, audience: provider.clientId },
  )
  return payload.sub
}

test('an account is one subject, however it is typed', async () => {
  const subject = await signIn('Zoë')
  expect(await signIn(' ZOË ')).toBe(subject)
  expect(decodeJwt(await provider.idToken('zoë')).sub).toBe(subject)
  expect(await signIn('Sam')).not.toBe(subject)
})

test('a code needs its verifier and works once', async () => {
  const wrong = randomBytes(32).toString('base64url')
  for (const proof of [{}, { code_verifier: wrong }]) {
    const reply = await exchange({ code: await codeFor('Sam'), ...proof })
    expect(reply.status).toBe(400)
  }
  const grant = { code: await codeFor('Sam'), code_verifier: verifier }
  expect((await exchange(grant)).status).toBe(200)
  expect((await exchange(grant)).status).toBe(400)
})

test('it redirects to loopback and the app only', async () => {
  const status = async (redirect_uri: string) =>
    (await authorize({ account: 'Sam', redirect_uri })).status
  expect(await status('http://localhost:8081/app/signed-in')).toBe(302)
  expect(await status('http://localhost.example/app/signed-in')).toBe(400)
  expect(await status('nonsense')).toBe(400)
})

test('the page carries the request as text', async () => {
  const page = await (await authorize({ state: '"><b>' })).text()
  expect(page).toContain('value="&quot;&gt;&lt;b&gt;"')
})
