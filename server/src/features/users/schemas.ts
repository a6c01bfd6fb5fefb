import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.ts';

export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9_]{3,20}$/, 'must be 3 to 20 characters of a-z, 0-9 and _');

const identityShape = {
  id: idSchema,
  handle: z.string(),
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
    avatarKey: idSchema.nullable(),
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
