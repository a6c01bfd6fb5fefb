import { normalizeName } from '../../shows/names.ts';
import { findMonth } from './calendarNames.ts';

export const DATE_ORDERS = ['day_first', 'month_first', 'year_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A part is 0 when it is unknown. year can have two digits, which its string keeps. */
export interface DateParts {
  year: string;
  month: number;
  day: number;
}

/** One reading under "any", or one per order when the order decides. */
export type DateReadings = Partial<Record<DateOrder | 'any', DateParts>>;

const TIME_PATTERN =
  /(?:(?<=\d)t|\b)\d{1,2}(?::\d\d){1,2}(?:\.\d+)? ?(?:[ap]\.?m\.?|z|[+-]\d\d:?\d\d)?|\b\d{1,2}(?:\.\d\d)? ?[ap]\.?m\b|\b\d{1,2} ?h ?\d{0,2}\b|(?:gmt|utc) ?[+-][\d:]+/g;
/** "-/07/2022", "??.??.2019" and "2019-xx-xx". */
const UNKNOWN_PART_PATTERN =
  /(?<![^/. ])-{1,2}(?=[/.])|\b[x_]{1,2}\b|\?+(?=[/.-])/g;
/** The time in "04.07.19 20.30" and in "4 Jul 19, 20 Uhr". */
const DOTTED_TIME_PATTERN =
  /\b\d{1,2}(?:\.\d\d)? ?(?:uhr|uur)\b|(?<=\d[/.-]\d\d?[/.-]\d{2,4},? )\d{1,2}\.\d\d$/g;
/** "(day 2)" and "(2nd night)" after a date. */
const REMARK_PATTERN = /(?<=\d) ?\((?![^)]*\d{4})[^)]*\)$/;
/** The last day of "24-26/06/2016", "24./25.06.2016" and "24 y 25/06/2016". */
const DAY_RANGE_PATTERN =
  /^(\D*\d{1,2})(?:\.\/|\.? ?(?:[-+&]|\p{L}+) ?)\d{1,2}(?=([/.])\d{1,2}\2\d)/u;
const MONTH_DAY_RANGE_PATTERN = /^(\d{1,2}\/\d{1,2})-\d{1,2}(?=\/\d)/;
const YEARLESS_RANGE_PATTERN = /\p{L}\.? \d+ ?[-&] ?\d+$|\p{L}\.?$/u;
/** In "mar. 4 juil." and "mar, 4 de julio", "mar" is Tuesday and not March. */
const TUESDAY_PATTERN = /^mar\W+(?=\d+(?:er)? (?!to |and )\p{L}|\d+[/.]\d)/u;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
/** Longer text is no date, and would make the patterns above slow. */
const MAX_DATE_LENGTH = 100;
const DAY_MS = 86_400_000;

/**
 * Reads a date as people write it; a range gives its first day.
 * Returns null when text is no date.
 */
export function readDateText(text: string): DateReadings | null {
  if (text.length > MAX_DATE_LENGTH) {
    return null;
  }
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) {
    return readSerialNumber(parseInt(text, 10));
  }
  const dateText = normalizeName(text)
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d\d)(\d\d)(\d{4})$/, '$1/$2/$3')
    .replace(TUESDAY_PATTERN, '')
    .replace(REMARK_PATTERN, '')
    .replace(TIME_PATTERN, ' ')
    .replace(DOTTED_TIME_PATTERN, ' ')
    .replace(UNKNOWN_PART_PATTERN, '0')
    .replace(DAY_RANGE_PATTERN, '$1')
    .replace(MONTH_DAY_RANGE_PATTERN, '$1');
  const numbers = dateText.match(/\d+/g) ?? [];
  if (numbers.length === 0) {
    // Only a month's name alone is a date, to be completed by a year column.
    const month = findMonth(dateText.replace(/\.$/, ''));
    return month ? { any: createParts('', month) } : null;
  }
  if (numbers.some(digits => digits.length === 3 || digits.length > 4)) {
    return null;
  }
  const months = (dateText.match(/\p{L}{3,}/gu) ?? []).flatMap(
    word => findMonth(word) ?? [],
  );
  if (months.length > 0) {
    return { any: readNamedMonth(dateText, numbers, months) };
  }
  // "1990s" is a decade, and "4 Jully 2019" is not April 2019.
  if (/\d'?s\b|\d\W*\p{sc=Latin}{4,}\W*\d{4}$/u.test(dateText)) {
    return null;
  }
  return readNumbers(numbers);
}

