import { expect, test } from '@jest/globals'

import { editorStart } from '../editorStart'
import { styleNameSchema } from '../styles'
import { style } from './support/fixtures'

const styles = [style('drivers'), style('drivers', { id: '2', name: 'Night' })]

test.each([
  [{ kind: 'drivers', styleId: '1' }, 'My style', 'My style'],
  [{ kind: 'drivers', styleId: '2' }, 'locked', 'Night'],
  [{ kind: 'drivers' }, 'locked', 'My style 2'],
  [{ kind: 'teams', size: 'huge' }, 'My style', 'My style'],
  [{ kind: 'countdown' }, 'locked', 'My style'],
  [{ kind: 'teams', styleId: '1' }, 'missing', 'missing'],
  [{ kind: 'constructor' }, 'missing', 'missing'],
])('%j opens %s for free and %s with Premium', (asked, free, paid) => {
  const opened = [false, true]
    .map((premium) => editorStart({ styles, premium }, asked))
    .map((start) => start.initial?.name ?? start)
  expect(opened).toEqual([free, paid])
})

test('names that a placed widget could not tell apart are refused', () => {
  const names = styleNameSchema(styles)
  expect(names.safeParse(' my  STYLE').error.issues[0].message).toMatch(
    'Another style',
  )
  expect(names.parse('  Day ')).toBe('Day')
})
