import { boolean, pgTable, text, timestamp } from 'drizzle-orm/pg-core'

export const sandboxPurchases = pgTable('sandbox_purchases', {
  accountKey: text().primaryKey(),
  transactionId: text().notNull(),
  purchasedAt: timestamp({ withTimezone: true }).notNull(),
  active: boolean().notNull(),
})
