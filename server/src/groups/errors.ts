import { ApiError } from '../http/errors'

/** Also what anyone but a member gets, so that a group's existence stays private. */
export function noSuchGroup(): ApiError {
  return new ApiError('not_found', 'This group is gone, or you are not in it')
}

export function noSuchMember(): ApiError {
  return new ApiError('not_found', 'That player is not in this group')
}

export function unknownCode(): ApiError {
  return new ApiError('unknown_code', 'No group with that code')
}

export function notOwner(): ApiError {
  return new ApiError('not_owner', "Only the group's owner can do that")
}
