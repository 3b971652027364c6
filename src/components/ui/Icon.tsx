import Ionicons from '@expo/vector-icons/Ionicons'
import type { ComponentProps, ReactNode } from 'react'

import { useTheme } from '@/hooks/useTheme'

import type { Tone } from './Text'

export type IconName = ComponentProps<typeof Ionicons>['name']

interface Props {
  name: IconName
  size?: number
  tone?: Tone
}

/** Hidden from screen readers: the text or label beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'muted' }: Props): ReactNode {
  return (
    <Ionicons aria-hidden name={name} size={size} color={useTheme()[tone]} />
  )
}
