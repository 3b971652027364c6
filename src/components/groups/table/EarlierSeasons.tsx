import type { ReactNode } from 'react'

import { Section } from '@/components/ui/Card'
import { Chip } from '@/components/ui/Chip'
import { Row } from '@/components/ui/Layout'
import { useStatus } from '@/hooks/useSeason'

export function EarlierSeasons({
  onOpen,
}: {
  onOpen: (year: number) => void
}): ReactNode {
  const { season, seasons = [] } = useStatus().data ?? {}
  const earlier = seasons.filter((year) => season && year < season)
  if (earlier.length === 0) return null
  return (
    <Section title="Earlier seasons">
      <Row wrap>
        {earlier.map((year) => (
          <Chip
            key={year}
            label={`${year} season`}
            icon="chevron-forward"
            onPress={() => onOpen(year)}
          />
        ))}
      </Row>
    </Section>
  )
}
