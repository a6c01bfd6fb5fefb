import dayjs from 'dayjs';
import {
  ENGLISH_WEEKDAY_PATTERN,
  MONTH_PATTERN,
  parseMonthName,
  parseWeekdayName,
  WEEKDAY_PATTERN,
} from './calendarNames';
import {
  getYear,
  parseYear,
  resolveDates,
  resolveYear,
  type DateParts,
} from './resolveDate';
import type { DateFilter } from './types';

type Groups = Partial<Record<string, string>>;

export type DateKind =
  'full' | 'yearless' | 'relative' | 'month' | 'year' | 'weekday';

export interface DateFormat {
  kind: DateKind;
  pattern: RegExp;
  resolve(groups: Groups, today: string): DateFilter[];
}

const WEEKDAY = `(?<weekday>${WEEKDAY_PATTERN})[.,·•\\s-]{1,4}(?:the |den |le )?`;
const DAY = '(?<day>\\d{1,2})(?:st|nd|rd|th|er)?';
const MONTH = `(?<monthName>${MONTH_PATTERN})`;
// French puts the day first, and "Bruno Mars 2018" names no month.
const LEADING_MONTH = `(?!mars)${MONTH}`;
// A number before a colon, "pm" or "Uhr" is an hour.
const NOT_TIME = '(?![:.]\\d\\d(?!\\d)|\\s?(?:[ap]m|uhr)\\b)';
const YEAR = `['’]?(?<year>\\d{4}|\\d{2}${NOT_TIME})`;
const GAP = '(?:\\s(?:of|de)\\s|[.,/\\s-]{0,3})';
const REQUIRED_GAP = '[.,/\\s-]{1,3}';
const SEASON_START_MONTHS: Record<string, number> = {
  spring: 3,
  summer: 6,
  autumn: 9,
  fall: 9,
};
const NEW_YEARS_EVE = "nye|new year['’]?s eve";
const COUNT_WORDS = ['a', 'two', 'three', 'four', 'five', 'six'];

function createFormat(
  kind: DateKind,
  source: string,
  resolve: DateFormat['resolve'],
): DateFormat {
  const pattern = new RegExp(
    `(?<![\\p{L}\\d]|\\d[:/.-])(?:${source})(?![\\p{L}\\d]|[:/]\\d)`,
    'giu',
  );
  return { kind, pattern, resolve };
}

/** The weekday can also be the end of a name ("Taking Back Sunday"), so both forms match. */
function createDayFormats(
  kind: DateKind,
  source: string,
  resolve: DateFormat['resolve'],
): DateFormat[] {
  return [
    createFormat(kind, WEEKDAY + source, resolve),
    createFormat(kind, source, resolve),
  ];
}

function readParts(groups: Groups, today: string): DateParts {
  return {
    day: Number(groups.day),
    month: groups.monthName
      ? parseMonthName(groups.monthName)
      : Number(groups.month),
    year: groups.year ? parseYear(groups.year, today) : undefined,
    weekday: groups.weekday ? parseWeekdayName(groups.weekday) : undefined,
  };
}

function resolveDay(groups: Groups, today: string): DateFilter[] {
  return resolveDates([readParts(groups, today)], today);
}

function resolveEitherOrder(groups: Groups, today: string): DateFilter[] {
  const parts = readParts(groups, today);
  return resolveDates(
    [parts, { ...parts, day: parts.month, month: parts.day }],
    today,
  );
}

function resolveMonth(groups: Groups, today: string): DateFilter[] {
  const { year, month } = readParts(groups, today);
  const isLaterInYear = month > dayjs(today).month() + 1;
  return resolveYear(
    year ?? getYear(today) - Number(isLaterInYear),
    today,
    month,
  );
}

function resolveOffset(
  count: number,
  unit: string,
  today: string,
): DateFilter[] {
  switch (unit.toLowerCase()) {
    case 'year':
      return resolveYear(getYear(today) - count, today);
    case 'month': {
      const date = dayjs(today).subtract(count, 'month');
      return [{ year: date.year(), month: date.month() + 1 }];
    }
    case 'week':
    case 'weekend': {
      const date = dayjs(today).subtract(count, 'week');
      return [{ year: date.year(), month: date.month() + 1 }];
    }
    default:
      return [
        { date: dayjs(today).subtract(count, 'day').format('YYYY-MM-DD') },
      ];
  }
}

function resolveSeason({ season = '' }: Groups, today: string): DateFilter[] {
  const hasStarted =
    dayjs(today).month() + 1 >=
    (SEASON_START_MONTHS[season.toLowerCase()] ?? 1);
  return resolveYear(getYear(today) - Number(!hasStarted), today);
}

