import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { shows } from './shows.ts';
import { users } from './users.ts';

export const followState = pgEnum('follow_state', ['requested', 'accepted']);

export const follows = pgTable(
  'follows',
  {
    followerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    followeeId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    state: followState().notNull().default('accepted'),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index('follows_following_index').on(
      table.followerId,
      table.state,
      table.createdAt,
      table.followeeId,
    ),
    index('follows_followers_index').on(
      table.followeeId,
      table.state,
      table.createdAt,
      table.followerId,
    ),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
);

export const showMateState = pgEnum('show_mate_state', [
  'suggested',
  'accepted',
  'dismissed',
]);

/** A tag. A `suggested` one also counts as accepted while the mate has the show published. */
export const showMates = pgTable(
  'show_mates',
  {
    showId: uuid()
      .notNull()
      .references(() => shows.id, { onDelete: 'cascade' }),
    mateUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    state: showMateState().notNull().default('suggested'),
    /** A removed tag keeps its row, so that a dismissal outlasts tagging again. */
    isRemoved: boolean().notNull().default(false),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.showId, table.mateUserId] }),
    index().on(table.mateUserId, table.createdAt, table.showId),
  ],
);

export const inviteState = pgEnum('invite_state', [
  'open',
  'claimed',
  'expired',
]);

export const invites = pgTable(
  'invites',
  {
    tokenHash: text().primaryKey(),
    inviterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    showId: uuid().references(() => shows.id, { onDelete: 'set null' }),
    state: inviteState().notNull().default('open'),
    claimedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: instant().notNull(),
  },
  table => [
    index().on(table.inviterId),
    index().on(table.showId),
    index().on(table.claimedBy),
  ],
);

export const reportReason = pgEnum('report_reason', [
  'spam',
  'harassment',
  'inappropriate',
  'impersonation',
  'other',
]);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reportedUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    showId: uuid().references(() => shows.id, { onDelete: 'set null' }),
    reason: reportReason().notNull(),
    comment: text(),
    createdAt: instant().notNull().defaultNow(),
    resolvedAt: instant(),
  },
  table => [
    index().on(table.reporterId),
    index().on(table.reportedUserId),
    index().on(table.showId),
  ],
);
