import type { ReactNode } from 'react'

import { Loaded } from '@/components/ui/Loaded'
import { useMe } from '@/hooks/useAccount'
import { useMyPredictions } from '@/hooks/usePredictions'
import { useUserId } from '@/hooks/useScreenQuery'
import { useDrivers, useRounds } from '@/hooks/useSeason'

import { GuestHub } from './GuestHub'
import { PlayerHub } from './PlayerHub'

/** Loads a season, and shows the hub that fits the reader. */
export function Hub({ season }: { season: number }): ReactNode {
  const rounds = useRounds(season)
  const drivers = useDrivers(season)
  const me = useMe()
  const predictions = useMyPredictions()
  if (!useUserId())
    return (
      <Loaded queries={{ rounds }}>
        {(data) => <GuestHub season={season} {...data} />}
      </Loaded>
    )
  return (
    <Loaded queries={{ predictions, me, rounds, drivers }}>
      {(data) =>
        data.me.displayName ? (
          <PlayerHub season={season} {...data} />
        ) : (
          <GuestHub season={season} rounds={data.rounds} needsName />
        )
      }
    </Loaded>
  )
}
