import { podiumSlots } from '@core/schemas/predictions'
import { type ReactNode, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { Icon } from '@/components/ui/Icon'
import { radius, shadow, size } from '@/constants/scales'

import { SlotCard, type SlotProps } from './SlotCard'

const LAST_PLACE = podiumSlots.length - 1
const SLIDE = { duration: 160 }

interface Props extends SlotProps {
  /** Its place in the picks, from 0. */
  place: number
  /** Where it rests now, which differs while it makes room for a dragged card. */
  shownPlace: number
  isLifted: boolean
  height: number
  /** From the top of one card to the top of the next. */
  pitch: number
  onHover: (place: number) => void
  onDrop: (place: number) => void
}

export function DraggableSlot({
  place,
  shownPlace,
  isLifted,
  height,
  pitch,
  onHover,
  onDrop,
  ...card
}: Props): ReactNode {
  const top = useSharedValue(shownPlace * pitch)
  const hovered = useSharedValue(place)
  useEffect(() => {
    if (!isLifted) top.set(withTiming(shownPlace * pitch, SLIDE))
  }, [isLifted, shownPlace, pitch, top])

  // It starts sooner than the page's own scrolling does.
  const drag = Gesture.Pan()
    .minDistance(1)
    .onStart(() => {
      hovered.set(place)
      scheduleOnRN(onHover, place)
    })
    .onUpdate(({ translationY }) => {
      const y = clamp(place * pitch + translationY, 0, LAST_PLACE * pitch)
      top.set(y)
      const nearest = Math.round(y / pitch)
      if (nearest === hovered.get()) return
      hovered.set(nearest)
      scheduleOnRN(onHover, nearest)
    })
    .onEnd((_, wasReleased) => {
      scheduleOnRN(onDrop, wasReleased ? hovered.get() : place)
    })

  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: top.get() }],
  }))
  const handle = (
    <GestureDetector gesture={drag}>
      <View aria-hidden testID={`drag-${card.slot}`} style={styles.handle}>
        <Icon name="reorder-three" size={24} />
      </View>
    </GestureDetector>
  )
  return (
    <Animated.View
      style={[styles.slot, { height }, isLifted && styles.lifted, position]}
    >
      <SlotCard {...card} handle={handle} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', left: 0, right: 0, borderRadius: radius.md },
  lifted: { zIndex: 1, boxShadow: shadow.floating },
  handle: {
    width: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
})
