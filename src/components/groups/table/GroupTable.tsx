import { ordinal } from '@core/ranks'
import type { GroupRow } from '@core/schemas/groups'
import { plural } from '@core/wording'
import { type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { ListCard } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row, Stack } from '@/components/ui/Layout'
import { RowFrame } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/scales'
import { useUserId } from '@/hooks/useScreenQuery'
import { formatSigned } from '@/lib/format'
import { movementPhrase } from '@/lib/groups/phrases'

import { MemberName } from '../MemberName'
import { Movement } from '../Movement'

interface Props {
  rows: readonly GroupRow[]
  /** A column of one round's points, by its index in a scorecard. */
  round?: { index: number; label: string }
  /** Called for any member but the player. */
  onChoose: (userId: string) => void
}

export function GroupTable({ rows, round, onChoose }: Props): ReactNode {
  const myId = useUserId()
  const { fontScale } = useWindowDimensions()
  const rankCell = [styles.rank, { width: 26 * fontScale }]
  const roundCell = [styles.figures, { width: 34 * fontScale }]
  const totalCell = [styles.figures, { width: 42 * fontScale }]
  const top = rows[0]?.points ?? 0
  return (
    <ListCard role="group" aria-label="Table">
      <Row aria-hidden style={styles.head}>
        <Stack style={rankCell}>
          <Heading text="#" />
        </Stack>
        <Stack grow>
          <Heading text="Player" />
        </Stack>
        {round && (
          <Stack style={roundCell}>
            <Heading text={round.label} />
          </Stack>
        )}
        <Stack style={totalCell}>
          <Heading text="Total" />
        </Stack>
      </Row>
      {rows.map((row) => {
        const isMe = row.userId === myId
        const gap = top - row.points
        const score = round && row.scores[round.index]
        return (
          <RowFrame
            key={row.userId}
            marked={isMe}
            spoken={speak(row, isMe, gap, score)}
            onPress={isMe ? undefined : () => onChoose(row.userId)}
          >
            <Row grow>
              <Stack style={rankCell}>
                <Text variant="number">{row.rank}</Text>
                <Movement places={row.movement} />
              </Stack>
              <Stack grow>
                <MemberName member={row} />
                {row.roundWins > 0 && (
                  <Row gap="xs">
                    <Icon name="trophy" size={12} tone="near" />
                    <Text variant="caption" tone="muted">
                      {plural(row.roundWins, 'win')}
                    </Text>
                  </Row>
                )}
              </Stack>
              {round && (
                <Stack style={roundCell}>
                  <Text variant="label" tone="muted">
                    {score ?? '–'}
                  </Text>
                </Stack>
              )}
              <Stack style={totalCell}>
                <Text variant="number">{row.points}</Text>
                {gap > 0 && (
                  <Text variant="caption" tone="muted">
                    {formatSigned(-gap)}
                  </Text>
                )}
              </Stack>
            </Row>
          </RowFrame>
        )
      })}
    </ListCard>
  )
}

function Heading({ text }: { text: string }): ReactNode {
  return (
    <Text variant="overline" tone="muted">
      {text}
    </Text>
  )
}

function speak(
  row: GroupRow,
  isMe: boolean,
  gap: number,
  score?: number | null,
): string {
  return [
    `${ordinal(row.rank)} ${row.displayName}${isMe ? ' (you)' : ''}`,
    plural(row.points, 'point'),
    gap > 0 && `${gap} behind the leader`,
    row.movement !== 0 && movementPhrase(row.movement),
    score === null && 'missed the last round',
    typeof score === 'number' && `${score} in the last round`,
    row.roundWins > 0 && plural(row.roundWins, 'round win'),
  ]
    .filter(Boolean)
    .join(', ')
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  rank: { alignItems: 'center' },
  figures: { alignItems: 'flex-end' },
})
