import { z } from 'zod';
import { createPageSchema } from '../../http/paging.ts';
import { idSchema } from '../../http/schemas.ts';
import { showSchema } from '../shows/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

const feedItemSchema = z
  .object({
    user: userSummarySchema,
    show: showSchema.describe(
      'For a festival, its most recently published set.',
    ),
    ownShowId: idSchema
      .nullable()
      .describe("The caller's ticket to the same event."),
    festivalSets: z
      .object({
        count: z.int(),
        artistNames: z
          .array(z.string())
          .describe('Up to five, best rated first.'),
      })
      .nullable()
      .describe(
        'Set when the item is a festival; listUserShows reads the sets.',
      ),
  })
  .meta({ id: 'FeedItem' });
export type FeedItem = z.output<typeof feedItemSchema>;

export const feedPageSchema = createPageSchema('FeedPage', feedItemSchema);
