import { type Picks, slots } from '@core/schemas/predictions'
import type { Driver } from '@core/schemas/season'
import { MAX_ROUND_POINTS, scorePicks } from '@core/scoring'
import { plural } from '@core/wording'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { marks } from '@/components/picks/PickTiles'
import { ListCard } from '@/components/ui/Card'
import { Badge } from '@/components/ui/Chip'
import { Row } from '@/components/ui/Layout'
import { ListRow } from '@/components/ui/ListRow'
import { TeamBar } from '@/components/ui/TeamBar'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/scales'
import { findDriver, slotNames } from '@/lib/drivers'
import { formatSigned } from '@/lib/format'
import { explainPick } from '@/lib/predict/explain'

interface Props {
  picks: Picks
  actual: Picks
  drivers: readonly Driver[]
}

/** A round's score, with where each point came from. */
export function ScoreCard({ picks, actual, drivers }: Props): ReactNode {
  const score = scorePicks(picks, actual)
  const lines = [
    ...slots.map((slot) => {
      const { lastName, colorHex } = findDriver(drivers, picks[slot])
      return {
        ...score.slots[slot],
        title: `${slotNames[slot]} · ${lastName}`,
        detail: explainPick(slot, picks, actual, drivers),
        color: colorHex,
      }
    }),
    {
      mark: score.bonus > 0 ? 'exact' : 'miss',
      points: score.bonus,
      title: 'Bonus',
      detail:
        score.bonus > 0
          ? 'All four exact. A perfect round!'
          : `Needs all four exact. You had ${score.exactPicks}`,
      color: 'transparent',
    } as const,
  ]
  return (
    <ListCard>
      <Row style={styles.total}>
        <Text role="heading" variant="display">
          {plural(score.points, 'point')}
        </Text>
        <Text variant="label" tone="muted">
          of {MAX_ROUND_POINTS}
        </Text>
      </Row>
      {lines.map(({ title, detail, color, mark, points }) => (
        <ListRow
          key={title}
          title={title}
          detail={detail}
          spoken={`${title}, ${detail}, ${plural(points, 'point')}`}
          leading={<TeamBar color={color} />}
          trailing={
            <Badge
              label={formatSigned(points)}
              tone={marks[mark].tone}
              icon={marks[mark].icon}
            />
          }
        />
      ))}
    </ListCard>
  )
}

const styles = StyleSheet.create({
  total: { alignItems: 'baseline', padding: space.lg },
})
