import { driverId } from '../../demo/release'

export const picksOf = (p1, p2, p3, pole) => ({ p1, p2, p3, pole })

/** Picks from four codes, such as 'VER NOR PIA VER'. */
export const by = (codes: string) => picksOf(...codes.split(' ').map(driverId))

export async function pick(player, roundId, picks) {
  const { status, body } = await player.put(
    `/rounds/${roundId}/prediction`,
    picks,
  )
  if (status !== 200) throw new Error(`${roundId}: ${body.message}`)
}

export async function predictionOf(player, roundId) {
  const { body } = await player.get('/me/predictions')
  return body.find((prediction) => prediction.roundId === roundId)
}

/** Puts two players in one group, and gives how it stands from the first one's side. */
export async function rivalry(me, them) {
  const { body: group } = await me.post('/groups', { name: 'Rivals' })
  await them.post('/groups/join', { code: group.code })
  return async () => {
    const { rows } = (await me.get(`/groups/${group.id}`)).body
    const { points, rank, roundWins } = rows.find((row) => row.userId === me.id)
    const { wins, losses } = (
      await me.get(`/groups/${group.id}/compare/${them.id}`)
    ).body
    const globalRank = (await me.get('/leaderboard?scope=global')).body.me.rank
    return { points, rank, globalRank, roundWins, wins, losses }
  }
}

export const AHEAD = {
  rank: 1,
  globalRank: 1,
  roundWins: 1,
  wins: 1,
  losses: 0,
}
export const BEHIND = {
  rank: 2,
  globalRank: 2,
  roundWins: 0,
  wins: 0,
  losses: 1,
}
