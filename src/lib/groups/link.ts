import { inviteLink } from '@core/groups/code'
import type { Group } from '@core/schemas/groups'

import { serverUrl } from '@/lib/api/serverUrl'

/** Takes a newcomer to Join, and a member straight to the group. */
export function linkTo({ code }: Group): string {
  return inviteLink(serverUrl, code)
}
