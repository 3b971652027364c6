import { MAX_GROUP_MEMBERS } from '@core/limits'
import type { ReactNode } from 'react'

import { GroupPage } from '@/components/groups/GroupPage'
import { InviteCard } from '@/components/groups/invite/InviteCard'
import { Notice } from '@/components/ui/Notice'
import { useGroup } from '@/hooks/useGroups'

import type { ScreenProps } from '../navigation/types'

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactNode {
  return (
    <GroupPage queries={{ group: useGroup(route.params.groupId) }}>
      {({ group }) => (
        <>
          {group.memberIds.length >= MAX_GROUP_MEMBERS && (
            <Notice
              tone="near"
              title="This group is full"
              detail="Nobody can join until someone leaves."
            />
          )}
          <InviteCard group={group} />
        </>
      )}
    </GroupPage>
  )
}
