import { formatClockTime } from '../src/features/festivals/festivalDay.ts';
import type { Schedule } from '../src/features/festivals/schedule/types.ts';

/** Writes each set as "festival day, local times, stage, artist", for tests to compare. */
export function describeSets({ sets, timeZone }: Schedule): string[] {
  return sets.map(set => {
    const times = [set.startsAt, set.endsAt]
      .flatMap(instant => (instant ? formatClockTime(instant, timeZone) : []))
      .join('-');
    return [set.date, times, set.stage, set.artistName]
      .filter(Boolean)
      .join(' | ');
  });
}
