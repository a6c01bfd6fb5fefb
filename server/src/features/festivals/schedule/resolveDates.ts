import { DateTime } from 'luxon';
import { addDays, countDaysBetween } from '../festivalDay.ts';
import { type DayLabel, parseDayLabel } from './dayLabels.ts';
import { ScheduleError } from './ScheduleError.ts';
import { DATE_ORDERS, type DateOrder, type ScheduleOptions } from './types.ts';

export interface ResolvedDay {
  date: string;
  /** A weekday or day number names a festival day, never a calendar date. */
  isFestivalDay: boolean;
}

export interface DateText {
  line: number;
  value: string;
}

/** Dates this close together are one festival; in the other order they are months apart. */
const PLAUSIBLE_SPAN_DAYS = 21;

/** Maps each readable date text of a file to its date. Unreadable texts are absent. */
export function resolveDates(
  texts: DateText[],
  options: ScheduleOptions,
): Map<string, ResolvedDay> {
  const firstOccurrences = new Map(
    texts.toReversed().map(text => [text.value, text]),
  );
  const labels = [...firstOccurrences.values()]
    .sort((left, right) => left.line - right.line)
    .flatMap(text => {
      const label = parseDayLabel(text.value);
      return label ? [{ text, label }] : [];
    });

  const relative = labels.find(({ label }) => !hasYear(label));
  if (relative && !options.startDate) {
    throw new ScheduleError(
      'start_date_required',
      'the day has no year, so the start date is required',
      relative.text,
    );
  }
  const { startDate = '' } = options;
  const numericLabels = labels.filter(({ label }) => label.type === 'numeric');
  const dateOrder =
    options.dateOrder ?? inferDateOrder(numericLabels, startDate);

  return new Map(
    labels.flatMap(({ text, label }): [string, ResolvedDay][] => {
      const date = resolveLabel(label, dateOrder, startDate);
      const isFestivalDay =
        label.type === 'weekday' || label.type === 'dayNumber';
      return date ? [[text.value, { date, isFestivalDay }]] : [];
    }),
  );
}

function hasYear(label: DayLabel): boolean {
  return 'year' in label && label.year !== null;
}

function inferDateOrder(
  labels: { text: DateText; label: DayLabel }[],
  startDate: string,
): DateOrder {
  const [dayFirst = [], monthFirst = []] = DATE_ORDERS.map(order =>
    labels.flatMap(({ label }) => resolveLabel(label, order, startDate) ?? []),
  );
  if (dayFirst.length !== monthFirst.length) {
    return dayFirst.length > monthFirst.length ? 'day-first' : 'month-first';
  }
  if (!labels[0] || dayFirst.join() === monthFirst.join()) {
    return 'day-first';
  }
  const isDayFirstPlausible = isPlausibleSpan(dayFirst, startDate);
  if (isDayFirstPlausible === isPlausibleSpan(monthFirst, startDate)) {
    throw new ScheduleError(
      'date_order_required',
      'the date can be day-first or month-first, so the date order is required',
      labels[0].text,
    );
  }
  return isDayFirstPlausible ? 'day-first' : 'month-first';
}

function isPlausibleSpan(dates: string[], startDate: string): boolean {
  const sorted = [...dates, startDate].filter(Boolean).sort();
  return (
    countDaysBetween(sorted[0] ?? '', sorted.at(-1) ?? '') <=
    PLAUSIBLE_SPAN_DAYS
  );
}

function resolveLabel(
  label: DayLabel,
  dateOrder: DateOrder,
  startDate: string,
): string | null {
  switch (label.type) {
    case 'date':
      return buildDate(label.year, label.month, label.day, startDate);
    case 'numeric':
      return dateOrder === 'day-first'
        ? buildDate(label.year, label.second, label.first, startDate)
        : buildDate(label.year, label.first, label.second, startDate);
    case 'dayNumber':
      return addDays(startDate, label.dayNumber - 1);
    case 'weekday':
      return findWeekday(label.weekday, label.dayOfMonth, startDate);
  }
}

function buildDate(
  year: number | null,
  month: number,
  day: number,
  startDate: string,
): string | null {
  if (year !== null) {
    return year >= 1900 && year <= 2200
      ? DateTime.utc(year, month, day).toISODate()
      : null;
  }
  // A festival over New Year continues into the following year.
  const start = DateTime.fromISO(startDate);
  const yearOffset = month < start.month - 6 ? 1 : 0;
  return DateTime.utc(start.year + yearOffset, month, day).toISODate();
}

function findWeekday(
  weekday: number,
  dayOfMonth: number | null,
  startDate: string,
): string | null {
  const start = DateTime.fromISO(startDate, { zone: 'utc' });
  const first = start.plus({ days: (weekday - start.weekday + 7) % 7 });
  const match = [0, 1, 2, 3]
    .map(weeks => first.plus({ weeks }))
    .find(date => dayOfMonth === null || date.day === dayOfMonth);
  return match?.toISODate() ?? null;
}
