import { isUtf8 } from 'node:buffer'

import { parse } from 'csv-parse/sync'
import type { z } from 'zod'

import { FeedError } from './model'

/** Over three times the longest file of 2026. */
const MAX_ROWS = 100_000

/**
 * The rows of a CSV file that `keep` wants, read by header and checked against
 * `schema`. A column may be absent only if its field is optional.
 */
export function readCsv<Schema extends z.ZodObject>(
  name: string,
  bytes: Uint8Array,
  schema: Schema,
  keep: (row: z.output<Schema>) => boolean = () => true,
): z.output<Schema>[] {
  const rows: z.output<Schema>[] = []
  let columns: [field: string, index: number][] | undefined

  function readRecord(cells: string[], line: number): void {
    if (!columns) {
      columns = locateColumns(cells, schema)
      return
    }
    if (line > MAX_ROWS) throw new Error(`it has more than ${MAX_ROWS} rows`)
    const raw: Record<string, string | undefined> = {}
    for (const [field, index] of columns) raw[field] = cells[index]?.trim()
    const { data, error } = schema.safeParse(raw)
    if (error) {
      const field = String(error.issues[0]?.path[0])
      const value = JSON.stringify(raw[field]?.slice(0, 40))
      throw new Error(
        `line ${line}: ${field} is ${value}, but ${error.issues[0]?.message}`,
      )
    }
    if (keep(data)) rows.push(data)
  }

  try {
    if (!isUtf8(bytes)) throw new Error('it is not UTF-8 text')
    parse(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), {
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      trim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      max_record_size: 10_000,
      on_record: (cells, { lines }) => void readRecord(cells, lines),
    })
  } catch (error) {
    throw new FeedError(`${name}: ${(error as Error).message.slice(0, 300)}`)
  }
  if (!columns) throw new FeedError(`${name} is empty`)
  return rows
}

function locateColumns(
  header: string[],
  schema: z.ZodObject,
): [string, number][] {
  const titles = header.map((title) => title.trim().toLowerCase())
  return Object.entries(schema.shape).flatMap(([field, type]) => {
    const index = titles.indexOf(field.toLowerCase())
    if (index !== titles.lastIndexOf(field.toLowerCase()))
      throw new Error(`the column ${field} appears twice`)
    if (index >= 0) return [[field, index] as [string, number]]
    if (type.safeParse(undefined).success) return []
    throw new Error(
      `the column ${field} is missing from the comma-separated header on line 1`,
    )
  })
}
