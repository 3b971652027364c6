import type { ReactNode } from 'react'
import { View } from 'react-native'

import { radius, space } from '@/constants/scales'

/** A team's colour, as tall as the row that it stands in. */
export function TeamBar({ color }: { color: string }): ReactNode {
  return (
    <View
      style={{
        alignSelf: 'stretch',
        width: space.xs,
        borderRadius: radius.pill,
        backgroundColor: color,
      }}
    />
  )
}
