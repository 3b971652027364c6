import { zodResolver } from '@hookform/resolvers/zod'
import { type ComponentProps, type ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { z } from 'zod'

import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { messageOf } from '@/lib/api/errors'

import { Button } from './Button'
import { Field } from './Field'
import { Stack } from './Layout'

interface Props extends Pick<
  ComponentProps<typeof Field>,
  'label' | 'hint' | 'autoCapitalize'
> {
  /** The rule that the server applies too. */
  schema: z.ZodString
  initial?: string
  action: string
  /** A rejection is shown beside the field, and the text stays. */
  onSubmit: (text: string) => Promise<unknown>
}

export function OneFieldForm({
  schema,
  initial = '',
  action,
  onSubmit,
  ...field
}: Props): ReactNode {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initial },
  })
  const { field: input, fieldState } = useController({ control, name: 'text' })
  const { isDirty, isSubmitting, isSubmitSuccessful } = formState
  useDiscardGuard(isDirty && !isSubmitting && !isSubmitSuccessful)

  const submit = handleSubmit(({ text }) =>
    onSubmit(text).catch((error: unknown) =>
      setError('text', { message: messageOf(error) }),
    ),
  )
  return (
    <Stack gap="lg">
      <Field
        {...field}
        autoFocus
        returnKeyType="done"
        value={input.value}
        error={fieldState.error?.message}
        onChangeText={input.onChange}
        onSubmitEditing={() => !isSubmitting && submit()}
      />
      <Button label={action} busy={isSubmitting} onPress={submit} />
    </Stack>
  )
}
