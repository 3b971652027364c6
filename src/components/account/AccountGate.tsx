import { displayNameSchema } from '@core/schemas/names'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Loaded } from '@/components/ui/Loaded'
import { Failure } from '@/components/ui/Notice'
import { OneFieldForm } from '@/components/ui/OneFieldForm'
import { useMe, useSetName, useSignIn } from '@/hooks/useAccount'
import { useUserId } from '@/hooks/useScreenQuery'

/** Shows its children to a named player. Anyone else signs in on the spot, so links survive. */
export function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const me = useMe()
  if (!useUserId()) return <SignInPrompt />
  return (
    <Loaded bare queries={{ me }}>
      {({ me }) =>
        me.displayName ? (
          children
        ) : (
          <EmptyState icon="person" title="What should friends call you?">
            <DisplayNameForm action="Continue" />
          </EmptyState>
        )
      }
    </Loaded>
  )
}

function SignInPrompt(): ReactNode {
  const { start, busy, error } = useSignIn()
  return (
    <EmptyState
      icon="podium"
      title="Pick the podium. Beat your friends."
      detail="Call the top three and the pole for every grand prix, then see who knows best."
    >
      <Failure error={error} />
      <Button label="Sign in" busy={busy} onPress={start} />
    </EmptyState>
  )
}

interface NameProps {
  action: string
  initial?: string
  onSaved?: () => void
}

export function DisplayNameForm({ onSaved, ...form }: NameProps): ReactNode {
  const { mutateAsync: setName } = useSetName()
  return (
    <OneFieldForm
      {...form}
      label="Display name"
      hint="3 to 20 characters. Everyone sees it in the rankings."
      autoCapitalize="words"
      schema={displayNameSchema}
      onSubmit={(name) => setName(name).then(onSaved)}
    />
  )
}
