import {
  boolean,
  index,
  json,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';

export const requestPriority = pgEnum('request_priority', [
  'live',
  'background',
]);

/** The last day's requests to setlist.fm, which all instances count against one quota. */
export const providerRequests = pgTable(
  'provider_requests',
  {
    scheduledAt: instant().notNull(),
    priority: requestPriority().notNull(),
  },
  table => [index().on(table.scheduledAt)],
);

/** One row for each 429 response. No request is sent before the latest `endsAt`. */
export const providerCooldowns = pgTable('provider_cooldowns', {
  endsAt: instant().notNull(),
});

/** A pending row marks a request in flight, for which identical requests wait. */
export const providerCache = pgTable('provider_cache', {
  key: text().primaryKey(),
  isPending: boolean().notNull(),
  value: json(),
  expiresAt: instant().notNull(),
});
