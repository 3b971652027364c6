import { buildTable, placeOf } from '@core/groups/table'
import { ordinal } from '@core/ranks'
import type { GroupDetail } from '@core/schemas/groups'
import type { Round } from '@core/schemas/season'
import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'

import { SeasonChip } from '@/components/picks/SeasonChip'
import { Button } from '@/components/ui/Button'
import { Card, Section } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { Columns, Row, Stack } from '@/components/ui/Layout'
import { Segments } from '@/components/ui/Segments'
import { Text } from '@/components/ui/Text'
import { useIsTablet } from '@/hooks/useIsTablet'
import { useUserId } from '@/hooks/useScreenQuery'
import { placePhrase } from '@/lib/groups/phrases'
import { rangeOf, type TableView } from '@/lib/groups/tableView'
import { findRound, roundTick } from '@/lib/rounds'

import { InviteCard } from '../invite/InviteCard'
import { GroupTable } from './GroupTable'
import { CurrentRounds, ScoredRounds } from './RoundLinks'
import { SeasonChart } from './SeasonChart'
import { ViewChips } from './ViewChips'

interface Props {
  group: GroupDetail
  rounds: readonly Round[]
  onSeason: (season: number) => void
}

const paneLabels = { table: 'Table', chart: 'Chart', rounds: 'Rounds' }

/** One season of a group: its table, chart and rounds, for the rounds in view. */
export function GroupSeason({ group, rounds, onSeason }: Props): ReactNode {
  const { navigate } = useNavigation()
  const myId = useUserId()
  const isTablet = useIsTablet()
  const [pane, setPane] = useState<keyof typeof paneLabels>('table')
  const [view, setView] = useState<TableView>({ kind: 'season' })

  const groupId = group.id
  const hasScores = group.scoredRoundIds.length > 0
  const range = rangeOf(view, group)
  const shownIds = group.scoredRoundIds.slice(range.from, range.to)
  const rows = buildTable(group.rows, range)
  const me = rows.find(({ userId }) => userId === myId)
  const firstRound =
    view.kind === 'season' && findRound(rounds, group.firstRoundId)
  const summary = [
    me && shownIds.length > 0 && `You're ${ordinal(me.rank)} of ${rows.length}`,
    me && placePhrase(placeOf(rows, me, range), rows.length),
    firstRound && `Counts from ${firstRound.shortName}`,
  ]

  const chips = hasScores && (
    <ViewChips group={group} rounds={rounds} view={view} onView={setView} />
  )
  const seasons = group.season && (
    <SeasonChip season={group.season} onChange={onSeason} />
  )
  const table = (
    <Stack gap="sm">
      <Row style={{ justifyContent: 'space-between' }}>
        {chips}
        {isTablet && seasons}
      </Row>
      <Text variant="label">{summary.filter(Boolean).join(' · ')}</Text>
      <GroupTable
        rows={rows}
        round={
          shownIds.length > 1
            ? { index: range.to - 1, label: 'Last' }
            : undefined
        }
        onChoose={(userId) =>
          navigate('HeadToHead', {
            groupId,
            userId,
            season: group.season ?? undefined,
          })
        }
      />
      {view.kind === 'round' && (
        <Button
          label="See everyone's picks"
          look="secondary"
          onPress={() =>
            navigate('GroupRound', { groupId, roundId: view.roundId })
          }
        />
      )}
      {rows.length > 1 && (
        <Text variant="caption" tone="muted" align="center">
          Tap a friend for your head to head.
        </Text>
      )}
    </Stack>
  )
  const chart =
    shownIds.length > 1 ? (
      <SeasonChart
        table={rows}
        range={range}
        xLabels={shownIds.map((id) => roundTick(rounds, id))}
      />
    ) : (
      <Card>
        <EmptyState
          icon="analytics"
          title="No chart yet"
          detail="It needs two scored rounds in view."
        />
      </Card>
    )
  const past = hasScores ? (
    <ScoredRounds group={group} rounds={rounds} />
  ) : (
    <Card>
      <EmptyState
        icon="flag"
        title="No results yet"
        detail="Each round's winner appears here after the race."
      />
    </Card>
  )
  const invite = rows.length === 1 && <InviteCard group={group} />
  const current = <CurrentRounds group={group} rounds={rounds} />

  if (isTablet)
    return (
      <Columns
        first={table}
        second={
          <>
            {invite}
            {current}
            {chart}
            <Section title="Rounds">{past}</Section>
          </>
        }
      />
    )
  return (
    <>
      {invite}
      {current}
      <Stack gap="sm">
        <Row>
          <Stack grow>
            <Segments labels={paneLabels} value={pane} onChange={setPane} />
          </Stack>
          {seasons}
        </Row>
        {pane === 'chart' && chips}
        {{ table, chart, rounds: past }[pane]}
      </Stack>
    </>
  )
}
