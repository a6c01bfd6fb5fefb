import { DateTime } from 'luxon';
import {
  CLOCK_RANGE_PATTERN,
  isUnknownValue,
  parseClockRange,
} from './clockTimes.ts';
import { parseDayLabel } from './dayLabels.ts';
import type { ScheduleRow } from './types.ts';

/** When a row says that its set is, before the dates of the whole file are resolved. */
export type RowTime =
  | { type: 'instant'; startsAt: Date; end: Date | number | null }
  | {
      type: 'local';
      dateText: string | null;
      /** The date and the time share a cell, as in "2026-07-18 01:00". */
      isTimestamp: boolean;
      clockText: string;
      startMinutes: number | null;
      end: Date | number | null;
    };

/** No date or time is longer, and TIMESTAMP backtracks on long text. */
const MAX_TIME_TEXT_LENGTH = 100;
const TIMESTAMP = new RegExp(
  String.raw`^(.+?)(?:(?<=\d)T|,?\s+(?:at\s+)?)(${CLOCK_RANGE_PATTERN})(?:\.\d+)?$`,
  'i',
);
const ZONED_TIMESTAMP =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:[\d:.]+) ?(Z|UTC|[+-]\d\d(?::?\d\d)?)$/;

/** Returns null when the row's time is unreadable. */
export function parseRowTime(row: ScheduleRow): RowTime | null {
  if (
    [row.date ?? '', row.start, row.end].some(
      text => text.length > MAX_TIME_TEXT_LENGTH,
    )
  ) {
    return null;
  }
  // A sheet can keep the whole timestamp in its date column.
  const hasTimestampAsDate =
    row.start === '' && row.date !== null && containsTime(row.date);
  const start = hasTimestampAsDate ? (row.date ?? '') : row.start;

  const startsAt = parseInstant(start);
  if (startsAt) {
    return { type: 'instant', startsAt, end: parseEnd(row.end) };
  }
  const timestamp = splitTimestamp(start);
  const isDateOnly =
    !timestamp &&
    parseClockRange(start) === null &&
    parseDayLabel(start) !== null;
  const dateText =
    timestamp?.dateText ?? (isDateOnly ? start : removeTime(row.date));
  const clockText =
    timestamp?.clockText ?? (isDateOnly ? '' : joinRange(start, row.end));
  const range = parseClockRange(clockText);
  if (!range && !isUnknownValue(clockText)) {
    return null;
  }
  return {
    type: 'local',
    dateText,
    isTimestamp: timestamp !== null,
    clockText,
    startMinutes: range?.startMinutes ?? null,
    end: range?.endMinutes ?? parseEnd(row.end),
  };
}

/** Two columns are read as one range, because "9:00" takes its half of the day from "10:00 PM". */
function joinRange(start: string, end: string): string {
  const range = `${start} - ${end}`;
  return end && parseClockRange(range) ? range : start;
}

/** An unreadable end leaves the set without one; the start alone places it. */
function parseEnd(text: string): Date | number | null {
  const clockText = splitTimestamp(text)?.clockText ?? text;
  return parseInstant(text) ?? parseClockRange(clockText)?.startMinutes ?? null;
}

function parseInstant(text: string): Date | null {
  const match = ZONED_TIMESTAMP.exec(text);
  if (!match) {
    return null;
  }
  const offset = match[3] === 'UTC' ? 'Z' : match[3];
  const instant = DateTime.fromISO(`${match[1]}T${match[2]}${offset}`);
  return instant.isValid ? instant.toJSDate() : null;
}

function splitTimestamp(
  text: string,
): { dateText: string; clockText: string } | null {
  const [, dateText = '', clockText = ''] = TIMESTAMP.exec(text) ?? [];
  return !parseClockRange(text) && parseDayLabel(dateText)
    ? { dateText, clockText }
    : null;
}

/** Spreadsheets append midnight to a plain date, which says nothing about the set's time. */
function containsTime(dateText: string): boolean {
  const clockText = splitTimestamp(dateText)?.clockText ?? '';
  return (
    parseInstant(dateText) !== null ||
    Boolean(parseClockRange(clockText)?.startMinutes)
  );
}

function removeTime(dateText: string | null): string | null {
  if (dateText === null) {
    return null;
  }
  return (
    ZONED_TIMESTAMP.exec(dateText)?.[1] ??
    splitTimestamp(dateText)?.dateText ??
    dateText
  );
}
