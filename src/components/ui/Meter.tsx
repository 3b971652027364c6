import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { radius, space } from '@/constants/scales'
import { useTheme } from '@/hooks/useTheme'

interface Props {
  parts: { share: number; fill: 'accent' | 'line' | 'muted' | 'good' }[]
}

/** A bar split in proportion. It repeats figures that stand beside it. */
export function Meter({ parts }: Props): ReactNode {
  const theme = useTheme()
  return (
    <View aria-hidden style={styles.bar}>
      {parts.map(
        ({ share, fill }) =>
          share > 0 && (
            <View
              key={fill}
              style={{ flex: share, backgroundColor: theme[fill] }}
            />
          ),
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: space.hair,
    height: space.sm,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
})
