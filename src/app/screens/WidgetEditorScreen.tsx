import { type ReactNode, useState } from 'react'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { StyleEditor } from '@/components/widgets/StyleEditor'
import { editorStart } from '@/lib/widgets/editorStart'
import { isPremium, useReceipt } from '@/stores/premium'
import { useWidgetStyles } from '@/stores/widgets'

import type { ScreenProps } from '../navigation/types'

export function WidgetEditorScreen({
  route: { params },
  navigation,
}: ScreenProps<'WidgetEditor'>): ReactNode {
  // Fixed on opening, so that saving does not swap the form under the user.
  const [start] = useState(() => {
    const { styles } = useWidgetStyles.getState()
    const premium = isPremium(useReceipt.getState())
    return editorStart({ styles, premium }, params)
  })
  if (typeof start === 'object') return <StyleEditor {...start} />
  return (
    <Screen>
      {start === 'locked' ? (
        <EmptyState icon="lock-closed" title="This style needs Premium">
          <Button
            label="See Premium"
            onPress={() => navigation.replace('Premium')}
          />
        </EmptyState>
      ) : (
        <EmptyState icon="grid" title="There is no such style">
          <Button
            label="See all widgets"
            onPress={() => navigation.popTo('Tabs', { screen: 'Widgets' })}
          />
        </EmptyState>
      )}
    </Screen>
  )
}
