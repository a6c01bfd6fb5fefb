import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { users } from './users.ts';

export const festivalEditions = pgTable(
  'festival_editions',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    /** `normalizeName` of the name, year and city, for search. */
    searchText: text().notNull().default(''),
    year: integer().notNull(),
    city: text().notNull(),
    venueName: text().notNull(),
    timeZone: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    /** When the first festival day starts. */
    startsAt: instant().notNull(),
    /** When the last festival day ends. */
    endsAt: instant().notNull(),
    /** Listed sets that are not cancelled; see `updateSetCount`. */
    listedSetCount: integer().notNull().default(0),
    /** An operator's import, which everyone sees. */
    isOfficial: boolean().notNull().default(false),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Whether the author's followers see the edition before it has ended. */
    isShared: boolean().notNull().default(false),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [
    index().on(table.authorId),
    index('festival_editions_official_index')
      .on(table.id)
      .where(sql`is_official`),
  ],
);

export const festivalSets = pgTable(
  'festival_sets',
  {
    id: uuid().primaryKey().defaultRandom(),
    editionId: uuid()
      .notNull()
      .references(() => festivalEditions.id, { onDelete: 'cascade' }),
    artistName: text().notNull(),
    /** `normalizeName(artistName)`, for search. */
    normalizedArtistName: text().notNull().default(''),
    artistMbid: text(),
    stage: text(),
    /** The festival day, which is also the date of the set's tickets. */
    date: date().notNull(),
    startsAt: instant(),
    endsAt: instant(),
    /** When the festival day ends, and its tickets can be published. */
    dayEndsAt: instant().notNull(),
    /** The set's index in its source, which orders the stages. */
    position: integer().notNull().default(0),
    setlistId: text(),
    setlistUrl: text(),
    /** False for a set that a visitor added, which not all who see the edition may see. */
    isListed: boolean().notNull().default(true),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** A corrected schedule no longer has the set. */
    isCancelled: boolean().notNull().default(false),
  },
  table => [
    index().on(table.editionId, table.isListed),
    index('festival_sets_artist_search_index').using(
      'gin',
      table.normalizedArtistName.op('gin_trgm_ops'),
    ),
    index()
      .on(table.authorId)
      .where(sql`author_id is not null`),
  ],
);
