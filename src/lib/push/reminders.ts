import { roundPhase, upcomingSessions } from '@core/rounds'
import type { Round } from '@core/schemas/season'
import { HOUR, MINUTE } from '@core/time'

import type { NotificationText, Notifier } from './types'

// iOS keeps 64 pending notifications, and a season needs more.
const WINDOW = 60

export interface Reminder {
  id: string
  /** By the device's clock, which is the one that sets it off. */
  date: Date
  text: NotificationText
}

interface Clocks {
  server: number
  device: number
}

/** The nearest reminders that are still ahead, in order. */
export function planReminders(
  rounds: readonly Round[],
  wanted: { sessions: boolean; lock: boolean },
  now: Clocks,
): Reminder[] {
  const before = (moment: string, lead: number): Date =>
    new Date(Date.parse(moment) - lead - now.server + now.device)

  const sessions = upcomingSessions(rounds, now.server).flatMap(
    ({ round, session: { id, name, startsAt } }) =>
      startsAt
        ? {
            id: `session:${id}`,
            date: before(startsAt, 15 * MINUTE),
            text: {
              title: round.name,
              body: `${name} starts in 15 minutes.`,
              path: `calendar/${round.id}`,
            },
          }
        : [],
  )
  // A provisional lock is enforced like any other, so it has its reminder too.
  const locks = rounds
    .filter((round) => roundPhase(round, now.server) === 'open')
    .map((round) => ({
      id: `lock:${round.id}`,
      date: before(round.locksAt, 2 * HOUR),
      text: {
        title: round.name,
        body: 'Picks lock in 2 hours.',
        path: `predict/${round.id}`,
      },
    }))

  return [...(wanted.sessions ? sessions : []), ...(wanted.lock ? locks : [])]
    .filter(({ date }) => date.getTime() > now.device)
    .sort((a, b) => a.date.getTime() - b.date.getTime())
    .slice(0, WINDOW)
}

/** Leaves these reminders pending, and no others. */
export async function applyPlan(
  notifier: Notifier,
  plan: readonly Reminder[],
): Promise<void> {
  const planned = new Set(plan.map(({ id }) => id))
  for (const id of await notifier.pendingIds())
    if (!planned.has(id)) await notifier.cancel(id)
  for (const { id, date, text } of plan)
    await notifier.scheduleLocal(id, date, text)
}
