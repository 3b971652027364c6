import type { GroupRound } from './schemas/groups'
import type { PredictionState } from './schemas/predictions'
import type { Round, Session } from './schemas/season'
import { DAY } from './time'

export type RoundPhase = GroupRound['phase']

type Lockable = Pick<Round, 'status' | 'locked' | 'locksAt' | 'result'>

/** `now` is the server's clock, in milliseconds, here and below. */
export function roundPhase(round: Lockable, now: number): RoundPhase {
  if (round.status === 'cancelled') return 'void'
  if (round.result) return 'scored'
  return round.locked || now >= Date.parse(round.locksAt) ? 'locked' : 'open'
}

export function predictionState(
  phase: RoundPhase,
  saved: boolean,
): PredictionState {
  return phase === 'open' && saved ? 'submitted' : phase
}

export function nextOpenRound<R extends Lockable>(
  rounds: readonly R[],
  now: number,
): R | undefined {
  return rounds.find((round) => roundPhase(round, now) === 'open')
}

/** Locked and waiting for a result. */
export function lockedRounds<R extends Lockable>(
  rounds: readonly R[],
  now: number,
): R[] {
  return rounds.filter((round) => roundPhase(round, now) === 'locked')
}

export interface UpcomingSession {
  round: Round
  session: Session
}

/** Sessions yet to start, in order. One without a time counts until its day ends. */
export function upcomingSessions(
  rounds: readonly Round[],
  now: number,
): UpcomingSession[] {
  return rounds
    .filter(({ status }) => status === 'scheduled' || status === 'live')
    .flatMap((round) => round.sessions.map((session) => ({ round, session })))
    .filter(({ round, session }) =>
      session.startsAt
        ? Date.parse(session.startsAt) > now
        : Date.parse(session.date ?? round.raceDate) + DAY > now,
    )
}

/** A round's id starts with its season. */
export function seasonOf(roundId: string): number {
  return Number.parseInt(roundId, 10)
}
