import type { ReactNode } from 'react'

import { ListCard } from './Card'
import { Icon } from './Icon'
import { ListRow } from './ListRow'
import { Sheet } from './Sheet'

export interface Choice<Value> {
  value: Value
  label: string
  detail?: string
}

interface Props<Value> {
  title: string
  choices: readonly Choice<Value>[]
  chosen?: readonly Value[]
  onChoose: (value: Value) => void
  onClose: () => void
  /** Stays open after a choice, for choosing several. */
  several?: boolean
}

export function ChoiceSheet<Value extends string | number | null>({
  title,
  choices,
  chosen = [],
  onChoose,
  onClose,
  several,
}: Props<Value>): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      height={choices.length > 4 ? '80%' : '55%'}
    >
      <ListCard>
        {choices.map(({ value, label, detail }) => {
          const isChosen = chosen.includes(value)
          return (
            <ListRow
              key={value}
              title={label}
              detail={detail}
              spoken={isChosen ? `${label}, chosen` : label}
              marked={isChosen}
              trailing={isChosen && <Icon name="checkmark" tone="accentInk" />}
              onPress={() => {
                if (!several) onClose()
                onChoose(value)
              }}
            />
          )
        })}
      </ListCard>
    </Sheet>
  )
}
