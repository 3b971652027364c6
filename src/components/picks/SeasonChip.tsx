import { type ReactNode, useState } from 'react'

import { Chip } from '@/components/ui/Chip'
import { ChoiceSheet } from '@/components/ui/ChoiceSheet'
import { useStatus } from '@/hooks/useSeason'

interface Props {
  season: number
  onChange: (season: number) => void
}

/** Chooses a season. Draws nothing until there is more than one. */
export function SeasonChip({ season, onChange }: Props): ReactNode {
  const seasons = useStatus().data?.seasons ?? []
  const [isChoosing, setChoosing] = useState(false)
  if (seasons.length < 2) return null
  return (
    <>
      <Chip
        label={String(season)}
        spoken={`Season: ${season}`}
        icon="chevron-down"
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title="Season"
          choices={seasons.map((value) => ({ value, label: String(value) }))}
          chosen={[season]}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  )
}
