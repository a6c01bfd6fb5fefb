import { z } from 'zod';
import { importSource, importState } from '../../db/schema/imports.ts';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { detailsSchema, eventSchema } from '../shows/schemas.ts';
import { SKIP_REASONS, WARNING_REASONS } from './draftShow.ts';
import { DATE_ORDERS } from './history/dateText.ts';
import { COLUMN_FIELDS } from './history/headers.ts';
import { MAX_COLUMN_COUNT } from './history/layout.ts';
import { RATING_SCALES } from './history/ratings.ts';
import { SOURCE_FORMATS } from './readFile.ts';

const columnFieldSchema = z
  .enum(COLUMN_FIELDS)
  .meta({ id: 'ImportColumnField' });
const dateOrderSchema = z.enum(DATE_ORDERS).meta({ id: 'ImportDateOrder' });
const ratingScaleSchema = z
  .literal(RATING_SCALES)
  .meta({ id: 'ImportRatingScale' });
const visibilitySchema = detailsSchema.shape.visibility;

export const importOptionsSchema = z
  .object({
    sheetIndex: z.int().min(0).optional(),
    columns: z
      .array(z.object({ index: z.int().min(0), field: columnFieldSchema }))
      .max(MAX_COLUMN_COUNT)
      .optional()
      .describe(
        'Replaces the detected columns. A column that is not listed is not imported.',
      ),
    dateOrder: dateOrderSchema.optional(),
    ratingScale: ratingScaleSchema.optional(),
    groupsByNight: z
      .boolean()
      .optional()
      .describe('Makes the acts of one venue and day one show.'),
    visibility: visibilitySchema
      .optional()
      .describe("Defaults to the preview's defaultVisibility."),
  })
  .meta({ id: 'ImportOptions' });

export const setlistFmImportSchema = z.object({
  userName: createTextSchema(200)
    .trim()
    .min(1, 'must not be empty')
    .describe('A setlist.fm user name, or the address of the profile.'),
});

export const importSchema = z
  .object({
    id: idSchema,
    source: z.enum(importSource.enumValues),
    name: z.string().describe('The file name or the setlist.fm user name.'),
    state: z.enum(importState.enumValues),
    processedCount: z
      .int()
      .describe('Setlists while fetching, photos while saving.'),
    totalCount: z.int().nullable(),
    resumesAt: instantSchema
      .nullable()
      .describe('Set while the fetch waits for setlist.fm.'),
    failureCode: z.string().nullable(),
    importedCount: z.int(),
    skippedCount: z.int(),
    keptCount: z
      .int()
      .describe(
        'Shows that the undo left, because they were edited, pinned or tagged.',
      ),
    createdAt: instantSchema,
  })
  .meta({ id: 'Import' });

export const importListSchema = z.object({ imports: z.array(importSchema) });

const previewShowSchema = z
  .object({
    lineNumber: z.int().nullable(),
    artistName: z.string(),
    supportingArtists: z.array(z.string()),
    venueName: z.string(),
    city: z.string(),
    date: dateSchema,
    datePrecision: eventSchema.shape.datePrecision,
    setlistId: z.string().nullable(),
    stars: z.int().nullable(),
    review: z.string().nullable(),
    kind: detailsSchema.shape.kind,
    designSeed: z.int(),
  })
  .meta({ id: 'ImportPreviewShow' });

const rowReportShape = {
  lineNumber: z.int().nullable(),
  summary: z
    .string()
    .describe('The artist, venue and date as the source has them.'),
  value: z.string().nullable().describe('The cell that caused the report.'),
};

export const importPreviewSchema = z
  .object({
    importId: idSchema,
    name: z.string(),
    format: z.enum(SOURCE_FORMATS),
    shows: z.array(previewShowSchema),
    skippedRows: z.array(
      z
        .object({ ...rowReportShape, reason: z.enum(SKIP_REASONS) })
        .meta({ id: 'ImportSkippedRow' }),
    ),
    warnings: z
      .array(
        z
          .object({ ...rowReportShape, reason: z.enum(WARNING_REASONS) })
          .meta({ id: 'ImportWarning' }),
      )
      .describe('Shows that are imported with a change.'),
    sheets: z.object({ names: z.array(z.string()), index: z.int() }).nullable(),
    columns: z.array(
      z
        .object({
          index: z.int(),
          header: z.string(),
          sample: z.string(),
          field: columnFieldSchema.nullable(),
        })
        .meta({ id: 'ImportColumn' }),
    ),
    dateOrder: z
      .object({
        order: dateOrderSchema
          .nullable()
          .describe('While null, confirming requires the option dateOrder.'),
        example: z.object({
          text: z.string(),
          readings: z.array(
            z.object({ order: dateOrderSchema, date: dateSchema }),
          ),
        }),
      })
      .nullable()
      .describe('Null when no date reads both ways.'),
    rating: z
      .object({
        scale: ratingScaleSchema,
        mappings: z.array(
          z.object({ stars: z.int(), lowest: z.string(), highest: z.string() }),
        ),
      })
      .nullable(),
    groupableActCount: z
      .int()
      .describe('The acts that groupsByNight makes supporting artists.'),
    photoCount: z.int(),
    defaultVisibility: visibilitySchema
      .nullable()
      .describe("Null for an export, which has each show's own."),
  })
  .meta({ id: 'ImportPreview' });

export const undoResultSchema = z
  .object({
    deletedCount: z.int(),
    keptShows: z.array(
      z.object({
        id: idSchema,
        artistName: z.string(),
        date: dateSchema,
        datePrecision: eventSchema.shape.datePrecision,
        reason: z.enum(['edited', 'pinned', 'tagged']),
      }),
    ),
  })
  .meta({ id: 'ImportUndoResult' });

export type ImportOptions = z.output<typeof importOptionsSchema>;
export type Import = z.output<typeof importSchema>;
export type ImportPreview = z.output<typeof importPreviewSchema>;
export type UndoResult = z.output<typeof undoResultSchema>;
