import { type ReactNode, Suspense } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card, Divider } from '@/components/ui/Card'
import { Row, Stack } from '@/components/ui/Layout'
import { Spinner } from '@/components/ui/Loaded'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/hooks/useTheme'

import { LazyLine } from './LazyLine'
import type { RoundPoints } from './types'

const AXIS_STEP = 10

export function RunningTotal({ rounds }: { rounds: RoundPoints[] }): ReactNode {
  const { accent } = useTheme()
  const totals = [0]
  for (const { points } of rounds) totals.push((totals.at(-1) ?? 0) + points)
  const top = Math.ceil(Math.max(1, ...totals) / AXIS_STEP) * AXIS_STEP
  return (
    <Card>
      <Stack gap="xs">
        <AxisLabel text={`${top} points`} />
        <View style={styles.plot}>
          <View style={[StyleSheet.absoluteFill, styles.spread]}>
            <Divider />
            <Divider />
          </View>
          <Suspense fallback={<Spinner />}>
            <LazyLine values={totals} top={top} color={accent} />
          </Suspense>
        </View>
        <Row style={styles.spread}>
          <AxisLabel text="Season start" />
          <AxisLabel text={`Round ${rounds.at(-1)?.number}`} />
        </Row>
      </Stack>
    </Card>
  )
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <Text aria-hidden variant="caption" tone="muted">
      {text}
    </Text>
  )
}

const styles = StyleSheet.create({
  plot: { height: 128, justifyContent: 'center' },
  spread: { justifyContent: 'space-between' },
})
