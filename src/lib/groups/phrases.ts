import { outcomeOf } from '@core/groups/headToHead'
import type { HeadToHead, Place } from '@core/schemas/groups'
import { inSentence, plural } from '@core/wording'

export function placePhrase(place: Place, members: number): string {
  if (members === 1) return 'Just you so far'
  if (place.scoredRounds === 0) return 'No round scored yet'
  if (place.ahead)
    return `${place.ahead.gap} behind ${inSentence(place.ahead.displayName)}`
  return place.lead ? `Leading by ${place.lead}` : 'Level at the top'
}

export function movementPhrase(movement: number): string {
  if (movement === 0) return 'no change'
  return `${movement > 0 ? 'up' : 'down'} ${plural(Math.abs(movement), 'place')}`
}

export function pickedPhrase(picked: number, members: number): string {
  return `${picked} of ${members} picked`
}

export function runPhrase({ run, them }: HeadToHead): string {
  if (!run) return 'No rounds between you yet'
  const rounds = run.length === 1 ? 'round' : `${run.length} rounds`
  return {
    win: `You won the last ${rounds}`,
    draw: `You drew the last ${rounds}`,
    loss: `${inSentence(them.displayName)} won the last ${rounds}`,
  }[run.outcome]
}

export function leadPhrase(lead: number): string {
  return {
    win: `${lead} ahead`,
    draw: 'level',
    loss: `${-lead} behind`,
  }[outcomeOf(lead)]
}

/** What a best case does to my lead over a friend, which is negative when I trail. */
export function verdictPhrase(
  lead: number,
  gain: number,
  name: string,
): string {
  const friend = inSentence(name)
  const after = lead + gain
  if (after > 0)
    return lead > 0
      ? `That keeps you ahead of ${friend}, by ${after}.`
      : `That passes ${friend}, by ${after}.`
  if (after === 0) return `That leaves you level with ${friend}.`
  return `That doesn't pass ${friend}: you'd be ${-after} behind.`
}
