import { useWindowDimensions } from 'react-native'

import { size } from '@/constants/scales'

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= size.tablet
}
