import { randomInt } from 'node:crypto'

import { CODE_ALPHABET, CODE_LENGTH } from '@core/groups/code'

export function randomCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('')
}
