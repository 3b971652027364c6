import { Platform } from 'react-native'

const defaultUrl =
  Platform.OS === 'web' ? window.location.origin : 'http://127.0.0.1:8080'

export const serverUrl = (
  process.env.EXPO_PUBLIC_SERVER_URL || defaultUrl
).replace(/\/+$/, '')
