import { expect, test } from 'vitest'

import { displayNameSchema, nameKey } from '../names'

const refusal = (name) =>
  displayNameSchema.safeParse(name).error?.issues[0].message

test.each([
  ['  Ada \u00a0 Lovelace\n', 'Ada Lovelace'],
  ['Zoe\u0308', 'Zoë'],
  ['山田太', '山田太'],
  ['می\u200cخواهم', 'می\u200cخواهم'],
  ['👨‍👩‍👧‍👦'.repeat(20), '👨‍👩‍👧‍👦'.repeat(20)],
  ['🏴󠁧󠁢󠁳󠁣󠁴󠁿🏎️🏁', '🏴󠁧󠁢󠁳󠁣󠁴󠁿🏎️🏁'],
])('%j is taken', (typed, kept) => {
  expect(displayNameSchema.parse(typed)).toBe(kept)
})

test.each([
  ['ab ', /3 to 20/],
  ['a'.repeat(21), /3 to 20/],
  ['👨‍👩‍👧‍👦', /3 to 20/],
  ['\u2800\u2800\u2800', /3 to 20/],
  ['Ada\u202egnal', /hidden/],
  ['Ada\u0000', /hidden/],
  ['Ad\u200ba', /hidden/],
  ['Ada\nBen', /hidden/],
  ['Ada\ud800', /hidden/],
  ['\u3164\u3164\u3164', /hidden/],
  ['\u200d \u200d \u200d', /can be seen/],
  [`Ada${'\u0301'.repeat(100)}`, /accents/],
])('%j is refused', (typed, reason) => {
  expect(refusal(typed)).toMatch(reason)
})

test.each([
  ['Straße', 'STRASSE'],
  ['ΟΔΥΣΣΕΥΣ', 'οδυσσευς'],
  ['Ａｄａ', 'ada'],
  ['A\u200dda', 'Ada'],
  ['Ada \u200d', 'Ada'],
])('%s and %s are one name', (a, b) => {
  expect(nameKey(a)).toBe(nameKey(b))
})
