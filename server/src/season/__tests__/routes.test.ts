import { api } from '@core/api'
import { beforeEach, expect, it } from 'vitest'

import { describeOnBothDatabases } from '../../__tests__/support/databases'
import {
  type FeedServer,
  startServerWithFeed,
} from '../../__tests__/support/feed'
import { season } from '../../demo/release'

const preseason = [
  ...season(2025, { rounds: 2, after: 2 }),
  ...season(2026, { rounds: 3 }),
]
const afterOne = [
  ...season(2025, { rounds: 2, after: 2 }),
  ...season(2026, { rounds: 3, after: 1 }),
]

describeOnBothDatabases('the season routes', (database) => {
  let server: FeedServer
  const get = async (url) => (await server.guest.get(url)).body

  beforeEach(async () => {
    await database.reset()
    server = await startServerWithFeed(database.db)
  })

  it('are unavailable before any release, except the status', async () => {
    for (const url of ['/standings', '/rounds', '/rounds/x', '/drivers'])
      expect(await server.guest.get(url)).toMatchObject({
        status: 503,
        body: { code: 'unavailable' },
      })
    expect(await get('/status')).toMatchObject({ season: null, seasons: [] })
  })

  it('keep the contract, though their replies are sent unchecked', async () => {
    await server.publish(afterOne, '2026-03-09T00:00:00Z')
    for (const [url, { reply }] of [
      ['/standings', api.standings],
      ['/standings?kind=team', api.standings],
      ['/rounds', api.rounds],
      ['/rounds?season=2025', api.rounds],
      ['/rounds/2026-australia', api.round],
      ['/drivers', api.drivers],
      ['/drivers?season=2025', api.drivers],
    ] as const) {
      const body = await get(url)
      expect(reply.parse(body), url).toEqual(body)
    }
  })

  it('answer 404 for a round or a season that is not held', async () => {
    await server.publish(preseason)
    for (const url of [
      '/rounds/2026-atlantis',
      '/rounds?season=2019',
      '/drivers?season=2031',
    ])
      expect((await server.guest.get(url)).status, url).toBe(404)
  })

  it("show last season's table until round 1 has been run", async () => {
    await server.publish(preseason)
    expect(await get('/standings')).toMatchObject({ season: 2025, round: 2 })

    await server.publish(afterOne, '2026-03-08T10:00:00Z')
    const { rows, ...table } = await get('/standings')
    const { result } = await get('/rounds/2026-australia')
    expect(table).toMatchObject({ season: 2026, round: 1 })
    expect(rows[0]).toMatchObject({
      entityId: result.podium[0],
      points: 25,
      wins: 1,
      pointsByRound: [25],
      fetchedAt: '2026-03-08T10:00:00.000Z',
    })
    expect((await get('/drivers')).map(({ id }) => id)).toEqual(
      rows.map(({ entityId }) => entityId),
    )
  })

  it('follow the clock, and answer 304 only while nothing has changed', async () => {
    await server.publish(preseason)
    let etag = ''
    async function revalidateAt(time) {
      server.setTime(time)
      const { status, headers, body } = await server
        .client(undefined, { 'if-none-match': etag })
        .get('/rounds')
      etag = headers.etag
      return status === 304 ? body : [body[0].status, body[0].locked]
    }

    const unchanged = undefined
    for (const [time, expected] of [
      ['2026-03-01T00:00:00Z', ['scheduled', false]],
      ['2026-03-02T00:00:00Z', unchanged],
      ['2026-03-07T04:59:59.999Z', ['live', false]],
      ['2026-03-07T05:00:00Z', ['live', true]],
      ['2026-03-08T05:00:00Z', unchanged],
      ['2026-03-08T07:00:00Z', ['completed', true]],
    ])
      expect(await revalidateAt(time), time).toEqual(expected)

    await server.publish(afterOne)
    expect(await revalidateAt('2026-03-08T07:00:00Z')).toBeDefined()
  })
})
