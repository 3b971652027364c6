import type { Leaderboard, RankedRow } from '@core/schemas/ranking'
import { useNavigation } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react'
import { StyleSheet } from 'react-native'

import { Card, Divider } from '@/components/ui/Card'
import { useMyGroups } from '@/hooks/useGroups'

import { PlayerRow } from './PlayerRow'

interface Props {
  board: Leaderboard
  season: number
  /** Each rise scrolls to the player's row, or else to the first that shares their rank. */
  finds: number
  footer: ReactElement
  onRefresh: () => Promise<unknown>
}

/** One page of the ranking. A friend's row opens the head to head with them. */
export function PlayerList({
  board: { rows, me },
  season,
  finds,
  footer,
  onRefresh,
}: Props): ReactNode {
  const { navigate } = useNavigation()
  const groups = useMyGroups().data
  const list = useRef<FlashListRef<RankedRow>>(null)
  const [isDrawn, setDrawn] = useState(false)
  const [isRefreshing, setRefreshing] = useState(false)

  const own = rows.findIndex(({ userId }) => userId === me?.userId)
  const index = own >= 0 ? own : rows.findIndex(({ rank }) => rank === me?.rank)
  useEffect(() => {
    if (isDrawn && finds > 0 && index >= 0)
      void list.current?.scrollToIndex({ index, viewPosition: 0.5 })
  }, [isDrawn, finds, index])

  function draw({ item: row }: { item: RankedRow }): ReactElement {
    const { userId } = row
    if (userId === me?.userId) return <PlayerRow row={row} isMe />
    const shared = groups?.find(({ memberIds }) => memberIds.includes(userId))
    return (
      <PlayerRow
        row={row}
        note={shared?.name}
        action={
          shared && {
            spoken: 'open head to head',
            icon: 'chevron-forward',
            onPress: () =>
              navigate('HeadToHead', { groupId: shared.id, userId, season }),
          }
        }
      />
    )
  }

  return (
    <Card role="region" aria-label="Ranking" style={styles.frame}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ userId }) => userId}
        renderItem={draw}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={footer}
        // It would follow a player who moves, and hide whoever passed them.
        maintainVisibleContentPosition={{ disabled: true }}
        // Without it the web draws new rows only once scrolling stops.
        scrollEventThrottle={16}
        onLoad={() => setDrawn(true)}
        refreshing={isRefreshing}
        onRefresh={async () => {
          setRefreshing(true)
          await onRefresh()
          setRefreshing(false)
        }}
      />
    </Card>
  )
}

const styles = StyleSheet.create({ frame: { flex: 1, padding: 0, gap: 0 } })
