import { normalizeName } from '../../shows/names.ts';
import {
  DATE_ORDERS,
  readDateText,
  type DateOrder,
  type DateParts,
  type DateReadings,
} from './dateText.ts';
import { findMonth } from './calendarNames.ts';

export interface ShowDate {
  date: string;
  datePrecision: 'day' | 'month' | 'year';
}

/** The text of a row's date columns; '' where there is none. */
export interface DateCells {
  date: string;
  year: string;
  month: string;
  day: string;
}

export type DateProblem = 'missing_date' | 'missing_year' | 'invalid_date';

/** The valid dates that a row can mean. "any" holds the date of an unambiguous form. */
export type DateCandidates = Partial<Record<DateOrder | 'any', ShowDate>>;

const MIN_YEAR = 1900;
/** A two-digit year up to this far ahead is a booked show, not one of the last century. */
const MAX_YEARS_AHEAD = 3;

export function readDateCandidates(
  cells: DateCells,
  currentYear: number,
): DateCandidates | DateProblem {
  const { date, year, month, day } = cells;
  if (!date && !year && !month && !day) {
    return 'missing_date';
  }
  const readings: DateReadings | null = date
    ? readDateText(date)
    : { any: { year: '', month: 0, day: 0 } };
  if (!readings) {
    return 'invalid_date';
  }
  const candidates: DateCandidates = {};
  for (const key of ['any', ...DATE_ORDERS] as const) {
    const parts = readings[key];
    if (parts && !parts.year && !year) {
      return 'missing_year';
    }
    const showDate = parts && toShowDate(fillParts(parts, cells), currentYear);
    if (showDate) {
      candidates[key] = showDate;
    }
  }
  return Object.keys(candidates).length > 0 ? candidates : 'invalid_date';
}

/** Takes the only valid reading when the row has none in dateOrder. */
export function chooseDate(
  candidates: DateCandidates,
  dateOrder: DateOrder,
): ShowDate {
  const showDate =
    candidates.any ?? candidates[dateOrder] ?? Object.values(candidates)[0];
  if (!showDate) {
    throw new Error('candidates must hold at least one date');
  }
  return showDate;
}

/** The year, month and day columns supply only what the date column leaves open. */
function fillParts(parts: DateParts, cells: DateCells): DateParts {
  if (parts.year) {
    return parts;
  }
  const [monthWord = ''] = normalizeName(cells.month).match(/\p{L}+/u) ?? [];
  return {
    year: cells.year.match(/\d+/)?.[0] ?? '',
    month:
      parts.month || (findMonth(monthWord) ?? (parseInt(cells.month, 10) || 0)),
    day: parts.day || parseInt(cells.day, 10) || 0,
  };
}

function toShowDate(parts: DateParts, currentYear: number): ShowDate | null {
  const { month, day } = parts;
  const year = expandYear(parts.year, currentYear);
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const isValid =
    year >= MIN_YEAR &&
    year <= 9999 &&
    month >= 0 &&
    month <= 12 &&
    day >= 0 &&
    day <= dayCount &&
    (month > 0 || day === 0);
  if (!isValid) {
    return null;
  }
  return {
    date: `${year}-${padPart(month)}-${padPart(day)}`,
    datePrecision: day > 0 ? 'day' : month > 0 ? 'month' : 'year',
  };
}

function expandYear(digits: string, currentYear: number): number {
  const year = Number(digits);
  if (digits.length !== 2) {
    return year;
  }
  return year + 2000 <= currentYear + MAX_YEARS_AHEAD
    ? year + 2000
    : year + 1900;
}

function padPart(value: number): string {
  return String(Math.max(value, 1)).padStart(2, '0');
}
