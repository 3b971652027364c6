import { countGraphemes } from 'unicode-segmenter/grapheme'
import { z } from 'zod'

// Emoji and some scripts are spelled with these, though they draw nothing alone.
const JOINERS = /[\u200c\u200d\u{e0020}-\u{e007f}\p{Variation_Selector}]/gu
const HIDDEN = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}]/u
// U+2800, the empty Braille cell, is a symbol that looks like a space.
const BLANKS = /[\p{Zs}\u2800]+/gu
const VISIBLE = /[\p{L}\p{N}\p{P}\p{S}]/u
// The longest emoji takes 15 code units.
const UNITS_PER_CHARACTER = 16
// More marks than any script puts on one letter spill over the rows around it.
const PILED_MARKS = /\p{M}{7}/u

function nameSchema(min: number, max: number): z.ZodString {
  const lengthError = `Use ${min} to ${max} characters`
  return z
    .string()
    .max(max * UNITS_PER_CHARACTER, { error: lengthError, abort: true })
    .overwrite((name) => name.normalize('NFC').replace(BLANKS, ' ').trim())
    .refine((name) => !HIDDEN.test(name.replace(JOINERS, '')), {
      error: 'Remove hidden control or direction characters',
      abort: true,
    })
    .refine(
      (name) => countGraphemes(name) >= min && countGraphemes(name) <= max,
      { error: lengthError, abort: true },
    )
    .refine(
      (name) => !PILED_MARKS.test(name),
      'Use fewer accents on one letter',
    )
    .refine((name) => VISIBLE.test(name), 'Use characters that can be seen')
}

export const displayNameSchema = nameSchema(3, 20)
export const groupNameSchema = nameSchema(3, 30)

/** Equal for names that differ only in letter case, width or joiners. */
export function nameKey(name: string): string {
  // Going through upper case folds ß with ss, and ς with σ.
  return name
    .normalize('NFKC')
    .replace(JOINERS, '')
    .replace(BLANKS, ' ')
    .trim()
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFKC')
}
