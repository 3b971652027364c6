import type { ReactNode } from 'react'

import { StandingDetail } from '@/components/standings/StandingDetail'
import { EmptyState } from '@/components/ui/EmptyState'
import { Loaded } from '@/components/ui/Loaded'
import { Screen } from '@/components/ui/Screen'
import { useStandings } from '@/hooks/useStandings'

import type { ScreenProps } from '../navigation/types'

export function StandingDetailScreen({
  route: { params },
}: ScreenProps<'StandingDetail'>): ReactNode {
  const standings = useStandings(params.kind)
  return (
    <Screen wide>
      <Loaded queries={{ standings }}>
        {({ standings }) => {
          const row = standings.rows.find(
            ({ entityId }) => entityId === params.entityId,
          )
          return row ? (
            <StandingDetail standings={standings} row={row} />
          ) : (
            <EmptyState
              icon="trophy"
              title={`Not in the ${standings.season} standings`}
              detail="Go back to see who is."
            />
          )
        }}
      </Loaded>
    </Screen>
  )
}
