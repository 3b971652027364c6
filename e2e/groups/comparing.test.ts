import { beforeAll, describe, expect, test } from 'vitest'

import { dropRound, season } from '../../server/src/demo/release'
import { button, cutApi, picksOf, see, seeNo } from '../support'
import {
  clipboardOf,
  pickRound,
  ranksOn,
  RESULT,
  startFourFriends,
  tableOn,
} from './friends'

// The tests follow one season, in order.
let world, group, players, ada, dev
beforeAll(async () => {
  ;({ world, group, players, ada, dev } = await startFourFriends())
  await pickRound('2026-miami', players, [12, 12, 3, null])
})

const open = (path = '', as = ada) =>
  world.open(`/groups/${group.id}${path}`, { as })
const labelled = (scope, name) =>
  scope.getByRole('group', { name, exact: true })
const choose = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name }).click()

describe('with three rounds scored', () => {
  test('the hub and the list show my place, and open the group in one tap', async () => {
    const summary =
      'Paddock Pals. 2nd of 4, down 1 place. 11 behind Cho. 3 of 4 picked'
    const page = await world.open('/', { as: ada })
    await button(page, summary).click()
    await see(page, "You're 2nd of 4")
    await page.goto('groups')
    await button(page, summary).waitFor()
  })

  test('the table shows the season, one round, or from a round on', async () => {
    const page = await open()
    await expect
      .poll(() => tableOn(page))
      .toEqual([
        '1st Cho, 38 points, up 2 places, 23 in the last round, 2 round wins',
        '2nd Ada (you), 27 points, 11 behind the leader, down 1 place, 3 in the last round, 1 round win',
        '3rd Ben, 26 points, 12 behind the leader, down 1 place, 3 in the last round, 1 round win',
        '4th Dev, 5 points, 33 behind the leader, missed the last round',
      ])

    await cutApi(page)
    await page.getByRole('radio', { name: 'Show one round' }).click()
    await choose(page, 'China')
    await expect
      .poll(() => ranksOn(page))
      .toEqual(['1st Ada (you) 12', '1st Cho 12', '3rd Dev 5', '4th Ben 0'])
    await page.getByRole('radio', { name: 'Count from a round on' }).click()
    await choose(page, 'China')
    await expect
      .poll(() => ranksOn(page))
      .toEqual(['1st Cho 35', '2nd Ada (you) 15', '3rd Dev 5', '4th Ben 3'])
  })

  test('the chart shows me, the leader and whoever I choose', async () => {
    const page = await open()
    await button(page, 'Chart').click()
    const legend = labelled(page, 'Players in the chart')
    await page
      .getByRole('img', { name: 'round by round: −11, 0, −11' })
      .waitFor()
    await see(legend, 'Ada', 'Cho')
    await seeNo(legend, 'Dev')
    await button(page, 'Choose players').click()
    await choose(page, 'Dev')
    await button(page, 'Close').click()
    await see(legend, 'Dev')
    await page.getByRole('radio', { name: 'Rank' }).click()
    await page
      .getByRole('img', { name: 'round by round: 2nd, 1st, 2nd' })
      .waitFor()
  })

  test('a scored round marks each pick, and has a recap to share', async () => {
    const page = await open()
    await page
      .getByRole('button', { name: /Japan.*Cho wins with 23 points/ })
      .click()
    await see(labelled(page, 'Picks of Cho'), 'Winner', 'Bonus +5', '23 pts')
    await see(labelled(page, 'Picks of Dev'), 'No picks', '0 pts')
    await button(page, 'Share the recap').click()
    await expect
      .poll(() => clipboardOf(page))
      .toBe(
        [
          '🏁 Japanese Grand Prix · Paddock Pals',
          '🏆 Cho wins with 23 points',
          '📈 Biggest climber: Cho, up 2 to 1st',
          '1st Cho · 38',
          '2nd Ada · 27',
          '3rd Ben · 26',
          `${world.url}/app/join/${group.code}`,
        ].join('\n'),
      )

    await button(page, 'Previous round').click()
    await see(page, 'Ada and Cho share the win with 12 points')
    const mine = labelled(page, 'Picks of Ada')
    await labelled(mine, 'P1 Antonelli, On the podium, 2 points').waitFor()
    await labelled(mine, 'P3 Leclerc, Exact, 5 points').waitFor()
    await labelled(
      labelled(page, 'Picks of Ben'),
      'Pole Norris, Missed, 0 points',
    ).waitFor()
  })

  test('head to head gives the record, the run, the gap and both picks', async () => {
    const page = await open()
    await button(page, /^1st Cho/).click()
    await labelled(page, 'Won 1, drawn 1, lost 1').waitFor()
    await see(
      page,
      'You v Cho',
      'Cho won the last round',
      "You're 11 behind",
      'Won 12–3',
      'Drawn 12–12',
      'Lost 3–23',
    )
    await labelled(page, 'Exact picks: you 5, Cho 7').waitFor()
    await labelled(page, 'Poles: you 3, Cho 3').waitFor()
    await page
      .getByRole('img', { name: '9 ahead, 9 ahead, 11 behind' })
      .waitFor()
    expect(
      await page.getByRole('group', { name: /^Pole Russell, Exact/ }).count(),
    ).toBe(6)
  })

  test('opening a group asks for everything at once, and offline it opens from the cache', async () => {
    const page = await world.open('/', { as: ada })
    await button(page, /^Paddock Pals/).waitFor()
    await page.waitForLoadState('networkidle')
    // Only the first reply gets through, so a second round trip would never draw.
    await cutApi(page)
    await page.route(
      `${world.url}/groups/${group.id}`,
      (route) => route.continue(),
      { times: 1 },
    )
    await button(page, /^Paddock Pals/).click()
    await expect.poll(() => ranksOn(page)).toHaveLength(4)

    await expect
      .poll(() => page.evaluate(() => localStorage['server-data']))
      .toContain('scoredRoundIds')
    await page.reload()
    await see(page, 'Live data unavailable', /Updated \w+/, "You're 2nd of 4")
    await button(page, /^1st Cho/).click()
    await see(page, "This didn't load", 'Try again')
  })
})

