import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  nameSchema,
  optionalNameSchema,
} from '../../http/schemas.ts';

const MAX_LINE_LENGTH = 300;
const MAX_QUERY_COUNT = 24;

const showQuerySchema = z.object({
  artistName: optionalNameSchema.optional(),
  venueName: optionalNameSchema.optional(),
  cityName: optionalNameSchema.optional(),
  date: dateSchema.optional(),
  year: z.int().min(1000).max(9999).optional(),
  month: z
    .int()
    .min(1)
    .max(12)
    .optional()
    .describe('Ranks the results of `year`; it does not filter.'),
});
export type ShowQuery = z.output<typeof showQuerySchema>;

export const searchRequestSchema = z.object({
  text: createTextSchema(MAX_LINE_LENGTH),
  queries: z
    .array(showQuerySchema)
    .max(MAX_QUERY_COUNT)
    .describe('The interpretations of `text`, most likely first.'),
  page: z.int().min(1).max(500).optional(),
});
export type SearchRequest = z.output<typeof searchRequestSchema>;

const candidateSchema = z
  .object({
    setlistId: z.string(),
    setlistUrl: z.string(),
    artistName: z.string(),
    artistMbid: z.string(),
    venueName: z.string(),
    city: z.string(),
    region: z.string(),
    date: z.iso.date(),
    tourName: z.string().nullable(),
    info: z.string().nullable(),
  })
  .meta({ id: 'SetlistCandidate' });

export const searchResponseSchema = z
  .object({
    candidates: z.array(candidateSchema),
    hasMore: z.boolean(),
    queryIndex: z
      .int()
      .describe('The query that the first candidate fits best.'),
    isApproximate: z
      .boolean()
      .describe('True when no candidate fits all of a query.'),
  })
  .meta({ id: 'SetlistSearchResult' });
export type SearchResponse = z.output<typeof searchResponseSchema>;

export const setlistParamsSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/),
});

const songSchema = z
  .object({
    name: z.string().describe('Empty for an unidentified song.'),
    coverArtistName: z.string().nullable(),
    guestArtistName: z.string().nullable(),
    info: z.string().nullable(),
    isTape: z.boolean(),
  })
  .meta({ id: 'Song' });

const songSetSchema = z
  .object({
    name: z.string().nullable(),
    encore: z.number().nullable(),
    songs: z.array(songSchema),
  })
  .meta({ id: 'SongSet' });

export const songsSchema = z
  .object({ setlistUrl: z.string(), sets: z.array(songSetSchema) })
  .meta({ id: 'SetlistSongs' });

export const lineupQuerySchema = z.object({
  venueName: nameSchema,
  city: optionalNameSchema.optional(),
  date: dateSchema,
});

export const lineupSchema = z
  .object({ artistNames: z.array(z.string()) })
  .meta({ id: 'Lineup' });
