import {
  formatClockTime,
  getInstantOnFestivalDay,
  getNextInstant,
} from './festivalDay.ts';
import type { ScheduledSet } from './schedule/types.ts';
import type { SetDraft } from './schemas.ts';

// The app converts no time zones, so it exchanges festival days and clock times.

export function toSetDraft(set: ScheduledSet, timeZone: string): SetDraft {
  return {
    artistName: set.artistName,
    artistMbid: set.artistMbid,
    stage: set.stage,
    date: set.date,
    setlistId: set.setlistId ?? null,
    setlistUrl: set.setlistUrl ?? null,
    startTime: set.startsAt && formatClockTime(set.startsAt, timeZone),
    endTime: set.endsAt && formatClockTime(set.endsAt, timeZone),
  };
}

export function toScheduledSet(
  { startTime, endTime, ...draft }: SetDraft,
  timeZone: string,
): ScheduledSet {
  const startsAt = startTime
    ? getInstantOnFestivalDay(draft.date, getClockMinutes(startTime), timeZone)
    : null;
  const endsAt =
    startsAt && endTime && endTime !== startTime
      ? getNextInstant(startsAt, getClockMinutes(endTime), timeZone)
      : null;
  return { ...draft, startsAt, endsAt };
}

function getClockMinutes(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}
