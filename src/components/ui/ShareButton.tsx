import { setStringAsync } from 'expo-clipboard'
import type { ComponentProps, ReactNode } from 'react'

import { shareText } from '@/lib/sharing/shareText'
import { toast } from '@/stores/prompts'

import { Button } from './Button'

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & { text: string }

export function ShareButton({ text, ...button }: Props): ReactNode {
  const share = (): Promise<void> =>
    shareText(text).then(
      (how) =>
        how === 'copied' ? toast('Copied. Paste it in your chat.') : undefined,
      () => toast("Couldn't share. Try again."),
    )
  return <Button icon="share-outline" {...button} onPress={share} />
}

export function CopyButton({ text, ...button }: Props): ReactNode {
  const copy = async (): Promise<void> =>
    toast((await setStringAsync(text)) ? 'Copied' : "Couldn't copy")
  return (
    <Button icon="copy-outline" look="secondary" {...button} onPress={copy} />
  )
}
