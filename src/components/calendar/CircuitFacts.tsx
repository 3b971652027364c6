import type { Circuit } from '@core/schemas/season'
import { plural } from '@core/wording'
import type { ReactNode } from 'react'

import { Card, Divider, ListCard, Section } from '@/components/ui/Card'
import { Row, Stack } from '@/components/ui/Layout'
import { ListRow } from '@/components/ui/ListRow'
import { Stat } from '@/components/ui/Stat'
import { Text } from '@/components/ui/Text'

interface Props {
  circuit: Circuit
  season: number
}

export function CircuitFacts({ circuit, season }: Props): ReactNode {
  const { lengthKm, laps, turns, lapRecord, lastWinner } = circuit
  const wasLastYear = !lastWinner || lastWinner.season === season - 1
  return (
    <Section title={circuit.name}>
      <Card>
        <Row>
          <Row style={{ flex: 1.8 }}>
            <Stat
              label="Length"
              value={lengthKm ? `${lengthKm.toFixed(3)} km` : 'TBC'}
            />
          </Row>
          <Stat label="Laps" value={String(laps ?? 'TBC')} />
          <Stat label="Turns" value={String(turns ?? 'TBC')} />
        </Row>
        <Divider />
        <Text>{circuit.notes}</Text>
        <Divider />
        <Fact label="Lap record" value={lapRecord ?? 'No lap record yet'} />
        <Fact
          label={wasLastYear ? "Last year's winner" : 'Last winner'}
          value={
            lastWinner
              ? `${lastWinner.driverName} (${lastWinner.season})`
              : 'No earlier race here'
          }
        />
      </Card>
    </Section>
  )
}

function Fact({ label, value }: Record<'label' | 'value', string>): ReactNode {
  return (
    <Stack gap="hair">
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
    </Stack>
  )
}

export function MostWins({ circuit }: Pick<Props, 'circuit'>): ReactNode {
  if (circuit.mostWins.length === 0) return null
  return (
    <Section title="Most wins here">
      <ListCard>
        {circuit.mostWins.map(({ driverName, wins }) => (
          <ListRow
            key={driverName}
            title={driverName}
            spoken={`${driverName}, ${plural(wins, 'win')}`}
            trailing={
              <Text variant="number" tone="accentInk">
                {wins}
              </Text>
            }
          />
        ))}
      </ListCard>
    </Section>
  )
}
