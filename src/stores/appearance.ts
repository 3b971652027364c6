import { Appearance as NativeAppearance, Platform } from 'react-native'
import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { accents, type Scheme } from '@/constants/palette'
import { keptOnDevice } from '@/lib/deviceStorage'

interface Appearance {
  scheme: Scheme | 'system'
  accentHex: string
}

export const useAppearance = create<Appearance>()(
  persist<Appearance>(
    () => ({ scheme: 'system', accentHex: accents[0].hex }),
    keptOnDevice('appearance'),
  ),
)

// The keyboard, the share sheet and system dialogs follow the choice too.
if (Platform.OS !== 'web')
  useAppearance.subscribe(({ scheme }) =>
    NativeAppearance.setColorScheme(
      scheme === 'system' ? 'unspecified' : scheme,
    ),
  )
