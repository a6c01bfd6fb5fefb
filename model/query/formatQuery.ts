import { formatCalendarDate, formatShowDate } from '../../formatters/dates';
import { joinParts } from '../../formatters/names';
import type { ShowEvent } from '../show';
import type { DateFilter, ShowQuery } from './types';

/** Returns filter in the form in which a show stores its date, or null when it is empty. */
export function getShowDate({
  date,
  year,
  month,
}: DateFilter): Pick<ShowEvent, 'date' | 'datePrecision'> | null {
  if (date) {
    return { date, datePrecision: 'day' };
  }
  return year
    ? {
        date: formatCalendarDate(new Date(year, (month ?? 1) - 1)),
        datePrecision: month ? 'month' : 'year',
      }
    : null;
}

export function formatDateFilter(filter: DateFilter): string {
  const showDate = getShowDate(filter);
  return showDate ? formatShowDate(showDate.date, showDate.datePrecision) : '';
}

/** Writes query as a line that parseShowQueries reads back. */
export function formatQuery(query: ShowQuery): string {
  const { artistName, venueName, cityName } = query;
  const names = joinParts(
    [artistName, venueName && `at ${venueName}`, cityName && `in ${cityName}`],
    ' ',
  );
  return joinParts([names, formatDateFilter(query)], ', ');
}
