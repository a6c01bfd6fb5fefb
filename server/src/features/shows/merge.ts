import { getNameKey } from './names.ts';
import type { StoredShow } from './queries.ts';
import {
  detailsSchema,
  eventSchema,
  type ShowChanges,
  type ShowEvent,
} from './schemas.ts';

const EVENT_KEYS = eventSchema.keyof().options;

/** The units of last-write-wins, and the properties that each one covers. */
const FIELDS: Record<string, (keyof StoredShow & keyof ShowChanges)[]> = {
  event: EVENT_KEYS,
  ...Object.fromEntries(detailsSchema.keyof().options.map(key => [key, [key]])),
};

/** Applies each field of `changes` unless it has a later edit. The later arrival wins a tie. */
export function mergeChanges(
  stored: StoredShow,
  changes: ShowChanges,
  editTime: number,
): StoredShow {
  const merged = { ...stored, fieldEditTimes: { ...stored.fieldEditTimes } };
  for (const [field, keys] of Object.entries(FIELDS)) {
    const changedKeys = keys.filter(key => changes[key] !== undefined);
    const lastEditTime =
      stored.fieldEditTimes[field] ?? Date.parse(stored.createdAt);
    if (changedKeys.length > 0 && editTime >= lastEditTime) {
      Object.assign(
        merged,
        Object.fromEntries(changedKeys.map(key => [key, changes[key]])),
      );
      merged.fieldEditTimes[field] = editTime;
    }
  }
  merged.updatedAt = new Date(
    Math.max(Date.parse(stored.updatedAt), editTime),
  ).toISOString();

  const hasLeftSetlist =
    stored.setlistId !== null &&
    merged.setlistId === stored.setlistId &&
    !hasSameNameAndDate(stored, merged);
  return hasLeftSetlist
    ? { ...merged, setlistId: null, setlistUrl: null, artistMbid: null }
    : merged;
}

export function hasEventChanged(before: ShowEvent, after: ShowEvent): boolean {
  return EVENT_KEYS.some(key => before[key] !== after[key]);
}

function hasSameNameAndDate(first: ShowEvent, second: ShowEvent): boolean {
  return (
    first.date === second.date &&
    first.datePrecision === second.datePrecision &&
    getNameKey(first.artistName, first.venueName) ===
      getNameKey(second.artistName, second.venueName)
  );
}
