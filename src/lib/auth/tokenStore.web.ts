import type { TokenStore } from './types'

const KEY = 'session'

export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
}
