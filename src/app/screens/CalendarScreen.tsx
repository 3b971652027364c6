import type { ReactNode } from 'react'

import { Screen } from '@/components/ui/Screen'

export function CalendarScreen(): ReactNode {
  return <Screen title="Calendar">{null}</Screen>
}
