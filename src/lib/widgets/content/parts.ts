import { appLink } from '@/lib/appLink'

import type { Content, Line, Words } from '../types'

export const SPACER: Line = { cells: [], stretch: true }

export function words(
  text: string,
  size: number,
  more?: Partial<Words>,
): Words {
  return { text, size, tone: 'ink', ...more }
}

/** A line that holds one text. */
export function textLine(
  text: string,
  size: number,
  more?: Partial<Words>,
): Line {
  return { cells: [words(text, size, { width: 'fill', ...more })] }
}

/** Rows at the top of a column, as tall as they would be with `slots` of them. */
export function inSlots(rows: Line[], slots: number): Line[] {
  const length = Math.max(0, slots - rows.length)
  return [...rows, ...Array.from({ length }, () => SPACER)]
}

export function compose({
  title,
  note = '',
  path,
  columns,
}: Pick<Content, 'title' | 'columns'> & {
  note?: string
  path: string
}): Content {
  const sentences = columns
    .flat()
    .map(({ cells }) =>
      cells.flatMap((cell) => ('text' in cell ? cell.text : [])).join(' '),
    )
  const spoken = [title, note, ...sentences].filter(Boolean).join('. ')
  return { title, note, columns, url: appLink(path), spoken }
}

export function message(
  title: string,
  path: string,
  text: string,
  detail?: string,
): Content {
  const lines = [textLine(text, 14, { bold: true, lines: 3 })]
  if (detail) lines.push(textLine(detail, 11, { tone: 'muted', lines: 3 }))
  return compose({ title, path, columns: [[SPACER, ...lines, SPACER]] })
}
