import type { ReactNode } from 'react'

import { GroupPage } from '@/components/groups/GroupPage'
import { Members, RemovedMembers } from '@/components/groups/manage/Members'
import { OwnerSettings } from '@/components/groups/manage/OwnerSettings'
import { WayOut } from '@/components/groups/manage/WayOut'
import { useGroup } from '@/hooks/useGroups'
import { useUserId } from '@/hooks/useScreenQuery'
import { useRounds } from '@/hooks/useSeason'

import type { ScreenProps } from '../navigation/types'

export function ManageGroupScreen({
  route,
  navigation,
}: ScreenProps<'ManageGroup'>): ReactNode {
  const myId = useUserId()
  const queries = { group: useGroup(route.params.groupId), rounds: useRounds() }
  return (
    <GroupPage queries={queries}>
      {({ group, rounds }) => (
        <>
          {group.ownerId === myId && (
            <OwnerSettings group={group} rounds={rounds} />
          )}
          <Members group={group} />
          {group.ownerId === myId && <RemovedMembers group={group} />}
          <WayOut group={group} onOut={() => navigation.popToTop()} />
        </>
      )}
    </GroupPage>
  )
}
