import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'

import { StandingsTable } from '@/components/standings/StandingsTable'
import { Loaded } from '@/components/ui/Loaded'
import { Screen } from '@/components/ui/Screen'
import { Segments } from '@/components/ui/Segments'
import { useStandings } from '@/hooks/useStandings'
import type { TabParams } from '@/lib/routes'

export function StandingsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Standings'>): ReactNode {
  const kind = route.params?.kind === 'team' ? 'team' : 'driver'
  // Both load at once, so that both are there offline.
  const tables = { driver: useStandings('driver'), team: useStandings('team') }
  return (
    <Screen title="Standings">
      <Segments
        labels={{ driver: 'Drivers', team: 'Teams' }}
        value={kind}
        onChange={(chosen) => navigation.setParams({ kind: chosen })}
      />
      <Loaded
        queries={{ standings: tables[kind] }}
        failure="No standings yet — connect to load"
      >
        {({ standings }) => <StandingsTable standings={standings} />}
      </Loaded>
    </Screen>
  )
}
