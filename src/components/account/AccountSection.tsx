import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { ListCard, Section } from '@/components/ui/Card'
import { ListRow } from '@/components/ui/ListRow'
import { Failure } from '@/components/ui/Notice'
import { useMe, useSignOut } from '@/hooks/useAccount'
import { useUserId } from '@/hooks/useScreenQuery'

export function AccountSection(): ReactNode {
  const { navigate } = useNavigation()
  const isGuest = !useUserId()
  const me = useMe()
  const signOut = useSignOut()
  return (
    <Section title="Account">
      {isGuest ? (
        <ListCard>
          <ListRow
            icon="log-in-outline"
            title="Sign in to play"
            onPress={() => navigate('SignIn')}
          />
        </ListCard>
      ) : (
        <>
          <ListCard>
            <ListRow
              icon="person-outline"
              title="Rename"
              detail={me.data?.displayName ?? undefined}
              onPress={() => navigate('Rename')}
            />
            <ListRow
              icon="log-out-outline"
              title={signOut.isPending ? 'Signing out…' : 'Sign out'}
              trailing={false}
              onPress={signOut.mutate}
            />
            <ListRow
              icon="trash-outline"
              tone="bad"
              title="Delete account"
              onPress={() => navigate('DeleteAccount')}
            />
          </ListCard>
          <Failure error={signOut.error} />
        </>
      )}
    </Section>
  )
}
