import type { ReactNode } from 'react'

import { AccountGate } from '@/components/account/AccountGate'
import { GroupNameForm } from '@/components/groups/GroupNameForm'
import { Screen } from '@/components/ui/Screen'
import { useCreateGroup } from '@/hooks/useGroups'

import type { ScreenProps } from '../navigation/types'

export function NewGroupScreen({
  navigation,
}: ScreenProps<'NewGroup'>): ReactNode {
  const { mutateAsync: create } = useCreateGroup()
  return (
    <Screen>
      <AccountGate>
        <GroupNameForm
          action="Create group"
          onSubmit={(name) =>
            create(name).then(({ id }) =>
              navigation.replace('Group', { groupId: id }),
            )
          }
        />
      </AccountGate>
    </Screen>
  )
}
