import type { ReactNode } from 'react'

import { ListCard } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { ListRow } from '@/components/ui/ListRow'

const benefits = [
  ['timer', 'Countdown widget', 'The time left until the next session'],
  ['color-palette', 'Any colour', 'For your widgets and for the app'],
  ['albums', 'Unlimited styles', 'One for each widget you place'],
  ['expand', 'Large next-race widget', 'The whole weekend, with dates'],
  ['trophy', 'Most wins', 'A second list for drivers and teams'],
] as const

export function Benefits(): ReactNode {
  return (
    <ListCard>
      {benefits.map(([icon, title, detail]) => (
        <ListRow
          key={title}
          leading={<Icon name={icon} tone="accentInk" />}
          title={title}
          detail={detail}
        />
      ))}
    </ListCard>
  )
}
