import type { Driver } from '@core/schemas/season'
import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { washes, type WashTone } from '@/components/ui/Chip'
import { Text } from '@/components/ui/Text'
import { radius, space } from '@/constants/scales'
import { useTheme } from '@/hooks/useTheme'

interface Props extends ViewProps {
  driver: Driver
  tone?: WashTone
}

/** A driver's code under their team's colour, and then the children. */
export function DriverTile({
  driver,
  tone = 'muted',
  style,
  children,
  ...view
}: Props): ReactNode {
  const backgroundColor = useTheme()[washes[tone]]
  return (
    <View {...view} style={[styles.tile, { backgroundColor }, style]}>
      <View style={[styles.stripe, { backgroundColor: driver.colorHex }]} />
      <Text variant="number">{driver.code}</Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    paddingBottom: space.xs,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  stripe: { alignSelf: 'stretch', height: space.xs, marginBottom: space.xs },
})
