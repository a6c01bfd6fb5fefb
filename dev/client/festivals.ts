import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FestivalSchedule, FestivalSet, Show } from '../../api/generated';
import { runServerScript } from '../stack/runServerScript';
import type { StackAddresses } from '../stack/startStack';
import type { Account } from './accounts';
import { createShow, type ShowInput } from './shows';

export interface FestivalImport {
  name: string;
  city: string;
  venueName: string;
  timeZone: string;
  /** Artist, stage, festival day and time. */
  rows: string[][];
}

/** Imports a schedule with the operator's command, and resolves the edition's id. */
export async function importFestival(
  stack: StackAddresses,
  festival: FestivalImport,
): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'houselights-schedule-'));
  const filePath = path.join(directory, 'schedule.tsv');
  const rows = [['Artist', 'Stage', 'Date', 'Time'], ...festival.rows];
  await writeFile(filePath, rows.map(cells => cells.join('\t')).join('\n'));
  const output = await runServerScript(stack.serverEnvironment, [
    'src/cli/importFestival.ts',
    filePath,
    `--name=${festival.name}`,
    `--city=${festival.city}`,
    `--venue=${festival.venueName}`,
    `--time-zone=${festival.timeZone}`,
    '--date-kind=festival-days',
  ]).finally(() => rm(directory, { recursive: true }));
  const editionId = /edition ([\da-f-]{36})/.exec(output)?.[1];
  if (!editionId) {
    throw new Error(
      `Expected an edition id in the importer's output, received: ${output}`,
    );
  }
  return editionId;
}

export function getSchedule(
  { api }: Account,
  editionId: string,
): Promise<FestivalSchedule> {
  return api.request<FestivalSchedule>('GET', `/festivals/${editionId}/sets`);
}

export function circleSet(
  account: Account,
  { edition }: FestivalSchedule,
  set: FestivalSet,
  fields: ShowInput = {},
): Promise<Show> {
  return createShow(account, {
    artistName: set.artistName,
    venueName: edition.venueName,
    city: edition.city,
    date: set.date,
    festivalSetId: set.id,
    ...fields,
  });
}
