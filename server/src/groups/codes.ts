import { randomInt } from 'node:crypto'

import { CODE_ALPHABET, CODE_LENGTH } from '@core/groups/code'
import type { Invite } from '@core/schemas/groups'
import { count, eq } from 'drizzle-orm'

import type { Db } from '../db/database'
import { groups, memberships } from '../db/schema/groups'

export function randomCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('')
}

export async function unusedCode(db: Db): Promise<string> {
  const code = randomCode()
  const isTaken = await db.$count(groups, eq(groups.code, code))
  return isTaken ? unusedCode(db) : code
}

export async function findInvite(
  db: Db,
  code: string,
): Promise<Invite | undefined> {
  const [invite] = await db
    .select({ code: groups.code, name: groups.name, size: count() })
    .from(groups)
    .innerJoin(memberships, eq(memberships.groupKey, groups.key))
    .where(eq(groups.code, code))
    .groupBy(groups.key)
  return invite
}
