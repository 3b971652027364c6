import { MAX_GROUP_MEMBERS } from '@core/limits'
import type { GroupDetail, Player } from '@core/schemas/groups'
import { type ReactNode, useState } from 'react'

import { Button } from '@/components/ui/Button'
import { ListCard, Section } from '@/components/ui/Card'
import { Badge } from '@/components/ui/Chip'
import { ChoiceSheet } from '@/components/ui/ChoiceSheet'
import { Icon } from '@/components/ui/Icon'
import { Stack } from '@/components/ui/Layout'
import { ListRow, RowFrame } from '@/components/ui/ListRow'
import { Loaded } from '@/components/ui/Loaded'
import { useGroupActions } from '@/hooks/useGroupActions'
import { useRemovedMembers } from '@/hooks/useGroups'
import { useUserId } from '@/hooks/useScreenQuery'

import { MemberName } from '../MemberName'

const memberActions = [
  {
    value: 'handOver',
    label: 'Make owner',
    detail: 'Hand the group over to them',
  },
  {
    value: 'remove',
    label: 'Remove from group',
    detail: 'Until you let them back',
  },
] as const

export function Members({ group }: { group: GroupDetail }): ReactNode {
  const actions = useGroupActions(group)
  const isOwner = group.ownerId === useUserId()
  const [chosen, setChosen] = useState<Player>()
  const members = [...group.rows].sort((a, b) =>
    a.displayName.localeCompare(b.displayName),
  )
  return (
    <Section title={`Members (${members.length} of ${MAX_GROUP_MEMBERS})`}>
      <ListCard>
        {members.map((member) => {
          const ownsIt = member.userId === group.ownerId
          const canManage = isOwner && !ownsIt
          return (
            <RowFrame
              key={member.userId}
              spoken={canManage ? `Manage ${member.displayName}` : undefined}
              onPress={canManage ? () => setChosen(member) : undefined}
            >
              <Stack grow>
                <MemberName member={member} />
              </Stack>
              {ownsIt && <Badge label="Owner" />}
              {canManage && <Icon name="ellipsis-horizontal" />}
            </RowFrame>
          )
        })}
      </ListCard>
      {chosen && (
        <ChoiceSheet
          title={chosen.displayName}
          choices={memberActions}
          onChoose={(action) => actions[action](chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Section>
  )
}

export function RemovedMembers({ group }: { group: GroupDetail }): ReactNode {
  const { letBack } = useGroupActions(group)
  const removed = useRemovedMembers(group.id)
  return (
    <Loaded bare queries={{ removed }} failure="Removed members didn't load">
      {({ removed }) =>
        removed.length > 0 && (
          <Section title="Removed">
            <ListCard>
              {removed.map((member) => (
                <ListRow
                  key={member.userId}
                  title={member.displayName}
                  trailing={
                    <Button
                      label="Let back"
                      spoken={`Let ${member.displayName} back`}
                      look="quiet"
                      onPress={() => letBack(member)}
                    />
                  }
                />
              ))}
            </ListCard>
          </Section>
        )
      }
    </Loaded>
  )
}
