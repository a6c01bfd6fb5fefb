import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { shows } from './shows.ts';
import { sessions, users } from './users.ts';

export const notificationType = pgEnum('notification_type', [
  'shared_show',
  'suggestion',
  'invite_claimed',
  'new_follower',
]);

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: notificationType().notNull(),
    actorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The follower for `new_follower`, otherwise equal to `showId`. */
    refId: uuid().notNull(),
    showId: uuid().references(() => shows.id, { onDelete: 'cascade' }),
    /** The actor's ticket for a `shared_show`. */
    actorShowId: uuid().references(() => shows.id, { onDelete: 'cascade' }),
    /** An import or a festival edition, whose notifications are displayed as one. */
    groupId: uuid(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [
    uniqueIndex().on(table.actorId, table.userId, table.type, table.refId),
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`not read`),
    index('notifications_group_index')
      .on(table.groupId, table.userId, table.createdAt, table.id)
      .where(sql`group_id is not null`),
    index().on(table.showId),
    index().on(table.actorShowId),
  ],
);

export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [index().on(table.userId), index().on(table.sessionId)],
);

export const pushDeliveries = pgTable(
  'push_deliveries',
  {
    token: text()
      .notNull()
      .references(() => pushTokens.token, { onDelete: 'cascade' }),
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.token, table.notificationId] }),
    index().on(table.notificationId),
  ],
);
