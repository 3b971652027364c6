import type { HeadToHead } from '@core/schemas/groups'
import type { Driver, Round } from '@core/schemas/season'
import { perfectPicks } from '@core/scoring'
import type { ReactNode } from 'react'

import { MarkLegend, SlotHeads } from '@/components/picks/PickTiles'
import { Card, Section } from '@/components/ui/Card'
import { Badge } from '@/components/ui/Chip'
import { Row, Stack } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { findDriver } from '@/lib/drivers'
import { roundLabel } from '@/lib/rounds'

import { PicksLine } from '../PicksLine'

interface Props {
  record: HeadToHead
  rounds: readonly Round[]
  drivers: readonly Driver[]
}

const outcomes = {
  win: { label: 'Won', tone: 'good' },
  draw: { label: 'Drawn', tone: 'muted' },
  loss: { label: 'Lost', tone: 'bad' },
} as const

export function Meetings({ record, rounds, drivers }: Props): ReactNode {
  const code = (id: string): string => findDriver(drivers, id).code
  return (
    <Section title="Round by round">
      <MarkLegend />
      {[...record.rounds]
        .reverse()
        .map(({ roundId, result, mine, theirs, outcome }) => {
          const scored = { drivers, actual: perfectPicks(result) }
          const { label, tone } = outcomes[outcome]
          return (
            <Card key={roundId}>
              <Row>
                <Stack grow>
                  <Text role="heading" variant="heading">
                    {roundLabel(rounds, roundId)}
                  </Text>
                  <Text variant="caption" tone="muted">
                    {result.podium.map(code).join(', ')} · pole{' '}
                    {code(result.poleDriverId)}
                  </Text>
                </Stack>
                <Badge
                  tone={tone}
                  label={`${label} ${mine.points}–${theirs.points}`}
                />
              </Row>
              <SlotHeads />
              <PicksLine member={record.me} picks={mine.picks} {...scored} />
              <PicksLine
                member={record.them}
                picks={theirs.picks}
                {...scored}
              />
            </Card>
          )
        })}
    </Section>
  )
}
