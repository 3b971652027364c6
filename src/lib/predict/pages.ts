import { LEADERBOARD_PAGE_SIZE } from '@core/limits'

/** The page of a place, both counted from 1. */
export function pageOf(place: number): number {
  return Math.max(1, Math.ceil(place / LEADERBOARD_PAGE_SIZE))
}

/** "51–100 of 1,203". */
export function describePage(page: number, players: number): string {
  const before = (page - 1) * LEADERBOARD_PAGE_SIZE
  const [first, last, all] = [
    before + 1,
    before + LEADERBOARD_PAGE_SIZE,
    players,
  ].map((place) => Math.min(place, players).toLocaleString('en'))
  return `${first}–${last} of ${all}`
}
