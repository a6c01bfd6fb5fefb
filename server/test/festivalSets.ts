import { randomUUID } from 'node:crypto';
import { festivalEditions, festivalSets } from '../src/db/schema/festivals.ts';
import type { TestServer } from './testServer.ts';

interface SetOptions {
  id?: string;
  date: string;
  /** Defaults to a new edition. */
  editionId?: string;
  /** Without one, the edition is the operator's. */
  authorId?: string;
}

/** Inserts a set without a start time, in UTC, unless its id exists. */
export async function createFestivalSet(
  { context: { db } }: TestServer,
  { id = randomUUID(), editionId = randomUUID(), date, authorId }: SetOptions,
): Promise<{ id: string; editionId: string }> {
  const dayEndsAt = new Date(Date.parse(date) + 30 * 3_600_000);
  await db
    .insert(festivalEditions)
    .values({
      id: editionId,
      name: 'Harbor Lights',
      year: dayEndsAt.getUTCFullYear(),
      city: 'Portland',
      venueName: 'The Pier',
      timeZone: 'UTC',
      startDate: date,
      endDate: date,
      startsAt: new Date(Date.parse(date) + 6 * 3_600_000),
      endsAt: dayEndsAt,
      isOfficial: !authorId,
      authorId,
    })
    .onConflictDoNothing();
  await db
    .insert(festivalSets)
    .values({ id, editionId, artistName: 'Alvvays', date, dayEndsAt })
    .onConflictDoNothing();
  return { id, editionId };
}
