import type { ReactNode } from 'react'

import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'

/** Places gained or lost. The row around it says the same in words. */
export function Movement({ places }: { places: number }): ReactNode {
  if (places === 0) return null
  const tone = places > 0 ? 'good' : 'bad'
  return (
    <Row aria-hidden style={{ gap: 0 }}>
      <Icon
        name={places > 0 ? 'caret-up' : 'caret-down'}
        size={12}
        tone={tone}
      />
      <Text variant="tab" tone={tone}>
        {Math.abs(places)}
      </Text>
    </Row>
  )
}
