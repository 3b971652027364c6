import type { Player } from '@core/schemas/groups'
import type { Picks } from '@core/schemas/predictions'
import type { Driver } from '@core/schemas/season'
import { scorePicks } from '@core/scoring'
import { plural } from '@core/wording'
import type { ReactNode } from 'react'

import { PickTiles } from '@/components/picks/PickTiles'
import { Badge } from '@/components/ui/Chip'
import { Row, Stack } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'

import { MemberName } from './MemberName'

interface Props {
  member: Player
  picks: Picks | null
  drivers: readonly Driver[]
  /** The result, once there is one. */
  actual?: Picks
  isWinner?: boolean
}

/** A member's name and points over their four picks. */
export function PicksLine({
  member,
  picks,
  drivers,
  actual,
  isWinner,
}: Props): ReactNode {
  const score = picks && actual && scorePicks(picks, actual)
  return (
    <Stack gap="sm">
      <Row>
        <Row grow wrap style={{ rowGap: 0 }}>
          <MemberName member={member} />
          {isWinner && <Badge tone="near" icon="trophy" label="Winner" />}
          {score?.bonus ? (
            <Badge tone="good" icon="star" label={`Bonus +${score.bonus}`} />
          ) : null}
          {!picks && <Badge label="No picks" />}
        </Row>
        {actual && (
          <Text variant="number">{plural(score?.points ?? 0, 'pt')}</Text>
        )}
      </Row>
      {picks && <PickTiles picks={picks} drivers={drivers} actual={actual} />}
    </Stack>
  )
}