function resolveWeekday(
  { weekday = '', modifier = '' }: Groups,
  today: string,
): DateFilter[] {
  const dayCount = (dayjs(today).day() - parseWeekdayName(weekday) + 7) % 7;
  const isLastWeek = dayCount === 0 && modifier.toLowerCase() === 'last';
  return resolveOffset(isLastWeek ? 7 : dayCount, 'day', today);
}

/** Most specific first. */
export const DATE_FORMATS: DateFormat[] = [
  ...createDayFormats(
    'full',
    '(?<year>\\d{4})[./-](?<month>\\d{1,2})[./-](?<day>\\d{1,2})',
    resolveDay,
  ),
  ...createDayFormats(
    'full',
    `(?<day>\\d{1,2})\\. ?(?<month>\\d{1,2})\\. ?${YEAR}`,
    resolveDay,
  ),
  ...createDayFormats(
    'full',
    `(?<month>\\d{1,2})[/-](?<day>\\d{1,2})[/-]${YEAR}`,
    resolveEitherOrder,
  ),
  createFormat(
    'full',
    '(?<month>\\d\\d) (?<day>\\d\\d) (?<year>\\d{4})',
    resolveEitherOrder,
  ),
  ...createDayFormats(
    'full',
    `${LEADING_MONTH}${GAP}${DAY}${REQUIRED_GAP}${YEAR}`,
    resolveDay,
  ),
  ...createDayFormats('full', `${DAY}${GAP}${MONTH}${GAP}${YEAR}`, resolveDay),
  createFormat(
    'full',
    `(?:${NEW_YEARS_EVE})${REQUIRED_GAP}${YEAR}`,
    ({ year }, today) => resolveDay({ day: '31', month: '12', year }, today),
  ),
  createFormat('full', `halloween${REQUIRED_GAP}${YEAR}`, ({ year }, today) =>
    resolveDay({ day: '31', month: '10', year }, today),
  ),
  createFormat(
    'month',
    `${LEADING_MONTH}${GAP}(?:['’]|(?=\\d{4}))(?<year>\\d{4}|\\d{2})`,
    resolveMonth,
  ),
  createFormat('month', '(?<month>\\d{1,2})[/.](?<year>\\d{4})', resolveMonth),
  createFormat('month', '(?<year>\\d{4})-(?<month>\\d{2})', resolveMonth),
  ...createDayFormats(
    'yearless',
    `${LEADING_MONTH}${GAP}${DAY}${NOT_TIME}`,
    resolveDay,
  ),
  ...createDayFormats('yearless', `${DAY}${GAP}${MONTH}`, resolveDay),
  ...createDayFormats(
    'yearless',
    `(?<month>\\d{1,2})/(?<day>\\d{1,2})${NOT_TIME}`,
    resolveEitherOrder,
  ),
  createFormat('relative', 'today|tonight', (_, today) => [{ date: today }]),
  createFormat('relative', 'yesterday(?: evening)?|last nite', (_, today) =>
    resolveOffset(1, 'day', today),
  ),
  createFormat(
    'relative',
    '(?<modifier>last|this) (?<unit>night|weekend|week|month|year)',
    ({ modifier = '', unit = '' }, today) =>
      resolveOffset(Number(modifier.toLowerCase() === 'last'), unit, today),
  ),
  createFormat(
    'relative',
    `(?<count>\\d{1,2}|${COUNT_WORDS.join('|')}) (?<unit>day|night|week|month|year)s? ago`,
    ({ count = '', unit = '' }, today) =>
      resolveOffset(
        Number(count) || COUNT_WORDS.indexOf(count.toLowerCase()) + 1,
        unit,
        today,
      ),
  ),
  createFormat(
    'relative',
    `(?<modifier>last|this past|this|on) (?<weekday>${ENGLISH_WEEKDAY_PATTERN})(?: night)?`,
    resolveWeekday,
  ),
  createFormat(
    'year',
    "(?:(?:spring|summer|autumn|fall|winter) (?:of )?)?(?:['’]|(?=\\d{4}))(?<year>\\d{4}|\\d{2})",
    ({ year = '' }, today) => resolveYear(parseYear(year, today), today),
  ),
  createFormat(
    'relative',
    '(?:last|this) (?<season>spring|summer|autumn|fall)',
    resolveSeason,
  ),
  createFormat('relative', `(?:last|in) ${MONTH}$`, resolveMonth),
  createFormat(
    'weekday',
    `(?<weekday>${ENGLISH_WEEKDAY_PATTERN})(?: night)?$`,
    resolveWeekday,
  ),
];
