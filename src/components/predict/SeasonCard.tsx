import { ordinal } from '@core/ranks'
import type { User } from '@core/schemas/accounts'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { ListCard } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Layout'
import { RowFrame } from '@/components/ui/ListRow'
import { Stat } from '@/components/ui/Stat'
import { space } from '@/constants/scales'
import type { MyRound } from '@/lib/predict/myRounds'

import { RoundRow } from './RoundRow'

interface Props {
  me: User
  latestScored?: MyRound
}

/** The season so far: total, global rank and the latest round's points. */
export function SeasonCard({ me, latestScored }: Props): ReactNode {
  const { navigate } = useNavigation()
  // Before the first result everyone is first, which says nothing.
  const rank = latestScored && me.rank ? ordinal(me.rank) : 'Not yet'
  return (
    <ListCard>
      <RowFrame
        spoken={`Season total ${me.seasonPoints}, global rank ${rank}. Open the leaderboard`}
        onPress={() => navigate('Leaderboard')}
      >
        <Row grow style={styles.stats}>
          <Stat label="Season total" value={`${me.seasonPoints} pts`} />
          <Stat label="Global rank" value={rank} />
        </Row>
        <Icon name="chevron-forward" size={16} />
      </RowFrame>
      {latestScored && <RoundRow mine={latestScored} />}
    </ListCard>
  )
}

const styles = StyleSheet.create({ stats: { paddingVertical: space.xs } })
