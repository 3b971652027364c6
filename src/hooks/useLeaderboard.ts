import { api } from '@core/api'
import type { Leaderboard, LeaderboardScope } from '@core/schemas/ranking'
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'

import { request } from '@/lib/api/request'
import { playerKey, queryClient } from '@/lib/cache/queryClient'

import { usePlayerQuery, useUserId } from './useScreenQuery'

const LEADERBOARD = 'leaderboard'

/**
 * One page at a time. Pages are never joined, since ranks can move between two
 * replies, and a joined list would then repeat one player and skip another.
 */
export function useLeaderboard(
  scope: LeaderboardScope,
  season: number,
  page: number,
): UseQueryResult<Leaderboard> {
  const userId = useUserId()
  // Only first pages and the page on show stay cached.
  useEffect(() => {
    queryClient.removeQueries({
      queryKey: [...playerKey(userId), LEADERBOARD],
      predicate: ({ queryKey }) => ![1, page].includes(Number(queryKey.at(-1))),
    })
  }, [userId, page])
  return usePlayerQuery(
    [LEADERBOARD, scope, season, page],
    () => request(api.leaderboard, { query: { scope, season, page } }),
    // Every turn reads afresh, so a cached page never outlasts a newer neighbour.
    { placeholderData: keepPreviousData, staleTime: 0 },
  )
}
