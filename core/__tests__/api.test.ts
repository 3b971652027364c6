import { expect, test } from 'vitest'

import { api, pathOf } from '../api'

test.each([
  ['auth0|7/x?y', '/groups/g/members/auth0%7C7%2Fx%3Fy'],
  ['..', '/groups/g/members/-'],
  ['', '/groups/g/members/-'],
])(
  'a member called %j cannot turn a removal into another route',
  (uid, path) => {
    const { pathname } = new URL(
      pathOf(api.removeMember, { id: 'g', uid }),
      'http://localhost',
    )
    expect(pathname).toBe(path)
  },
)
