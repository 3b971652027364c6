import {
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
} from 'drizzle-orm/pg-core'

import { players } from './accounts'
import { rounds } from './season'

export const groups = pgTable(
  'groups',
  {
    key: integer().primaryKey().generatedAlwaysAsIdentity(),
    id: text().notNull().unique(),
    code: text().notNull().unique(),
    name: text().notNull(),
    ownerKey: integer()
      .notNull()
      .references(() => players.key, { onDelete: 'cascade' }),
    firstRoundKey: smallint().references(() => rounds.key),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    /** Raised by any change to the group, its members or their names. */
    version: integer().notNull().default(0),
  },
  (table) => [index('groups_by_owner').on(table.ownerKey)],
)

function playersOfGroups<Name extends string>(name: Name) {
  return pgTable(
    name,
    {
      groupKey: integer()
        .notNull()
        .references(() => groups.key, { onDelete: 'cascade' }),
      playerKey: integer()
        .notNull()
        .references(() => players.key, { onDelete: 'cascade' }),
    },
    (table) => [
      primaryKey({
        name: `${name}_pkey`,
        columns: [table.groupKey, table.playerKey],
      }),
      index(`${name}_by_player`).on(table.playerKey),
    ],
  )
}

export const memberships = playersOfGroups('memberships')

/** Removed by the owner, and kept out until let back. */
export const removals = playersOfGroups('removals')
