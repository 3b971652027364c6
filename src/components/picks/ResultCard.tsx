import { type Picks, type PodiumSlot, slots } from '@core/schemas/predictions'
import type { Driver } from '@core/schemas/season'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row, Stack } from '@/components/ui/Layout'
import { TeamBar } from '@/components/ui/TeamBar'
import { Text } from '@/components/ui/Text'
import { radius, space } from '@/constants/scales'
import { useTheme } from '@/hooks/useTheme'
import { findDriver, fullName, slotNames } from '@/lib/drivers'

/** From left to right, as on a real podium. */
const steps: readonly { slot: PodiumSlot; height: number }[] = [
  { slot: 'p2', height: 58 },
  { slot: 'p1', height: 76 },
  { slot: 'p3', height: 44 },
]

interface Props {
  title: string
  picks: Picks
  drivers: readonly Driver[]
}

/** A podium and its pole sitter. */
export function ResultCard({ title, picks, drivers }: Props): ReactNode {
  const { inset } = useTheme()
  const pole = findDriver(drivers, picks.pole)
  const spoken = slots
    .map(
      (slot) =>
        `${slotNames[slot]} ${findDriver(drivers, picks[slot]).lastName}`,
    )
    .join(', ')
  return (
    <Card accessible role="group" aria-label={`${title}: ${spoken}`}>
      <Text variant="overline" tone="muted">
        {title}
      </Text>
      <Row gap="xs" style={styles.podium}>
        {steps.map(({ slot, height }) => {
          const driver = findDriver(drivers, picks[slot])
          return (
            <Stack key={slot} grow>
              <Text variant="title" align="center">
                {driver.code}
              </Text>
              <Text
                variant="caption"
                tone="muted"
                align="center"
                numberOfLines={1}
              >
                {driver.lastName}
              </Text>
              <View
                style={[
                  styles.step,
                  { minHeight: height, backgroundColor: inset },
                ]}
              >
                <View
                  style={[styles.stripe, { backgroundColor: driver.colorHex }]}
                />
                <Text variant="number" tone="muted" align="center">
                  {slotNames[slot]}
                </Text>
              </View>
            </Stack>
          )
        })}
      </Row>
      <Row style={styles.pole}>
        <Icon name="stopwatch-outline" size={16} />
        <Text variant="overline" tone="muted">
          {slotNames.pole}
        </Text>
        <TeamBar color={pole.colorHex} />
        <Text variant="strong">{fullName(pole)}</Text>
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  podium: {
    alignItems: 'flex-end',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
  },
  step: {
    marginTop: space.xs,
    gap: space.sm,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
    overflow: 'hidden',
  },
  stripe: { height: space.xs + space.hair },
  pole: { justifyContent: 'center' },
})