describe('through the next weekend', () => {
  test('before the lock I see who has picked, and then by itself what', async () => {
    const page = await open('/rounds/2026-miami')
    await see(page, '3 of 4 picked')
    await see(labelled(page, 'Still to pick'), 'Dev')
    await see(labelled(page, 'Picked'), 'Ben', 'Cho')
    await seeNo(page, /^PIA$/)
    await button(page, 'Remind them').click()
    await expect
      .poll(() => clipboardOf(page))
      .toMatch(
        /Miami Grand Prix lock in \d+d \d+h\.\nStill to pick: Dev\.\nhttp/,
      )

    const { locksAt } = await world.guest.round({
      params: { id: '2026-miami' },
    })
    world.setClock(Date.parse(locksAt) - 4000)
    await page.reload()
    await labelled(labelled(page, 'Picks of Cho'), 'P2 Piastri').waitFor()
    await labelled(page, 'Favourite for P1: Antonelli, 2 of 3').waitFor()
    await labelled(page, 'Favourite for Pole: Russell, 3 of 3').waitFor()
  })

  test('what if reorders the table on the device, and finds my best case', async () => {
    const page = await open('/rounds/2026-miami')
    await button(page, 'What if…').click()
    await see(page, 'Imagined, not real')
    const best = ['1st Ada (you) 50', '2nd Ben 49', '3rd Cho 41', '4th Dev 5']
    await expect.poll(() => ranksOn(page)).toEqual(best)

    await cutApi(page)
    await button(page, 'Imagined P1: Antonelli').click()
    await choose(page, 'Norris')
    await expect
      .poll(() => ranksOn(page))
      .toEqual(['1st Cho 46', '2nd Ada (you) 40', '3rd Ben 39', '4th Dev 5'])
    await button(page, 'Best case').click()
    await see(page, 'You can gain 20 points', 'That passes Cho, by 9')
    await button(page, 'Try this result').click()
    await expect.poll(() => ranksOn(page)).toEqual(best)

    await button(page, /^4th Dev/).click()
    await button(page, /^Best case against Dev/).click()
    await choose(page, 'Ben')
    await see(
      page,
      'No result gains you anything',
      'That keeps you ahead of Ben, by 1',
    )

    const without = await open('/rounds/2026-miami/what-if', dev)
    await button(without, 'Best case').click()
    await see(without, "That doesn't pass Ben: you'd be 21 behind")
  })

  test('the result ends what if, and a correction moves the table', async () => {
    await world.finish('2026-miami', RESULT)
    await see(await open('/rounds/2026-miami/what-if'), 'The real result is in')
    const page = await open()
    await expect.poll(() => ranksOn(page)).toContain('2nd Ada (you) 39')
    await world.finish('2026-miami', picksOf('ANT RUS LEC RUS'))
    await button(page, 'Refresh').click()
    await expect.poll(() => ranksOn(page)).toContain('1st Ada (you) 50')
  })

  test('a cancelled round shows no picks', async () => {
    await pickRound('2026-canada', players, [12, 3, 3, 3])
    await world.publish(dropRound(world.release(), '2026-canada'))
    const page = await open('/rounds/2026-canada')
    await see(page, 'This round was cancelled')
    await seeNo(page, /^PIA$/)
  })

  test('in a new season the group starts again, and the earlier one stays readable', async () => {
    await world.finish('2026-monaco', RESULT)
    const next = JSON.parse(
      JSON.stringify(season(2026, { rounds: 2 })).replaceAll('2026', '2027'),
    )
    await world.publish([...world.release(), ...next])
    const page = await open()
    await see(page, 'No round scored yet')
    await button(page, 'Season: 2027').click()
    await choose(page, '2026')
    await expect.poll(() => ranksOn(page)).toContain('1st Ada (you) 50')
    await button(page, /^3rd Cho/).click()
    await labelled(page, 'Won 2, drawn 1, lost 1').waitFor()
  })
})
