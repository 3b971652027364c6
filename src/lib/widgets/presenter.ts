import { upcomingSessions } from '@core/rounds'

import { palettes, type Scheme } from '@/constants/palette'
import { inkOn, readableOn } from '@/lib/theme'

import { message } from './content/parts'
import { countdownContent, nextRaceContent } from './content/schedule'
import { standingsContent } from './content/standings'
import {
  isPremiumKind,
  isStandings,
  needsPremium,
  NO_SNAPSHOT_TEXT,
  type WidgetKind,
  type WidgetSize,
} from './kinds'
import { styleInUse, type WidgetStyle } from './styles'
import type { Colors, Content, Face, Snapshot, WidgetState } from './types'

const heads: Record<WidgetKind, { title: string; path: string }> = {
  drivers: { title: 'Drivers', path: 'standings?kind=driver' },
  teams: { title: 'Teams', path: 'standings?kind=team' },
  nextRace: { title: 'Next race', path: 'calendar' },
  countdown: { title: 'Next session', path: 'calendar' },
}

/** What a widget shows. `now` is the server's clock, here and below. */
export function present(
  snapshot: Snapshot,
  style: WidgetStyle,
  size: WidgetSize,
  now: number,
): Face {
  return {
    content: contentOf(snapshot, style, size, now),
    colors: { light: colorsOf(style, 'light'), dark: colorsOf(style, 'dark') },
  }
}

/** The same for a widget on the home screen, which shows only what is free or paid for. */
export function presentPlaced(
  state: WidgetState,
  widget: { kind: WidgetKind; size: WidgetSize; styleId: string | undefined },
  now: number,
): Face {
  const { kind, size, styleId } = widget
  const style = styleInUse(state, kind, styleId)
  const face = present(state.snapshot, style, size, now)
  if (state.premium || !needsPremium(kind, size)) return face
  const what = isPremiumKind(kind) ? 'widget' : 'size'
  const text = `This ${what} needs Premium`
  return {
    ...face,
    content: message(heads[kind].title, 'premium', text, 'Tap to unlock it.'),
  }
}

export function unknownStyleContent(kind: WidgetKind): Content {
  return message(
    heads[kind].title,
    'widgets',
    'No style has that name',
    'Touch and hold to edit this widget.',
  )
}

function contentOf(
  snapshot: Snapshot,
  style: WidgetStyle,
  size: WidgetSize,
  now: number,
): Content {
  const { kind } = style
  const { title, path } = heads[kind]
  if (isStandings(kind)) {
    const standings = snapshot[kind]
    return standings
      ? standingsContent(standings, { ...style, kind }, size, heads[kind])
      : message(title, path, NO_SNAPSHOT_TEXT)
  }
  if (!snapshot.rounds) return message(title, path, NO_SNAPSHOT_TEXT)

  const [next, ...later] = upcomingSessions(snapshot.rounds, now)
  if (!next)
    return message(
      title,
      path,
      'No more races this season',
      'Back with the next calendar.',
    )
  return kind === 'nextRace'
    ? nextRaceContent([next, ...later], size, title)
    : countdownContent([next, ...later], size, title, now)
}

function colorsOf({ theme, accentHex }: WidgetStyle, system: Scheme): Colors {
  const { card, ink, muted } = palettes[theme === 'system' ? system : theme]
  return {
    card,
    ink,
    muted,
    accent: accentHex,
    onAccent: inkOn(accentHex),
    accentInk: readableOn(accentHex, card),
  }
}
