import { expect, it } from 'vitest'

import { describeOnBothDatabases } from './support/databases'
import { startServer } from './support/server'

describeOnBothDatabases('the server', (database) => {
  it('is healthy and tells the time', async () => {
    const { guest, operator } = await startServer(database.db)
    await operator.put('/admin/clock', { now: '2026-05-01T12:00:00+02:00' })
    const { status, headers } = await guest.get('/health')
    expect(status).toBe(200)
    expect(headers['x-server-time']).toBe('2026-05-01T10:00:00.000Z')
    expect((await guest.get('/openapi.json')).body.paths).toHaveProperty(
      '/health',
    )
  })
})
