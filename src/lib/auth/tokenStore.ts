import * as SecureStore from 'expo-secure-store'

import type { TokenStore } from './types'

const KEY = 'session'
// The background task reads the token while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (value) => SecureStore.setItemAsync(KEY, value, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
}
