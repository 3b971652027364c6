import type { ReactNode } from 'react'

import { EmptyState } from '@/components/ui/EmptyState'

import { HeroCard } from './HeroCard'

interface Props {
  season: number
  awaitsResult: boolean
  children?: ReactNode
}

/** Takes the round card's place from the last lock until the next calendar appears. */
export function NoOpenRound({
  season,
  awaitsResult,
  children,
}: Props): ReactNode {
  return (
    <HeroCard>
      <EmptyState
        icon="flag"
        title={
          awaitsResult
            ? `No more rounds to pick in ${season}`
            : `The ${season} season is over`
        }
        detail={`Picks open again when the ${season + 1} calendar is out. Groups carry on.`}
      >
        {children}
      </EmptyState>
    </HeroCard>
  )
}
