import type { Standings } from '@core/schemas/season'
import type { ReactNode } from 'react'

import { Text } from '@/components/ui/Text'
import { useStatus } from '@/hooks/useSeason'

/** Which season a table is of, since last year's stays until round 1 is run. */
export function SeasonCaption({
  standings: { season, round },
}: {
  standings: Standings
}): ReactNode {
  const current = useStatus().data?.season ?? season
  return (
    <Text variant="overline" tone="muted">
      {season < current
        ? `${season} season`
        : `${season} · after round ${round}`}
    </Text>
  )
}
