import type { ReactNode } from 'react'

import { Stack } from './Layout'
import { Text } from './Text'

/** A large figure under its name. Several share a `Row`. */
export function Stat({
  label,
  value,
}: Record<'label' | 'value', string>): ReactNode {
  return (
    <Stack
      grow
      gap="hair"
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
    >
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <Text variant="title">{value}</Text>
    </Stack>
  )
}
