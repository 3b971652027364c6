import type { ReactNode } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'

import { size } from '@/constants/scales'

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>
}

/** Everything that can be tapped: thumb-sized, and dimmed while pressed. */
export function Touchable({ style, disabled, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      style={({ pressed }) => [
        { minHeight: size.touch, minWidth: size.touch },
        style,
        pressed && { opacity: 0.65 },
        disabled && { opacity: 0.45 },
      ]}
    />
  )
}
