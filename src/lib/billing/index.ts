import { sandboxBilling } from './sandbox'
import type { Billing } from './types'

export const billing: Billing = sandboxBilling
