import { nextOpenRound } from '@core/rounds'
import { DAY, HOUR, MINUTE } from '@core/time'
import { beforeAll, describe, expect, test } from 'vitest'

import { dropRound, moveSessions, season } from '../server/src/demo/release'
import {
  button,
  choose,
  picksOf,
  savedPicks,
  savePicks,
  see,
  seeNo,
  startWorld,
  type World,
} from './support'

describe('through a season', () => {
  let world: World
  beforeAll(async () => {
    world = await startWorld({
      release: season(2026, { rounds: 12 }),
      now: '2026-03-01T00:00:00Z',
    })
  })

  /** Each test uses up rounds, and takes whichever is next. */
  async function nextRound() {
    return nextOpenRound(await world.guest.rounds(), world.server.clock.now())
  }

  async function playerWithPicks(name, codes = 'RUS ANT LEC NOR') {
    const [player, round] = [await world.player(name), await nextRound()]
    await savePicks(player, round.id, codes)
    return { player, round }
  }

  function row(page, { shortName }, words) {
    return button(page, new RegExp(`^${shortName}, .*${words}`)).first()
  }

  function seeGroup(page, name) {
    return page.getByRole('group', { name }).waitFor()
  }

  test('at the lock the entry and the hub turn Locked by themselves, and the API refuses a late save', async () => {
    const { player, round } = await playerWithPicks('Punctual')
    world.setClock(Date.parse(round.locksAt) - 10 * MINUTE)
    const options = { as: player, prepare: (page) => page.clock.install() }
    const entry = await world.open(`/predict/${round.id}`, options)
    const hub = await world.open('/', options)
    await see(entry, 'Submitted', /Locks in \d+m \d+s/)
    await see(hub, 'Submitted')

    await world.lock(round.id)
    // With no reply to go by, only the screens' own clock can lock them.
    for (const page of [entry, hub]) {
      await page.route('**/{status,rounds}*', () => {})
      await page.clock.fastForward(10 * MINUTE)
    }
    await see(entry, /^Locked$/, 'These are the picks that count')
    await seeGroup(
      entry,
      'Your picks: P1 Russell, P2 Antonelli, P3 Leclerc, Pole Norris',
    )
    expect(await button(entry, /^(Save|P1: .*)$/).count()).toBe(0)
    await row(hub, round, 'Locked').waitFor()
    await see(hub, (await nextRound()).name, 'Make your picks')

    await expect(
      savePicks(player, round.id, 'NOR PIA VER NOR'),
    ).rejects.toMatchObject({ status: 409, code: 'locked' })
  })

  test('a save that comes too late shows the saved picks, and says why', async () => {
    const { player, round } = await playerWithPicks('Tardy')
    const page = await world.open(`/predict/${round.id}`, { as: player })
    await choose(page, { P1: 'Hamilton' })
    await page.route('**/prediction', async (route) => {
      await world.lock(round.id)
      await route.continue()
    })
    await button(page, 'Save').click()

    await see(page, /^Locked$/, "Too late: your changes weren't saved")
    await seeGroup(page, 'Your picks: P1 Russell')
    await seeNo(page, 'Hamilton')
    expect(await savedPicks(player, round.id)).toEqual(
      picksOf('RUS ANT LEC NOR'),
    )
  })

  test('a wrong device clock changes nothing', async () => {
    const { player, round } = await playerWithPicks('Traveller')
    const lock = Date.parse(round.locksAt)
    const openAt = (time) =>
      world.open(`/predict/${round.id}`, {
        as: player,
        prepare: (page) => page.clock.install({ time }),
      })

    world.setClock(lock - 2 * DAY - 5.5 * HOUR)
    const ahead = await openAt(lock + 400 * DAY)
    await see(ahead, 'Locks in 2d 5h')
    await choose(ahead, { Pole: 'Hamilton' })
    await button(ahead, 'Save').click()
    await see(ahead, 'Picks saved')

    await world.lock(round.id)
    const behind = await openAt(lock - 400 * DAY)
    await see(behind, /^Locked$/, 'Lewis Hamilton')
    expect(await button(behind, 'Save').count()).toBe(0)
  })

  test('picks score 12 and 23 with every point explained, and follow a correction', async () => {
    const { player: near, round } = await playerWithPicks(
      'Near',
      'ANT RUS LEC ANT',
    )
    const { player: perfect } = await playerWithPicks(
      'Perfect',
      'RUS ANT LEC ANT',
    )
    await world.finish(round.id, picksOf('RUS ANT LEC ANT'))

    const page = await world.open('/', { as: near })
    await button(page, /^Season total 12, global rank 2nd/).waitFor()
    await row(page, round, 'Scored, 12 points').click()
    await see(page, /^12 points$/, /^Scored$/)
    for (const line of [
      'P1 · Antonelli, On the podium, in P2, 2 points',
      'P2 · Russell, On the podium, in P1, 2 points',
      'P3 · Leclerc, Exact place, 5 points',
      'Pole · Antonelli, Took pole, 3 points',
      'Result: P1 Russell, P2 Antonelli, P3 Leclerc, Pole Antonelli',
    ])
      await seeGroup(page, line)

    const best = await world.open(`/predict/${round.id}`, { as: perfect })
    await see(best, /^23 points$/)
    await seeGroup(best, /^Bonus, .*, 5 points$/)

    await world.finish(round.id, picksOf('RUS ANT HAD ANT'))
    await button(best, 'Refresh').click()
    await see(best, /^13 points$/, 'Off the podium. Hadjar was P3')
  })

  test('a cancelled round is void with 0 points and leaves the total alone, and a missed one says so', async () => {
    const missed = await nextRound()
    await world.finish(missed.id)
    const { player, round: scored } = await playerWithPicks('Unlucky')
    await world.finish(scored.id, picksOf('RUS ANT LEC NOR'))
    const cancelled = await nextRound()
    await savePicks(player, cancelled.id, 'NOR PIA VER NOR')
    const page = await world.open('/', { as: player })
    await see(page, 'Submitted')
    await button(page, /^Season total 23,/).waitFor()

    await world.publish(dropRound(world.release(), cancelled.id))
    await button(page, 'Refresh').click()
    await row(page, cancelled, 'Void.*, 0 points').waitFor()
    await row(page, missed, 'Missed, 0 points').waitFor()
    expect(await button(page, /^Season total 23,/).count()).toBe(1)
    await row(page, cancelled, 'Void').click()
    await see(page, 'Void: 0 points', 'Piastri')
  })

  test('a lock with no confirmed time is marked provisional', async () => {
    const round = await nextRound()
    const qualifying = round.locksAt.slice(0, 10)
    const page = await world.open('/')
    await see(page, round.name)
    expect(await page.getByText('Provisional lock').count()).toBe(0)

    await world.publish(moveSessions(world.release(), round.id, { qualifying }))
    await button(page, 'Refresh').click()
    await see(page, 'Provisional lock')
  })
})

test('between seasons the hub says so, and the old season stays readable in the new one', async () => {
  const world = await startWorld({
    release: season(2025, { rounds: 1 }),
    now: '2025-03-01T00:00:00Z',
  })
  const ada = await world.player('Ada')
  await savePicks(ada, '2025-australia', 'NOR VER RUS NOR')
  await world.finish('2025-australia', picksOf('NOR VER RUS NOR'))
  const page = await world.open('/', { as: ada })
  await see(page, 'The 2025 season is over')

  await world.publish([...world.release(), ...season(2026, { rounds: 2 })])
  await button(page, 'Refresh').click()
  await see(page, 'Make your picks', 'after the first race of 2026')
  await button(page, /^Season total 0,/).waitFor()

  async function choose2025() {
    await button(page, 'Season: 2026').click()
    await button(page.getByRole('dialog'), '2025').click()
  }
  await choose2025()
  await see(page, '23 points in 2025')
  await button(page, /^Australia, .*23 points/).click()
  await see(page, 'A perfect round')

  await page.goto('leaderboard')
  await button(page, /^1st, Ada, You, 0 points/).waitFor()
  await choose2025()
  expect(await button(page, /Ada, You, 23 points/).innerText()).toContain('23')
})
