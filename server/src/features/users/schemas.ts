import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/paging.ts';
import {
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { showSchema } from '../shows/schemas.ts';

export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9_]{3,20}$/, 'must be 3 to 20 characters of a-z, 0-9 and _');

const identityShape = {
  id: idSchema,
  handle: z.string(),
  avatarKey: idSchema.nullable(),
  avatarUrl: z
    .string()
    .nullable()
    .describe('A path on this server; it needs the bearer token.'),
};

export const accountSchema = z
  .object({
    ...identityShape,
    email: z.string(),
    status: z.literal('active'),
    hasChosenHandle: z.boolean(),
    requiresFollowApproval: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Account' });
export type Account = z.output<typeof accountSchema>;

export const accountChangesSchema = z
  .object({
    handle: handleSchema.describe(
      'Sending the current handle keeps it and sets hasChosenHandle.',
    ),
    avatarKey: idSchema.nullable().describe('A photoKey from POST /media.'),
    requiresFollowApproval: z.boolean(),
  })
  .partial()
  .meta({ id: 'AccountChanges' });
export type AccountChanges = z.output<typeof accountChangesSchema>;

const followStateSchema = z
  .enum(['none', 'requested', 'accepted'])
  .meta({ id: 'FollowState' });

export const userSummarySchema = z
  .object({
    ...identityShape,
    outgoingFollow: followStateSchema.describe(
      "The caller's follow of this user.",
    ),
    incomingFollow: followStateSchema.describe(
      "This user's follow of the caller.",
    ),
  })
  .meta({ id: 'UserSummary' });
export type UserSummary = z.output<typeof userSummarySchema>;

export const userIdParamsSchema = z.object({ userId: idSchema });

export const userListSchema = z
  .object({ items: z.array(userSummarySchema) })
  .meta({ id: 'UserList' });

export const userPageSchema = createPageSchema('UserPage', userSummarySchema);

export const userSearchQuerySchema = z.object({
  handle: createTextSchema(100).describe(
    'The start of a handle, with or without "@".',
  ),
});

export const profileSchema = z
  .object({
    user: userSummarySchema,
    canViewShows: z
      .boolean()
      .describe('When false, showCount is 0 and the favorites are empty.'),
    showCount: z.int(),
    sharedShowCount: z.int(),
    followerCount: z.int(),
    followingCount: z.int(),
    favorites: z
      .array(showSchema)
      .describe('In slot order, without empty slots.'),
  })
  .meta({ id: 'Profile' });
export type Profile = z.output<typeof profileSchema>;

export const archiveQuerySchema = pageQuerySchema.extend({
  festivalEditionId: idSchema.optional(),
});

export const showPageSchema = createPageSchema('ShowPage', showSchema);
