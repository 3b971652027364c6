import { plural } from '@core/wording'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { radius, space } from '@/constants/scales'
import { useTheme } from '@/hooks/useTheme'

import type { RoundPoints } from './types'

export function PointsBars({ rounds }: { rounds: RoundPoints[] }): ReactNode {
  const { accent, inset } = useTheme()
  const most = Math.max(1, ...rounds.map(({ points }) => points))
  return (
    <Card>
      {rounds.map(({ number, shortName, points }) => (
        <Row
          key={number}
          accessible
          role="group"
          aria-label={`Round ${number}, ${shortName}: ${plural(points, 'point')}`}
        >
          <Text variant="label" tone="muted" style={styles.number}>
            {number}
          </Text>
          <Text variant="caption" style={styles.name}>
            {shortName}
          </Text>
          <View style={[styles.track, { backgroundColor: inset }]}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(100 * Math.max(0, points)) / most}%`,
                  backgroundColor: accent,
                },
              ]}
            />
          </View>
          <Text
            variant="label"
            tone={points === 0 ? 'muted' : 'ink'}
            align="right"
            style={styles.points}
          >
            {points}
          </Text>
        </Row>
      ))}
      <Text variant="caption" tone="muted">
        Sprint points are included.
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  number: { minWidth: 18 },
  name: { width: '38%' },
  track: { flex: 1, borderRadius: radius.pill },
  bar: { height: space.sm, borderRadius: radius.pill },
  points: { minWidth: 28 },
})
