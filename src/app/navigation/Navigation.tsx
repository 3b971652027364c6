import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native'
import type { ReactNode } from 'react'

import { useTheme } from '@/hooks/useTheme'

import { linking } from './linking'
import { RootStack } from './RootStack'

export function Navigation(): ReactNode {
  const { scheme, accentInk, ground, ink, line, accent } = useTheme()
  const theme: NavigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: accentInk,
      background: ground,
      card: ground,
      text: ink,
      border: line,
      notification: accent,
    },
  }
  return (
    <NavigationContainer theme={theme} linking={linking}>
      <RootStack />
    </NavigationContainer>
  )
}
