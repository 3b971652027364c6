import type { Driver } from '@core/schemas/season'
import { listNames } from '@core/wording'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { PickTiles, SlotHeads } from '@/components/picks/PickTiles'
import { Button } from '@/components/ui/Button'
import { Countdown } from '@/components/ui/Countdown'
import { Row, Stack } from '@/components/ui/Layout'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/scales'
import { findDriver } from '@/lib/drivers'
import { formatMoment } from '@/lib/format'
import { droppedSlots } from '@/lib/predict/entry'
import type { MyRound } from '@/lib/predict/myRounds'

import { HeroCard } from './HeroCard'
import { ProvisionalLock, RoundHead } from './RoundHead'

/** The next open round and its countdown, above what the reader can do about it. */
export function NextRoundCard({
  mine,
  children,
}: {
  mine: MyRound
  children: ReactNode
}): ReactNode {
  const { round } = mine
  return (
    <HeroCard>
      <RoundHead mine={mine} />
      <Row wrap gap="hair" style={styles.lock}>
        <Stack>
          <Text variant="overline" tone="muted">
            Picks lock in
          </Text>
          <Countdown until={round.locksAt} variant="display" />
        </Stack>
        <Text variant="label" tone="muted" style={styles.time}>
          {formatMoment(round.locksAt)}
        </Text>
      </Row>
      <ProvisionalLock round={round} />
      {children}
    </HeroCard>
  )
}

/** The saved picks, whatever needs attention, and the way to change them. Never a draft. */
export function NextRoundPicks({
  mine: { round, saved, draft },
  drivers,
}: {
  mine: MyRound
  drivers: readonly Driver[]
}): ReactNode {
  const { navigate } = useNavigation()
  const dropouts = saved
    ? droppedSlots(saved, round).map(
        (slot) => findDriver(drivers, saved[slot]).lastName,
      )
    : []
  const isSettled = saved && !draft && dropouts.length === 0
  const action = saved ? 'Change picks' : 'Make your picks'
  return (
    <>
      {saved && (
        <Stack gap="xs">
          <SlotHeads />
          <PickTiles picks={saved} drivers={drivers} />
        </Stack>
      )}
      {dropouts.length > 0 && (
        <Notice
          tone="bad"
          icon="alert-circle"
          title={`Not in this race: ${listNames([...new Set(dropouts)])}`}
        />
      )}
      {draft && (
        <Text variant="caption" tone="near">
          {saved
            ? 'Until you save your changes, the picks above count.'
            : "Your picks don't count until you save them."}
        </Text>
      )}
      <Button
        label={draft ? 'Finish your picks' : action}
        look={isSettled ? 'secondary' : 'primary'}
        onPress={() => navigate('PredictEntry', { roundId: round.id })}
      />
    </>
  )
}

const styles = StyleSheet.create({
  lock: { justifyContent: 'space-between', alignItems: 'flex-end' },
  time: { paddingBottom: space.xs },
})
