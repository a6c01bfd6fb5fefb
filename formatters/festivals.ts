import dayjs from 'dayjs';

/** Formats a YYYY-MM-DD date as "Saturday 18 July". */
export function formatFestivalDay(date: string): string {
  return dayjs(date).format('dddd D MMMM');
}

/** Formats a YYYY-MM-DD date as "Sat 18". */
export function formatShortFestivalDay(date: string): string {
  return dayjs(date).format('ddd D');
}

/** Formats "America/Los_Angeles" as "Los Angeles, America". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/_/g, ' ').split('/').reverse().join(', ');
}

export function formatTimeZoneNote(timeZone: string): string {
  return `Times are in ${formatTimeZone(timeZone).split(',')[0]} time.`;
}
