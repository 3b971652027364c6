import type { Picks } from '@core/schemas/predictions'
import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { sessionState } from '@/lib/auth/session'
import { keptOnDevice } from '@/lib/deviceStorage'

/** Picks that the server has not accepted, by account and then by round. */
type Drafts = Partial<Record<string, Partial<Record<string, Partial<Picks>>>>>

export const useDrafts = create<Drafts>()(
  persist<Drafts>(() => ({}), keptOnDevice('drafts')),
)

/** With no picks, drops the draft. */
export function setDraft(roundId: string, picks?: Partial<Picks>): void {
  const userId = sessionState.getState().session?.userId
  if (userId)
    useDrafts.setState((drafts) => ({
      [userId]: { ...drafts[userId], [roundId]: picks },
    }))
}

sessionState.subscribe(({ session }, previous) => {
  if (previous.session && !session) useDrafts.setState({}, true)
})
