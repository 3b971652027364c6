import { index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core'

export const players = pgTable('players', {
  /** Rises with each sign-up, so it is also the player's seniority. */
  key: integer().primaryKey().generatedAlwaysAsIdentity(),
  /** The sign-in service's subject. */
  id: text().notNull().unique(),
  displayName: text(),
  nameKey: text().unique('players_name_key_unique'),
  createdAt: timestamp({ withTimezone: true }).notNull(),
})

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    playerKey: integer()
      .notNull()
      .references(() => players.key, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_by_player').on(table.playerKey)],
)
