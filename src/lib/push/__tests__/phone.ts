/** A stand-in for expo-notifications, after its types and its native source. */
export const phone = {
  reset() {
    phone.permission = { status: 'granted', granted: true, canAskAgain: true }
    phone.pending = new Map()
    phone.shown = []
    phone.channels = new Set()
    phone.lastTap = null
    phone.tapListeners = new Set()
  },
  tap(request) {
    phone.lastTap = { notification: { request } }
    phone.tapListeners.forEach((listener) => listener(phone.lastTap))
  },
}

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id) => phone.channels.add(id),
  getPermissionsAsync: async () => phone.permission,
  requestPermissionsAsync: async () => phone.permission,
  async scheduleNotificationAsync(request) {
    const { date } = request.trigger
    if (!date) return phone.shown.push(request)
    if (Math.floor(date / 1000) * 1000 <= Date.now())
      throw new Error('time interval must be greater than 0')
    phone.pending.set(request.identifier, request)
  },
  getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
  cancelScheduledNotificationAsync: async (id) => phone.pending.delete(id),
  dismissAllNotificationsAsync: async () => (phone.shown = []),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => (phone.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    phone.tapListeners.add(listener)
    return { remove: () => phone.tapListeners.delete(listener) }
  },
}
