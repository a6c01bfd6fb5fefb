import type { DatePrecision } from './show';

/** Returns the stored form of a date: the first day of its month or year when the rest is unknown. */
export function truncateDate(date: string, precision: DatePrecision): string {
  if (date === '' || precision === 'day') {
    return date;
  }
  return precision === 'month'
    ? `${date.slice(0, 7)}-01`
    : `${date.slice(0, 4)}-01-01`;
}
