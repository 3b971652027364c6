import type { ReactNode } from 'react'

import { GroupPage } from '@/components/groups/GroupPage'
import { WhatIf } from '@/components/groups/whatIf/WhatIf'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Header } from '@/components/ui/Header'
import { useRoundInGroup } from '@/hooks/useGroups'
import { whatIfObstacle } from '@/lib/groups/tableView'
import { findRound } from '@/lib/rounds'

import type { ScreenProps } from '../navigation/types'

export function WhatIfScreen({
  route,
  navigation,
}: ScreenProps<'WhatIf'>): ReactNode {
  const { groupId, roundId, rivalId } = route.params
  return (
    <GroupPage wide queries={useRoundInGroup(groupId, roundId)}>
      {({ rounds, ...data }) => {
        const round = findRound(rounds, roundId)
        const obstacle = whatIfObstacle(
          data.group,
          data.entries,
          roundId,
          rounds,
        )
        return round && !obstacle ? (
          <>
            <Header title={`What if · ${round.shortName}`} />
            <WhatIf {...data} round={round} firstRivalId={rivalId} />
          </>
        ) : (
          <EmptyState icon="flask" title="Nothing to imagine" detail={obstacle}>
            <Button
              label="See the round"
              onPress={() =>
                navigation.popTo('GroupRound', { groupId, roundId })
              }
            />
          </EmptyState>
        )
      }}
    </GroupPage>
  )
}
