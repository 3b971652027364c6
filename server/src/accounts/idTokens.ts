import { idSchema } from '@core/schemas/common'
import { SECOND } from '@core/time'
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose'
import { z } from 'zod'

import { ApiError } from '../http/errors'
import { isTrustedUrl, type Settings } from '../settings'

const discoverySchema = z.object({
  issuer: z.string(),
  jwks_uri: z.string().refine(isTrustedUrl, 'Must be an https address'),
})

interface Provider {
  issuer: string
  keys: JWTVerifyGetKey
}

/** Gives an ID token's subject, or nothing for a token that is refused. */
type VerifyIdToken = (token: string) => Promise<string | undefined>

export function createVerifyIdToken({
  issuer,
  clientId,
}: Settings['oidc']): VerifyIdToken {
  // Found on first use, so that guests are served while the provider is down.
  let discovery: Promise<Provider> | undefined

  return async (token) => {
    discovery ??= discover(issuer).catch((cause: unknown) => {
      discovery = undefined
      throw providerDown(cause)
    })
    const provider = await discovery
    try {
      const { payload } = await jwtVerify(token, provider.keys, {
        issuer: provider.issuer,
        audience: clientId,
        requiredClaims: ['exp'],
      })
      // A token for several apps must have been issued to this one.
      const isShared = Array.isArray(payload.aud) && payload.aud.length > 1
      if (isShared && payload.azp !== clientId) return undefined
      return idSchema.safeParse(payload.sub).data
    } catch (error) {
      if (error instanceof ApiError) throw error
      return undefined
    }
  }
}

async function discover(address: string): Promise<Provider> {
  const base = withoutEndSlash(address)
  const response = await fetch(`${base}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(5 * SECOND),
    redirect: 'error',
  })
  if (!response.ok) throw new Error(`Discovery answered ${response.status}`)
  const { issuer, jwks_uri } = discoverySchema.parse(await response.json())
  if (withoutEndSlash(issuer) !== base)
    throw new Error(`The provider's issuer is ${issuer}, not OIDC_ISSUER`)

  const keySet = createRemoteJWKSet(new URL(jwks_uri))
  const keys: JWTVerifyGetKey = (header, token) =>
    keySet(header, token).catch((error: unknown) => {
      throw isTokensFault(error) ? error : providerDown(error)
    })
  return { issuer, keys }
}

function isTokensFault(error: unknown): boolean {
  return (
    error instanceof errors.JWKSNoMatchingKey ||
    error instanceof errors.JWKSMultipleMatchingKeys ||
    error instanceof errors.JOSENotSupported
  )
}

function providerDown(cause: unknown): ApiError {
  const message = 'The sign-in service cannot be reached. Try again in a moment'
  return Object.assign(new ApiError('unavailable', message), { cause })
}

function withoutEndSlash(address: string): string {
  return address.replace(/\/$/, '')
}
