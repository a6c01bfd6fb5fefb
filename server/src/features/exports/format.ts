import { z } from 'zod';
import { datePrecision, showKind, showVisibility } from '../../db/schema/shows.ts';
import { createTextSchema, dateSchema, idSchema, instantSchema, nameSchema, optionalNameSchema } from '../../http/schemas.ts';
import { MAX_REVIEW_LENGTH, MAX_SUPPORTING_ARTIST_COUNT } from '../shows/limits.ts';

/** Raise it only with a reader for every earlier version; test/fixtures holds a zip of each. */
export const EXPORT_VERSION = 1;
export const EXPORT_FORMAT = 'houselights-export';
export const JSON_FILE_NAME = 'houselights.json';
export const CSV_FILE_NAME = 'shows.csv';

/** The fields that a restore reads. They are validated like any other input. */
export const exportedShowSchema = z.object({
  artistName: nameSchema,
  artistMbid: optionalNameSchema.nullable(),
  venueName: optionalNameSchema,
  city: optionalNameSchema,
  date: dateSchema,
  datePrecision: z.enum(datePrecision.enumValues),
  supportingArtists: z.array(nameSchema).max(MAX_SUPPORTING_ARTIST_COUNT),
  setlistId: nameSchema.nullable(),
  setlistUrl: z.url().nullable(),
  festivalEditionId: idSchema.nullable(),
  festivalSetId: idSchema.nullable(),
  stars: z.int().min(1).max(4).nullable(),
  review: createTextSchema(MAX_REVIEW_LENGTH).nullable(),
  kind: z.enum(showKind.enumValues),
  designSeed: z.uint32(),
  visibility: z.enum(showVisibility.enumValues),
  favoriteSlot: z.int().min(1).max(4).nullable(),
  /** The photo's path in the zip. */
  photoFile: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type ExportedShow = z.output<typeof exportedShowSchema> & {
  festivalName: string | null;
  stage: string | null;
  /** The handles of the tagged friends. */
  showMates: string[];
};

export const exportDocumentSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.int(),
  shows: z.array(z.unknown()),
});
