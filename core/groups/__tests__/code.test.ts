import { expect, test } from 'vitest'

import { extractCode } from '../code'
import { invitationText } from '../messages'

const link = 'https://f1.example/app/join/K7M2QX'

test.each([
  'K7M2QX',
  ' k7m 2qx\n',
  'k7m-2qx',
  'K7M–2QX',
  'Ｋ７Ｍ２ＱＸ',
  link,
  `${link.toLowerCase()}/?from=chat`,
  `Try this: ${link}.`,
  'formulaonewidget://join/K7M2QX',
  invitationText({ name: 'a/join/AAAAAA', code: 'K7M2QX' }, link),
])('%j holds the code', (typed) => {
  expect(extractCode(typed)).toBe('K7M2QX')
})
