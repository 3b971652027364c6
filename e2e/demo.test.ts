import { expect, test } from 'vitest'

import { ranksOn } from './groups/friends'
import {
  button,
  continueAs,
  screenshot,
  see,
  seeNo,
  startDemoWorld,
  text,
} from './support'

// With SCREENSHOTS set, this also takes the README's pictures.
test('a newcomer joins the simulated friends and plays a weekend forward', async () => {
  const world = await startDemoWorld()
  const page = await world.open('/')
  const back = () => button(page, 'Back').click()
  await see(page, 'Simulated friends and results')
  await button(page, 'Sign in to play').click()
  await button(page, 'Sign in').click()
  await continueAs(page, 'newcomer')
  await page.getByLabel('Display name').fill('Newcomer')
  await button(page, 'Continue').click()
  await button(page, /^Join the simulated friends/).click()
  await see(page, '7 members')
  await screenshot(page, 'join')
  await button(page, 'Join').click()
  await expect.poll(() => ranksOn(page)).toHaveLength(8)
  await screenshot(page, 'table')
  const before = await ranksOn(page)
  await button(page, 'Chart').click()
  await see(page, 'Choose players')
  await screenshot(page, 'chart')
  await button(page, 'Table').click()
  await button(page, /^\d\w\w Sim/)
    .first()
    .click()
  await see(page, 'Round by round')
  await screenshot(page, 'head-to-head')
  await back()

  await button(page, /Hungary/).click()
  await button(page, 'Make my picks').click()
  await button(page, /last picks/).click()
  await screenshot(page, 'entry')
  await button(page, 'Save').click()
  await see(page, 'Change my picks')
  await seeNo(page, 'Picks saved')
  await screenshot(page, 'round-open')

  await button(page, 'Play to lock').click()
  await button(page, 'What if…').click()
  await see(page, 'Imagined, not real')
  await screenshot(page, 'what-if')
  await back()

  await button(page, 'Play to result').click()
  await see(page, 'Share the recap')
  await screenshot(page, 'round')
  await text(page, '/app/join/').scrollIntoViewIfNeeded()
  await screenshot(page, 'recap')
  await back()
  await expect.poll(() => ranksOn(page)).not.toEqual(before)
  await button(page, 'Invite friends').click()
  await see(page, 'Copy code')
  await screenshot(page, 'invite')
  await back()
  await back()
  await button(page, /^Simulated Friends\. \d\w\w of 8/).waitFor()
  await screenshot(page, 'hub')

  await button(page, 'Challenges').click()
  await button(page, 'Create a group').click()
  await page.getByLabel('Group name').fill('Sunday Club')
  await button(page, 'Create group').click()
  await button(page, 'Manage group').click()
  await see(page, 'Make a new code')
  await screenshot(page, 'manage')
}, 240_000)
