import type { Standings } from '@core/schemas/season'

export type RoundPoints = Standings['rounds'][number] & { points: number }

export interface LineProps {
  values: number[]
  /** The value at the top edge. The bottom is 0. */
  top: number
  color: string
}
