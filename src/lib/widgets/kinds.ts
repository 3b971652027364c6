// JSON, so that the config plugin can read it too.
import catalog from './catalog.json'

/** `nativeName` names a native class. Changing it removes the widgets that people have placed. */
export const kindFacts = catalog.kinds
export type WidgetKind = keyof typeof kindFacts
export const widgetKinds = Object.keys(kindFacts) as WidgetKind[]

export const sizeNames = { small: 'Small', medium: 'Medium', large: 'Large' }
export type WidgetSize = keyof typeof sizeNames
export const widgetSizes = Object.keys(sizeNames) as WidgetSize[]

export const NO_SNAPSHOT_TEXT = catalog.noSnapshotText

export function isStandings(kind: WidgetKind): kind is 'drivers' | 'teams' {
  return kind === 'drivers' || kind === 'teams'
}

export function isPremiumKind(kind: WidgetKind): boolean {
  return kind === 'countdown'
}

export function needsPremium(kind: WidgetKind, size: WidgetSize): boolean {
  return isPremiumKind(kind) || (kind === 'nextRace' && size === 'large')
}
