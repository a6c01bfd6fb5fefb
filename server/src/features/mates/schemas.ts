import { z } from 'zod';
import { createPageSchema } from '../../http/paging.ts';
import { dateSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { showPreviewSchema } from '../shows/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

const showMateSchema = z
  .object({
    user: userSummarySchema,
    state: z
      .enum(['suggested', 'accepted', 'shared'])
      .describe(
        '"shared": both have the show, without a tag. A dismissal changes no state.',
      ),
  })
  .meta({ id: 'ShowMate' });
export type ShowMate = z.output<typeof showMateSchema>;

export const showMateListSchema = z
  .object({ items: z.array(showMateSchema) })
  .meta({ id: 'ShowMateList' });

const topMateSchema = z
  .object({
    user: userSummarySchema,
    showCount: z.int(),
    latestDate: dateSchema,
  })
  .meta({ id: 'TopMate' });
export type TopMate = z.output<typeof topMateSchema>;

export const topMateQuerySchema = z.object({
  year: z.coerce
    .number()
    .int()
    .min(1000)
    .max(9999)
    .optional()
    .describe('Counts only the shows of this year.'),
});

export const topMateListSchema = z
  .object({ items: z.array(topMateSchema) })
  .meta({ id: 'TopMateList' });

const sharedShowSchema = z
  .object({
    showId: idSchema,
    isOwn: z
      .boolean()
      .describe(
        "False for the mate's show, when the caller has claimed its invite and not logged it.",
      ),
    show: showPreviewSchema,
  })
  .meta({ id: 'SharedShow' });
export type SharedShow = z.output<typeof sharedShowSchema>;

export const sharedShowPageSchema = createPageSchema(
  'SharedShowPage',
  sharedShowSchema,
);

export const suggestionSchema = z
  .object({
    showId: idSchema.describe(
      "The sender's show; pass it as suggestedShowId when saving.",
    ),
    sender: userSummarySchema,
    state: z
      .enum(['suggested', 'accepted'])
      .describe('"accepted" comes from a claimed invite.'),
    show: showPreviewSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'Suggestion' });
export type Suggestion = z.output<typeof suggestionSchema>;

export const suggestionPageSchema = createPageSchema(
  'SuggestionPage',
  suggestionSchema,
);
