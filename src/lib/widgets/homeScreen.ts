import type { HomeScreen } from './types'

/** A browser has no home screen. The bundler gives each phone its own twin of this file. */
export const homeScreen: HomeScreen = { show: async () => {} }
