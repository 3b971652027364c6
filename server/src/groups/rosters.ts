import type { Group, Player } from '@core/schemas/groups'
import { sql } from 'drizzle-orm'

import { batched } from '../db/batched'
import { type Db, prepared } from '../db/database'

export interface Member extends Player {
  key: number
}

/** Names one state of one group. */
export interface Stamp {
  key: number
  version: number
}

/** A group and its members, earliest account first. */
export interface Roster extends Stamp {
  group: Group
  members: Member[]
}

interface RosterQueries {
  stampOf(groupId: string): Promise<Stamp | undefined>
  /** Oldest group first. */
  stampsOfPlayer(playerKey: number): Promise<Stamp[]>
  rosterOf(groupKey: number): Promise<Roster | undefined>
}

type RosterRow = Stamp & Omit<Group, 'memberIds'> & { members: Member[] }

export function createRosterQueries(db: Db): RosterQueries {
  const byIds = prepared<Stamp & { id: string }>(
    db,
    'group stamps',
    sql`select id, key, version from groups where id = any(${sql.placeholder('ids')}::text[])`,
  )
  const byPlayer = prepared<Stamp>(
    db,
    'group stamps of a player',
    sql`
      select g.key, g.version from memberships m join groups g on g.key = m.group_key
      where m.player_key = ${sql.placeholder('playerKey')} order by g.key`,
  )
  const roster = prepared<RosterRow>(
    db,
    'roster',
    sql`
      select g.key, g.version, g.id, g.code, g.name,
        to_json(g.created_at) as "createdAt",
        (select id from players where key = g.owner_key) as "ownerId",
        (select id from rounds where key = g.first_round_key) as "firstRoundId",
        (
          select json_agg(member) from (
            select key, id as "userId", display_name as "displayName" from players
            where key = any(array(select player_key from memberships where group_key = g.key))
            order by key
          ) member
        ) as members
      from groups g where g.key = ${sql.placeholder('groupKey')}`,
  )

  return {
    stampOf: batched(async (ids: string[]) => {
      const stamps = new Map((await byIds({ ids })).map((row) => [row.id, row]))
      return ids.map((id) => stamps.get(id))
    }),
    stampsOfPlayer: (playerKey) => byPlayer({ playerKey }),
    async rosterOf(groupKey) {
      const [row] = await roster({ groupKey })
      if (!row) return undefined
      const { key, version, members, ...fields } = row
      const group = {
        ...fields,
        createdAt: new Date(row.createdAt).toISOString(),
        memberIds: members.map(({ userId }) => userId),
      }
      return { key, version, group, members }
    },
  }
}
