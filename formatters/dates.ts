import dayjs from 'dayjs';

type Precision = 'day' | 'month' | 'year';

const SHORT_FORMATS: Record<Precision, string> = {
  day: 'D MMM YYYY',
  month: 'MMM YYYY',
  year: 'YYYY',
};

const LONG_FORMATS: Record<Precision, string> = {
  day: 'D MMMM YYYY',
  month: 'MMMM YYYY',
  year: 'YYYY',
};

/** Returns the calendar date of an instant in the phone's time zone, as YYYY-MM-DD. */
export function formatCalendarDate(instant: Date): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Formats a YYYY-MM-DD date as "14 Sep 2022", "Sep 2022" or "2022". */
export function formatShowDate(
  date: string,
  precision: Precision = 'day',
): string {
  return dayjs(date).format(SHORT_FORMATS[precision]);
}

/** Formats a YYYY-MM-DD date as "14 September 2022", "September 2022" or "2022". */
export function formatLongShowDate(
  date: string,
  precision: Precision = 'day',
): string {
  return dayjs(date).format(LONG_FORMATS[precision]);
}

/** Formats two YYYY-MM-DD dates as "17 Jul", "17–19 Jul" or "30 Jul–1 Aug". */
export function formatDateRange(startDate: string, endDate: string): string {
  const start = dayjs(startDate);
  const end = dayjs(endDate);
  if (startDate === endDate) {
    return end.format('D MMM');
  }
  const startFormat = start.isSame(end, 'month') ? 'D' : 'D MMM';
  return `${start.format(startFormat)}–${end.format('D MMM')}`;
}
