import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.ts';
import { FAVORITE_SLOT_COUNT } from '../favorites/schemas.ts';
import { detailsSchema, eventSchema } from '../shows/schemas.ts';

/** Raise it only with a reader for every earlier version; test/fixtures holds a zip of each. */
export const EXPORT_VERSION = 1;
export const EXPORT_FORMAT = 'houselights-export';
export const JSON_FILE_NAME = 'houselights.json';
export const CSV_FILE_NAME = 'shows.csv';

/** The fields that a restore reads. They are validated like any other input. */
export const exportedShowSchema = eventSchema.extend({
  ...detailsSchema.omit({ photoKey: true, taggedUserIds: true }).shape,
  designSeed: z.uint32(),
  /** See festivalRestoreKeys. */
  festivalKey: idSchema.nullable().default(null),
  favoriteSlot: z.int().min(1).max(FAVORITE_SLOT_COUNT).nullable(),
  /** The photo's path in the zip. */
  photoFile: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type RestorableShow = z.output<typeof exportedShowSchema>;

export type ExportedShow = RestorableShow & {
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
