import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'

import { typeScale, type TypeVariant } from '@/constants/scales'
import { useTheme } from '@/hooks/useTheme'

export type Tone =
  'ink' | 'muted' | 'accentInk' | 'onAccent' | 'card' | 'good' | 'near' | 'bad'

interface Props extends TextProps {
  variant?: TypeVariant
  tone?: Tone
  align?: 'left' | 'center' | 'right'
}

export function Text({
  variant = 'body',
  tone = 'ink',
  // Left, so that a name in a right-to-left script stays in its column.
  align = 'left',
  style,
  ...rest
}: Props): ReactNode {
  const color = useTheme()[tone]
  return (
    <NativeText
      {...rest}
      style={[
        typeScale[variant],
        { color, textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
    />
  )
}
