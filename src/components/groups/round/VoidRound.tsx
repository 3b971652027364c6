import type { ReactNode } from 'react'

import { EmptyState } from '@/components/ui/EmptyState'

export function VoidRound(): ReactNode {
  return (
    <EmptyState
      icon="ban"
      title="This round was cancelled"
      detail="Its picks are void and stay secret. Nobody gains or loses a point."
    />
  )
}
