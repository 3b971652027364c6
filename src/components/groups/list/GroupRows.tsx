import { ordinal } from '@core/ranks'
import type { GroupSummary } from '@core/schemas/groups'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/Button'
import { ListCard } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row, Stack } from '@/components/ui/Layout'
import { RowFrame } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import { radius, space } from '@/constants/scales'
import { useTheme } from '@/hooks/useTheme'
import { movementPhrase, pickedPhrase, placePhrase } from '@/lib/groups/phrases'

import { Movement } from '../Movement'

export function GroupRows({ groups }: { groups: GroupSummary[] }): ReactNode {
  return (
    <ListCard>
      {groups.map((group) => (
        <GroupRow key={group.id} group={group} />
      ))}
    </ListCard>
  )
}

function GroupRow({ group }: { group: GroupSummary }): ReactNode {
  const { navigate } = useNavigation()
  const backgroundColor = useTheme().inset
  const { id, name, place, nextRound, memberIds } = group
  const members = memberIds.length
  const isRanked = place.scoredRounds > 0
  const standing = placePhrase(place, members)
  const picked = nextRound && pickedPhrase(nextRound.picked, members)
  const spoken = [
    name,
    isRanked &&
      `${ordinal(place.rank)} of ${members}, ${movementPhrase(place.movement)}`,
    standing,
    picked,
  ]
  return (
    <RowFrame
      spoken={spoken.filter(Boolean).join('. ')}
      onPress={() => navigate('Group', { groupId: id })}
    >
      <Stack style={[styles.rank, { backgroundColor }]}>
        {isRanked ? (
          <Text variant="number">{ordinal(place.rank)}</Text>
        ) : (
          <Icon name="people" />
        )}
        <Movement places={place.movement} />
      </Stack>
      <Stack grow style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption">{standing}</Text>
        {picked && (
          <Text variant="caption" tone="muted">
            {picked}
          </Text>
        )}
      </Stack>
      <Icon name="chevron-forward" size={16} />
    </RowFrame>
  )
}

export function CreateOrJoin({
  look,
}: {
  look: 'primary' | 'secondary'
}): ReactNode {
  const { navigate } = useNavigation()
  return (
    <Row wrap>
      <Button
        grow
        label="Create"
        spoken="Create a group"
        icon="add"
        look={look}
        onPress={() => navigate('NewGroup')}
      />
      <Button
        grow
        label="Join"
        spoken="Join with a code"
        icon="key"
        look="secondary"
        onPress={() => navigate('EnterCode')}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  rank: {
    minWidth: 52,
    minHeight: 52,
    padding: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  words: { paddingVertical: space.xs },
})
