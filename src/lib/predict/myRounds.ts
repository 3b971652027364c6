import { predictionState, type RoundPhase, roundPhase } from '@core/rounds'
import {
  type Picks,
  picksSchema,
  type Prediction,
  type PredictionState,
} from '@core/schemas/predictions'
import type { Round } from '@core/schemas/season'
import { perfectPicks, pointsFor } from '@core/scoring'

import { MOST_LOCKED_ON_TOP } from '../rounds'
import { samePicks } from './entry'

/** A round as one player sees it. */
export interface MyRound {
  round: Round
  phase: RoundPhase
  state: PredictionState
  /** Scored or void. */
  isOver: boolean
  saved?: Prediction
  /** Changes that are not saved. After the lock they only show that some were too late. */
  draft?: Partial<Picks>
  /** What the editor shows: the draft, or else the saved picks. */
  picks: Partial<Picks>
  /** The result, once scored. */
  actual?: Picks
  points: number
}

export function presentRounds(
  rounds: readonly Round[],
  predictions: readonly Prediction[],
  drafts: Partial<Record<string, Partial<Picks>>>,
  now: number,
): MyRound[] {
  return rounds.map((round) => {
    const phase = roundPhase(round, now)
    const saved = predictions.find(({ roundId }) => roundId === round.id)
    const isOver = phase === 'scored' || phase === 'void'
    const kept = isOver ? undefined : drafts[round.id]
    const draft = kept && !samePicks(kept, saved) ? kept : undefined
    const actual =
      phase === 'scored' && round.result
        ? perfectPicks(round.result)
        : undefined
    return {
      round,
      phase,
      state: predictionState(phase, Boolean(saved)),
      isOver,
      saved,
      draft,
      picks: draft ?? picksSchema.safeParse(saved).data ?? {},
      actual,
      points: actual ? pointsFor(saved ?? null, actual) : 0,
    }
  })
}

/** The clock has locked the round, or the server has scored it, since it was loaded. */
export function isOutdated(mine: MyRound): boolean {
  const { round, phase, saved, isOver, points } = mine
  if (phase === 'locked' && !round.locked) return true
  return saved !== undefined && saved.points !== (isOver ? points : null)
}

interface Agenda {
  /** Waiting for a result. */
  locked: MyRound[]
  next?: MyRound
  later: MyRound[]
  latestScored?: MyRound
  /** Newest first. */
  past: MyRound[]
}

export function agendaOf(season: readonly MyRound[]): Agenda {
  const [next, ...later] = season.filter(({ phase }) => phase === 'open')
  const locked = season
    .filter(({ phase }) => phase === 'locked')
    .slice(-MOST_LOCKED_ON_TOP)
  const past = season
    .filter((mine) => mine.phase !== 'open' && !locked.includes(mine))
    .reverse()
  return {
    locked,
    next,
    later,
    latestScored: past.find(({ phase }) => phase === 'scored'),
    past,
  }
}
