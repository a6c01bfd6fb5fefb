import { z } from 'zod';
import {
  datePrecision,
  showKind,
  showVisibility,
} from '../../db/schema/shows.ts';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  optionalNameSchema,
  setlistUrlSchema,
} from '../../http/schemas.ts';
import { favoritesSchema } from '../favorites/schemas.ts';
import { unlistedSetSchema } from '../festivals/schemas.ts';

export const MAX_SHOW_COUNT = 20_000;
export const MAX_REVIEW_LENGTH = 500;
export const MAX_SUPPORTING_ARTIST_COUNT = 200;
const MAX_TAG_COUNT = 100;

/** What was played where and when. An edit replaces these together. */
export const eventSchema = z.object({
  artistName: nameSchema,
  artistMbid: createTextSchema(64).nullable(),
  venueName: optionalNameSchema,
  city: optionalNameSchema,
  date: dateSchema,
  datePrecision: z.enum(datePrecision.enumValues).meta({ id: 'DatePrecision' }),
  setlistId: createTextSchema(64).min(1).nullable(),
  // Followers open this link, so it must not lead anywhere else.
  setlistUrl: setlistUrlSchema.nullable(),
  festivalEditionId: idSchema.nullable(),
  festivalSetId: idSchema.nullable(),
});
export type ShowEvent = z.output<typeof eventSchema>;

/** Each of these is merged on its own. */
export const detailsSchema = z.object({
  supportingArtists: z.array(nameSchema).max(MAX_SUPPORTING_ARTIST_COUNT),
  stars: z
    .int({ error: 'must be an integer from 1 to 4' })
    .min(1)
    .max(4)
    .nullable(),
  review: createTextSchema(MAX_REVIEW_LENGTH).nullable(),
  kind: z.enum(showKind.enumValues).meta({ id: 'ShowKind' }),
  photoKey: idSchema.nullable(),
  visibility: z.enum(showVisibility.enumValues).meta({ id: 'ShowVisibility' }),
  taggedUserIds: z
    .array(idSchema)
    .max(MAX_TAG_COUNT)
    .describe('Empty in the shows of other users.'),
});

const designSeedSchema = z
  .int()
  .min(0)
  .max(2 ** 32 - 1);

const optionalFieldsSchema = eventSchema.extend(detailsSchema.shape).partial();

export const newShowSchema = optionalFieldsSchema
  .required({
    artistName: true,
    venueName: true,
    city: true,
    date: true,
    kind: true,
  })
  .extend({
    designSeed: designSeedSchema,
    unlistedSet: unlistedSetSchema.optional(),
    suggestedShowId: idSchema
      .nullish()
      .describe("The friend's show, when this one accepts its suggestion."),
    updatedAt: instantSchema,
  })
  .meta({ id: 'NewShow' });
export type NewShow = z.output<typeof newShowSchema>;

export const showChangesSchema = optionalFieldsSchema
  .extend({
    updatedAt: instantSchema,
    baseUpdatedAt: instantSchema
      .nullish()
      .describe("The server's updatedAt of the version that was edited."),
  })
  .meta({ id: 'ShowChanges' });
export type ShowChanges = z.output<typeof showChangesSchema>;

const showFestivalSchema = z
  .object({
    name: z.string(),
    year: z.int(),
    city: z.string(),
    startDate: dateSchema,
    endDate: dateSchema,
    stage: z.string().nullable(),
    upcomingUntil: instantSchema.describe(
      "The set's start, or the end of its day when it has no time.",
    ),
  })
  .meta({ id: 'ShowFestival' });

/** All that a suggestion or an invite reveals of a show. */
export const showPreviewSchema = eventSchema
  .extend({
    designSeed: designSeedSchema,
    festival: showFestivalSchema.nullable(),
  })
  .meta({ id: 'ShowPreview' });
export type ShowPreview = z.output<typeof showPreviewSchema>;

export const showSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    ...showPreviewSchema.shape,
    ...detailsSchema.shape,
    matchState: z.enum(['matched', 'unmatched']).meta({ id: 'MatchState' }),
    publishedAt: instantSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'Show' });
export type Show = z.output<typeof showSchema>;

export const pullQuerySchema = z.object({
  cursor: z
    .string()
    .optional()
    .describe('From the previous pull; omitted or empty for the first.'),
});

export const showPullSchema = z
  .object({
    shows: z.array(showSchema),
    deletedIds: z.array(idSchema),
    cursor: z.string(),
    hasMore: z.boolean(),
    favorites: favoritesSchema.nullable().describe('Null when unchanged.'),
  })
  .meta({ id: 'ShowPull' });
export type ShowPull = z.output<typeof showPullSchema>;
