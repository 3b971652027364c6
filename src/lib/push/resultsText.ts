import { api } from '@core/api'
import { ordinal } from '@core/ranks'
import type { Round } from '@core/schemas/season'
import { plural } from '@core/wording'

import { request } from '@/lib/api/request'
import { loadSession } from '@/lib/auth/session'

import type { NotificationText, ResultsEvent } from './types'

type Message = Omit<NotificationText, 'title'>

const forAnyone: Message = {
  body: 'Open the app to see how it went.',
  path: 'standings',
}

async function describePoints(round: Round): Promise<string> {
  const predictions = await request(api.myPredictions)
  const points = predictions.find(({ roundId }) => roundId === round.id)?.points
  return points == null
    ? 'You made no picks.'
    : `You scored ${plural(points, 'point')}.`
}

/** The player's place in their largest group that counts this round. */
async function describePlace(
  round: Round,
  userId: string,
): Promise<Message | undefined> {
  const groups = await request(api.myGroups)
  groups.sort((a, b) => b.memberIds.length - a.memberIds.length)
  for (const { id, name } of groups) {
    // By the round's season, since after a finale the current one may be the next.
    const { rows, scoredRoundIds, countsFrom } = await request(api.group, {
      params: { id },
      query: { season: round.season },
    })
    const me = rows.find((row) => row.userId === userId)
    if (!me || scoredRoundIds.indexOf(round.id) < countsFrom) continue
    const isTied = rows.some((row) => row !== me && row.rank === me.rank)
    const place = `${isTied ? 'joint ' : ''}${ordinal(me.rank)}`
    return {
      body: `You're ${place} of ${rows.length} in ${name}.`,
      path: `groups/${id}?season=${round.season}`,
    }
  }
}

async function forPlayer(round: Round, userId: string): Promise<Message> {
  const [points, place] = await Promise.all([
    describePoints(round),
    describePlace(round, userId),
  ])
  return place
    ? { ...place, body: `${points} ${place.body}` }
    : { body: points, path: `predict/${round.id}` }
}

export async function describeResult({
  round,
  corrected,
}: ResultsEvent): Promise<NotificationText> {
  const title = `${round.name}: ${corrected ? 'result corrected' : 'results are in'}`
  const session = await loadSession()
  if (!session) return { title, ...forAnyone }
  // The event comes only once, so a failed look-up must not lose the news.
  const message = await forPlayer(round, session.userId).catch(() => forAnyone)
  const isSamePlayer = (await loadSession()) === session
  return { title, ...(isSamePlayer ? message : forAnyone) }
}
