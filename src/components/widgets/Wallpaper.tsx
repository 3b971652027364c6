import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { space } from '@/constants/scales'
import { useTheme } from '@/hooks/useTheme'

/** What previews stand on, side by side. It fills the top of a `ListCard`. */
export function Wallpaper({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = useTheme().inset
  return <View style={[styles.wall, { backgroundColor }]}>{children}</View>
}

const styles = StyleSheet.create({
  wall: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
  },
})
