import { IANAZone } from 'luxon';
import { MAX_NAME_LENGTH } from '../../../http/schemas.ts';
import { normalizeName } from '../../shows/names.ts';
import { countDaysBetween } from '../festivalDay.ts';
import { cleanName } from './cleanName.ts';
import { isUnknownValue } from './clockTimes.ts';
import { type ResolvedRow, resolveRows } from './resolveRows.ts';
import { ScheduleError } from './ScheduleError.ts';
import type {
  Schedule,
  ScheduledSet,
  ScheduleOptions,
  ScheduleRow,
  ScheduleSource,
  SkippedRow,
  SkipReason,
} from './types.ts';

export const MAX_SET_COUNT = 10_000;
export const MAX_EDITION_DAY_COUNT = 92;
const CANCELLED_MARK =
  /[([]cancell?ed[)\]]|^cancell?ed ?[:–-]|[–-] cancell?ed$/i;

/** Turns the rows of any format into sets, in the source's order, and lists the rows that it leaves out. */
export function buildSchedule(
  source: ScheduleSource,
  options: ScheduleOptions,
): Schedule {
  const timeZone = getTimeZone(
    options.timeZone ?? source.timeZone ?? options.fallbackTimeZone,
  );
  const { resolvedRows, dateKind } = resolveRows(source.rows, {
    ...options,
    timeZone,
  });

  const setsByKey = new Map<string, ScheduledSet>();
  const skippedRows = [...source.skippedRows];
  let undatedSetCount = 0;
  for (const resolvedRow of resolvedRows) {
    const set = buildSet(resolvedRow, options);
    if (typeof set === 'string') {
      skippedRows.push(describeRow(resolvedRow.row, set));
    } else if (setsByKey.has(getSetKey(set))) {
      skippedRows.push(describeRow(resolvedRow.row, 'duplicate'));
    } else {
      setsByKey.set(getSetKey(set), set);
      undatedSetCount +=
        'isUndated' in resolvedRow && resolvedRow.isUndated ? 1 : 0;
    }
  }
  skippedRows.sort((left, right) => left.line - right.line);

  const sets = unifyStageNames([...setsByKey.values()]);
  const dates = sets.map(set => set.date).sort();
  assertSetCount(sets.length, skippedRows);
  const startDate = options.startDate ?? dates[0] ?? '';
  const endDate = options.endDate ?? dates.at(-1) ?? '';
  assertDayCount(startDate, endDate);
  const name = cleanName(source.name ?? '') || null;
  return {
    name,
    timeZone,
    startDate,
    endDate,
    dateKind,
    sets,
    undatedSetCount,
    skippedRows,
  };
}

/** Two sets with one key are the same set. */
export function getSetKey(
  set: Pick<ScheduledSet, 'artistName' | 'stage' | 'date' | 'startsAt'>,
): string {
  return [
    normalizeName(set.artistName),
    normalizeName(set.stage ?? ''),
    set.startsAt?.toISOString() ?? set.date,
  ].join('\n');
}

function buildSet(
  resolvedRow: ResolvedRow,
  options: ScheduleOptions,
): ScheduledSet | SkipReason {
  const artistName = cleanName(resolvedRow.row.artistName);
  const stage = cleanName(resolvedRow.row.stage);
  if (artistName === '') {
    return 'missing_artist';
  }
  if (resolvedRow.row.isCancelled || CANCELLED_MARK.test(artistName)) {
    return 'cancelled';
  }
  if ('skipReason' in resolvedRow) {
    return resolvedRow.skipReason;
  }
  if (artistName.length > MAX_NAME_LENGTH || stage.length > MAX_NAME_LENGTH) {
    return 'name_too_long';
  }
  const { date } = resolvedRow.time;
  if (date < (options.startDate ?? date) || date > (options.endDate ?? date)) {
    return 'outside_dates';
  }
  return {
    artistName,
    artistMbid: resolvedRow.row.artistMbid ?? null,
    stage: isUnknownValue(stage) ? null : stage,
    ...resolvedRow.time,
  };
}

/** "Main Stage" and "main stage" are one stage, under its first spelling. */
function unifyStageNames(sets: ScheduledSet[]): ScheduledSet[] {
  const spellings = new Map(
    sets.toReversed().map(({ stage }) => [normalizeName(stage ?? ''), stage]),
  );
  return sets.map(set => ({
    ...set,
    stage: spellings.get(normalizeName(set.stage ?? '')) ?? null,
  }));
}

function describeRow(row: ScheduleRow, reason: SkipReason): SkippedRow {
  const text = [row.artistName, row.date, row.start].filter(Boolean).join(', ');
  return { line: row.line, reason, text: cleanName(text.slice(0, 120)) };
}

function getTimeZone(timeZone: string | undefined): string {
  if (!timeZone || !IANAZone.isValidZone(timeZone)) {
    throw new ScheduleError(
      'time_zone_required',
      `timeZone must be an IANA zone such as Europe/London, received ${timeZone ?? 'none'}`,
    );
  }
  return timeZone;
}

function assertSetCount(setCount: number, [firstSkipped]: SkippedRow[]): void {
  if (setCount === 0) {
    throw new ScheduleError(
      'schedule_empty',
      firstSkipped
        ? `every row was skipped, the first as ${firstSkipped.reason}`
        : 'the schedule has no sets',
      firstSkipped && { line: firstSkipped.line, value: firstSkipped.text },
    );
  }
  if (setCount > MAX_SET_COUNT) {
    throw new ScheduleError(
      'schedule_too_large',
      `an edition has at most ${MAX_SET_COUNT} sets, received ${setCount}`,
    );
  }
}

function assertDayCount(startDate: string, endDate: string): void {
  if (countDaysBetween(startDate, endDate) >= MAX_EDITION_DAY_COUNT) {
    throw new ScheduleError(
      'schedule_too_long',
      `an edition lasts at most ${MAX_EDITION_DAY_COUNT} days, received ${startDate} to ${endDate}`,
    );
  }
}
