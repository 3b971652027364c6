import type { Purchase } from '@core/schemas/purchases'
import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { keptOnDevice } from '@/lib/deviceStorage'

interface Receipt {
  /** What the store last said, so that Premium also holds offline. */
  purchase: Purchase | null
}

export const useReceipt = create<Receipt>()(
  persist<Receipt>(() => ({ purchase: null }), keptOnDevice('premium')),
)

export function isPremium({ purchase }: Receipt): boolean {
  return purchase?.active ?? false
}

export function useIsPremium(): boolean {
  return useReceipt(isPremium)
}
