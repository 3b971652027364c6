import type { Slot } from '@core/schemas/predictions'
import type { Driver } from '@core/schemas/season'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'

import { DriverPicker } from '@/components/picks/DriverPicker'
import { Button } from '@/components/ui/Button'
import { Countdown } from '@/components/ui/Countdown'
import { Row, Stack } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { size, space } from '@/constants/scales'
import { findDriver, slotNames } from '@/lib/drivers'
import { formatMoment } from '@/lib/format'
import { movePlace, reviewPicks, slotsByDriver } from '@/lib/predict/entry'
import type { MyRound } from '@/lib/predict/myRounds'
import { setDraft } from '@/stores/drafts'

import { PodiumEditor } from './PodiumEditor'
import { ProvisionalLock, RoundHead } from './RoundHead'
import { POLE_MEANING, ScoringRulesButton } from './ScoringRules'
import { SlotCard, SlotLabel, type SlotProps } from './SlotCard'

interface Props {
  mine: MyRound
  drivers: readonly Driver[]
}

/** The four slots of an open round. Every change goes into its draft. */
export function PicksEditor({ mine, drivers }: Props): ReactNode {
  const { round, draft, picks } = mine
  const [choosing, setChoosing] = useState<Slot>()
  const { faults } = reviewPicks(picks, round)

  function describe(slot: Slot): SlotProps {
    const id = picks[slot]
    return {
      slot,
      driver: id ? findDriver(drivers, id) : undefined,
      fault: faults[slot],
      onPress: () => setChoosing(slot),
    }
  }

  return (
    <>
      <Stack gap="xs">
        <RoundHead mine={mine} />
        <Row wrap gap="xs">
          <Countdown until={round.locksAt} prefix="Locks in " variant="label" />
          <Text variant="caption" tone="muted">
            · {formatMoment(round.locksAt)}
          </Text>
        </Row>
        <ProvisionalLock round={round} />
      </Stack>
      <PodiumEditor
        describe={describe}
        onMove={(from, to) => setDraft(round.id, movePlace(picks, from, to))}
      />
      <Stack gap="sm">
        <Row>
          <SlotLabel slot="pole" />
          <Stack grow>
            <SlotCard {...describe('pole')} />
          </Stack>
        </Row>
        <Text variant="caption" tone="muted" style={styles.underCard}>
          {POLE_MEANING}
        </Text>
      </Stack>
      <Stack>
        <ScoringRulesButton />
        {draft && (
          <Button
            label="Discard changes"
            look="quiet"
            icon="arrow-undo-outline"
            onPress={() => setDraft(round.id)}
          />
        )}
      </Stack>
      {choosing && (
        <DriverPicker
          title={`Choose ${slotNames[choosing]}`}
          drivers={drivers.filter(({ id }) => round.entryIds.includes(id))}
          chosenId={picks[choosing]}
          notes={slotsByDriver(picks)}
          onPick={(id) => setDraft(round.id, { ...picks, [choosing]: id })}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  underCard: { marginLeft: size.touch + space.sm },
})
