import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';

export const userStatus = pgEnum('user_status', [
  'unconfirmed',
  'active',
  'suspended',
  'deleted',
]);

/** Deleting a row cascades to everything that the user owns. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    handle: text().notNull().unique(),
    hasChosenHandle: boolean().notNull().default(false),
    /** Lower case; null once the account is deleted. */
    email: text().unique(),
    status: userStatus().notNull().default('unconfirmed'),
    avatarKey: uuid().references((): AnyPgColumn => media.key),
    requiresFollowApproval: boolean().notNull().default(false),
    /** The sync counter; see `incrementRevision`. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
    favoritesRevision: bigint({ mode: 'number' }).notNull().default(0),
    favoritesUpdatedAt: instant(),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [
    index('users_handle_prefix_index').on(table.handle.op('text_pattern_ops')),
    index()
      .on(table.avatarKey)
      .where(sql`avatar_key is not null`),
    index()
      .on(table.status, table.id)
      .where(sql`status <> 'active'`),
  ],
);

export const media = pgTable(
  'media',
  {
    key: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references((): AnyPgColumn => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [index().on(table.userId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [index().on(table.userId)],
);

export const codePurpose = pgEnum('code_purpose', [
  'sign_in',
  'delete_account',
]);

export const emailCodes = pgTable(
  'email_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    purpose: codePurpose().notNull(),
    /** Null until the mail job has generated the code. */
    codeHash: text(),
    attemptCount: integer().notNull().default(0),
    requestedAt: instant().notNull().defaultNow(),
    expiresAt: instant().notNull(),
  },
  table => [unique().on(table.email, table.purpose)],
);
