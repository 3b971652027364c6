import type { StandingRow, Standings } from '@core/schemas/season'
import { plural } from '@core/wording'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { ListCard } from '@/components/ui/Card'
import { Row, Stack } from '@/components/ui/Layout'
import { ListRow } from '@/components/ui/ListRow'
import { TeamBar } from '@/components/ui/TeamBar'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/scales'

import { SeasonCaption } from './SeasonCaption'

export function StandingsTable({
  standings,
}: {
  standings: Standings
}): ReactNode {
  return (
    <Stack gap="sm">
      <Row style={styles.head}>
        <SeasonCaption standings={standings} />
        <Text variant="overline" tone="muted" aria-hidden>
          Points
        </Text>
      </Row>
      <ListCard>
        {standings.rows.map((row) => (
          <TableRow key={row.entityId} row={row} />
        ))}
      </ListCard>
    </Stack>
  )
}

function TableRow({ row }: { row: StandingRow }): ReactNode {
  const { navigate } = useNavigation()
  const { kind, entityId, position, name, points } = row
  const wins = plural(row.wins, 'win')
  const facts = kind === 'driver' ? [row.teamName, wins] : [wins]
  return (
    <ListRow
      title={name}
      detail={facts.join(' · ')}
      spoken={[position, name, plural(points, 'point'), ...facts].join(', ')}
      leading={
        <>
          <Text variant="number" align="center" style={styles.position}>
            {position}
          </Text>
          <TeamBar color={row.colorHex} />
        </>
      }
      trailing={
        <Text variant="number" tone="accentInk">
          {points}
        </Text>
      }
      onPress={() => navigate('StandingDetail', { kind, entityId })}
    />
  )
}

const styles = StyleSheet.create({
  head: { justifyContent: 'space-between', paddingHorizontal: space.lg },
  position: { minWidth: 22 },
})
