import { createAuthRequest, discover, redeem, RETURN_PATH } from './codeFlow'
import type { Provider, SignInBrowser } from './types'

// The whole page goes to the provider: the browsers inside chat apps, where
// invitations are opened, block pop-ups.

interface Departure {
  provider: Provider
  state: string
  codeVerifier?: string
  from: string
}

const KEY = 'sign-in'
const redirectUri = `${location.origin}/app/${RETURN_PATH}`

/** Runs at load, so that navigation starts on the screen that was left. */
function arrive(): (() => Promise<string | null>) | undefined {
  const { href } = location
  const stored = sessionStorage.getItem(KEY)
  if (!href.startsWith(redirectUri) || !stored) return undefined
  const { provider, state, codeVerifier, from }: Departure = JSON.parse(stored)
  sessionStorage.removeItem(KEY)
  history.replaceState(null, '', from)

  const request = createAuthRequest(provider, redirectUri)
  Object.assign(request, { state, codeVerifier })
  return async () =>
    redeem(request, request.parseReturnUrl(href), await discover(provider))
}

let pendingReturn = arrive()

export const signInBrowser: SignInBrowser = {
  async authorize(provider) {
    const request = createAuthRequest(provider, redirectUri)
    const url = await request.makeAuthUrlAsync(await discover(provider))
    const { state, codeVerifier } = request
    const from = location.pathname + location.search
    const departure: Departure = { provider, state, codeVerifier, from }
    sessionStorage.setItem(KEY, JSON.stringify(departure))
    location.assign(url)
    return null
  },
  takeReturn() {
    const finish = pendingReturn
    pendingReturn = undefined
    return finish
  },
}
