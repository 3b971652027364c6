import {
  AuthRequest,
  type AuthSessionResult,
  type DiscoveryDocument,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  Prompt,
} from 'expo-auth-session'

import type { Provider } from './types'

/** The path that the provider sends the user back to. */
export const RETURN_PATH = 'signed-in'

export function createAuthRequest(
  { clientId }: Provider,
  redirectUri: string,
): AuthRequest {
  return new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid'],
    // Without it, signing out and in again returns the same account unasked.
    prompt: Prompt.Login,
  })
}

export function discover({ issuer }: Provider): Promise<DiscoveryDocument> {
  return fetchDiscoveryAsync(issuer.replace(/\/$/, ''))
}

/** The ID token for the provider's answer, or null if the user backed out. */
export async function redeem(
  { clientId, redirectUri, codeVerifier = '' }: AuthRequest,
  answer: AuthSessionResult,
  discovery: DiscoveryDocument,
): Promise<string | null> {
  if (answer.type === 'error' && answer.params.error !== 'access_denied')
    throw answer.error
  if (answer.type !== 'success') return null
  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: answer.params.code ?? '',
      extraParams: { code_verifier: codeVerifier },
    },
    discovery,
  )
  if (!idToken) throw new Error('The provider gave no ID token')
  return idToken
}
