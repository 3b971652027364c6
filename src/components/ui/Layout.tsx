import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'

import { space } from '@/constants/scales'
import { useIsTablet } from '@/hooks/useIsTablet'

interface Props extends ViewProps {
  gap?: keyof typeof space
  /** Takes the room that is left in a row. */
  grow?: boolean
}

const growing = { flex: 1, minWidth: 0 }

export function Stack({ gap, grow, style, ...rest }: Props): ReactNode {
  return (
    <View
      {...rest}
      style={[{ gap: gap && space[gap] }, grow && growing, style]}
    />
  )
}

export function Row({
  gap = 'sm',
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactNode {
  const flexWrap = wrap ? 'wrap' : 'nowrap'
  return (
    <Stack
      {...rest}
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap }, style]}
    />
  )
}

/** Side by side on a tablet, and one under the other on a phone. */
export function Columns({
  first,
  second,
}: Record<'first' | 'second', ReactNode>): ReactNode {
  const isTablet = useIsTablet()
  return (
    <Stack
      gap={isTablet ? 'xl' : 'lg'}
      style={isTablet && { flexDirection: 'row', alignItems: 'flex-start' }}
    >
      <Stack gap="lg" grow={isTablet}>
        {first}
      </Stack>
      <Stack gap="lg" grow={isTablet}>
        {second}
      </Stack>
    </Stack>
  )
}
