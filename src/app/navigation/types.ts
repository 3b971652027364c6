import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { StackParams } from '@/lib/routes'

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>
