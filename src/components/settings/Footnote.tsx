import type { ReactNode } from 'react'

import { Text } from '@/components/ui/Text'
import { space } from '@/constants/scales'

export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text
      variant="caption"
      tone="muted"
      style={{ paddingHorizontal: space.xs }}
    >
      {children}
    </Text>
  )
}
