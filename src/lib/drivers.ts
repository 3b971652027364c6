import type { Slot } from '@core/schemas/predictions'
import type { Driver } from '@core/schemas/season'

import { palettes } from '@/constants/palette'

export const slotNames: Record<Slot, string> = {
  p1: 'P1',
  p2: 'P2',
  p3: 'P3',
  pole: 'Pole',
}

/** A pick can be newer than the cached drivers. Until they refresh, its id names it. */
export function findDriver(drivers: readonly Driver[], id: string): Driver {
  const known = drivers.find((driver) => driver.id === id)
  if (known) return known
  const surname = id.slice(id.lastIndexOf('-') + 1).toUpperCase()
  return {
    id,
    code: surname.slice(0, 3),
    firstName: '',
    lastName: surname,
    teamId: '',
    teamName: '',
    colorHex: palettes.light.muted,
    number: null,
    nationality: '',
  }
}

export function fullName({ firstName, lastName }: Driver): string {
  return `${firstName} ${lastName}`.trim()
}
