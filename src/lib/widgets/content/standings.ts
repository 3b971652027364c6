import { rankAmong } from '@core/ranks'
import type { StandingRow, Standings } from '@core/schemas/season'
import { plural } from '@core/wording'

import type { WidgetSize } from '../kinds'
import type { WidgetStyle } from '../styles'
import type { Content, Line } from '../types'
import { compose, inSlots, message, words } from './parts'

/** The most rows that each size has room for. */
export const rowLimits = {
  drivers: { small: 5, medium: 10, large: 24 },
  teams: { small: 5, medium: 12, large: 24 },
}

const ONE_COLUMN = { small: 5, medium: 5, large: 12 }
const FEWEST_SLOTS = { small: 5, medium: 5, large: 10 }

interface Entry {
  rank: number
  row: StandingRow
  figure: number
}

function byPoints(rows: StandingRow[]): Entry[] {
  return rows.map((row) => ({ rank: row.position, row, figure: row.points }))
}

function byWins(rows: StandingRow[]): Entry[] {
  const wins = rows.map((row) => row.wins)
  return rows
    .filter((row) => row.wins > 0)
    .sort((a, b) => b.wins - a.wins)
    .map((row) => ({ rank: rankAmong(wins, row.wins), row, figure: row.wins }))
}

function narrowRow({ rank, row, figure }: Entry, lastRank: number): Line {
  const width = lastRank < 10 ? 8 : 15
  return {
    stretch: true,
    cells: [
      words(`${rank}`, 11, { tone: 'muted', width, right: true }),
      { stripe: row.colorHex },
      words(row.shortName, 12, { bold: true, width: 'fill' }),
      words(`${figure}`, 12, { bold: true, tone: 'accentInk' }),
    ],
  }
}

function wideRow({ rank, row, figure }: Entry, aside: string): Line {
  return {
    stretch: true,
    cells: [
      words(`${rank}`, 12, { tone: 'muted', width: 18, right: true }),
      { stripe: row.colorHex },
      words(row.name, 13, { bold: true, width: 'fill' }),
      ...(aside ? [words(aside, 11, { tone: 'muted' })] : []),
      words(`${figure}`, 13, {
        bold: true,
        tone: 'accentInk',
        width: 40,
        right: true,
      }),
    ],
  }
}

function asideOf(row: StandingRow, list: WidgetStyle['list']): string {
  if (row.kind === 'driver') return row.teamName
  return list === 'points' && row.wins > 0 ? plural(row.wins, 'win') : ''
}

export function standingsContent(
  { season, round, rows }: Standings,
  style: WidgetStyle & { kind: keyof typeof rowLimits },
  size: WidgetSize,
  { title: name, path }: { title: string; path: string },
): Content {
  const isWins = style.list === 'wins'
  const title = isWins ? 'Most wins' : name
  const entries = (isWins ? byWins(rows) : byPoints(rows)).slice(
    0,
    Math.min(style.rows, rowLimits[style.kind][size]),
  )
  if (entries.length === 0) return message(title, path, 'No wins yet')

  const half = Math.ceil(entries.length / 2)
  const parts =
    entries.length > ONE_COLUMN[size]
      ? [entries.slice(0, half), entries.slice(half)]
      : [entries]
  const isWide = size !== 'small' && parts.length === 1
  const toLines = (part: Entry[]): Line[] =>
    part.map((entry) =>
      isWide
        ? wideRow(entry, asideOf(entry.row, style.list))
        : narrowRow(entry, part.at(-1)!.rank),
    )
  return compose({
    title,
    path,
    note: size === 'small' ? `${season}` : `${season} · after round ${round}`,
    columns: parts.map((part) =>
      inSlots(toLines(part), Math.max(half, FEWEST_SLOTS[size])),
    ),
  })
}
