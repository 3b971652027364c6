import { LEADERBOARD_PAGE_SIZE } from '@core/limits'
import type { LeaderboardScope, RankedRow } from '@core/schemas/ranking'
import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Divider, ListCard } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { Stack } from '@/components/ui/Layout'
import { Freshness, Loaded, Spinner } from '@/components/ui/Loaded'
import { space } from '@/constants/scales'
import { useLeaderboard } from '@/hooks/useLeaderboard'
import { pageOf } from '@/lib/predict/pages'

import { Pager } from './Pager'
import { PlayerList } from './PlayerList'
import { PlayerRow } from './PlayerRow'

interface Props {
  scope: LeaderboardScope
  season: number
}

/** One ranking, a page at a time, with the player's own row pinned under it. */
export function Ranking({ scope, season }: Props): ReactNode {
  const [{ page, finds }, setView] = useState({ page: 1, finds: 0 })
  const query = useLeaderboard(scope, season, page)
  const { me, players, rows } = query.data ?? {}
  const turnTo = (next: number): void => setView({ page: next, finds: 0 })

  function find({ userId, rank }: RankedRow): void {
    const isHere = rows?.some((row) => row.userId === userId)
    setView({ page: isHere ? page : pageOf(rank), finds: finds + 1 })
  }

  // Deleted accounts can take the last page away.
  const lastPage = players === undefined ? page : pageOf(players)
  if (page > lastPage) turnTo(lastPage)

  const isAlone = scope === 'friends' && players === 1
  const footer = (
    <>
      <Divider />
      <Stack style={styles.footer}>
        {isAlone && <NoFriends />}
        {page < lastPage && (
          <Button
            label={`Next ${LEADERBOARD_PAGE_SIZE}`}
            look="secondary"
            onPress={() => turnTo(page + 1)}
          />
        )}
        <Freshness queries={[query]} place="footer" />
      </Stack>
    </>
  )
  return (
    <Stack grow gap="sm">
      <Pager page={page} players={players} onTurn={turnTo} />
      <Stack grow gap="sm">
        {query.isPlaceholderData ? (
          <Spinner />
        ) : (
          <Loaded bare queries={{ board: query }}>
            {({ board }) => (
              <>
                <Freshness queries={[query]} place="banner" />
                <PlayerList
                  key={page}
                  board={board}
                  season={season}
                  finds={finds}
                  footer={footer}
                  onRefresh={query.refetch}
                />
              </>
            )}
          </Loaded>
        )}
      </Stack>
      {me && (
        <ListCard>
          <PlayerRow
            row={me}
            isMe
            action={{
              spoken: 'go to my rank',
              icon: 'locate',
              onPress: () => find(me),
            }}
          />
        </ListCard>
      )}
    </Stack>
  )
}

function NoFriends(): ReactNode {
  const { navigate } = useNavigation()
  return (
    <EmptyState
      icon="people"
      title="No friends here yet"
      detail="Everyone who shares a group with you is ranked here."
    >
      <Button label="Go to Challenges" onPress={() => navigate('Challenges')} />
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  footer: { padding: space.md },
})
