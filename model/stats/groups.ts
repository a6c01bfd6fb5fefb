import type { DiaryShow } from '../show';

/** Shows by key. Keys and shows keep the order in which they were added. */
export type ShowGroups<Key = string> = Map<Key, DiaryShow[]>;

export function addToGroup<Key>(
  groups: ShowGroups<Key>,
  key: Key,
  show: DiaryShow,
): void {
  const group = groups.get(key);
  if (group === undefined) {
    groups.set(key, [show]);
  } else if (group[group.length - 1] !== show) {
    group.push(show);
  }
}

/** Returns the largest groups first; the earlier group wins a tie. */
export function selectLargestGroups<Key>(
  groups: ShowGroups<Key>,
  limit: number,
): [Key, DiaryShow[]][] {
  // Sorting thousands of artists to keep ten costs more than the rest of Stats.
  let largest: [Key, DiaryShow[]][] = [];
  let sizeToExceed = 0;
  groups.forEach((shows, key) => {
    if (shows.length > sizeToExceed) {
      largest.push([key, shows]);
      largest = largest
        .sort((left, right) => right[1].length - left[1].length)
        .slice(0, limit);
      sizeToExceed = largest[limit - 1]?.[1].length ?? 0;
    }
  });
  return largest;
}

/** The earlier spelling wins a tie. */
export function findMostFrequent(spellings: string[]): string {
  const counts = new Map<string, number>();
  for (const spelling of spellings) {
    counts.set(spelling, (counts.get(spelling) ?? 0) + 1);
  }
  return [...counts].sort((left, right) => right[1] - left[1])[0]?.[0] ?? '';
}
