import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'

import { isPlayerKey } from './queryClient'

// Android cannot read back a stored value over 2 MB. A full group's is 15 kB.
const MOST_PLAYER_QUERIES = 80

function serialize(client: PersistedClient): string {
  let playerQueries = 0
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(
      ({ queryKey }) =>
        !isPlayerKey(queryKey) || ++playerQueries <= MOST_PLAYER_QUERIES,
    )
    // The data outlives a failed refresh. The failure does not.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null },
    }))
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

export const persistence: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'server-data',
    throttleTime: 200,
    serialize,
  }),
  maxAge: Infinity,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // The default drops a query whose last refresh failed, data and all.
    shouldDehydrateQuery: ({ state }) => state.data !== undefined,
  },
}
