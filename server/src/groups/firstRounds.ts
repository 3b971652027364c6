import { sql } from 'drizzle-orm'

import type { Db } from '../db/database'

/**
 * A group whose first round is cancelled starts at the following one. Otherwise
 * the round could come back months later and wipe the group's table.
 * Call it once `rounds` is written, and before `rescore`.
 */
export async function moveFirstRounds(tx: Db): Promise<void> {
  await tx.execute(sql`
    with moves as (
      select gone.key as gone, following.key as following
      from rounds gone, lateral (
        select key from rounds
        where season = gone.season and race_date >= gone.race_date and not cancelled
        order by race_date limit 1
      ) following
      where gone.cancelled
    ),
    -- In the order in which everything locks groups.
    moving as (
      select g.key, following from groups g join moves on gone = g.first_round_key
      order by g.key for no key update of g
    )
    update groups set first_round_key = following, version = version + 1
    from moving where groups.key = moving.key`)
}
