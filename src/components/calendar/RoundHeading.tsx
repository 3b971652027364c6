import type { Round } from '@core/schemas/season'
import type { ReactNode } from 'react'

import { Badge } from '@/components/ui/Chip'
import { Row, Stack } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { flagOf } from '@/lib/format'

interface Props {
  round: Round
  variant: 'heading' | 'title'
}

export function RoundHeading({ round, variant }: Props): ReactNode {
  // A cancelled round's number has passed to another round.
  const isCancelled = round.status === 'cancelled'
  return (
    <Row grow gap="md">
      <Text aria-hidden variant="display" style={{ flexShrink: 0 }}>
        {flagOf(round.countryCode)}
      </Text>
      <Stack grow gap="hair">
        <Text variant="overline" tone="muted">
          {!isCancelled && `Round ${round.number} · `}
          {round.country}
        </Text>
        <Text variant={variant} tone={isCancelled ? 'muted' : 'ink'}>
          {round.name}
        </Text>
        {isCancelled && (
          <Row>
            <Badge label="Cancelled" tone="bad" icon="close-circle" />
          </Row>
        )}
      </Stack>
    </Row>
  )
}
