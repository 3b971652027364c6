import { lockedRounds } from '@core/rounds'
import { inSentence } from '@core/wording'
import type { ReactNode } from 'react'

import { GroupPage } from '@/components/groups/GroupPage'
import { GapChart } from '@/components/groups/versus/GapChart'
import { Meetings } from '@/components/groups/versus/Meetings'
import { Scoreboard } from '@/components/groups/versus/Scoreboard'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Header } from '@/components/ui/Header'
import { Columns } from '@/components/ui/Layout'
import { useHeadToHead } from '@/hooks/useGroups'
import { useDrivers, useRounds, useStatus } from '@/hooks/useSeason'
import { useServerNow } from '@/hooks/useServerNow'

import type { ScreenProps } from '../navigation/types'

export function HeadToHeadScreen({
  route,
  navigation,
}: ScreenProps<'HeadToHead'>): ReactNode {
  const { groupId, userId, season } = route.params
  const now = useServerNow()
  const current = useStatus().data?.season
  const queries = {
    record: useHeadToHead(groupId, userId, season),
    rounds: useRounds(season),
    drivers: useDrivers(season ?? current ?? undefined),
  }
  return (
    <GroupPage wide queries={queries}>
      {(data) => {
        const whatIf = lockedRounds(data.rounds, now)
          .slice(-1)
          .map(({ id, shortName }) => (
            <Button
              key={id}
              label={`What can I gain in ${shortName}?`}
              icon="flask"
              onPress={() =>
                navigation.navigate('WhatIf', {
                  groupId,
                  roundId: id,
                  rivalId: userId,
                })
              }
            />
          ))
        return (
          <>
            <Header
              title={`You v ${inSentence(data.record.them.displayName)}`}
            />
            {data.record.rounds.length > 0 ? (
              <Columns
                first={
                  <>
                    <Scoreboard record={data.record} />
                    {whatIf}
                    <GapChart {...data} />
                  </>
                }
                second={<Meetings {...data} />}
              />
            ) : (
              <EmptyState
                icon="git-compare"
                title="No rounds between you yet"
                detail="Your record starts with the first scored round that either of you picked."
              >
                {whatIf}
              </EmptyState>
            )}
          </>
        )
      }}
    </GroupPage>
  )
}
