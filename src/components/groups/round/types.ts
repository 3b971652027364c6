import type { GroupDetail, GroupRound } from '@core/schemas/groups'
import type { Driver, Round } from '@core/schemas/season'

/** Everything known of one round in one group. */
export interface RoundProps {
  group: GroupDetail
  round: Round
  entries: GroupRound
  drivers: Driver[]
}
