import { HOUR } from '@core/time'
import { beforeEach, expect, jest, test } from '@jest/globals'
import { Platform } from 'react-native'

import { notifier } from '../notifier'
import { phone } from './phone'

jest.mock(
  'expo-notifications',
  () => jest.requireActual('./phone').expoNotifications,
)

const text = { title: 'Miami', body: 'Results are in.', path: 'groups/7' }

beforeEach(() => {
  jest.restoreAllMocks()
  phone.reset()
})

test.each([
  ['a new iPhone', 'undetermined', false, true, 'unasked'],
  ['a new Android 13', 'denied', false, true, 'unasked'],
  ['a refusal', 'denied', false, false, 'denied'],
  ['an Android with the app muted', 'denied', true, true, 'denied'],
  ['a grant', 'granted', true, true, 'granted'],
])(
  'reads the permission of %s',
  async (_, status, granted, canAskAgain, is) => {
    phone.permission = { status, granted, canAskAgain }
    expect(await notifier.getPermission()).toBe(is)
  },
)

test('on Android, asking makes the channel that notifications then use', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  await notifier.requestPermission()
  const [channelId] = phone.channels
  const date = new Date(Date.now() + HOUR)
  await notifier.scheduleLocal('lock', date, text)
  expect(channelId).toBeDefined()
  expect(phone.pending.get('lock').trigger).toEqual({
    type: 'date',
    date,
    channelId,
  })
})

test.each([-HOUR, 0, 500])('a date %d ms off shows at once', async (wait) => {
  await notifier.scheduleLocal('results', new Date(Date.now() + wait), text)
  expect(phone.shown).toHaveLength(1)
  expect(await notifier.pendingIds()).toEqual([])
})

test('the tap that started the app is reported once, and later taps as they come', async () => {
  await notifier.scheduleLocal('results', new Date(), text)
  phone.tap(phone.shown[0])
  const opened = jest.fn()
  notifier.onOpen(opened)()
  notifier.onOpen(opened)
  expect(opened.mock.calls).toEqual([['groups/7']])
  phone.tap(phone.shown[0])
  expect(opened).toHaveBeenCalledTimes(2)
})
