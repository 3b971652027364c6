import { groupNameSchema } from '@core/schemas/names'
import type { ReactNode } from 'react'

import { OneFieldForm } from '@/components/ui/OneFieldForm'

interface Props {
  action: string
  initial?: string
  onSubmit: (name: string) => Promise<unknown>
}

export function GroupNameForm(props: Props): ReactNode {
  return (
    <OneFieldForm
      {...props}
      label="Group name"
      hint="3 to 30 characters"
      autoCapitalize="words"
      schema={groupNameSchema}
    />
  )
}
