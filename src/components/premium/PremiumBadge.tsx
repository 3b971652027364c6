import type { ReactNode } from 'react'

import { Badge } from '@/components/ui/Chip'

export function PremiumBadge(): ReactNode {
  return <Badge label="Premium" tone="accentInk" icon="lock-closed" />
}
