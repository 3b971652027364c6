import { describe, expect, test } from 'vitest'

import { AFTER_THE_RACE, createHost, DATABASES } from './support/host'
import { playRound, RESULT, SCORED, scoresOn, UNSCORED } from './support/round'
import { keepSaving } from './support/saves'

describe.each(DATABASES)('SIGKILL on %s', { timeout: 240_000 }, (database) => {
  test('during saves loses no acknowledged pick', async (context) => {
    const host = await createHost(context, database)
    const server = await host.start()
    const saves = keepSaving(server, await server.players(12))
    await saves.until(300, 200)
    await server.stop('SIGKILL')
    await saves.stop()

    expect(new Set(saves.outcomes)).toEqual(new Set([200, 'no reply']))
    await saves.expectKeptBy(await host.start())
  })

  test('during scoring shows nothing half scored, and the restart finishes it', async (context) => {
    const host = await createHost(context, database)
    const first = await host.start()
    const round = await playRound(first)
    const later = { CLOCK_START: AFTER_THE_RACE }
    await first.setClock(AFTER_THE_RACE)
    const onlooker = database === 'PostgreSQL' && (await host.start(later))
    // After these, neither has a poll of its own due.
    await first.sync()
    if (onlooker) await onlooker.sync()

    // The result is written and the old ranking deleted, but the new one is not there yet.
    host.feed.publish(RESULT)
    await first.freezeAt('insert into ranking_blocks', first.sync)
    if (onlooker) {
      expect(await scoresOn(onlooker, round)).toEqual(UNSCORED)
      await onlooker.stop('SIGKILL')
    }
    expect(await first.stop('SIGKILL')).toBe('SIGKILL')

    const letDownload = host.feed.hold()
    const second = await host.start(later)
    expect(await scoresOn(second, round)).toEqual(UNSCORED)
    letDownload()
    await expect.poll(() => scoresOn(second, round)).toEqual(SCORED)
  })
})
