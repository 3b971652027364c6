import type { ReactNode } from 'react'

import { Freshness } from '@/components/ui/Loaded'
import { Notice } from '@/components/ui/Notice'
import { useSnapshotLoad } from '@/hooks/useWidgets'
import { messageOf } from '@/lib/api/errors'

/** Says when the previews are not live. Styling works without data, so nothing is hidden. */
export function SnapshotNotice(): ReactNode {
  const load = useSnapshotLoad()
  if (load.data) return <Freshness queries={[load]} place="banner" />
  if (!load.error) return null
  return (
    <Notice
      tone="near"
      icon="cloud-offline"
      title="Live data unavailable"
      detail={messageOf(load.error)}
    />
  )
}
