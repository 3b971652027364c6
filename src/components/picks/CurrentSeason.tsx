import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Loaded } from '@/components/ui/Loaded'
import { useStatus } from '@/hooks/useSeason'

/** Draws its children for the current season, or says why there is none. */
export function CurrentSeason({
  children,
}: {
  children: (season: number) => ReactNode
}): ReactNode {
  const status = useStatus()
  return (
    <Loaded bare queries={{ status }} failure="Connect to load the season">
      {({ status: { season } }) =>
        season ? (
          children(season)
        ) : (
          <EmptyState
            icon="calendar"
            title="No calendar yet"
            detail="The game opens as soon as the server has loaded the season."
          >
            <Button
              label="Check again"
              look="secondary"
              busy={status.isFetching}
              onPress={status.refetch}
            />
          </EmptyState>
        )
      }
    </Loaded>
  )
}
