import { findPartitionIndex } from '../findPartitionIndex';

interface DatedShow {
  date: string;
}

export interface YearGroup<Show> {
  year: string;
  yearShows: Show[];
}

/** shows must be sorted newest first. */
export function filterByYear<Show extends DatedShow>(
  shows: readonly Show[],
  year: string,
): Show[] {
  const firstDate = `${year}-01-01`;
  const lastDate = `${year}-12-31`;
  return shows.slice(
    findPartitionIndex(shows, ({ date }) => date > lastDate),
    findPartitionIndex(shows, ({ date }) => date >= firstDate),
  );
}

/** shows must be sorted newest first. */
export function groupByYear<Show extends DatedShow>(
  shows: readonly Show[],
): YearGroup<Show>[] {
  const groups: YearGroup<Show>[] = [];
  let startIndex = 0;
  for (let first = shows[0]; first; first = shows[startIndex]) {
    const year = first.date.slice(0, 4);
    // At least one show a group, so that unsorted input cannot loop forever.
    const endIndex = Math.max(
      startIndex + 1,
      findPartitionIndex(shows, ({ date }) => date >= year),
    );
    groups.push({ year, yearShows: shows.slice(startIndex, endIndex) });
    startIndex = endIndex;
  }
  return groups;
}
