import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { festivalEditions, festivalSets } from './festivals.ts';
import { media, users } from './users.ts';

export const datePrecision = pgEnum('date_precision', ['day', 'month', 'year']);
export const showKind = pgEnum('show_kind', ['first', 'repeat', 'surprise']);
export const showVisibility = pgEnum('show_visibility', [
  'followers',
  'private',
]);

export const shows = pgTable(
  'shows',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The owner's sync counter at the last change. */
    revision: bigint({ mode: 'number' }).notNull(),
    artistName: text().notNull(),
    artistMbid: text(),
    venueName: text().notNull(),
    /** `getNameKey(artistName, venueName)`. */
    nameKey: uuid().notNull(),
    city: text().notNull(),
    date: date().notNull(),
    datePrecision: datePrecision().notNull().default('day'),
    supportingArtists: text().array().notNull().default([]),
    setlistId: text(),
    setlistUrl: text(),
    festivalEditionId: uuid().references(() => festivalEditions.id),
    festivalSetId: uuid().references(() => festivalSets.id),
    stars: smallint(),
    review: text(),
    kind: showKind().notNull(),
    photoKey: uuid().references(() => media.key),
    designSeed: bigint({ mode: 'number' }).notNull(),
    visibility: showVisibility().notNull().default('followers'),
    /** The friend's show whose suggestion this show accepted. */
    suggestedShowId: uuid(),
    importId: uuid(),
    importFingerprint: text(),
    /** Epoch milliseconds of each field's last edit; `{}` until the first edit. */
    fieldEditTimes: jsonb()
      .$type<Record<string, number>>()
      .notNull()
      .default({}),
    publishedAt: instant(),
    createdAt: instant().notNull().defaultNow(),
    updatedAt: instant().notNull().defaultNow(),
  },
  table => [
    index().on(table.userId, table.revision, table.id),
    index().on(table.userId, table.date, table.id),
    index().on(table.nameKey, table.date, table.userId),
    uniqueIndex()
      .on(table.setlistId, table.userId)
      .where(sql`setlist_id is not null`),
    uniqueIndex()
      .on(table.festivalSetId, table.userId)
      .where(sql`festival_set_id is not null`),
    index()
      .on(table.festivalEditionId, table.userId)
      .where(sql`festival_edition_id is not null`),
    index()
      .on(table.userId, table.festivalEditionId)
      .where(sql`festival_edition_id is not null`),
    index()
      .on(table.photoKey)
      .where(sql`photo_key is not null`),
    index()
      .on(table.suggestedShowId)
      .where(sql`suggested_show_id is not null`),
    index()
      .on(table.importId)
      .where(sql`import_id is not null`),
    index('shows_feed_index')
      .on(table.userId, table.publishedAt, table.id, table.festivalEditionId)
      .where(
        sql`visibility = 'followers' and published_at is not null and import_id is null`,
      ),
    index('shows_awaiting_publication_index')
      .on(table.festivalSetId)
      .where(
        sql`visibility = 'followers' and published_at is null and festival_set_id is not null`,
      ),
    check('shows_stars_range', sql`stars between 1 and 4`),
  ],
);

export const showTombstones = pgTable(
  'show_tombstones',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    showId: uuid().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.showId, table.userId] }),
    index().on(table.userId, table.revision),
  ],
);

export const favorites = pgTable(
  'favorites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    slot: smallint().notNull(),
    showId: uuid()
      .notNull()
      .references(() => shows.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.userId, table.slot] }),
    uniqueIndex().on(table.showId),
    check('favorites_slot_range', sql`slot between 1 and 4`),
  ],
);