/** Stricter than readDateText, which also finds a year in "The 1975". */
export function isDateLike(cell: string): boolean {
  const text = cell.trim();
  return /^(?:19|20)\d\d$/.test(text) || isFullDate(text);
}

/** Whether text names at least a month and a year. */
export function isFullDate(text: string): boolean {
  if (!/\d/.test(text) || /^\d+[.,]\d+$/.test(text)) {
    return false;
  }
  const readings = readDateText(text);
  const parts = readings?.any ?? readings?.day_first;
  return Boolean(parts?.year && parts.month);
}

/** A date cell that lost its format shows the days since the spreadsheet epoch. */
function readSerialNumber(dayCount: number): DateReadings {
  const date = new Date(SPREADSHEET_EPOCH_MS + dayCount * DAY_MS);
  return {
    any: createParts(
      String(date.getUTCFullYear()),
      date.getUTCMonth() + 1,
      date.getUTCDate(),
    ),
  };
}

function readNamedMonth(
  text: string,
  numbers: string[],
  months: number[],
): DateParts {
  const shortNumbers = numbers.filter(digits => !isFullYear(digits));
  const [month] = months;
  const fullYears = numbers.filter(isFullYear);
  if (fullYears[0]) {
    const endsInNextYear =
      fullYears.length === 1 && month === 12 && months.at(-1) === 1;
    const year = Number(fullYears[0]) - (endsInNextYear ? 1 : 0);
    return createParts(String(year), month, shortNumbers[0]);
  }
  const [first, second] = shortNumbers;
  if (second === undefined) {
    return /'\d\d$/.test(text) || Number(first) > 31
      ? createParts(first, month)
      : createParts('', month, first);
  }
  // "4 Jul 19" ends with its year; "June 24-26" and "30 Jun - 2 Jul" have none.
  const isRange = months.length > 1 || YEARLESS_RANGE_PATTERN.test(text);
  const hasYear = shortNumbers.length > 2 || !isRange;
  return createParts(hasYear ? shortNumbers.at(-1) : '', month, first);
}

function readNumbers(numbers: string[]): DateReadings | null {
  const [first = '', second, third] = numbers;
  if (isFullYear(first)) {
    // "2018-2019" does not say which year.
    return second !== undefined && isFullYear(second)
      ? null
      : { any: createParts(first, second, third) };
  }
  if (second === undefined) {
    return { any: createParts('', 0, first) };
  }
  if (isFullYear(second) || (third === undefined && Number(second) > 31)) {
    return { any: createParts(second, first) };
  }
  const canStartWithYear = first.length === 2 && third?.length === 2;
  return {
    day_first: createParts(findStartYear(numbers, 1), second, first),
    month_first: createParts(findStartYear(numbers, 0), first, second),
    ...(canStartWithYear && {
      year_first: createParts(first, second, third),
    }),
  };
}

/**
 * "24/06 - 26/06/2016" has its year only at the end, and "24/06 - 26/06" has
 * none. monthIndex is the position of the first month in numbers.
 */
function findStartYear(
  numbers: string[],
  monthIndex: 0 | 1,
): string | undefined {
  const [, , third = '', , fifth] = numbers;
  if (numbers.length !== 5 || isFullYear(third)) {
    return numbers.find(isFullYear) ?? (numbers.length === 4 ? '' : third);
  }
  const endsInNextYear =
    Number(numbers[monthIndex]) === 12 && Number(numbers[monthIndex + 2]) === 1;
  return endsInNextYear ? String(Number(fifth) - 1).padStart(2, '0') : fifth;
}

function isFullYear(digits: string): boolean {
  return digits.length === 4;
}

function createParts(
  year: string = '',
  month: string | number = 0,
  day: string | number = 0,
): DateParts {
  return { year, month: Number(month), day: Number(day) };
}
