import { PgDialect } from 'drizzle-orm/pg-core'

// Loaded into a server under test. Sent a piece of SQL, it stops the process
// just before the statement that holds it, so that a kill lands exactly there.

let trigger: string | undefined
process.on('message', (fragment: string) => {
  trigger = fragment
  process.send!('armed')
})
process.channel!.unref()

const { sqlToQuery } = PgDialect.prototype
PgDialect.prototype.sqlToQuery = function (...args) {
  const query = sqlToQuery.apply(this, args)
  if (trigger && query.sql.includes(trigger)) {
    process.send!('frozen')
    process.kill(process.pid, 'SIGSTOP')
  }
  return query
}
