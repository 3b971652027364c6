import { z } from 'zod'

import { instantSchema } from './common'
import { displayNameSchema } from './names'

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  createdAt: instantSchema,
  seasonPoints: z.int(),
  rank: z.int().nullable().describe('Global; null without a display name'),
})
export type User = z.infer<typeof userSchema>

export const signInBodySchema = z.object({
  token: z.string().min(1).max(8192),
})

export const signInSchema = z.object({
  token: z.string(),
  user: userSchema,
  needsName: z.boolean(),
})

export const nameBodySchema = z.object({ displayName: displayNameSchema })
