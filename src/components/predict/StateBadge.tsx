import type { PredictionState } from '@core/schemas/predictions'
import type { ComponentProps, ReactNode } from 'react'

import { Badge } from '@/components/ui/Chip'
import { droppedSlots } from '@/lib/predict/entry'
import type { MyRound } from '@/lib/predict/myRounds'

type Look = ComponentProps<typeof Badge>

const looks: Record<PredictionState, Look> = {
  open: { label: 'Open', tone: 'accentInk', icon: 'lock-open' },
  submitted: { label: 'Submitted', tone: 'good', icon: 'checkmark-circle' },
  locked: { label: 'Locked', icon: 'lock-closed' },
  scored: { label: 'Scored', icon: 'flag' },
  void: { label: 'Void', icon: 'ban' },
}

/** The prediction's state, unless something about it needs the player. */
export function stateLook({
  round,
  phase,
  state,
  saved,
  draft,
}: MyRound): Look {
  if (phase === 'open' && draft)
    return { label: 'Not saved', tone: 'near', icon: 'pencil' }
  if (phase === 'open' && saved && droppedSlots(saved, round).length > 0)
    return { label: 'Check picks', tone: 'bad', icon: 'alert-circle' }
  return looks[state]
}

export function StateBadge({ mine }: { mine: MyRound }): ReactNode {
  return <Badge {...stateLook(mine)} />
}
