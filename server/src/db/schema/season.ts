import {
  boolean,
  date,
  integer,
  pgTable,
  smallint,
  text,
  timestamp,
} from 'drizzle-orm/pg-core'

/** Picks and results store `key`, so a change of the feed's id touches one row. */
export const drivers = pgTable('drivers', {
  key: smallint().primaryKey().generatedAlwaysAsIdentity(),
  id: text().notNull().unique(),
})

/** A save holds a share lock on its round's row, so write a row only when it changes. */
export const rounds = pgTable('rounds', {
  key: smallint().primaryKey().generatedAlwaysAsIdentity(),
  id: text().notNull().unique(),
  season: smallint().notNull(),
  raceDate: date().notNull(),
  locksAt: timestamp({ withTimezone: true }).notNull(),
  /** Locked for good, whatever the times say. */
  closed: boolean().notNull().default(false),
  cancelled: boolean().notNull().default(false),
  p1: smallint().references(() => drivers.key),
  p2: smallint().references(() => drivers.key),
  p3: smallint().references(() => drivers.key),
  pole: smallint().references(() => drivers.key),
  entryKeys: smallint().array().notNull(),
})

/** One row. Every transaction that changes drivers, rounds or results raises `version`. */
export const gameState = pgTable('game_state', {
  id: boolean().primaryKey().default(true),
  version: integer().notNull().default(0),
})
