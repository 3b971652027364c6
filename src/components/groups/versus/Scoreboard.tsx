import type { HeadToHead } from '@core/schemas/groups'
import type { ReactNode } from 'react'

import { Card, Divider } from '@/components/ui/Card'
import { Row, Stack } from '@/components/ui/Layout'
import { Meter } from '@/components/ui/Meter'
import { Text } from '@/components/ui/Text'
import { runPhrase } from '@/lib/groups/phrases'

const tallies = {
  points: 'Points',
  exactPicks: 'Exact picks',
  poles: 'Poles',
} as const

export function Scoreboard({ record }: { record: HeadToHead }): ReactNode {
  const { wins, draws, losses, me, them } = record
  return (
    <Card>
      <Row
        accessible
        role="group"
        aria-label={`Won ${wins}, drawn ${draws}, lost ${losses}`}
      >
        {Object.entries({ Won: wins, Drawn: draws, Lost: losses }).map(
          ([label, count]) => (
            <Stack key={label} grow>
              <Text
                variant="display"
                align="center"
                tone={label === 'Won' ? 'accentInk' : 'ink'}
              >
                {count}
              </Text>
              <Text variant="overline" tone="muted" align="center">
                {label}
              </Text>
            </Stack>
          ),
        )}
      </Row>
      <Meter
        parts={[
          { share: wins, fill: 'accent' },
          { share: draws, fill: 'line' },
          { share: losses, fill: 'muted' },
        ]}
      />
      <Text variant="label" align="center">
        {runPhrase(record)}
      </Text>
      <Divider />
      <Row aria-hidden>
        <Text variant="strong" tone="accentInk">
          You
        </Text>
        <Stack grow>
          <Text variant="strong" align="right">
            {them.displayName}
          </Text>
        </Stack>
      </Row>
      {(Object.keys(tallies) as (keyof typeof tallies)[]).map((key) => (
        <Row
          key={key}
          accessible
          role="group"
          aria-label={`${tallies[key]}: you ${me[key]}, ${them.displayName} ${them[key]}`}
        >
          <Stack grow>
            <Text variant="number">{me[key]}</Text>
          </Stack>
          <Text variant="caption" tone="muted">
            {tallies[key]}
          </Text>
          <Stack grow>
            <Text variant="number" align="right">
              {them[key]}
            </Text>
          </Stack>
        </Row>
      ))}
    </Card>
  )
}
