import { recapText, winnerLine } from '@core/groups/messages'
import { winnersBy } from '@core/groups/table'
import type { MemberPicks } from '@core/schemas/groups'
import { perfectPicks } from '@core/scoring'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MarkLegend, SlotHeads } from '@/components/picks/PickTiles'
import { ResultCard } from '@/components/picks/ResultCard'
import { Button } from '@/components/ui/Button'
import { Card, ListCard, Section } from '@/components/ui/Card'
import { Columns } from '@/components/ui/Layout'
import { Notice } from '@/components/ui/Notice'
import { ShareButton } from '@/components/ui/ShareButton'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/scales'
import { useIsTablet } from '@/hooks/useIsTablet'
import { useUserId } from '@/hooks/useScreenQuery'
import { useTheme } from '@/hooks/useTheme'
import { linkTo } from '@/lib/groups/link'

import { PicksLine } from '../PicksLine'
import { Favourites } from './Favourites'
import type { RoundProps } from './types'

/** After the lock: everyone's picks and, once it is in, the result. */
export function RevealedRound(props: RoundProps): ReactNode {
  const { group, round, entries, drivers } = props
  const { navigate } = useNavigation()
  const isTablet = useIsTablet()
  const recap = recapText(group, round, linkTo(group))

  const lead = entries.result ? (
    <>
      <ResultCard
        title="Result"
        picks={perfectPicks(entries.result)}
        drivers={drivers}
      />
      <Notice
        tone="near"
        icon="trophy"
        title={winnerLine(entries.rows, (row) => row.points)}
      />
      {recap && <ShareButton label="Share the recap" text={recap} />}
    </>
  ) : (
    <Card>
      <Text variant="heading">Picks are locked</Text>
      <Text tone="muted">
        Imagine a result, and see what it does to the table.
      </Text>
      <Button
        label="What if…"
        icon="flask"
        onPress={() =>
          navigate('WhatIf', { groupId: group.id, roundId: round.id })
        }
      />
    </Card>
  )
  const extras = (
    <>
      <Favourites entries={entries} drivers={drivers} />
      {recap && (
        <Card>
          <Text role="heading" variant="heading">
            The recap
          </Text>
          <Text selectable variant="caption">
            {recap}
          </Text>
        </Card>
      )}
    </>
  )
  // On a phone the picks follow the result at once: they are what people came for.
  const extrasFirst = isTablet || !entries.result
  return (
    <Columns
      first={
        <>
          {lead}
          {extrasFirst && extras}
        </>
      }
      second={
        <>
          <EveryonesPicks {...props} />
          {!extrasFirst && extras}
        </>
      }
    />
  )
}

function EveryonesPicks({ entries, drivers }: RoundProps): ReactNode {
  const myId = useUserId()
  const { accentWash } = useTheme()
  const actual = entries.result ? perfectPicks(entries.result) : undefined
  const winners = winnersBy(entries.rows, (row) => row.points)
  const isMe = (row: MemberPicks): boolean => row.userId === myId
  const rows = [...entries.rows].sort(
    (a, b) =>
      (b.points ?? 0) - (a.points ?? 0) ||
      +isMe(b) - +isMe(a) ||
      +b.submitted - +a.submitted,
  )
  return (
    <Section title="Everyone's picks">
      {actual && <MarkLegend />}
      <ListCard>
        <View style={styles.heads}>
          <SlotHeads />
        </View>
        {rows.map((row) => (
          <View
            key={row.userId}
            role="group"
            aria-label={`Picks of ${row.displayName}`}
            style={[styles.line, isMe(row) && { backgroundColor: accentWash }]}
          >
            <PicksLine
              member={row}
              picks={row.picks}
              drivers={drivers}
              actual={actual}
              isWinner={winners.includes(row)}
            />
          </View>
        ))}
      </ListCard>
    </Section>
  )
}

const styles = StyleSheet.create({
  heads: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  line: { paddingHorizontal: space.lg, paddingVertical: space.md },
})
