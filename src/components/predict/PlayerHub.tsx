import type { User } from '@core/schemas/accounts'
import type { Prediction } from '@core/schemas/predictions'
import type { Driver, Round } from '@core/schemas/season'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { MyGroups } from '@/components/groups/MyGroups'
import { PickTiles, SlotHeads } from '@/components/picks/PickTiles'
import { ListCard } from '@/components/ui/Card'
import { Columns, Stack } from '@/components/ui/Layout'
import { space } from '@/constants/scales'
import { useIsTablet } from '@/hooks/useIsTablet'
import { useMyRounds } from '@/hooks/usePredictions'
import { agendaOf } from '@/lib/predict/myRounds'

import { NextRoundCard, NextRoundPicks } from './NextRoundCard'
import { NoOpenRound } from './NoOpenRound'
import { LaterRounds, PastRounds } from './RoundLists'
import { RoundRow } from './RoundRow'
import { SeasonCard } from './SeasonCard'

interface Props {
  season: number
  me: User
  rounds: readonly Round[]
  drivers: readonly Driver[]
  predictions: readonly Prediction[]
}

export function PlayerHub({
  season,
  me,
  rounds,
  drivers,
  predictions,
}: Props): ReactNode {
  const isTablet = useIsTablet()
  const { locked, next, later, latestScored } = agendaOf(
    useMyRounds(rounds, predictions),
  )
  const pickAhead = <LaterRounds rounds={later} />
  return (
    <Columns
      first={
        <>
          {locked.map((mine) => (
            <ListCard key={mine.round.id}>
              <Stack>
                <RoundRow mine={mine} />
                {mine.saved && (
                  <Stack gap="xs" style={styles.lockedPicks}>
                    <SlotHeads />
                    <PickTiles picks={mine.saved} drivers={drivers} />
                  </Stack>
                )}
              </Stack>
            </ListCard>
          ))}
          {next ? (
            <NextRoundCard mine={next}>
              <NextRoundPicks mine={next} drivers={drivers} />
            </NextRoundCard>
          ) : (
            <NoOpenRound season={season} awaitsResult={locked.length > 0} />
          )}
          <SeasonCard me={me} latestScored={latestScored} />
          {isTablet && pickAhead}
        </>
      }
      second={
        <>
          <MyGroups />
          {!isTablet && pickAhead}
          <PastRounds currentSeason={season} predictions={predictions} />
        </>
      }
    />
  )
}

const styles = StyleSheet.create({
  lockedPicks: { paddingHorizontal: space.lg, paddingBottom: space.md },
})
