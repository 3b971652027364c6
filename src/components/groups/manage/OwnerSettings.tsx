import type { GroupDetail } from '@core/schemas/groups'
import type { Round } from '@core/schemas/season'
import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'

import { ListCard } from '@/components/ui/Card'
import { ChoiceSheet } from '@/components/ui/ChoiceSheet'
import { ListRow } from '@/components/ui/ListRow'
import { useGroupActions } from '@/hooks/useGroupActions'
import { findRound, roundLabel } from '@/lib/rounds'

interface Props {
  group: GroupDetail
  rounds: readonly Round[]
}

export function OwnerSettings({ group, rounds }: Props): ReactNode {
  const { navigate } = useNavigation()
  const { setFirstRound, renewCode } = useGroupActions(group)
  const [choosing, setChoosing] = useState(false)
  const firstRound = findRound(rounds, group.firstRoundId)
  const wholeSeason = { value: null, label: 'The whole season' }
  return (
    <>
      <ListCard>
        <ListRow
          icon="pencil"
          title="Rename"
          detail={group.name}
          onPress={() => navigate('RenameGroup', { groupId: group.id })}
        />
        <ListRow
          icon="flag-outline"
          title="First round"
          detail={firstRound?.name ?? wholeSeason.label}
          onPress={() => setChoosing(true)}
        />
        <ListRow
          icon="key-outline"
          title="Make a new code"
          detail={`Now ${group.code}`}
          onPress={renewCode}
        />
      </ListCard>
      {choosing && (
        <ChoiceSheet<string | null>
          title="Count points from"
          choices={[
            wholeSeason,
            ...rounds
              .filter(({ status }) => status !== 'cancelled')
              .map(({ id, number }) => ({
                value: id,
                label: roundLabel(rounds, id),
                detail: `Round ${number}`,
              })),
          ]}
          chosen={[firstRound?.id ?? null]}
          onChoose={setFirstRound}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  )
}
