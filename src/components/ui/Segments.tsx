import SegmentedControl from '@react-native-segmented-control/segmented-control'
import type { ReactNode } from 'react'

import { font, radius, size, typeScale } from '@/constants/scales'
import { useTheme } from '@/hooks/useTheme'

interface Props<Value extends string> {
  /** Each value's label, in order. */
  labels: Record<Value, string>
  value: Value
  onChange: (value: Value) => void
}

export function Segments<Value extends string>({
  labels,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const theme = useTheme()
  const values = Object.keys(labels) as Value[]
  const face = { fontFamily: font.bold, fontSize: typeScale.label.fontSize }
  return (
    <SegmentedControl
      values={Object.values(labels)}
      selectedIndex={values.indexOf(value)}
      onChange={({ nativeEvent }) =>
        onChange(values[nativeEvent.selectedSegmentIndex] ?? value)
      }
      appearance={theme.scheme}
      backgroundColor={theme.line}
      tintColor={theme.raised}
      fontStyle={{ ...face, color: theme.muted }}
      activeFontStyle={{ ...face, color: theme.ink, fontWeight: 'normal' }}
      style={{ height: size.touch, borderRadius: radius.md }}
      tabStyle={{ height: size.touch }}
      sliderStyle={{ borderRadius: radius.md - 2 }}
    />
  )
}
