import type { Prediction } from '@core/schemas/predictions'
import { plural } from '@core/wording'
import { type ReactNode, useState } from 'react'

import { SeasonChip } from '@/components/picks/SeasonChip'
import { Button } from '@/components/ui/Button'
import { Card, ListCard, Section } from '@/components/ui/Card'
import { Loaded } from '@/components/ui/Loaded'
import { Text } from '@/components/ui/Text'
import { useMyRounds } from '@/hooks/usePredictions'
import { useRounds } from '@/hooks/useSeason'
import { agendaOf, type MyRound } from '@/lib/predict/myRounds'

import { RoundRow } from './RoundRow'

interface ListProps {
  rounds: readonly MyRound[]
  /** How many show until all are asked for. */
  first: number
  /** Tells a screen reader which list the button opens. */
  kind: 'later' | 'past'
}

function FoldedList({ rounds, first, kind }: ListProps): ReactNode {
  const [isUnfolded, setUnfolded] = useState(false)
  const folds = rounds.length > first + 1
  const shown = folds && !isUnfolded ? rounds.slice(0, first) : rounds
  const label = isUnfolded ? 'Show fewer' : `Show all ${rounds.length}`
  return (
    <ListCard>
      {shown.map((mine) => (
        <RoundRow key={mine.round.id} mine={mine} />
      ))}
      {folds && (
        <Button
          look="quiet"
          label={label}
          spoken={`${label} ${kind} rounds`}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      )}
    </ListCard>
  )
}

export function LaterRounds({ rounds }: Pick<ListProps, 'rounds'>): ReactNode {
  if (rounds.length === 0) return null
  return (
    <Section title="Pick ahead">
      <FoldedList rounds={rounds} first={3} kind="later" />
    </Section>
  )
}

interface PastProps {
  currentSeason: number
  predictions: readonly Prediction[]
}

export function PastRounds({
  currentSeason,
  predictions,
}: PastProps): ReactNode {
  const [season = currentSeason, setSeason] = useState<number>()
  const rounds = useRounds(season)
  const { past } = agendaOf(useMyRounds(rounds.data ?? [], predictions))
  const total = past.reduce((sum, { points }) => sum + points, 0)
  return (
    <Section
      title="Past rounds"
      action={<SeasonChip season={season} onChange={setSeason} />}
    >
      <Loaded bare queries={{ rounds }}>
        {() =>
          past.length === 0 ? (
            <Card>
              <Text tone="muted">
                Your points appear here after the first race of {season}.
              </Text>
            </Card>
          ) : (
            <>
              <FoldedList key={season} rounds={past} first={5} kind="past" />
              {season !== currentSeason && (
                <Text variant="label" tone="muted" align="center">
                  {plural(total, 'point')} in {season}
                </Text>
              )}
            </>
          )
        }
      </Loaded>
    </Section>
  )
}
