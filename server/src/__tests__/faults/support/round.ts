import type { Player } from '../../../demo/client'
import { driverId, withResult } from '../../../demo/release'
import { PRESEASON, ROUND, type Running } from './host'

const [RUS, ANT, LEC] = (['RUS', 'ANT', 'LEC'] as const).map(driverId)
const perfect = { p1: RUS, p2: ANT, p3: LEC, pole: RUS }

export const RESULT = withResult(PRESEASON, ROUND, perfect)

/** Two friends in a group, with picks that RESULT scores 23 and 12. */
export async function playRound(server: Running) {
  const players = await server.players(2)
  const [owner, friend] = players
  const params = { id: ROUND }
  await owner.api.savePrediction({ params, body: perfect })
  await friend.api.savePrediction({
    params,
    body: { ...perfect, p1: ANT, p2: RUS },
  })
  const { id, code } = await owner.api.createGroup({ body: { name: 'Pals' } })
  await friend.api.joinGroup({ body: { code } })
  return { owner, groupId: id }
}

/** Every place where the round's score shows. */
export async function scoresOn(
  server: Running,
  { owner, groupId }: { owner: Player; groupId: string },
) {
  const api = server.as(owner)
  const points = ({ rows }) => rows.map((row) => row.points)
  return {
    hasResult: (await api.round({ params: { id: ROUND } })).result !== null,
    prediction: (await api.myPredictions())[0].points,
    total: (await api.me()).seasonPoints,
    global: points(await api.leaderboard()),
    group: points(await api.group({ params: { id: groupId } })),
  }
}

export const UNSCORED = {
  hasResult: false,
  prediction: null,
  total: 0,
  global: [0, 0],
  group: [0, 0],
}

export const SCORED = {
  hasResult: true,
  prediction: 23,
  total: 23,
  global: [23, 12],
  group: [23, 12],
}
