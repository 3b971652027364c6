import { api } from '@core/api'
import type { Picks, Prediction } from '@core/schemas/predictions'
import type { Round } from '@core/schemas/season'
import { MINUTE, SECOND } from '@core/time'
import type {
  QueryKey,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query'
import { useEffect } from 'react'

import { hasCode } from '@/lib/api/errors'
import { request } from '@/lib/api/request'
import { playerKey, queryClient } from '@/lib/cache/queryClient'
import { isOutdated, type MyRound, presentRounds } from '@/lib/predict/myRounds'
import { setDraft, useDrafts } from '@/stores/drafts'

import { usePlayerMutation, usePlayerQuery, useUserId } from './useScreenQuery'
import { useServerNow } from './useServerNow'

const PREDICTIONS = 'predictions'

function reload(...keys: QueryKey[]): Promise<unknown> {
  return Promise.all(
    keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  )
}

export function useMyPredictions(): UseQueryResult<Prediction[]> {
  return usePlayerQuery([PREDICTIONS], () => request(api.myPredictions))
}

/** The rounds with the player's picks and drafts. Each turns locked on time by itself. */
export function useMyRounds(
  rounds: readonly Round[],
  predictions: readonly Prediction[],
): MyRound[] {
  const userId = useUserId()
  const drafts = useDrafts((all) => (userId ? all[userId] : undefined))
  // Only an operator's lock can fall within a minute.
  const onMinutes = rounds.every(
    ({ locksAt }) => Date.parse(locksAt) % MINUTE === 0,
  )
  const now = useServerNow(onMinutes ? MINUTE : SECOND)
  const mine = presentRounds(rounds, predictions, drafts ?? {}, now)

  // A draft that has been saved, or whose round is over, must not come back.
  useEffect(() => {
    for (const { round, draft } of mine)
      if (drafts?.[round.id] && !draft) setDraft(round.id)
  })

  // The lock may have moved, or another device may have saved just before it.
  const outdated = mine
    .filter(isOutdated)
    .map(({ round, state }) => round.id + state)
    .join()
  useEffect(() => {
    if (outdated) void reload(['rounds'], playerKey(userId))
  }, [outdated, userId])
  return mine
}

export type SavePicks = UseMutationResult<void, Error, Picks>

export function useSavePicks(roundId: string): SavePicks {
  return usePlayerMutation(async (body: Picks) => {
    try {
      const params = { id: roundId }
      await remember(await request(api.savePrediction, { params, body }))
    } catch (error) {
      // The cached round is out of date, so stay busy until the true one is known.
      if (hasCode(error, 'locked', 'cancelled', 'not_entered'))
        await reload(['rounds'], ['drivers'])
      throw error
    }
  })
}

async function remember(saved: Prediction): Promise<void> {
  const queryKey = [...playerKey(saved.userId), PREDICTIONS]
  // A read that began before the save would put the old picks back.
  await queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData<Prediction[]>(
    queryKey,
    (known) =>
      known && [...known.filter((old) => old.roundId !== saved.roundId), saved],
  )
}
