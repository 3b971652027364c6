import { buildTable } from '@core/groups/table'
import { withImaginedRound } from '@core/groups/whatIf'
import { ordinal } from '@core/ranks'
import type { Picks } from '@core/schemas/predictions'
import { plural } from '@core/wording'
import { type ReactNode, useState } from 'react'

import { Card, Section } from '@/components/ui/Card'
import { Badge } from '@/components/ui/Chip'
import { Columns, Row } from '@/components/ui/Layout'
import { Segments } from '@/components/ui/Segments'
import { Text } from '@/components/ui/Text'
import { useIsTablet } from '@/hooks/useIsTablet'
import { useUserId } from '@/hooks/useScreenQuery'
import { useTheme } from '@/hooks/useTheme'
import { movementPhrase } from '@/lib/groups/phrases'

import type { RoundProps } from '../round/types'
import { GroupTable } from '../table/GroupTable'
import { BestCaseCard } from './BestCaseCard'
import { ResultEditor } from './ResultEditor'

const paneLabels = { table: 'Imagined table', best: 'Best case' }

/** Everything here is worked out on the device, and nothing is saved. */
export function WhatIf({
  firstRivalId,
  ...props
}: RoundProps & { firstRivalId?: string }): ReactNode {
  const { group, round, entries, drivers } = props
  const myId = useUserId()
  const borderColor = useTheme().near
  const isTablet = useIsTablet()
  const [pane, setPane] = useState<keyof typeof paneLabels>(
    firstRivalId ? 'best' : 'table',
  )
  const [rivalId, setRivalId] = useState(firstRivalId)
  const [result, setResult] = useState((): Picks => {
    const [p1 = '', p2 = '', p3 = ''] = round.entryIds
    const mine = entries.rows.find(({ userId }) => userId === myId)?.picks
    return mine ?? { p1, p2, p3, pole: p1 }
  })

  const index = group.scoredRoundIds.length
  const table = buildTable(
    withImaginedRound(group.rows, entries.rows, result),
    {
      from: group.countsFrom,
      to: index + 1,
    },
  )
  const imaginedMe = table.find(({ userId }) => userId === myId)
  const me = group.rows.find(({ userId }) => userId === myId)
  const friends = group.rows.filter((row) => row !== me)
  const nearestAhead = me && group.rows[me.rank - 2]
  const rival =
    friends.find(({ userId }) => userId === rivalId) ??
    nearestAhead ??
    friends[0]

  const editor = (
    <Card style={{ borderColor, borderStyle: 'dashed' }}>
      <Row wrap>
        <Badge tone="near" icon="flask" label="Imagined, not real" />
      </Row>
      <ResultEditor
        result={result}
        drivers={drivers}
        entryIds={round.entryIds}
        onChange={setResult}
      />
      {imaginedMe && (
        <Text role="status" variant="strong" align="center">
          You&apos;d score {plural(imaginedMe.scores[index] ?? 0, 'point')} and
          be {ordinal(imaginedMe.rank)}
          {imaginedMe.movement !== 0 &&
            `, ${movementPhrase(imaginedMe.movement)}`}
        </Text>
      )}
    </Card>
  )
  const best = me && rival && (
    <BestCaseCard
      {...props}
      me={me}
      rival={rival}
      onRival={setRivalId}
      onTry={(tried) => {
        setResult(tried)
        setPane('table')
      }}
    />
  )
  const rows = (
    <GroupTable
      rows={table}
      round={{ index, label: 'If' }}
      onChoose={(userId) => {
        setRivalId(userId)
        setPane('best')
      }}
    />
  )
  if (isTablet || !best)
    return (
      <Columns
        first={
          <>
            {editor}
            {best}
          </>
        }
        second={<Section title={paneLabels.table}>{rows}</Section>}
      />
    )
  return (
    <>
      {editor}
      <Segments labels={paneLabels} value={pane} onChange={setPane} />
      {pane === 'table' ? rows : best}
    </>
  )
}
