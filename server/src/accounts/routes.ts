import { api } from '@core/api'
import type { User } from '@core/schemas/accounts'

import type { Context } from '../http/context'
import { ApiError } from '../http/errors'
import { signedOut } from '../http/route'
import { createReadUser } from '../ranking/global'
import type { Catalog, Catalogs } from '../season/catalog'
import { createVerifyIdToken } from './idTokens'
import { lockPlayer } from './lock'
import { deletePlayer, ensurePlayer, setDisplayName } from './players'
import { endSession, startSession } from './sessions'

export function accountRoutes(
  { route, spend, db, clock, settings }: Context,
  catalogs: Catalogs,
): void {
  const verifyIdToken = createVerifyIdToken(settings.oidc)
  const readUser = createReadUser(db)

  async function userOf(playerKey: number, catalog: Catalog): Promise<User> {
    const user = await readUser(playerKey, catalog.currentSeason(clock.now()))
    if (!user) throw signedOut()
    return user
  }

  route(api.signIn, async ({ body, reply }) => {
    const subject = await verifyIdToken(body.token)
    // Only refusals count against an address, and they never bar a good token.
    if (!subject) {
      await spend('refusedSignIn', reply)
      throw new ApiError('unauthorized', 'That sign-in did not work. Try again')
    }
    await spend('signIn', reply, { playerId: subject })

    const { key } = await ensurePlayer(db, subject, clock.now())
    const token = await db.transaction(async (tx) => {
      await lockPlayer(tx, key)
      return startSession(tx, key)
    })
    const user = await userOf(key, await catalogs.latest())
    return { token, user, needsName: user.displayName === null }
  })

  route(api.signOut, ({ caller }) => endSession(db, caller))

  route(api.me, async ({ caller }) =>
    userOf(caller.key, await catalogs.at(caller.gameVersion)),
  )

  route(api.setName, async ({ caller, body }) => {
    await setDisplayName(db, caller.key, body.displayName)
    return userOf(caller.key, await catalogs.at(caller.gameVersion))
  })

  route(api.deleteAccount, ({ caller }) => deletePlayer(db, caller.key))
}
