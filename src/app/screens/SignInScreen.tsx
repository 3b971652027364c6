import { type ReactNode, useEffect } from 'react'

import { AccountGate } from '@/components/account/AccountGate'
import { Screen } from '@/components/ui/Screen'
import { useMe } from '@/hooks/useAccount'

import type { ScreenProps } from '../navigation/types'

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const isDone = Boolean(useMe().data?.displayName)
  useEffect(() => {
    if (isDone) navigation.goBack()
  }, [isDone, navigation])
  return (
    <Screen>
      <AccountGate>{null}</AccountGate>
    </Screen>
  )
}
