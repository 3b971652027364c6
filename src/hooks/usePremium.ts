import type { Purchase } from '@core/schemas/purchases'
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'

import { billing } from '@/lib/billing'
import { useIsPremium, useReceipt } from '@/stores/premium'

export type Outcome = 'active' | 'inactive' | 'none' | 'cancelled'

function keep(purchase: Purchase | null | 'cancelled'): Outcome {
  if (purchase === 'cancelled') return purchase
  if (!purchase) return 'none'
  useReceipt.setState({ purchase })
  return purchase.active ? 'active' : 'inactive'
}

export function usePrice(): UseQueryResult<string> {
  return useQuery({ queryKey: ['price'], queryFn: () => billing.getPrice() })
}

export function useCheckout(): UseMutationResult<
  Outcome,
  Error,
  'buy' | 'restore'
> {
  return useMutation({
    mutationFn: async (action) => keep(await billing[action]()),
  })
}

/** Mounted once: notices a refund when the app starts, returns or reconnects. */
export function usePurchaseRecheck(): void {
  useQuery({
    queryKey: ['purchaseRecheck'],
    enabled: useIsPremium(),
    queryFn: async () => {
      const before = useReceipt.getState()
      const purchase = await billing.recheck()
      // A purchase or restore in the meantime knows better.
      if (useReceipt.getState() === before && purchase?.active === false)
        keep(purchase)
      return null
    },
  })
}
