import { type RoundRange, seasonLines } from '@core/groups/table'
import { ordinal } from '@core/ranks'
import type { GroupRow } from '@core/schemas/groups'
import { type ReactNode, useState } from 'react'

import {
  LineChart,
  LineSample,
  type Stroke,
} from '@/components/charts/LineChart'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Chip } from '@/components/ui/Chip'
import { ChoiceSheet } from '@/components/ui/ChoiceSheet'
import { Row, Stack } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { seriesColors } from '@/constants/palette'
import { useUserId } from '@/hooks/useScreenQuery'
import { useTheme } from '@/hooks/useTheme'
import { axisTicks, rankTicks } from '@/lib/chart'
import { formatSigned } from '@/lib/format'

import { MemberName } from '../MemberName'

interface Props {
  table: readonly GroupRow[]
  range: RoundRange
  xLabels: string[]
}

// Each line has its own dashes, so the legend does not depend on colour.
const DASHES = ['8 6', '1 6', '12 5 1 5', '4 5']
/** In a larger group, faint lines for the rest would be noise. */
const MOST_FAINT_LINES = 10

export function SeasonChart({ table, range, xLabels }: Props): ReactNode {
  const theme = useTheme()
  const myId = useUserId()
  const [measure, setMeasure] = useState<'gaps' | 'ranks'>('gaps')
  const [addedIds, setAddedIds] = useState<string[]>([])
  const [choosing, setChoosing] = useState(false)

  // The leader or, when that is the player, the nearest chaser.
  const [pacesetter, ...others] = table.filter(({ userId }) => userId !== myId)
  const friendIds = [...new Set([pacesetter?.userId, ...addedIds])]
  const colors = seriesColors[theme.scheme]
  function strokeOf(userId: string): Stroke | undefined {
    if (userId === myId) return { color: theme.accentInk, width: 3.5 }
    const index = friendIds.indexOf(userId)
    if (index < 0) return undefined
    const color = colors[index % colors.length] ?? theme.ink
    return { color, width: 2.5, dash: DASHES[index % DASHES.length] }
  }

  const faint = { color: theme.line, width: 1.5 }
  const lines = seasonLines(table, range)
    .filter(
      ({ userId }) => table.length <= MOST_FAINT_LINES || strokeOf(userId),
    )
    .map(({ userId, ranks, gaps }) => ({
      key: userId,
      values: measure === 'ranks' ? ranks : gaps.map((gap) => -gap),
      stroke: strokeOf(userId) ?? faint,
    }))
    .sort((a, b) => a.stroke.width - b.stroke.width)
  const values = lines.flatMap((line) => line.values)
  const mine = lines.find(({ key }) => key === myId)?.values ?? []
  const format = measure === 'ranks' ? ordinal : formatSigned

  return (
    <Card>
      <Row wrap role="radiogroup" aria-label="What the chart shows">
        <Chip
          label="Gap to leader"
          selected={measure === 'gaps'}
          onPress={() => setMeasure('gaps')}
        />
        <Chip
          label="Rank"
          selected={measure === 'ranks'}
          onPress={() => setMeasure('ranks')}
        />
      </Row>
      <LineChart
        spoken={`Chart of the season. You, round by round: ${mine.map(format).join(', ')}`}
        lines={lines}
        xLabels={xLabels}
        ticks={
          measure === 'ranks'
            ? rankTicks(Math.max(...values))
            : axisTicks(values)
        }
        formatTick={format}
      />
      <Stack gap="sm" role="group" aria-label="Players in the chart">
        {table.map((row) => {
          const stroke = strokeOf(row.userId)
          return (
            stroke && (
              <Row key={row.userId}>
                <LineSample stroke={stroke} />
                <Stack grow>
                  <MemberName member={row} />
                </Stack>
                <Text variant="label" tone="muted">
                  {ordinal(row.rank)} · {row.points}
                </Text>
              </Row>
            )
          )
        })}
      </Stack>
      {others.length > 0 && (
        <Button
          label="Choose players"
          icon="people"
          look="secondary"
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && (
        <ChoiceSheet
          several
          title="Also show"
          choices={others.map(({ userId, displayName, rank }) => ({
            value: userId,
            label: displayName,
            detail: ordinal(rank),
          }))}
          chosen={addedIds}
          onChoose={(id) =>
            setAddedIds((ids) =>
              ids.includes(id)
                ? ids.filter((other) => other !== id)
                : [...ids, id],
            )
          }
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  )
}
