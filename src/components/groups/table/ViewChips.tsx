import type { GroupDetail } from '@core/schemas/groups'
import type { Round } from '@core/schemas/season'
import { type ReactNode, useState } from 'react'

import { Chip } from '@/components/ui/Chip'
import { ChoiceSheet } from '@/components/ui/ChoiceSheet'
import { Row } from '@/components/ui/Layout'
import type { TableView } from '@/lib/groups/tableView'
import { findRound, roundLabel } from '@/lib/rounds'

interface Props {
  group: GroupDetail
  rounds: readonly Round[]
  view: TableView
  onView: (view: TableView) => void
}

const kinds = {
  round: { idle: 'Round', title: 'Show one round', prefix: '' },
  from: { idle: 'From', title: 'Count from a round on', prefix: 'From ' },
} as const

export function ViewChips({ group, rounds, view, onView }: Props): ReactNode {
  const [asking, setAsking] = useState<keyof typeof kinds>()
  const chosenId = view.kind === 'season' ? undefined : view.roundId
  const chosenName = findRound(rounds, chosenId)?.shortName
  return (
    <Row
      wrap
      role="radiogroup"
      aria-label="Rounds to count"
      style={{ rowGap: 0, flexShrink: 1 }}
    >
      <Chip
        label="Season"
        selected={view.kind === 'season'}
        onPress={() => onView({ kind: 'season' })}
      />
      {(['round', 'from'] as const).map((kind) => {
        const { idle, title, prefix } = kinds[kind]
        const selected = view.kind === kind
        return (
          <Chip
            key={kind}
            label={selected ? prefix + chosenName : idle}
            spoken={selected ? `${title}: ${chosenName}` : title}
            icon="chevron-down"
            selected={selected}
            onPress={() => setAsking(kind)}
          />
        )
      })}
      {asking && (
        <ChoiceSheet
          title={kinds[asking].title}
          choices={group.scoredRoundIds
            .map((value) => ({ value, label: roundLabel(rounds, value) }))
            .reverse()}
          chosen={view.kind === asking ? [view.roundId] : []}
          onChoose={(roundId) => onView({ kind: asking, roundId })}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Row>
  )
}
