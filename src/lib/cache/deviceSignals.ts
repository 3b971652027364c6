import { focusManager, onlineManager } from '@tanstack/react-query'
import { addNetworkStateListener } from 'expo-network'
import { AppState } from 'react-native'

/** Tells React Query when the app returns to the front, or to the network. */
export function followDeviceSignals(): void {
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    )
    return () => listener.remove()
  })
  onlineManager.setEventListener((setOnline) => {
    const listener = addNetworkStateListener(({ isConnected }) =>
      setOnline(isConnected ?? true),
    )
    return () => listener.remove()
  })
}
