import { type ReactNode, useCallback } from 'react'

import { GroupPage } from '@/components/groups/GroupPage'
import { GroupSeason } from '@/components/groups/table/GroupSeason'
import { IconButton } from '@/components/ui/Button'
import { Header } from '@/components/ui/Header'
import { Row } from '@/components/ui/Layout'
import { useGroup } from '@/hooks/useGroups'
import { useRounds } from '@/hooks/useSeason'

import type { ScreenProps } from '../navigation/types'

export function GroupScreen({
  route,
  navigation,
}: ScreenProps<'Group'>): ReactNode {
  const { groupId, season } = route.params
  const queries = {
    group: useGroup(groupId, season),
    rounds: useRounds(season),
  }
  const actions = useCallback(
    () => (
      <Row gap="hair">
        <IconButton
          label="Invite friends"
          icon="person-add-outline"
          onPress={() => navigation.navigate('Invite', { groupId })}
        />
        <IconButton
          label="Manage group"
          icon="settings-outline"
          onPress={() => navigation.navigate('ManageGroup', { groupId })}
        />
      </Row>
    ),
    [groupId, navigation],
  )
  return (
    <GroupPage wide queries={queries}>
      {({ group, rounds }) => (
        <>
          <Header title={group.name} headerRight={actions} />
          <GroupSeason
            key={group.season}
            group={group}
            rounds={rounds}
            onSeason={(season) => navigation.setParams({ season })}
          />
        </>
      )}
    </GroupPage>
  )
}
