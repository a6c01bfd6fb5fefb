import {
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { festivalEditions } from './festivals.ts';
import { users } from './users.ts';

export const importSource = pgEnum('import_source', ['file', 'setlistfm']);

/**
 * A file starts as `draft`, and setlist.fm as `fetching`. Confirming a draft
 * makes it `completed`, through `saving` when it has photos to store first.
 */
export const importState = pgEnum('import_state', [
  'fetching',
  'draft',
  'saving',
  'completed',
  'undone',
  'failed',
]);

export const imports = pgTable(
  'imports',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    source: importSource().notNull(),
    /** The file name or the setlist.fm user name. */
    name: text().notNull(),
    state: importState().notNull(),
    /** Setlists while fetching, photos while saving. */
    processedCount: integer().notNull().default(0),
    totalCount: integer(),
    nextPage: integer().notNull().default(1),
    /** Set while the fetch waits for the provider. */
    resumesAt: instant(),
    failureCode: text(),
    importedCount: integer().notNull().default(0),
    skippedCount: integer().notNull().default(0),
    /** The shows that an undo left in place. */
    keptCount: integer().notNull().default(0),
    /** Favorites that the import itself pinned, which do not hold back an undo. */
    pinnedShowIds: uuid().array().notNull().default([]),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [index().on(table.userId, table.createdAt)],
);

/** The fetched pages of a setlist.fm import, until it is confirmed or discarded. */
export const importPages = pgTable(
  'import_pages',
  {
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
    page: integer().notNull(),
    shows: jsonb().$type<object[]>().notNull(),
  },
  table => [primaryKey({ columns: [table.importId, table.page] })],
);

/**
 * A secret of a user-added edition that appears only in its ticket holders'
 * exports. It lets a new account restore those tickets; the edition's id would
 * not do as proof, because people without access can know it.
 */
export const festivalRestoreKeys = pgTable('festival_restore_keys', {
  editionId: uuid()
    .primaryKey()
    .references(() => festivalEditions.id, { onDelete: 'cascade' }),
  key: uuid().notNull().defaultRandom(),
});
