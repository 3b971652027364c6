import type { ReactNode } from 'react'

import { ListCard, Section } from '@/components/ui/Card'
import { RowFrame } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import { styleInUse } from '@/lib/widgets/styles'
import { useIsPremium } from '@/stores/premium'
import { useWidgetStyles } from '@/stores/widgets'

import { Wallpaper } from './Wallpaper'
import { WidgetPreview } from './WidgetPreview'

export function Dashboard(): ReactNode {
  const owned = { styles: useWidgetStyles().styles, premium: useIsPremium() }
  return (
    <Section title="Side by side">
      <ListCard role="group" aria-label="Side by side">
        <Wallpaper>
          <WidgetPreview look={styleInUse(owned, 'drivers')} size="small" />
          <WidgetPreview look={styleInUse(owned, 'teams')} size="small" />
        </Wallpaper>
        <RowFrame>
          <Text variant="caption" tone="muted">
            Two small widgets share a row of the home screen as your dashboard.
          </Text>
        </RowFrame>
      </ListCard>
    </Section>
  )
}
