import { SECOND } from '@core/time'
import type { ComponentProps, ReactNode } from 'react'

import { useServerNow } from '@/hooks/useServerNow'
import { formatTimeLeft } from '@/lib/format'

import { Text } from './Text'

/** The time left until a moment, by the server's clock. */
export function Countdown({
  until,
  prefix = '',
  ...text
}: ComponentProps<typeof Text> & {
  until: string
  prefix?: string
}): ReactNode {
  const left = Date.parse(until) - useServerNow(SECOND)
  return <Text {...text}>{prefix + formatTimeLeft(left)}</Text>
}
