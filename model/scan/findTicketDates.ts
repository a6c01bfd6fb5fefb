import dayjs from 'dayjs';
import { normalizeName } from '../names';
import { MONTH_PATTERN } from '../query/calendarNames';
import { findDates, type DateMatch } from '../query/findDates';
import type { DateFilter } from '../query/types';
import type { RecognizedLine } from '../recognizedLine';
import { ORDER, ORDER_DATE_LABEL, PRICE } from './linePatterns';
import { repairDateText } from './repairText';

interface PrintedDate {
  text: string;
  match: DateMatch;
  isOrderDate: boolean;
}

const MAX_DATE_COUNT = 5;
const MAX_FRAGMENT_LENGTH = 12;
const MAX_FRAGMENT_COUNT = 4;
const HAS_MONTH_NAME = new RegExp(
  `(?<!\\p{L})(?:${MONTH_PATTERN})(?!\\p{L})`,
  'iu',
);

/** Without a year, "6/30" is more often a misread time than a date. */
function findDay(text: string, today: string): DateMatch | undefined {
  const days = findDates(text, today).filter(
    ({ kind, hasWeekday, start, end }) =>
      kind === 'full' ||
      (kind === 'yearless' &&
        (hasWeekday || HAS_MONTH_NAME.test(text.slice(start, end)))),
  );
  // A line with a start and an end names the start first.
  return days
    .filter(({ kind }) => kind === days[0]?.kind)
    .sort((first, second) => first.start - second.start)[0];
}

/** Old stubs print weekday, month, day and year in separate boxes. */
function joinFragments(texts: string[]): string[] {
  return texts.map((_, index) => {
    const following = texts.slice(index, index + MAX_FRAGMENT_COUNT);
    const longIndex = following.findIndex(
      text => text.length > MAX_FRAGMENT_LENGTH,
    );
    return following
      .slice(0, longIndex === -1 ? undefined : longIndex)
      .join(' ');
  });
}

function listPrintedDates(texts: string[], today: string): PrintedDate[] {
  return texts.flatMap((text, index) => {
    const match = findDay(text, today);
    const isOrderDate =
      ORDER.test(normalizeName(text.slice(0, match?.start))) ||
      ORDER_DATE_LABEL.test(normalizeName(texts[index - 1] ?? ''));
    return match ? [{ text, match, isOrderDate }] : [];
  });
}

function getFirstDate({ match }: PrintedDate): string {
  return match.filters[0]?.date ?? '';
}

/** A date without a year falls within a year after the order or print date. */
function resolveYearless(
  printed: PrintedDate,
  anchorDate: string,
): PrintedDate {
  const match = findDay(
    printed.text,
    dayjs(anchorDate).add(1, 'year').subtract(1, 'day').format('YYYY-MM-DD'),
  );
  const filters =
    match?.filters.filter(({ date = '' }) => date >= anchorDate) ?? [];
  return filters.length > 0
    ? { ...printed, match: { ...printed.match, kind: 'full', filters } }
    : printed;
}

function compareDates(first: PrintedDate, second: PrintedDate): number {
  return (
    Number(first.match.kind === 'yearless') -
      Number(second.match.kind === 'yearless') ||
    getFirstDate(second).localeCompare(getFirstDate(first))
  );
}

function findYear(texts: string[], today: string): DateFilter[] {
  const dateTexts = texts.filter(
    text => HAS_MONTH_NAME.test(text) && !ORDER.test(normalizeName(text)),
  );
  return dateTexts
    .flatMap(
      text =>
        findDates(text, today).find(
          ({ kind }) => kind === 'month' || kind === 'year',
        )?.filters ?? [],
    )
    .slice(0, 1);
}

/** Returns the dates that the show can have, most likely first. An order date is never one of them. */
export function findTicketDates(
  lines: RecognizedLine[],
  today: string,
): DateFilter[] {
  const texts = lines.map(({ text }) =>
    repairDateText(text.replace(PRICE, ' ')).trim(),
  );
  const onOneLine = listPrintedDates(texts, today);
  const hasFullDate = onOneLine.some(({ match }) => match.kind === 'full');
  const printed = hasFullDate
    ? onOneLine
    : [
        ...listPrintedDates(joinFragments(texts), today).filter(
          ({ match }) =>
            match.kind === 'full' || match.hasWeekday || onOneLine.length === 0,
        ),
        ...onOneLine,
      ];
  const [anchorDate] = printed
    .filter(({ match }) => match.kind === 'full')
    .map(getFirstDate)
    .sort();
  const showDates = printed
    .map(date =>
      anchorDate && date.match.kind === 'yearless'
        ? resolveYearless(date, anchorDate)
        : date,
    )
    .filter(({ isOrderDate }) => !isOrderDate)
    .sort(compareDates)
    // A poster lists several nights. Each night's likeliest year comes before any other year.
    .flatMap(({ match }) =>
      match.filters.map(({ date }, rank) => ({ date, rank })),
    )
    .sort((first, second) => first.rank - second.rank)
    .map(({ date }) => date);
  return showDates.length > 0
    ? [...new Set(showDates)].slice(0, MAX_DATE_COUNT).map(date => ({ date }))
    : findYear(texts, today);
}
