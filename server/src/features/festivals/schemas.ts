import { IANAZone } from 'luxon';
import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  optionalNameSchema,
  setlistUrlSchema,
} from '../../http/schemas.ts';
import { countDaysBetween } from './festivalDay.ts';
import {
  MAX_EDITION_DAY_COUNT,
  MAX_SET_COUNT,
} from './schedule/buildSchedule.ts';
import { DATE_KINDS, DATE_ORDERS, SKIP_REASONS } from './schedule/types.ts';

const clockTimeSchema = z.iso
  .time({ precision: -1 })
  .describe("HH:mm in the festival's zone.");
const timeZoneSchema = z
  .string()
  .max(64)
  .refine(
    zone => IANAZone.isValidZone(zone),
    'must be an IANA zone such as Europe/London',
  );

export const editionSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    year: z.int(),
    city: z.string(),
    venueName: z.string(),
    timeZone: z.string(),
    startDate: dateSchema,
    endDate: dateSchema,
    startsAt: instantSchema.describe('When the first festival day starts.'),
    endsAt: instantSchema.describe('When the last festival day ends.'),
    setCount: z.int(),
    isOwn: z.boolean(),
    isShared: z.boolean(),
  })
  .meta({ id: 'FestivalEdition' });
export type Edition = z.output<typeof editionSchema>;

export const editionListSchema = z.object({
  editions: z.array(
    editionSchema.extend({
      matchedArtists: z
        .array(z.string())
        .describe('Up to three artists that match `query`.'),
    }),
  ),
});

export const setSchema = z
  .object({
    id: idSchema,
    editionId: idSchema,
    artistName: z.string(),
    artistMbid: z.string().nullable(),
    stage: z.string().nullable(),
    date: dateSchema.describe('The festival day.'),
    day: z.int().describe('The number of the festival day, from 1.'),
    startsAt: instantSchema.nullable(),
    endsAt: instantSchema.nullable(),
    startTime: clockTimeSchema.nullable(),
    endTime: clockTimeSchema.nullable(),
    setlistId: z.string().nullable(),
    setlistUrl: z.string().nullable(),
    isCancelled: z.boolean(),
  })
  .meta({ id: 'FestivalSet' });
export type FestivalSet = z.output<typeof setSchema>;

const daySchema = z
  .object({ date: dateSchema, endsAt: instantSchema })
  .meta({ id: 'FestivalDay' });
export type FestivalDay = z.output<typeof daySchema>;

export const scheduleSchema = z
  .object({
    edition: editionSchema,
    days: z.array(daySchema),
    sets: z.array(setSchema),
  })
  .meta({ id: 'FestivalSchedule' });

const friendSchema = z
  .object({
    id: idSchema,
    handle: z.string(),
    avatarKey: idSchema.nullable(),
    setIds: z.array(idSchema),
  })
  .meta({ id: 'FestivalFriend' });
export type FestivalFriend = z.output<typeof friendSchema>;
export const friendListSchema = z.object({ friends: z.array(friendSchema) });

export const editionInputSchema = z
  .object({
    name: nameSchema,
    city: optionalNameSchema,
    venueName: optionalNameSchema,
    timeZone: timeZoneSchema,
    startDate: dateSchema,
    endDate: dateSchema,
  })
  .refine(
    ({ startDate, endDate }) =>
      startDate <= endDate &&
      countDaysBetween(startDate, endDate) < MAX_EDITION_DAY_COUNT,
    {
      path: ['endDate'],
      error: `must be within ${MAX_EDITION_DAY_COUNT} days from startDate`,
    },
  );
export type EditionInput = z.output<typeof editionInputSchema>;

/** With a new ticket: the set that the ticket is for, which the schedule lacks. */
export const unlistedSetSchema = z.object({
  stage: nameSchema.nullable(),
  startTime: clockTimeSchema.nullable(),
});

const setDraftShape = {
  ...unlistedSetSchema.shape,
  artistName: nameSchema,
  artistMbid: createTextSchema(64).nullable(),
  date: dateSchema,
  endTime: clockTimeSchema.nullable(),
  setlistId: createTextSchema(64).min(1).nullable(),
  setlistUrl: setlistUrlSchema.nullable(),
};
export const setDraftListSchema = z.object({
  sets: z.array(z.object(setDraftShape)).max(MAX_SET_COUNT),
});
export type SetDraft = z.output<typeof setDraftListSchema>['sets'][number];

export const scheduleOptionsSchema = z.object({
  timeZone: timeZoneSchema.optional(),
  fallbackTimeZone: timeZoneSchema
    .optional()
    .describe('Applies when the file names no zone.'),
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
  dateKind: z.enum(DATE_KINDS).optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
});

export const pastedScheduleSchema = scheduleOptionsSchema.extend({
  text: createTextSchema(500_000),
});

export const previewSchema = z
  .object({
    name: z.string().nullable(),
    timeZone: z.string(),
    startDate: dateSchema,
    endDate: dateSchema,
    sets: z.array(z.object(setDraftShape).meta({ id: 'FestivalSetDraft' })),
    undatedSetCount: z
      .int()
      .describe('Sets without a day, which are listed on the first day.'),
    skippedRows: z.array(
      z.object({
        line: z.int(),
        reason: z.enum(SKIP_REASONS),
        text: z.string(),
      }),
    ),
  })
  .meta({ id: 'FestivalPreview' });

export const timeZoneListSchema = z.object({ timeZones: z.array(z.string()) });
