import type { StandingRow, Standings } from '@core/schemas/season'
import type { ReactNode } from 'react'

import { Card, Divider, Section } from '@/components/ui/Card'
import { Columns, Row, Stack } from '@/components/ui/Layout'
import { Stat } from '@/components/ui/Stat'
import { TeamBar } from '@/components/ui/TeamBar'
import { Text } from '@/components/ui/Text'
import { useDrivers } from '@/hooks/useSeason'

import { PointsBars } from './PointsBars'
import { RunningTotal } from './RunningTotal'
import { SeasonCaption } from './SeasonCaption'

interface Props {
  standings: Standings
  row: StandingRow
}

export function StandingDetail({ standings, row }: Props): ReactNode {
  const rounds = standings.rounds.map((round, index) => ({
    ...round,
    points: row.pointsByRound[index] ?? 0,
  }))
  return (
    <Columns
      first={
        <>
          <Summary standings={standings} row={row} />
          <Section title="Running total">
            <RunningTotal rounds={rounds} />
          </Section>
        </>
      }
      second={
        <Section title="Points per round">
          <PointsBars rounds={rounds} />
        </Section>
      }
    />
  )
}

function Summary({ standings, row }: Props): ReactNode {
  const isDriver = row.kind === 'driver'
  const driver = useDrivers(isDriver ? standings.season : undefined).data?.find(
    ({ id }) => id === row.entityId,
  )
  const facts = [
    driver?.number != null && `No. ${driver.number}`,
    row.teamName,
    driver?.nationality,
  ]
  return (
    <Card>
      <Row gap="md">
        <TeamBar color={row.colorHex} />
        <Stack grow gap="hair">
          <SeasonCaption standings={standings} />
          <Text role="heading" variant="title">
            {row.name}
          </Text>
          {isDriver && (
            <Text tone="muted">{facts.filter(Boolean).join(' · ')}</Text>
          )}
        </Stack>
      </Row>
      <Divider />
      <Row>
        <Stat label="Position" value={String(row.position)} />
        <Stat label="Points" value={String(row.points)} />
        <Stat label="Wins" value={String(row.wins)} />
      </Row>
    </Card>
  )
}
