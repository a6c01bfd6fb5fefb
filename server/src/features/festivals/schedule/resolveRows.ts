import {
  getFestivalDate,
  getInstant,
  getInstantOnFestivalDay,
  getNextInstant,
} from '../festivalDay.ts';
import {
  isHalfDayAmbiguous,
  isTwentyFourHourClock,
  suggestsTwelveHourClock,
} from './clockTimes.ts';
import { type DatedTime, inferDateKind } from './inferDateKind.ts';
import { type ResolvedDay, resolveDates } from './resolveDates.ts';
import { parseRowTime, type RowTime } from './rowTimes.ts';
import { ScheduleError } from './ScheduleError.ts';
import type {
  DateKind,
  ScheduledSet,
  ScheduleOptions,
  ScheduleRow,
  SkipReason,
} from './types.ts';

export type SetTime = Pick<ScheduledSet, 'date' | 'startsAt' | 'endsAt'>;
export type ResolvedRow = { row: ScheduleRow } & (
  { time: SetTime; isUndated: boolean } | { skipReason: SkipReason }
);

type LocalTime = Extract<RowTime, { type: 'local' }>;
interface LocalRow {
  line: number;
  time: LocalTime;
}

/** A longer range has its end just before its start: a typo, or a start in the hour that daylight saving skips. */
const MAX_CLOCK_RANGE_MS = 22 * 3_600_000;

/** Gives each row its festival day and instants. What one row leaves open, the whole file decides. */
export function resolveRows(
  rows: ScheduleRow[],
  options: ScheduleOptions & { timeZone: string },
): { resolvedRows: ResolvedRow[]; dateKind: DateKind | null } {
  const { timeZone } = options;
  const timedRows = rows.map(row => ({ row, time: parseRowTime(row) }));
  const localRows = timedRows.flatMap(({ row, time }) =>
    time?.type === 'local' ? [{ line: row.line, time }] : [],
  );
  assertHalfDayIsKnown(localRows);
  // A row with only a weekday takes its date from the rows that have timestamps.
  const [firstInstantDate] = timedRows
    .flatMap(({ time }) =>
      time?.type === 'instant' ? getFestivalDate(time.startsAt, timeZone) : [],
    )
    .sort();
  const days = resolveDates(
    localRows.map(({ line, time }) => ({ line, value: time.dateText ?? '' })),
    { ...options, startDate: options.startDate ?? firstInstantDate },
  );
  const dateKind =
    options.dateKind ?? inferDateKind(listDatedTimes(localRows, days));

  const resolvedRows = timedRows.map(({ row, time }): ResolvedRow => {
    if (!time) {
      return { row, skipReason: 'invalid_time' };
    }
    if (time.type === 'instant') {
      const setTime = buildSetTime(time.startsAt, time.end, timeZone);
      return { row, time: setTime, isUndated: false };
    }
    const day =
      time.dateText === null
        ? getFirstDay(row, options.startDate)
        : days.get(time.dateText);
    if (!day) {
      return {
        row,
        skipReason: time.dateText ? 'invalid_date' : 'missing_date',
      };
    }
    // A timestamp is a calendar date unless the caller says otherwise.
    const rowDateKind = time.isTimestamp ? options.dateKind : dateKind;
    const isFestivalDay = day.isFestivalDay || rowDateKind === 'festival-days';
    return {
      row,
      time: resolveLocalTime(time, { ...day, isFestivalDay }, timeZone),
      isUndated: time.dateText === null,
    };
  });
  return { resolvedRows, dateKind };
}

function listDatedTimes(
  rows: LocalRow[],
  days: Map<string, ResolvedDay>,
): DatedTime[] {
  return rows.flatMap(({ line, time }) => {
    const day = days.get(time.dateText ?? '');
    if (
      !day ||
      day.isFestivalDay ||
      time.isTimestamp ||
      time.startMinutes === null
    ) {
      return [];
    }
    const text = `${time.dateText} ${time.clockText}`;
    return [{ line, text, date: day.date, startMinutes: time.startMinutes }];
  });
}

/** "8:30" is the morning only in a file that shows the 24-hour clock; beside "9pm" it is more likely the evening. */
function assertHalfDayIsKnown(rows: LocalRow[]): void {
  const clockRows = rows.filter(
    ({ time }) => time.startMinutes !== null && !time.isTimestamp,
  );
  const ambiguous = clockRows.find(({ time }) =>
    isHalfDayAmbiguous(time.clockText),
  );
  if (
    ambiguous &&
    clockRows.some(({ time }) => suggestsTwelveHourClock(time.clockText)) &&
    !clockRows.some(({ time }) => isTwentyFourHourClock(time.clockText))
  ) {
    throw new ScheduleError(
      'meridiem_required',
      'times must have am or pm, or use the 24-hour clock',
      { line: ambiguous.line, value: ambiguous.time.clockText },
    );
  }
}

function getFirstDay(
  row: ScheduleRow,
  startDate: string | undefined,
): ResolvedDay {
  if (!startDate) {
    throw new ScheduleError(
      'start_date_required',
      'the set has no day, so the start date is required',
      { line: row.line, value: row.artistName },
    );
  }
  return { date: startDate, isFestivalDay: true };
}

function resolveLocalTime(
  time: LocalTime,
  day: ResolvedDay,
  timeZone: string,
): SetTime {
  if (time.startMinutes === null) {
    return { date: day.date, startsAt: null, endsAt: null };
  }
  const startsAt = day.isFestivalDay
    ? getInstantOnFestivalDay(day.date, time.startMinutes, timeZone)
    : getInstant(day.date, time.startMinutes, timeZone);
  return buildSetTime(startsAt, time.end, timeZone);
}

function buildSetTime(
  startsAt: Date,
  end: Date | number | null,
  timeZone: string,
): SetTime {
  const endsAt =
    typeof end === 'number' ? getNextInstant(startsAt, end, timeZone) : end;
  const durationMs = endsAt ? endsAt.getTime() - startsAt.getTime() : 0;
  const maxDurationMs = typeof end === 'number' ? MAX_CLOCK_RANGE_MS : Infinity;
  return {
    date: getFestivalDate(startsAt, timeZone),
    startsAt,
    endsAt: durationMs > 0 && durationMs <= maxDurationMs ? endsAt : null,
  };
}
