import { Alert, Platform } from 'react-native'
import { create } from 'zustand'

export interface Question {
  title: string
  message: string
  action: string
  destructive?: boolean
}

interface Prompts {
  question: (Question & { answer: (agreed: boolean) => void }) | null
  toast: { text: string } | null
}

export const usePrompts = create<Prompts>(() => ({
  question: null,
  toast: null,
}))

/** Asks in the phone's own alert. On the web, which has none, `ConfirmDialog` asks. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      usePrompts.setState({ question: null })
      resolve(agreed)
    }
    if (Platform.OS === 'web')
      return usePrompts.setState({ question: { ...question, answer } })
    Alert.alert(question.title, question.message, [
      { text: 'Cancel', style: 'cancel', onPress: () => answer(false) },
      {
        text: question.action,
        style: question.destructive ? 'destructive' : 'default',
        onPress: () => answer(true),
      },
    ])
  })
}

export function toast(text: string): void {
  usePrompts.setState({ toast: { text } })
}
