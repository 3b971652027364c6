import { test } from 'vitest'

import { season } from '../server/src/demo/release'
import { button, see, startWorld } from './support'

test('until a release has loaded the app says so, and then the game opens', async () => {
  const world = await startWorld({ release: null })
  const page = await world.open('/standings', { as: await world.player('Ada') })
  await see(page, 'No standings yet')
  await page.getByRole('tab', { name: 'Predict' }).click()
  await see(page, 'No calendar yet')

  await world.publish(season(2026, { rounds: 6, after: 2 }))
  await button(page, 'Check again').click()
  await see(page, 'Japanese Grand Prix', 'My groups')
})
