import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { showPreviewSchema } from '../shows/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

export const tokenParamsSchema = z.object({ token: createTextSchema(200) });

export const newInviteSchema = z
  .object({ showId: idSchema })
  .meta({ id: 'NewInvite' });

export const inviteSchema = z
  .object({ token: z.string(), url: z.string(), expiresAt: instantSchema })
  .meta({ id: 'Invite' });
export type Invite = z.output<typeof inviteSchema>;

export const invitePreviewSchema = z
  .object({ inviterHandle: z.string(), show: showPreviewSchema })
  .meta({ id: 'InvitePreview' });
export type InvitePreview = z.output<typeof invitePreviewSchema>;

export const claimedInviteSchema = z
  .object({
    inviter: userSummarySchema,
    showId: idSchema.describe(
      "The inviter's show; pass it as suggestedShowId when saving.",
    ),
    show: showPreviewSchema,
    ownShowId: idSchema
      .nullable()
      .describe('Set when the caller has already logged the show.'),
  })
  .meta({ id: 'ClaimedInvite' });
export type ClaimedInvite = z.output<typeof claimedInviteSchema>;
