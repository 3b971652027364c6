import { SECOND } from '@core/time'
import { createStore } from 'zustand'
import { persist } from 'zustand/middleware'

import { keptOnDevice } from '@/lib/deviceStorage'

interface Drift {
  /** The server's clock minus the device's. Kept, so it also holds offline. */
  offset: number
}

export const clockDrift = createStore<Drift>()(
  persist(() => ({ offset: 0 }), keptOnDevice<Drift>('clock-drift')),
)

export function serverNow(): number {
  return Date.now() + clockDrift.getState().offset
}

export function noteServerTime(time: string): void {
  const offset = Date.parse(time) - Date.now()
  // Smaller changes are network jitter, and would make countdowns stutter.
  if (Math.abs(offset - clockDrift.getState().offset) > SECOND)
    clockDrift.setState({ offset })
}
