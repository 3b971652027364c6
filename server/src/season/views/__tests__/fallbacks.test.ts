import { expect, it } from 'vitest'

import { liveryOf } from '../teams'
import { trackNotes } from '../trackNotes'

it('describes a circuit that has no note from its data', () => {
  const circuit = { id: 'new', place: 'Bangkok', street: true }
  expect(
    trackNotes({ ...circuit, lengthKm: 5.7, turns: 18, clockwise: false }),
  ).toBe(
    'A street circuit of 5.7 km in Bangkok, with 18 turns, run anticlockwise.',
  )
  expect(
    trackNotes({ ...circuit, lengthKm: null, turns: null, clockwise: null }),
  ).toBe('A street circuit in Bangkok.')
})

it('gives an unknown team a code and a neutral colour', () => {
  expect(liveryOf('hi-tech')).toEqual({ code: 'HIT', colorHex: '#64748B' })
})
