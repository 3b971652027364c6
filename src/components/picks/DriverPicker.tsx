import type { Driver } from '@core/schemas/season'
import { type ReactNode, useState } from 'react'

import { ListCard } from '@/components/ui/Card'
import { Badge } from '@/components/ui/Chip'
import { EmptyState } from '@/components/ui/EmptyState'
import { Field } from '@/components/ui/Field'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Layout'
import { ListRow } from '@/components/ui/ListRow'
import { Sheet } from '@/components/ui/Sheet'
import { TeamBar } from '@/components/ui/TeamBar'
import { fullName } from '@/lib/drivers'
import { searchDrivers } from '@/lib/driverSearch'

interface Props {
  title: string
  /** Shown in this order. */
  drivers: readonly Driver[]
  chosenId?: string
  /** A hint beside a driver, such as "P1", by id. */
  notes?: Partial<Record<string, string>>
  onPick: (id: string) => void
  /** Also called just before `onPick`. */
  onClose: () => void
}

/** A bottom sheet of drivers with a search field, open while it is mounted. */
export function DriverPicker({
  title,
  drivers,
  chosenId,
  notes = {},
  onPick,
  onClose,
}: Props): ReactNode {
  const [typed, setTyped] = useState('')
  const found = searchDrivers(drivers, typed)
  const pick = ({ id }: Driver): void => {
    onClose()
    onPick(id)
  }
  const search = (
    <Field
      label="Search drivers"
      placeholder="Name, code, number or team"
      autoCapitalize="none"
      returnKeyType="done"
      maxLength={40}
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={() => found.length === 1 && found.forEach(pick)}
    />
  )
  return (
    <Sheet title={title} height="88%" header={search} onClose={onClose}>
      {found.length === 0 ? (
        <EmptyState
          icon="search"
          title="No driver matches"
          detail="Try the first letters of a name or a team."
        />
      ) : (
        <ListCard>
          {found.map((driver) => (
            <DriverOption
              key={driver.id}
              driver={driver}
              note={notes[driver.id]}
              isChosen={driver.id === chosenId}
              onPress={() => pick(driver)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  )
}

interface OptionProps {
  driver: Driver
  note?: string
  isChosen: boolean
  onPress: () => void
}

function DriverOption({
  driver,
  note,
  isChosen,
  onPress,
}: OptionProps): ReactNode {
  const { teamName, code, number, colorHex } = driver
  const name = fullName(driver)
  return (
    <ListRow
      title={name}
      detail={[code, number !== null && `#${number}`, teamName]
        .filter(Boolean)
        .join(' · ')}
      spoken={[name, teamName, note, isChosen && 'chosen']
        .filter(Boolean)
        .join(', ')}
      marked={isChosen}
      leading={<TeamBar color={colorHex} />}
      trailing={
        <Row gap="xs">
          {note ? <Badge label={note} /> : null}
          {isChosen && <Icon name="checkmark" tone="accentInk" />}
        </Row>
      }
      onPress={onPress}
    />
  )
}
