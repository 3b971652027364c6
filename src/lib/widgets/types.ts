import type { Round, Standings } from '@core/schemas/season'

import type { Scheme } from '@/constants/palette'

import type { WidgetStyle } from './styles'

/** The championship as the app last loaded it. A part is missing until it has loaded once. */
export interface Snapshot {
  drivers?: Standings
  teams?: Standings
  rounds?: Round[]
}

/** Everything that the placed widgets are drawn from. */
export interface WidgetState {
  snapshot: Snapshot
  styles: readonly WidgetStyle[]
  premium: boolean
  /** The style's id for each placed Android widget. */
  placements: Record<number, string>
}

export interface HomeScreen {
  /** Brings every placed widget up to date. */
  show(state: WidgetState): Promise<void>
}

export interface Words {
  text: string
  size: number
  tone: 'ink' | 'muted' | 'accentInk'
  bold?: boolean
  /** As wide as its text when left out. `fill` takes what its line has left. */
  width?: number | 'fill'
  right?: boolean
  lines?: number
  /** The server's time that `text` counts down to. iOS shows a live timer instead. */
  until?: number
}

/** A team's colour. */
export interface Stripe {
  stripe: string
}

export interface Line {
  cells: (Words | Stripe)[]
  /** Shares the height that is left with the other such lines. */
  stretch?: boolean
}

/** What a widget shows: a band in the accent over one or two columns. It holds no null, which iOS cannot store. */
export interface Content {
  title: string
  note: string
  columns: Line[][]
  /** The deep link that a tap opens. */
  url: string
  spoken: string
}

export type Colors = Record<
  'card' | 'accent' | 'onAccent' | Words['tone'],
  string
>

export interface Face {
  content: Content
  /** For each appearance of the system. They are equal for a style with a fixed theme. */
  colors: Record<Scheme, Colors>
}
