import { DAY } from '@core/time'

import { only } from '../../feed/collections'
import type { FeedDriver, FeedRound, RoundFacts } from '../../feed/model'
import { type HeldDriver, type HeldRound, indexById, type Keyed } from './state'

/**
 * Gives each item of a release the key it is held under, or a new one. An id that
 * is new to us is a rename if it and exactly one of the `displaced` are `alike`.
 */
function identify<Held extends Keyed, Item extends { id: string }>(
  held: readonly Held[],
  items: readonly Item[],
  displaced: readonly Held[],
  alike: (held: Held, item: Item) => boolean,
): (Item & Keyed)[] {
  const heldIds = new Set(held.map(({ id }) => id))
  const unknown = items.filter(({ id }) => !heldIds.has(id))
  const matches = new Map<Item, Held>()
  for (const item of unknown) {
    const match = only(displaced.filter((old) => alike(old, item)))
    if (match && only(unknown.filter((other) => alike(match, other))))
      matches.set(item, match)
  }

  const taken = new Set(matches.values())
  const ids = new Set(items.map(({ id }) => id))
  const byId = indexById(held)
  for (const item of items) {
    const match = byId.get(item.id)
    if (!match || matches.has(item) || taken.has(match)) continue
    // A former id leads to its holder only if he is not in the release himself.
    if (match.id !== item.id && ids.has(match.id)) continue
    matches.set(item, match)
    taken.add(match)
  }

  let lastKey = Math.max(0, ...held.map(({ key }) => key))
  return items.map((item) => {
    const match = matches.get(item)
    if (!match) return { ...item, key: ++lastKey, formerIds: [] }
    const formerIds = [...match.formerIds, match.id].filter(
      (id) => id !== item.id,
    )
    return { ...item, key: match.key, formerIds }
  })
}

const wordsOf = (name: string): string[] =>
  name
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/\p{L}{3,}/gu) ?? []

/** Born on one day with one surname, however it is accented, suffixed or ordered. */
function samePerson({ facts }: HeldDriver, driver: FeedDriver): boolean {
  if (!driver.birthDate || facts.birthDate !== driver.birthDate) return false
  const names = wordsOf(`${driver.firstName} ${driver.lastName}`)
  return (
    facts.lastName === driver.lastName ||
    wordsOf(facts.lastName).some((word) => names.includes(word))
  )
}

export function identifyDrivers(
  held: readonly HeldDriver[],
  drivers: readonly FeedDriver[],
): (FeedDriver & Keyed)[] {
  const byId = new Map(drivers.map((driver) => [driver.id, driver]))
  const displaced = held.filter((old) => {
    const holder = byId.get(old.id)
    return !holder || !samePerson(old, holder)
  })
  return identify(held, drivers, displaced, samePerson)
}

export function sameWeekend(raceDate: string, other: string): boolean {
  return Math.abs(Date.parse(raceDate) - Date.parse(other)) <= 3 * DAY
}

const sameEvent = (a: RoundFacts, b: RoundFacts) =>
  a.circuit.id === b.circuit.id && sameWeekend(a.raceDate, b.raceDate)

/** A round keeps its id wherever and whenever it moves. A new id at its circuit and weekend is a rename. */
export function identifyRounds(
  held: readonly HeldRound[],
  rounds: readonly FeedRound[],
): (FeedRound & Keyed)[] {
  const byId = new Map(rounds.map((round) => [round.id, round]))
  const alike = (old: HeldRound, round: FeedRound) =>
    sameEvent(old.feed.facts, round.facts)
  const displaced = held.filter((old) => {
    const holder = byId.get(old.id)
    return !holder || !alike(old, holder)
  })
  return identify(held, rounds, displaced, alike)
}
