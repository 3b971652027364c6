import { placeDriver } from '@core/groups/whatIf'
import {
  type Picks,
  podiumSlots,
  type Slot,
  slots,
} from '@core/schemas/predictions'
import type { Driver } from '@core/schemas/season'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { DriverPicker } from '@/components/picks/DriverPicker'
import { SlotHeads } from '@/components/picks/PickTiles'
import { Icon } from '@/components/ui/Icon'
import { Row, Stack } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { radius, space } from '@/constants/scales'
import { useTheme } from '@/hooks/useTheme'
import { findDriver, slotNames } from '@/lib/drivers'

interface Props {
  result: Picks
  drivers: Driver[]
  entryIds: readonly string[]
  onChange: (result: Picks) => void
}

export function ResultEditor({
  result,
  drivers,
  entryIds,
  onChange,
}: Props): ReactNode {
  const backgroundColor = useTheme().inset
  const [editing, setEditing] = useState<Slot>()
  return (
    <Stack gap="xs">
      <SlotHeads />
      <Row gap="xs">
        {slots.map((slot) => {
          const driver = findDriver(drivers, result[slot])
          return (
            <Touchable
              key={slot}
              aria-label={`Imagined ${slotNames[slot]}: ${driver.lastName}`}
              onPress={() => setEditing(slot)}
              style={[styles.slot, { backgroundColor }]}
            >
              <View
                style={[styles.stripe, { backgroundColor: driver.colorHex }]}
              />
              <Text variant="number">{driver.code}</Text>
              <Icon name="chevron-down" size={14} />
            </Touchable>
          )
        })}
      </Row>
      {editing && (
        <DriverPicker
          title={`Imagine ${slotNames[editing]}`}
          drivers={drivers.filter(({ id }) => entryIds.includes(id))}
          chosenId={result[editing]}
          notes={Object.fromEntries(
            podiumSlots.map((slot) => [result[slot], slotNames[slot]]),
          )}
          onPick={(id) => onChange(placeDriver(result, editing, id))}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    alignItems: 'center',
    paddingBottom: space.xs,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  stripe: { alignSelf: 'stretch', height: space.xs, marginBottom: space.sm },
})
