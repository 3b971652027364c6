import { expect, it } from 'vitest'

import { describeOnBothDatabases } from '../../__tests__/support/databases'
import { ok, outcome } from '../../__tests__/support/game'
import { startServer } from '../../__tests__/support/server'

describeOnBothDatabases('the sandbox store', (database) => {
  it('sells once to an account, however it is typed, and restores it', async () => {
    const { guest } = await startServer(database.db)
    const restore = (account) => ok(guest.post('/sandbox/restore', { account }))
    expect(await restore('Ada')).toEqual({ purchase: null })

    const [first, second] = await Promise.all(
      ['Ada', ' ADA '].map((account) =>
        ok(guest.post('/sandbox/buy', { account })),
      ),
    )
    expect(first).toMatchObject({ productId: 'premium', active: true })
    expect(second).toEqual(first)
    expect(await restore('ada')).toEqual({ purchase: first })
    expect(await restore('Ben')).toEqual({ purchase: null })
  })

  it('keeps a refunded purchase as inactive, and sells again', async () => {
    const { guest, operator } = await startServer(database.db)
    const body = { account: 'Cho' }
    const refund = () => outcome(operator.post('/admin/sandbox/refund', body))
    expect(await refund()).toBe('404 not_found')
    const first = await ok(guest.post('/sandbox/buy', body))
    expect(await refund()).toBe('200')
    expect(await ok(guest.post('/sandbox/restore', body))).toEqual({
      purchase: { ...first, active: false },
    })
    const again = await ok(guest.post('/sandbox/buy', body))
    expect(again.active).toBe(true)
    expect(again.transactionId).not.toBe(first.transactionId)
  })
})
