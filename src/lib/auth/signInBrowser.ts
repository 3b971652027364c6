import { makeRedirectUri } from 'expo-auth-session'

import { createAuthRequest, discover, redeem, RETURN_PATH } from './codeFlow'
import type { SignInBrowser } from './types'

export const signInBrowser: SignInBrowser = {
  async authorize(provider) {
    const discovery = await discover(provider)
    const redirectUri = makeRedirectUri({ path: RETURN_PATH })
    const request = createAuthRequest(provider, redirectUri)
    return redeem(request, await request.promptAsync(discovery), discovery)
  },
  takeReturn: () => undefined,
}
