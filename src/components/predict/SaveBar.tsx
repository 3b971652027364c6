import { useNavigation } from '@react-navigation/native'
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import type { SavePicks } from '@/hooks/usePredictions'
import { messageOf } from '@/lib/api/errors'
import { formatMoment } from '@/lib/format'
import { reviewPicks, samePicks } from '@/lib/predict/entry'
import type { MyRound } from '@/lib/predict/myRounds'
import { toast } from '@/stores/prompts'

function standingOf({ saved, draft }: MyRound): string {
  if (!saved) return "These picks don't count until you save them"
  return draft
    ? 'Your earlier picks count until you save these'
    : `Saved ${formatMoment(saved.submittedAt)}`
}

/** Save, under a line that says whether the picks count and what is left to do. */
export function SaveBar({
  mine,
  save,
}: {
  mine: MyRound
  save: SavePicks
}): ReactNode {
  const navigation = useNavigation()
  const { round, draft, picks } = mine
  const { todo, ready } = reviewPicks(picks, round).next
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
          title="Not saved. Your draft is kept on this device."
          detail={messageOf(save.error)}
        />
      ) : (
        <Text role="status" variant="caption" tone="muted" align="center">
          {todo ?? standingOf(mine)}
        </Text>
      )}
      <Button
        label="Save"
        disabled={!ready || !draft}
        busy={save.isPending}
        onPress={() => ready && save.mutate(ready, { onSuccess })}
      />
    </>
  )
}
