import type { FestivalDay, FestivalSet } from '../../api/generated';

// The phone cannot convert time zones. Each day's end, which is 06:00 on the
// next morning in the festival's zone, anchors that day's clock instead.

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;
const DAY_START_MINUTES = 6 * 60;

/** Orders clock times within a festival day, so that 01:00 follows 23:00. */
export function getMinutesIntoDay(clockTime: string): number {
  const minutes =
    Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
  return (minutes - DAY_START_MINUTES + DAY_MINUTES) % DAY_MINUTES;
}

export function getInstantOnDay(day: FestivalDay, clockTime: string): string {
  const minutesLeft = DAY_MINUTES - getMinutesIntoDay(clockTime);
  return new Date(
    Date.parse(day.endsAt) - minutesLeft * MINUTE_MS,
  ).toISOString();
}

export function getClockTimeOnDay(day: FestivalDay, instant: string): string {
  const minutesLeft = Math.round(
    (Date.parse(day.endsAt) - Date.parse(instant)) / MINUTE_MS,
  );
  return formatClockTime(
    (2 * DAY_MINUTES + DAY_START_MINUTES - minutesLeft) % DAY_MINUTES,
  );
}

/** Reads "21:30", "2130", "9.30 pm" or "9pm" as HH:mm. Returns null for anything else. */
export function parseClockTime(text: string): string | null {
  const match = /^(\d{1,2})[:.h]?(\d{2})?\s*(?:([ap])\.?m?\.?)?$/.exec(
    text.trim().toLowerCase(),
  );
  const hour = Number(match?.[1]);
  const minute = Number(match?.[2] ?? 0);
  const meridiem = match?.[3];
  if (!match || minute > 59 || hour > (meridiem ? 12 : 23)) {
    return null;
  }
  const hour24 = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return formatClockTime(hour24 * 60 + minute);
}

/** The day that is running, or else the first. */
export function getCurrentDate(days: FestivalDay[], nowMs: number): string {
  const day = days.find(({ endsAt }) => nowMs < Date.parse(endsAt)) ?? days[0];
  return day?.date ?? '';
}

/** A set without an end is assumed to last this long. */
const DEFAULT_SET_MS = 45 * MINUTE_MS;

export function getSetInterval(
  set: FestivalSet,
): { startMs: number; endMs: number } | null {
  if (set.startsAt === null || set.isCancelled) {
    return null;
  }
  const startMs = Date.parse(set.startsAt);
  return {
    startMs,
    endMs: set.endsAt ? Date.parse(set.endsAt) : startMs + DEFAULT_SET_MS,
  };
}

export function isPlaying(set: FestivalSet, nowMs: number): boolean {
  const interval = getSetInterval(set);
  return (
    interval !== null && interval.startMs <= nowMs && nowMs < interval.endMs
  );
}

function formatClockTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
