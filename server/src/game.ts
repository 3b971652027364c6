import { accountRoutes } from './accounts/routes'
import { groupJoinRoutes } from './groups/joinRoutes'
import { groupOwnerRoutes } from './groups/ownerRoutes'
import { createGroupReader } from './groups/reader'
import { groupViewRoutes } from './groups/viewRoutes'
import type { Context } from './http/context'
import { predictionRoutes } from './predictions/routes'
import { rankingRoutes } from './ranking/routes'
import type { Catalogs } from './season/catalog'

/** Everything that a player does. */
export function gameRoutes(context: Context, catalogs: Catalogs): void {
  const groups = createGroupReader(context.db)
  accountRoutes(context, catalogs)
  predictionRoutes(context, catalogs)
  rankingRoutes(context, catalogs, groups)
  groupJoinRoutes(context, groups)
  groupViewRoutes(context, catalogs, groups)
  groupOwnerRoutes(context, groups)
}
