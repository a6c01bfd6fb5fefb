import dayjs from 'dayjs';
import type { DateFilter } from './types';

export interface DateParts {
  day: number;
  month: number;
  year?: number;
  weekday?: number;
}

export const EARLIEST_YEAR = 1950;
const YEARLESS_DATE_COUNT = 5;

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** A two-digit year is at most next year, because tickets are sold ahead. */
export function parseYear(digits: string, today: string): number {
  const year = Number(digits);
  if (digits.length === 4) {
    return year;
  }
  return 2000 + year <= getYear(today) + 1 ? 2000 + year : 1900 + year;
}

function createDate(year: number, month: number, day: number): string[] {
  const date = dayjs(new Date(year, month - 1, day));
  const isValid =
    year >= EARLIEST_YEAR && date.month() === month - 1 && date.date() === day;
  return isValid ? [date.format('YYYY-MM-DD')] : [];
}

/** Without a year, returns the latest past dates that fit, newest first. */
function listDates(
  { day, month, year, weekday }: DateParts,
  today: string,
): string[] {
  if (year !== undefined) {
    return year <= getYear(today) + 2 ? createDate(year, month, day) : [];
  }
  const dates: string[] = [];
  for (
    let pastYear = getYear(today);
    pastYear >= EARLIEST_YEAR && dates.length < YEARLESS_DATE_COUNT;
    pastYear -= 1
  ) {
    dates.push(
      ...createDate(pastYear, month, day).filter(
        date =>
          date <= today &&
          (weekday === undefined || dayjs(date).day() === weekday),
      ),
    );
  }
  return dates;
}

function filterIfAny(
  dates: string[],
  predicate: (date: string) => boolean,
): string[] {
  return dates.some(predicate) ? dates.filter(predicate) : dates;
}

/** Resolves the possible orders of a written date. The weekday and today decide between them where they can. */
export function resolveDates(orders: DateParts[], today: string): DateFilter[] {
  const dates = [...new Set(orders.flatMap(parts => listDates(parts, today)))];
  const weekday = orders[0]?.weekday;
  const onWeekday = filterIfAny(dates, date => dayjs(date).day() === weekday);
  return filterIfAny(onWeekday, date => date <= today).map(date => ({ date }));
}

export function resolveYear(
  year: number,
  today: string,
  month?: number,
): DateFilter[] {
  if (year < EARLIEST_YEAR || year > getYear(today)) {
    return [];
  }
  if (month === undefined) {
    return [{ year }];
  }
  return month >= 1 && month <= 12 ? [{ year, month }] : [];
}
