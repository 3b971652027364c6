import type { ReactNode } from 'react'
import type { FallbackProps } from 'react-error-boundary'

import { queryClient } from '@/lib/cache/queryClient'

import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Screen } from './Screen'

/** In place of a screen that failed to draw. Cached data may be why, so it is loaded afresh. */
export function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  function retry(): void {
    void queryClient.resetQueries()
    resetErrorBoundary()
  }
  return (
    <Screen>
      <EmptyState
        icon="warning"
        title="Something went wrong"
        detail="Your saved picks are safe."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </Screen>
  )
}
