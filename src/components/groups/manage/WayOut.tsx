import type { Group } from '@core/schemas/groups'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Stack } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { useGroupActions } from '@/hooks/useGroupActions'
import { useUserId } from '@/hooks/useScreenQuery'

/** A member leaves. The owner deletes the group, or hands it over first. */
export function WayOut({
  group,
  onOut,
}: {
  group: Group
  onOut: () => void
}): ReactNode {
  const myId = useUserId() ?? ''
  const { leave, destroy } = useGroupActions(group)
  const after = (done: boolean): unknown => done && onOut()
  if (group.ownerId !== myId)
    return (
      <Button
        label="Leave group"
        icon="exit-outline"
        look="danger"
        onPress={() => leave(myId).then(after)}
      />
    )
  return (
    <Stack gap="sm">
      <Button
        label="Delete group"
        icon="trash-outline"
        look="danger"
        onPress={() => destroy().then(after)}
      />
      {group.memberIds.length > 1 && (
        <Text variant="caption" tone="muted" align="center">
          To leave without deleting it, tap a member and make them the owner
          first.
        </Text>
      )}
    </Stack>
  )
}
