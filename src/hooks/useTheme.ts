import { createContext, use, useMemo } from 'react'
import { useColorScheme } from 'react-native'

import { accents } from '@/constants/palette'
import { buildTheme, type Theme } from '@/lib/theme'
import { useAppearance } from '@/stores/appearance'

export const ThemeContext = createContext(buildTheme('light', accents[0].hex))

export function useTheme(): Theme {
  return use(ThemeContext)
}

/** The theme that the settings and the system ask for. The root provides it. */
export function useChosenTheme(): Theme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light'
  const { scheme, accentHex } = useAppearance()
  const chosen = scheme === 'system' ? system : scheme
  return useMemo(() => buildTheme(chosen, accentHex), [chosen, accentHex])
}
