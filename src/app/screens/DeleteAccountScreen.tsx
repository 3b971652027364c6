import type { ReactNode } from 'react'

import { AccountGate } from '@/components/account/AccountGate'
import { DeleteAccount } from '@/components/account/DeleteAccount'
import { Loaded } from '@/components/ui/Loaded'
import { Failure } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { useDeleteAccount } from '@/hooks/useAccount'
import { useMyGroups } from '@/hooks/useGroups'
import { useUserId } from '@/hooks/useScreenQuery'
import { toast } from '@/stores/prompts'

import type { ScreenProps } from '../navigation/types'

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactNode {
  const myId = useUserId()
  const groups = useMyGroups()
  const { mutate, isPending, error } = useDeleteAccount()

  function onSuccess(): void {
    navigation.popToTop()
    toast('Your account is deleted')
  }

  return (
    <Screen>
      {myId ? (
        <Loaded bare queries={{ groups }}>
          {(data) => (
            <DeleteAccount
              owned={data.groups.filter(({ ownerId }) => ownerId === myId)}
              // The question must name today's groups, not the cached ones.
              busy={isPending || groups.isFetching}
              onDelete={() => mutate(undefined, { onSuccess })}
            />
          )}
        </Loaded>
      ) : (
        <AccountGate>{null}</AccountGate>
      )}
      <Failure error={error} />
    </Screen>
  )
}
