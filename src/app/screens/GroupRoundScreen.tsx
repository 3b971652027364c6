import type { ReactNode } from 'react'

import { GroupPage } from '@/components/groups/GroupPage'
import { OpenRound } from '@/components/groups/round/OpenRound'
import { RevealedRound } from '@/components/groups/round/RevealedRound'
import { RoundStepper } from '@/components/groups/round/RoundStepper'
import { VoidRound } from '@/components/groups/round/VoidRound'
import { Header } from '@/components/ui/Header'
import { Spinner } from '@/components/ui/Loaded'
import { useRoundInGroup } from '@/hooks/useGroups'
import { findRound } from '@/lib/rounds'

import type { ScreenProps } from '../navigation/types'

const views = {
  open: OpenRound,
  locked: RevealedRound,
  scored: RevealedRound,
  void: VoidRound,
}

export function GroupRoundScreen({
  route,
  navigation,
}: ScreenProps<'GroupRound'>): ReactNode {
  const { groupId, roundId } = route.params
  return (
    <GroupPage wide queries={useRoundInGroup(groupId, roundId)}>
      {({ rounds, ...data }) => {
        const round = findRound(rounds, roundId)
        // The calendar is about to refresh: the server knows a round that it lacks.
        if (!round) return <Spinner />
        const RoundView = views[data.entries.phase]
        return (
          <>
            <Header title={data.group.name} />
            <RoundStepper
              rounds={rounds}
              round={round}
              onStep={(roundId) => navigation.setParams({ roundId })}
            />
            <RoundView {...data} round={round} />
          </>
        )
      }}
    </GroupPage>
  )
}
