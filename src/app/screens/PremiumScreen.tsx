import type { ReactNode } from 'react'

import { Benefits } from '@/components/premium/Benefits'
import { Checkout } from '@/components/premium/Checkout'
import { Stack } from '@/components/ui/Layout'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { PremiumSamples } from '@/components/widgets/PremiumSamples'
import { useIsPremium } from '@/stores/premium'

import type { ScreenProps } from '../navigation/types'

export function PremiumScreen({
  navigation,
}: ScreenProps<'Premium'>): ReactNode {
  const premium = useIsPremium()
  return (
    <Screen footer={<Checkout onUnlocked={() => navigation.goBack()} />}>
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {premium ? 'You have Premium' : 'More for your home screen'}
        </Text>
        <Text tone="muted">
          {premium ? 'All of this is yours.' : 'Pay once.'} Predictions and
          groups are always free.
        </Text>
      </Stack>
      <Benefits />
      <PremiumSamples />
    </Screen>
  )
}
