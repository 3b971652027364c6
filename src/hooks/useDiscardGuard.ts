import { useNavigation, usePreventRemove } from '@react-navigation/native'

import { confirm } from '@/stores/prompts'

/** Asks before the screen is left with unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): void {
  const navigation = useNavigation()
  usePreventRemove(hasChanges, async ({ data }) => {
    const agreed = await confirm({
      title: 'Discard your changes?',
      message: "They haven't been saved.",
      action: 'Discard',
      destructive: true,
    })
    if (agreed) navigation.dispatch(data.action)
  })
}
