import { create } from 'zustand'

interface Question {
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

/** Asks in the app's own dialog, since `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      usePrompts.setState({ question: null })
      resolve(agreed)
    }
    usePrompts.setState({ question: { ...question, answer } })
  })
}

export function toast(text: string): void {
  usePrompts.setState({ toast: { text } })
}
