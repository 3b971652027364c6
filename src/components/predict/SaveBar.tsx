import type { Prediction } from '@core/schemas/predictions'
import { useNavigation } from '@react-navigation/native'
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Row } from '@/components/ui/Layout'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import type { SavePicks } from '@/hooks/usePredictions'
import { messageOf } from '@/lib/api/errors'
import { formatMoment } from '@/lib/format'
import { lastPicks, reviewPicks, samePicks } from '@/lib/predict/entry'
import type { MyRound } from '@/lib/predict/myRounds'
import { setDraft } from '@/stores/drafts'
import { toast } from '@/stores/prompts'

function standingOf({ saved, draft }: MyRound): string {
  if (!saved) return "These picks don't count until you save them"
  return draft
    ? 'Your earlier picks count until you save these'
    : `Saved ${formatMoment(saved.submittedAt)}`
}

interface Props {
  mine: MyRound
  predictions: readonly Prediction[]
  save: SavePicks
}

/** Save, under a line that says whether the picks count and what is left to do. */
export function SaveBar({ mine, predictions, save }: Props): ReactNode {
  const navigation = useNavigation()
  const { round, saved, draft, picks } = mine
  const { todo, ready } = reviewPicks(picks, round).next
  const canSave = ready && draft
  const last = !saved && !ready && lastPicks(predictions, round)
  const hasFailed = save.error && draft && samePicks(draft, save.variables)

  function onSuccess(): void {
    void notificationAsync(NotificationFeedbackType.Success)
    toast(`Picks saved for ${round.shortName}`)
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <>
      {hasFailed ? (
        <Notice
          tone="bad"
          icon="alert-circle"
          title="Not saved. Your draft is kept."
          detail={messageOf(save.error)}
        />
      ) : (
        <Text role="status" variant="caption" tone="muted" align="center">
          {todo ?? standingOf(mine)}
        </Text>
      )}
      <Row wrap>
        {last && !samePicks(last, picks) && (
          <Button
            grow
            label="Use my last picks"
            look="secondary"
            onPress={() => setDraft(round.id, last)}
          />
        )}
        <Button
          grow
          label="Save"
          look={canSave ? 'primary' : 'secondary'}
          disabled={!canSave}
          busy={save.isPending}
          onPress={() => ready && save.mutate(ready, { onSuccess })}
        />
      </Row>
    </>
  )
}
