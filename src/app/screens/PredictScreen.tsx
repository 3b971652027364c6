import type { ReactNode } from 'react'

import { Screen } from '@/components/ui/Screen'

export function PredictScreen(): ReactNode {
  return <Screen title="Predict">{null}</Screen>
}
