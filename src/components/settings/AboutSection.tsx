import type { ReactNode } from 'react'
import { Linking } from 'react-native'

import { ListCard, Section } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { ListRow } from '@/components/ui/ListRow'

import { Footnote } from './Footnote'

const credits = [
  {
    title: 'Data from F1DB',
    detail: 'Results, standings, calendar and circuits',
    url: 'https://github.com/f1db/f1db',
  },
  {
    title: 'Licensed CC BY 4.0',
    detail: 'Adapted for this app',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
]

export function AboutSection(): ReactNode {
  return (
    <Section title="Data source">
      <ListCard>
        {credits.map(({ url, ...words }) => (
          <ListRow
            key={url}
            {...words}
            trailing={<Icon name="open-outline" size={16} />}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </ListCard>
      <Footnote>
        This app is unofficial, with no connection to Formula 1, the FIA or any
        team.
      </Footnote>
    </Section>
  )
}
