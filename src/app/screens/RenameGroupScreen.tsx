import type { ReactNode } from 'react'

import { GroupNameForm } from '@/components/groups/GroupNameForm'
import { GroupPage } from '@/components/groups/GroupPage'
import { useGroup, useRenameGroup } from '@/hooks/useGroups'

import type { ScreenProps } from '../navigation/types'

export function RenameGroupScreen({
  route,
  navigation,
}: ScreenProps<'RenameGroup'>): ReactNode {
  const { groupId } = route.params
  const { mutateAsync: rename } = useRenameGroup(groupId)
  return (
    <GroupPage bare queries={{ group: useGroup(groupId) }}>
      {({ group }) => (
        <GroupNameForm
          action="Save"
          initial={group.name}
          onSubmit={(name) => rename(name).then(() => navigation.goBack())}
        />
      )}
    </GroupPage>
  )
}
