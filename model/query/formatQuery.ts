import dayjs from 'dayjs';
import type { DateFilter, ShowQuery } from './types';

/** Returns "14 Sep 2022", "Sep 2022", "2022" or "". */
export function formatDateFilter({ date, year, month }: DateFilter): string {
  if (date) {
    return dayjs(date).format('D MMM YYYY');
  }
  if (!year) {
    return '';
  }
  return month
    ? dayjs(new Date(year, month - 1)).format('MMM YYYY')
    : String(year);
}

/** Writes query as a line that parseShowQueries reads back. */
export function formatQuery(query: ShowQuery): string {
  const { artistName, venueName, cityName } = query;
  const names = [
    artistName,
    venueName && `at ${venueName}`,
    cityName && `in ${cityName}`,
  ]
    .filter(Boolean)
    .join(' ');
  return [names, formatDateFilter(query)].filter(Boolean).join(', ');
}
