import { type PodiumSlot, podiumSlots } from '@core/schemas/predictions'
import { selectionAsync } from 'expo-haptics'
import { Fragment, type ReactNode, useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Row, Stack } from '@/components/ui/Layout'
import { Touchable } from '@/components/ui/Touchable'
import { space, typeScale } from '@/constants/scales'
import { slotNames } from '@/lib/drivers'
import { moveItem } from '@/lib/predict/entry'

import { DraggableSlot } from './DraggableSlot'
import { SLOT_HEIGHT, SlotLabel, type SlotProps } from './SlotCard'

const LABEL_HEIGHT = typeScale.title.lineHeight ?? 0

interface Props {
  describe: (slot: PodiumSlot) => SlotProps
  /** Places count from 0. */
  onMove: (from: number, to: number) => void
}

/** P1 to P3. Reordered by dragging a card, or with the swap buttons between the places. */
export function PodiumEditor({ describe, onMove }: Props): ReactNode {
  // A card keeps its key as it changes place, so that it slides there.
  const [keys, setKeys] = useState(() => podiumSlots.map((_, key) => key))
  const [drag, setDrag] = useState<{ from: number; to: number }>()
  const shownKeys = drag ? moveItem(keys, drag.from, drag.to) : keys
  const height = SLOT_HEIGHT * Math.max(1, useWindowDimensions().fontScale)
  const pitch = height + space.sm

  function move(from: number, to: number): void {
    setDrag(undefined)
    if (from === to) return
    setKeys(moveItem(keys, from, to))
    onMove(from, to)
  }

  return (
    <Row
      style={[styles.frame, { height: podiumSlots.length * pitch - space.sm }]}
    >
      <Stack style={styles.places}>
        {podiumSlots.map((slot, place) => {
          const above = podiumSlots[place - 1]
          return (
            <Fragment key={slot}>
              {above && (
                <Touchable
                  aria-label={`Swap ${slotNames[above]} and ${slotNames[slot]}`}
                  disabled={!describe(above).driver && !describe(slot).driver}
                  onPress={() => {
                    void selectionAsync()
                    move(place, place - 1)
                  }}
                  style={[styles.swap, { height: pitch - LABEL_HEIGHT }]}
                >
                  <Icon name="swap-vertical" size={18} tone="accentInk" />
                </Touchable>
              )}
              <SlotLabel slot={slot} />
            </Fragment>
          )
        })}
      </Stack>
      <Stack grow>
        {podiumSlots.map((slot, place) => (
          <DraggableSlot
            key={keys[place]}
            {...describe(slot)}
            place={place}
            shownPlace={shownKeys.findIndex((key) => key === keys[place])}
            isLifted={drag?.from === place}
            height={height}
            pitch={pitch}
            onHover={(to) => {
              void selectionAsync()
              setDrag({ from: place, to })
            }}
            onDrop={(to) => move(place, to)}
          />
        ))}
      </Stack>
    </Row>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'stretch' },
  places: { justifyContent: 'center' },
  swap: { alignItems: 'center', justifyContent: 'center' },
})
