import { z } from 'zod'

import { instantSchema } from './common'
import { groupNameSchema } from './names'

export const PREMIUM_PRODUCT_ID = 'premium'

export const purchaseSchema = z.object({
  productId: z.string(),
  transactionId: z.string(),
  purchasedAt: instantSchema,
  active: z.boolean(),
})
export type Purchase = z.infer<typeof purchaseSchema>

/** A sandbox account stands in for the store account. It is no player's account. */
export const sandboxAccountSchema = z.object({ account: groupNameSchema })
