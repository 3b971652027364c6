import type { ReactNode } from 'react'

import { AccountSection } from '@/components/account/AccountSection'
import { Screen } from '@/components/ui/Screen'

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <AccountSection />
    </Screen>
  )
}
