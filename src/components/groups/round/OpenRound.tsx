import { reminderText } from '@core/groups/messages'
import type { MemberPicks } from '@core/schemas/groups'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { PickTiles, SlotHeads } from '@/components/picks/PickTiles'
import { Button } from '@/components/ui/Button'
import { Card, ListCard, Section } from '@/components/ui/Card'
import { Countdown } from '@/components/ui/Countdown'
import { Icon } from '@/components/ui/Icon'
import { Columns, Stack } from '@/components/ui/Layout'
import { RowFrame } from '@/components/ui/ListRow'
import { Meter } from '@/components/ui/Meter'
import { ShareButton } from '@/components/ui/ShareButton'
import { Text } from '@/components/ui/Text'
import { useUserId } from '@/hooks/useScreenQuery'
import { useServerNow } from '@/hooks/useServerNow'
import { formatMinutesLeft } from '@/lib/format'
import { linkTo } from '@/lib/groups/link'
import { pickedPhrase } from '@/lib/groups/phrases'

import { MemberName } from '../MemberName'
import type { RoundProps } from './types'

/** Before the lock: who has picked, and never what. */
export function OpenRound({
  group,
  round,
  entries,
  drivers,
}: RoundProps): ReactNode {
  const { navigate } = useNavigation()
  const myId = useUserId()
  const timeLeft = formatMinutesLeft(Date.parse(round.locksAt) - useServerNow())
  const picked = entries.rows.filter(({ submitted }) => submitted)
  const waiting = entries.rows.filter(({ submitted }) => !submitted)
  const waitingFriends = waiting.filter(({ userId }) => userId !== myId)
  const myPicks = picked.find(({ userId }) => userId === myId)?.picks

  const progress = (
    <Card>
      <Stack gap="hair">
        <Text variant="title">
          {pickedPhrase(picked.length, entries.rows.length)}
        </Text>
        <Countdown
          until={round.locksAt}
          prefix={round.lockProvisional ? 'Provisional lock in ' : 'Locks in '}
          variant="label"
          tone="muted"
        />
      </Stack>
      <Meter
        parts={[
          { share: picked.length, fill: 'good' },
          { share: waiting.length, fill: 'line' },
        ]}
      />
      <Text variant="caption" tone="muted">
        Everyone&apos;s picks stay secret until the lock.
      </Text>
      {waitingFriends.length > 0 && (
        <ShareButton
          label="Remind them"
          look={myPicks ? 'primary' : 'secondary'}
          text={reminderText(round, waitingFriends, timeLeft, linkTo(group))}
        />
      )}
    </Card>
  )
  const mine = (
    <Card>
      {myPicks && (
        <Stack gap="xs">
          <SlotHeads />
          <PickTiles picks={myPicks} drivers={drivers} />
        </Stack>
      )}
      <Button
        label={myPicks ? 'Change my picks' : 'Make my picks'}
        look={myPicks ? 'secondary' : 'primary'}
        onPress={() => navigate('PredictEntry', { roundId: round.id })}
      />
    </Card>
  )
  return (
    <Columns
      first={
        <>
          {progress}
          {mine}
        </>
      }
      second={
        <>
          <Members title="Still to pick" members={waiting} />
          <Members title="Picked" members={picked} />
        </>
      }
    />
  )
}

function Members({
  title,
  members,
}: {
  title: string
  members: MemberPicks[]
}): ReactNode {
  if (members.length === 0) return null
  return (
    <Section title={title}>
      <ListCard role="group" aria-label={title}>
        {members.map((member) => (
          <RowFrame key={member.userId}>
            {member.submitted ? (
              <Icon name="checkmark-circle" tone="good" />
            ) : (
              <Icon name="time-outline" />
            )}
            <MemberName member={member} />
          </RowFrame>
        ))}
      </ListCard>
    </Section>
  )
}
