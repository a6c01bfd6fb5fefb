import { isAfterMidnight } from '../festivalDay.ts';
import { ScheduleError } from './ScheduleError.ts';
import type { DateKind } from './types.ts';

export interface DatedTime {
  line: number;
  text: string;
  date: string;
  startMinutes: number;
}

/**
 * Decides whether "Friday 17 July, 01:00" is early on Friday (calendar dates)
 * or in the night after it (festival days). The wrong reading shows at an end
 * of the file, as a festival day that consists of nothing but its night.
 * Returns null when no set starts after midnight.
 */
export function inferDateKind(times: DatedTime[]): DateKind | null {
  const nightTimes = times.filter(time => isAfterMidnight(time.startMinutes));
  if (!nightTimes[0]) {
    return null;
  }
  const daytimeDates = times
    .filter(time => !isAfterMidnight(time.startMinutes))
    .map(time => time.date)
    .sort();
  const firstDate = daytimeDates[0];
  const lastDate = daytimeDates.at(-1);
  if (firstDate && lastDate) {
    const hasNightOnFirstDate = nightTimes.some(time => time.date <= firstDate);
    const hasNightAfterLastDate = nightTimes.some(time => time.date > lastDate);
    if (hasNightOnFirstDate !== hasNightAfterLastDate) {
      return hasNightOnFirstDate ? 'festival-days' : 'calendar';
    }
  }
  throw new ScheduleError(
    'date_kind_required',
    'the set starts after midnight, and its date can be a calendar date or a festival day',
    { line: nightTimes[0].line, value: nightTimes[0].text },
  );
}
