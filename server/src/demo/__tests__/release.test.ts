import { expect, test } from 'vitest'

import {
  driverId,
  dropRound,
  season,
  unzipTables,
  withResult,
  zipRelease,
} from '../release'

const picks = {
  p1: driverId('BOT'),
  p2: driverId('PER'),
  p3: driverId('STR'),
  pole: driverId('ALO'),
}

test('standings add up the results', () => {
  const release = ['2026-australia', '2026-china'].reduce(
    (before, id) => withResult(before, id, picks),
    season(2026, { rounds: 3 }),
  )
  const tables = unzipTables(zipRelease(release))
  const leader = ({ rows }) =>
    rows.find((row) => row.round === '2' && row.positionNumber === '1')
  expect(leader(tables['races-driver-standings'])).toMatchObject({
    driverId: 'valtteri-bottas',
    points: '50',
  })
  expect(leader(tables['races-constructor-standings'])).toMatchObject({
    constructorId: 'cadillac',
    points: '86',
  })
})

test('dropping a round shifts the later numbers and race ids', () => {
  const release = dropRound(season(2026, { rounds: 3 }), '2026-china')
  expect(unzipTables(zipRelease(release)).races.rows[1]).toMatchObject({
    grandPrixId: 'japan',
    id: '2',
    round: '2',
    qualifyingDate: '2026-03-28',
    qualifyingTime: '06:00',
  })
})

test('one description always gives the same bytes', () => {
  const build = () => zipRelease(season(2026, { after: 5 }))
  expect(build()).toEqual(build())
})
