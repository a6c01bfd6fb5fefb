import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../src/db/database.ts';
import {
  type ImportResult,
  importSchedule,
} from '../src/features/festivals/importSchedule.ts';
import { parseScheduleFile } from '../src/features/festivals/schedule/parseSchedule.ts';
import type {
  EditionInput,
  FestivalSet,
  SetDraft,
} from '../src/features/festivals/schemas.ts';
import type { Show } from '../src/features/shows/schemas.ts';
import { createShow } from './shows.ts';
import type { TestServer, TestUser } from './testServer.ts';

/** Imports `Artist,Stage,Start` rows as the operator, in Los Angeles time. */
export function importRows(
  server: TestServer,
  name: string,
  rows: string[],
  editionId?: string,
): Promise<ImportResult> {
  const { timeZone, startDate, endDate, sets } = parseScheduleFile(
    {
      name: 'schedule.csv',
      bytes: Buffer.from(['Artist,Stage,Start', ...rows].join('\n')),
    },
    { timeZone: 'America/Los_Angeles' },
  );
  const edition = { name, city: 'Portland', timeZone, startDate, endDate };
  return runInTransaction(server.context.pool, db =>
    importSchedule(db, { editionId, edition, sets }),
  );
}

export function buildEdition(
  year: number,
  overrides: Partial<EditionInput> = {},
): EditionInput {
  return {
    name: 'Back Garden',
    city: 'Bergen',
    venueName: 'The Orchard',
    timeZone: 'Europe/Oslo',
    startDate: `${year}-07-17`,
    endDate: `${year}-07-19`,
    ...overrides,
  };
}

export function buildSetDraft(
  artistName: string,
  date: string,
  overrides: Partial<SetDraft> = {},
): SetDraft {
  const unknown = {
    artistMbid: null,
    stage: null,
    startTime: null,
    endTime: null,
    setlistId: null,
    setlistUrl: null,
  };
  return { ...unknown, artistName, date, ...overrides };
}

/** Adds a user's edition with one set, and returns its id. */
export async function addEdition(
  user: TestUser,
  year: number,
): Promise<string> {
  const id = randomUUID();
  await user.api.put(`/festivals/${id}`).send(buildEdition(year)).expect(200);
  await user.api
    .post(`/festivals/${id}/sets`)
    .send({ sets: [buildSetDraft('Low Tide', `${year}-07-17`)] })
    .expect(200);
  return id;
}

export async function getSets(
  user: TestUser,
  editionId: string,
): Promise<FestivalSet[]> {
  const response = await user.api
    .get(`/festivals/${editionId}/sets`)
    .expect(200);
  return response.body.sets;
}

export function circleSet(user: TestUser, set: FestivalSet): Promise<Show> {
  return createShow(user, {
    artistName: set.artistName,
    date: set.date,
    festivalSetId: set.id,
  });
}
