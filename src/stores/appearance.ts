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
