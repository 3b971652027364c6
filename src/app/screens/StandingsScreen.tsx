import type { ReactNode } from 'react'

import { Screen } from '@/components/ui/Screen'

export function StandingsScreen(): ReactNode {
  return <Screen title="Standings">{null}</Screen>
}
