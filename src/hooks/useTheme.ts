import { createContext, use, useMemo } from 'react'
import { useColorScheme } from 'react-native'

import { accents, type Scheme } from '@/constants/palette'
import { allowedAccent } from '@/lib/accents'
import { buildTheme, type Theme } from '@/lib/theme'
import { useAppearance } from '@/stores/appearance'
import { useIsPremium } from '@/stores/premium'

export const ThemeContext = createContext(buildTheme('light', accents[0].hex))

export function useTheme(): Theme {
  return use(ThemeContext)
}

export function useSystemScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light'
}

/** The theme that the settings and the system ask for. The root provides it. */
export function useChosenTheme(): Theme {
  const system = useSystemScheme()
  const { scheme, accentHex } = useAppearance()
  const chosen = scheme === 'system' ? system : scheme
  const accent = allowedAccent(accentHex, useIsPremium())
  return useMemo(() => buildTheme(chosen, accent), [chosen, accent])
}
