import { type ReactNode, useState } from 'react'

import { Columns } from '@/components/ui/Layout'
import { Screen } from '@/components/ui/Screen'
import { Segments } from '@/components/ui/Segments'
import { Dashboard } from '@/components/widgets/Dashboard'
import { HelpCard } from '@/components/widgets/HelpCard'
import { KindCard } from '@/components/widgets/KindCard'
import { SnapshotNotice } from '@/components/widgets/SnapshotNotice'
import { sizeNames, type WidgetSize } from '@/lib/widgets/kinds'

export function WidgetsScreen(): ReactNode {
  const [size, setSize] = useState<WidgetSize>('medium')
  return (
    <Screen title="Widgets" wide>
      <SnapshotNotice />
      <Segments labels={sizeNames} value={size} onChange={setSize} />
      <Columns
        first={<KindCard kind="drivers" size={size} />}
        second={<KindCard kind="teams" size={size} />}
      />
      <Columns
        first={<KindCard kind="nextRace" size={size} />}
        second={<KindCard kind="countdown" size={size} />}
      />
      <Columns first={<Dashboard />} second={<HelpCard />} />
    </Screen>
  )
}
