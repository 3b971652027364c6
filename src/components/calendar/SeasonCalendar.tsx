import { upcomingSessions } from '@core/rounds'
import type { Round } from '@core/schemas/season'
import { type ReactNode, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { Section } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { Row } from '@/components/ui/Layout'
import { space } from '@/constants/scales'
import { useIsTablet } from '@/hooks/useIsTablet'
import { useServerNow } from '@/hooks/useServerNow'

import { RoundCard } from './RoundCard'

// Keeps the month's heading in view over its first round.
const HEADROOM = space.xxl + space.hair

interface Props {
  rounds: Round[]
  scrollTo: (y: number) => void
}

export function SeasonCalendar({ rounds, scrollTo }: Props): ReactNode {
  const isTablet = useIsTablet()
  const [next] = upcomingSessions(rounds, useServerNow())
  const list = useRef<View>(null)
  const nextCard = useRef<View>(null)
  const revealedId = useRef<string>(undefined)

  // Once a round, so that a refresh never takes the page from under the reader.
  function revealNext(): void {
    if (!list.current || revealedId.current === next?.round.id) return
    nextCard.current?.measureLayout(list.current, (_x, y, _width, height) => {
      if (height === 0) return
      revealedId.current = next?.round.id
      scrollTo(y - HEADROOM)
    })
  }
  useEffect(revealNext)

  if (rounds.length === 0)
    return (
      <EmptyState
        icon="calendar"
        title="No calendar yet"
        detail="It shows here as soon as it is published."
      />
    )
  return (
    <View ref={list} onLayout={revealNext} style={styles.list}>
      {[...byMonth(rounds)].map(([month, inMonth]) => (
        <Section key={month} title={month}>
          <Row wrap gap="md" style={styles.grid}>
            {inMonth.map((round) => (
              <View
                key={round.id}
                ref={round === next?.round ? nextCard : undefined}
                style={isTablet ? styles.half : styles.whole}
              >
                <RoundCard round={round} nextSessionId={next?.session.id} />
              </View>
            ))}
          </Row>
        </Section>
      ))}
    </View>
  )
}

function byMonth(rounds: Round[]): Map<string, Round[]> {
  const months = new Map<string, Round[]>()
  for (const round of rounds) {
    const month = new Date(round.raceDate).toLocaleDateString(undefined, {
      month: 'long',
      year: 'numeric',
      timeZone: 'UTC',
    })
    months.set(month, [...(months.get(month) ?? []), round])
  }
  return months
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
  grid: { alignItems: 'flex-start', justifyContent: 'space-between' },
  whole: { width: '100%' },
  half: { width: '49%' },
})
