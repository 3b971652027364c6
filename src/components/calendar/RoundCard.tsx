import type { Round } from '@core/schemas/season'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Layout'
import { Touchable } from '@/components/ui/Touchable'
import { useTheme } from '@/hooks/useTheme'

import { RoundHeading } from './RoundHeading'
import { SessionList } from './SessionList'

interface Props {
  round: Round
  nextSessionId: string | undefined
}

export function RoundCard({ round, nextSessionId }: Props): ReactNode {
  const { navigate } = useNavigation()
  const { accent } = useTheme()
  const isNext = round.sessions.some(({ id }) => id === nextSessionId)
  return (
    <Touchable onPress={() => navigate('RaceOverview', { roundId: round.id })}>
      <Card style={isNext && { borderColor: accent }}>
        <Row>
          <RoundHeading round={round} variant="heading" />
          <Icon name="chevron-forward" size={16} />
        </Row>
        {round.status !== 'cancelled' && (
          <SessionList round={round} nextSessionId={nextSessionId} />
        )}
      </Card>
    </Touchable>
  )
}
