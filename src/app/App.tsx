import { useIsRestoring } from '@tanstack/react-query'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { DemoBar } from '@/components/demo/DemoBar'
import { ConfirmDialog, Toast } from '@/components/ui/Prompts'
import { useFontsSettled } from '@/hooks/useFontsSettled'
import { usePurchaseRecheck } from '@/hooks/usePremium'
import { useStatusPolling } from '@/hooks/useSeason'
import { ThemeContext, useChosenTheme } from '@/hooks/useTheme'
import { useWidgetUpkeep } from '@/hooks/useWidgets'
import { sessionState } from '@/lib/auth/session'
import { followDeviceSignals } from '@/lib/cache/deviceSignals'
import { persistence } from '@/lib/cache/persistence'
import { queryClient } from '@/lib/cache/queryClient'

import { Navigation } from './navigation/Navigation'
import { useNotificationUpkeep } from './notifications'

followDeviceSignals()

export function App(): ReactNode {
  const theme = useChosenTheme()
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.ground }}>
      <SafeAreaProvider>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistence}
        >
          <ThemeContext value={theme}>
            <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
            <WhenRestored>
              <Running />
            </WhenRestored>
          </ThemeContext>
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

/** Waits for what is on the device, so that the first frame is the real one. */
function WhenRestored({ children }: { children: ReactNode }): ReactNode {
  const hasFonts = useFontsSettled()
  const hasSession = useStore(sessionState, ({ loaded }) => loaded)
  const hasCache = !useIsRestoring()
  return hasFonts && hasSession && hasCache ? children : null
}

function Running(): ReactNode {
  useStatusPolling()
  useNotificationUpkeep()
  useWidgetUpkeep()
  usePurchaseRecheck()
  return (
    <>
      <DemoBar>
        <Navigation />
      </DemoBar>
      <ConfirmDialog />
      <Toast />
    </>
  )
}
