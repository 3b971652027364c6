import { winnerLine } from '@core/groups/messages'
import { lockedRounds, nextOpenRound } from '@core/rounds'
import type { GroupDetail } from '@core/schemas/groups'
import type { Round } from '@core/schemas/season'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { ListCard } from '@/components/ui/Card'
import { ListRow } from '@/components/ui/ListRow'
import { useMyGroups } from '@/hooks/useGroups'
import { useServerNow } from '@/hooks/useServerNow'
import { formatMinutesLeft } from '@/lib/format'
import { pickedPhrase } from '@/lib/groups/phrases'
import { MOST_LOCKED_ON_TOP, roundLabel } from '@/lib/rounds'

interface Props {
  group: GroupDetail
  rounds: readonly Round[]
}

type Link = [roundId: string, detail: string]

function scoredLinks({
  scoredRoundIds,
  rows,
  countsFrom,
}: GroupDetail): Link[] {
  return scoredRoundIds.map((roundId, index) => [
    roundId,
    index < countsFrom
      ? "Before this group's first round"
      : winnerLine(rows, (row) => row.scores[index]),
  ])
}

/** What is happening now: the round in play or just scored, and the one to pick. */
export function CurrentRounds({ group, rounds }: Props): ReactNode {
  const now = useServerNow()
  const tally = useMyGroups().data?.find(({ id }) => id === group.id)?.nextRound
  const locked = lockedRounds(rounds, now).slice(-MOST_LOCKED_ON_TOP)
  const open = nextOpenRound(rounds, now)

  const links: Link[] =
    locked.length > 0
      ? locked.map(({ id }) => [id, "Locked. See everyone's picks"])
      : scoredLinks(group).slice(group.countsFrom).slice(-1)
  if (open) {
    const lock = `Locks in ${formatMinutesLeft(Date.parse(open.locksAt) - now)}`
    const picked =
      tally?.roundId === open.id &&
      pickedPhrase(tally.picked, group.rows.length)
    links.push([open.id, picked ? `${picked} · ${lock}` : lock])
  }
  return <RoundLinks group={group} rounds={rounds} links={links} />
}

export function ScoredRounds({ group, rounds }: Props): ReactNode {
  return (
    <RoundLinks
      group={group}
      rounds={rounds}
      links={scoredLinks(group).reverse()}
    />
  )
}

function RoundLinks({
  group,
  rounds,
  links,
}: Props & { links: Link[] }): ReactNode {
  const { navigate } = useNavigation()
  if (links.length === 0) return null
  return (
    <ListCard>
      {links.map(([roundId, detail]) => (
        <ListRow
          key={roundId}
          title={roundLabel(rounds, roundId)}
          detail={detail}
          onPress={() => navigate('GroupRound', { groupId: group.id, roundId })}
        />
      ))}
    </ListCard>
  )
}
