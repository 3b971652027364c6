import { expect, jest, test } from '@jest/globals'
import { registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

import { runInBackground } from '../task'

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => {}),
}))

test('the registered task runs every job, also when one of them fails', async () => {
  const [first, second] = [jest.fn(async () => {}), jest.fn(async () => {})]
  runInBackground([first, second])
  const [name, run] = defineTask.mock.calls[0]
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 30 })

  expect(await run()).toBe('success')
  first.mockRejectedValueOnce(new Error('offline'))
  expect(await run()).toBe('failed')
  expect(second).toHaveBeenCalledTimes(2)
})
