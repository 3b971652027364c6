import AsyncStorage from '@react-native-async-storage/async-storage'
import { createJSONStorage, type PersistOptions } from 'zustand/middleware'

/** Options for Zustand's `persist` that keep a store on the device. */
export function keptOnDevice<State>(name: string): PersistOptions<State> {
  return { name, version: 1, storage: createJSONStorage(() => AsyncStorage) }
}
