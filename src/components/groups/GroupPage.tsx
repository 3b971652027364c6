import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { AccountGate } from '@/components/account/AccountGate'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Loaded, type LoadedProps, type Queries } from '@/components/ui/Loaded'
import { Screen } from '@/components/ui/Screen'

/** The frame of every screen that only a group's members may see. */
export function GroupPage<Q extends Queries>({
  wide,
  ...loaded
}: LoadedProps<Q> & { wide?: boolean }): ReactNode {
  const { navigate } = useNavigation()
  const gone = (
    <EmptyState
      icon="people"
      title="This isn't here any more"
      detail="The group may have been deleted, or someone is no longer in it."
    >
      <Button
        label="See my groups"
        onPress={() => navigate('Challenges', undefined, { pop: true })}
      />
    </EmptyState>
  )
  return (
    <Screen wide={wide}>
      <AccountGate>
        <Loaded gone={gone} {...loaded} />
      </AccountGate>
    </Screen>
  )
}
