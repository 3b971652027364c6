import {
  index,
  integer,
  pgTable,
  smallint,
  timestamp,
  uniqueIndex,
} from 'drizzle-orm/pg-core'

import { players } from './accounts'

/**
 * Points are never stored here: they follow from the picks and the result.
 * Rounds and drivers are never deleted and a save checks both, so their keys
 * go without the foreign keys that would lock five busy rows for every save.
 */
export const predictions = pgTable(
  'predictions',
  {
    submittedAt: timestamp({ withTimezone: true }).notNull(),
    playerKey: integer()
      .notNull()
      .references(() => players.key, { onDelete: 'cascade' }),
    roundKey: smallint().notNull(),
    p1: smallint().notNull(),
    p2: smallint().notNull(),
    p3: smallint().notNull(),
    pole: smallint().notNull(),
  },
  (table) => [
    uniqueIndex('predictions_by_player').on(table.playerKey, table.roundKey),
    index('predictions_by_round').on(table.roundKey),
  ],
)
