import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through JSON. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
