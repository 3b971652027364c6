import type { Player } from '@core/schemas/groups'
import { inSentence } from '@core/wording'
import type { ReactNode } from 'react'

import { Text } from '@/components/ui/Text'
import { useUserId } from '@/hooks/useScreenQuery'

/** A member's name, with the player's own marked in words. */
export function MemberName({ member }: { member: Player }): ReactNode {
  const isMe = member.userId === useUserId()
  return (
    <Text variant="strong" style={{ writingDirection: 'ltr' }}>
      {inSentence(member.displayName)}
      {isMe && (
        <Text variant="label" tone="accentInk">
          {' (you)'}
        </Text>
      )}
    </Text>
  )
}
