import { DateTime } from 'luxon';

/** A set that starts before this hour belongs to the previous festival day. */
export const DAY_START_HOUR = 6;
export const MINUTES_PER_DAY = 24 * 60;

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).plus({ days: dayCount }).toFormat('yyyy-MM-dd');
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return parseDate(endDate).diff(parseDate(startDate), 'days').days;
}

export function listDates(startDate: string, endDate: string): string[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(startDate, index),
  );
}

export function getFestivalDate(instant: Date, timeZone: string): string {
  const local = DateTime.fromJSDate(instant, { zone: timeZone });
  const date = local.toFormat('yyyy-MM-dd');
  return local.hour < DAY_START_HOUR ? addDays(date, -1) : date;
}

/** Returns the instant at which the festival day `date` ends, the next morning. */
export function getDayEnd(date: string, timeZone: string): Date {
  return getInstant(date, MINUTES_PER_DAY + DAY_START_HOUR * 60, timeZone);
}

/** `clockMinutes` counts from the midnight that starts `date` and may exceed 24 hours. */
export function getInstant(
  date: string,
  clockMinutes: number,
  timeZone: string,
): Date {
  return parseDate(date)
    .plus({ minutes: clockMinutes })
    .setZone(timeZone, { keepLocalTime: true })
    .toJSDate();
}

/** Like getInstant, but a time before 06:00 falls in the night after `date`. */
export function getInstantOnFestivalDay(
  date: string,
  clockMinutes: number,
  timeZone: string,
): Date {
  const dayOffset = isAfterMidnight(clockMinutes) ? MINUTES_PER_DAY : 0;
  return getInstant(date, clockMinutes + dayOffset, timeZone);
}

/** Returns the first instant from `startsAt` on at which the clock reads `clockMinutes`. */
export function getNextInstant(
  startsAt: Date,
  clockMinutes: number,
  timeZone: string,
): Date {
  const date = DateTime.fromJSDate(startsAt, { zone: timeZone }).toFormat(
    'yyyy-MM-dd',
  );
  const minutes = clockMinutes % MINUTES_PER_DAY;
  const sameDay = getInstant(date, minutes, timeZone);
  return sameDay >= startsAt
    ? sameDay
    : getInstant(date, minutes + MINUTES_PER_DAY, timeZone);
}

export function isAfterMidnight(clockMinutes: number): boolean {
  return clockMinutes < DAY_START_HOUR * 60;
}

export function formatClockTime(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat('HH:mm');
}

function parseDate(date: string): DateTime {
  return DateTime.fromISO(date, { zone: 'utc' });
}
