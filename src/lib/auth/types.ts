import type { Status } from '@core/schemas/status'

export interface TokenStore {
  read(): Promise<string | null>
  write(value: string): Promise<void>
  clear(): Promise<void>
}

export type Provider = Status['signIn']

export interface SignInBrowser {
  /** Sends the user to the provider. Gives an ID token, or null if they back out. */
  authorize(provider: Provider): Promise<string | null>
  /** Once, on the web: finishes a sign-in for which the page was left. */
  takeReturn(): (() => Promise<string | null>) | undefined
}
