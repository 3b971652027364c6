import type { Round } from '@core/schemas/season'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'

import { useRounds, useStatus } from '@/hooks/useSeason'
import { clockDrift, serverNow } from '@/lib/api/serverClock'
import { sessionState } from '@/lib/auth/session'
import { oneAtATime } from '@/lib/oneAtATime'
import { push } from '@/lib/push'
import { applyPlan, planReminders } from '@/lib/push/reminders'
import { describeResult } from '@/lib/push/resultsText'
import {
  allowedToggles,
  checkPermission,
  usePermission,
  useToggles,
} from '@/stores/notifications'

export const syncReminders = oneAtATime(async (rounds: readonly Round[]) => {
  const wanted = await allowedToggles()
  const now = { server: serverNow(), device: Date.now() }
  await applyPlan(push, planReminders(rounds, wanted, now))
})

export function startResultsNotifications(): void {
  push.onResults(async (event) => {
    if (!(await allowedToggles()).results) return
    const text = await describeResult(event)
    await push.scheduleLocal(`results:${event.round.id}`, new Date(), text)
  })
  // Points and places on show belong to the player who has left.
  sessionState.subscribe(({ session }, previous) => {
    if (previous.session && !session) void push.dismissAll()
  })
}

/** Mounted once: does for the open app what the background task does for a closed one. */
export function useNotificationUpkeep(): void {
  const { data: status, dataUpdatedAt: polledAt } = useStatus()
  useEffect(() => {
    // After a failure nothing is marked as seen, so the next poll tries again.
    if (status) push.checkResults(status).catch(() => undefined)
  }, [status, polledAt])

  const { data: rounds, dataUpdatedAt: loadedAt } = useRounds()
  const toggles = useToggles()
  const permission = usePermission()
  const drift = useStore(clockDrift)
  useEffect(() => {
    if (rounds) syncReminders(rounds).catch(console.warn)
  }, [rounds, loadedAt, toggles, permission, drift])

  useEffect(() => {
    void checkPermission()
    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkPermission()
    })
    return () => changes.remove()
  }, [])
}
