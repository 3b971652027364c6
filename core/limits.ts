export const MAX_GROUP_MEMBERS = 50
export const MAX_GROUPS_PER_PLAYER = 10
export const LEADERBOARD_PAGE_SIZE = 50
