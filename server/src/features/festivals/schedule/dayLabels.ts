import { DateTime, Info } from 'luxon';
import { findMonth } from '../../imports/history/calendarNames.ts';
import { normalizeName } from '../../shows/names.ts';

/** A day as a schedule names it, before the festival's dates resolve it. */
export type DayLabel =
  | { type: 'date'; year: number | null; month: number; day: number }
  | { type: 'numeric'; year: number | null; first: number; second: number }
  | { type: 'weekday'; weekday: number; dayOfMonth: number | null }
  | { type: 'dayNumber'; dayNumber: number };

// English comes last, so that its abbreviations win.
const LOCALES = ['da', 'nb', 'sv', 'nl', 'pt', 'it', 'es', 'de', 'fr', 'en'];
const WEEKDAYS = indexNames([
  ...LOCALES.map(locale => Info.weekdays('short', { locale })),
  ...LOCALES.map(locale => Info.weekdays('long', { locale })),
])
  .set('tues', 2)
  .set('weds', 3)
  .set('thur', 4)
  .set('thurs', 4);
const FILLER_WORD =
  /^(st|nd|rd|th|er|of|the|de|feira|line|up|lineup|schedule|night)$/;
const DAY_WORD = /^(day|jour|dia|tag|dag|giorno)$/;
const EAST_ASIAN_DATE =
  /^(?:(\d{4})年)?(\d\d?)月(\d\d?)日\s*(?:[(（].{1,3}[)）])?$/;
const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five'];

/** Days between a spreadsheet's serial number 0 and 1970-01-01. */
const SPREADSHEET_EPOCH_DAYS = 25569;

/** Reads "2026-07-17", "17/07/26", "Fri 17 July", "Friday" or "Day 2". Returns null for anything else. */
export function parseDayLabel(text: string): DayLabel | null {
  const [, year, month, day] = EAST_ASIAN_DATE.exec(text) ?? [];
  if (month && day) {
    return {
      type: 'date',
      year: year ? Number(year) : null,
      month: Number(month),
      day: Number(day),
    };
  }
  const tokens = (normalizeName(text).match(/\p{L}+|\d+/gu) ?? []).filter(
    token => !FILLER_WORD.test(token),
  );
  // "mar" is March, although it is Tuesday in several languages.
  const weekdayToken = tokens.find(
    token => WEEKDAYS.has(token) && !findMonth(token),
  );
  const weekday = WEEKDAYS.get(weekdayToken ?? '');
  const rest = tokens.filter(token => token !== weekdayToken);

  const dayNumber = parseDayNumber(rest[1] ?? '');
  if (DAY_WORD.test(rest[0] ?? '') && dayNumber > 0) {
    return rest.length === 2
      ? { type: 'dayNumber', dayNumber }
      : parseDateTokens(rest.slice(2));
  }
  if (weekday && /^(0?[1-9]|[12]\d|3[01])?$/.test(rest.join(' '))) {
    const dayOfMonth = rest[0] ? Number(rest[0]) : null;
    return { type: 'weekday', weekday, dayOfMonth };
  }
  return parseDateTokens(rest);
}

/** Returns 0 for a token that is no day number. */
function parseDayNumber(token: string): number {
  return /^\d{1,2}$/.test(token)
    ? Number(token)
    : NUMBER_WORDS.indexOf(token) + 1;
}

function parseDateTokens(tokens: string[]): DayLabel | null {
  const numbers = tokens.filter(token => /^\d+$/.test(token)).map(Number);
  const words = tokens.filter(token => !/^\d+$/.test(token));
  if (numbers.length > 3 || words.length > 1) {
    return null;
  }
  return words[0] === undefined
    ? parseNumericDate(numbers)
    : parseNamedMonthDate(words[0], numbers);
}

function parseNamedMonthDate(word: string, numbers: number[]): DayLabel | null {
  const month = findMonth(word);
  const isYearFirst = (numbers[0] ?? 0) > 31;
  const [day, year] = isYearFirst ? numbers.toReversed() : numbers;
  return month && day && day <= 31 && numbers.length <= 2
    ? { type: 'date', year: expandYear(year), month, day }
    : null;
}

function parseNumericDate([first, second, third]: number[]): DayLabel | null {
  if (first === undefined) {
    return null;
  }
  if (second === undefined) {
    return parseSingleNumber(first);
  }
  if (first > 31) {
    return third === undefined
      ? null
      : { type: 'date', year: expandYear(first), month: second, day: third };
  }
  return { type: 'numeric', year: expandYear(third), first, second };
}

/** A lone number is a day number, a spreadsheet's serial date or yyyyMMdd. */
function parseSingleNumber(value: number): DayLabel | null {
  const digits = String(value);
  if (digits.length === 1) {
    return { type: 'dayNumber', dayNumber: value };
  }
  const date =
    digits.length === 5
      ? DateTime.utc(1970).plus({ days: value - SPREADSHEET_EPOCH_DAYS })
      : DateTime.fromFormat(digits, 'yyyyMMdd');
  return date.isValid
    ? { type: 'date', year: date.year, month: date.month, day: date.day }
    : null;
}

function expandYear(year: number | undefined): number | null {
  if (year === undefined) {
    return null;
  }
  return year >= 100 ? year : year + (year > 60 ? 1900 : 2000);
}

function indexNames(nameLists: string[][]): Map<string, number> {
  return new Map(
    nameLists.flatMap(names =>
      names.map((name, index): [string, number] => [
        normalizeName(name).replace(/\.|-feira/, ''),
        index + 1,
      ]),
    ),
  );
}
