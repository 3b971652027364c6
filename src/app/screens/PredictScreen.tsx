import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { CurrentSeason } from '@/components/picks/CurrentSeason'
import { Hub } from '@/components/predict/Hub'
import { Chip } from '@/components/ui/Chip'
import { Screen } from '@/components/ui/Screen'
import { useMe } from '@/hooks/useAccount'

export function PredictScreen(): ReactNode {
  const { navigate } = useNavigation()
  const isPlayer = Boolean(useMe().data?.displayName)
  const leaderboard = (
    <Chip
      label="Leaderboard"
      icon="chevron-forward"
      onPress={() => navigate('Leaderboard')}
    />
  )
  return (
    <Screen title="Predict" action={isPlayer && leaderboard} wide>
      <CurrentSeason>{(season) => <Hub season={season} />}</CurrentSeason>
    </Screen>
  )
}
