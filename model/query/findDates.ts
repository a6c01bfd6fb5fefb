import { DATE_FORMATS, type DateKind } from './dateFormats';
import type { DateFilter } from './types';

export interface DateMatch {
  kind: DateKind;
  start: number;
  end: number;
  hasWeekday: boolean;
  /** The dates that the text can mean, most likely first. Never empty. */
  filters: DateFilter[];
}

/**
 * Returns everything in text that can be a date, most specific first. Matches
 * can overlap: "Maroon 5 Sept 2022" holds a day, a month and a year.
 */
export function findDates(text: string, today: string): DateMatch[] {
  return DATE_FORMATS.flatMap(({ kind, pattern, resolve }) =>
    [...text.matchAll(pattern)].reverse().map(match => ({
      kind,
      start: match.index,
      end: match.index + match[0].length,
      hasWeekday: match.groups?.weekday !== undefined,
      filters: resolve(match.groups ?? {}, today),
    })),
  ).filter(({ filters }) => filters.length > 0);
}
