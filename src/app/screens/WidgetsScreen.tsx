import type { ReactNode } from 'react'

import { Screen } from '@/components/ui/Screen'

export function WidgetsScreen(): ReactNode {
  return <Screen title="Widgets">{null}</Screen>
}
