import type { ReactNode } from 'react'

import { GroupPage } from '@/components/groups/GroupPage'
import { CreateOrJoin, GroupRows } from '@/components/groups/list/GroupRows'
import { EmptyState } from '@/components/ui/EmptyState'
import { useMyGroups } from '@/hooks/useGroups'

export function ChallengesScreen(): ReactNode {
  return (
    <GroupPage queries={{ groups: useMyGroups() }}>
      {({ groups }) => (
        <>
          {groups.length > 0 ? (
            <GroupRows groups={groups} />
          ) : (
            <EmptyState
              icon="people"
              title="No groups yet"
              detail="Create one and send your friends the link, or join with their code. Your picks count in all your groups."
            />
          )}
          <CreateOrJoin look="primary" />
        </>
      )}
    </GroupPage>
  )
}
