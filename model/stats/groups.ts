import type { DiaryShow } from '../show';

/** Shows by key. Keys and shows keep the order in which they were added. */
export type ShowGroups<Key = string> = Map<Key, DiaryShow[]>;

export type ShowOrder = (left: DiaryShow, right: DiaryShow) => number;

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

/** Orders groups by size, and then by their first show. */
function compareGroups(
  left: DiaryShow[],
  right: DiaryShow[],
  order: ShowOrder,
): number {
  const [leftShow, rightShow] = [left[0], right[0]];
  const areComparable = leftShow && rightShow && leftShow !== rightShow;
  return (
    right.length - left.length ||
    (areComparable ? order(leftShow, rightShow) : 0)
  );
}

export function selectLargestGroups<Key>(
  groups: ShowGroups<Key>,
  limit: number,
  order: ShowOrder,
): [Key, DiaryShow[]][] {
  // Sorting thousands of artists to keep ten costs more than the rest of Stats.
  let largest: [Key, DiaryShow[]][] = [];
  let lastKept: DiaryShow[] | undefined;
  groups.forEach((shows, key) => {
    if (
      lastKept === undefined ||
      (shows.length >= lastKept.length &&
        compareGroups(shows, lastKept, order) < 0)
    ) {
      largest.push([key, shows]);
      largest = largest
        .sort((left, right) => compareGroups(left[1], right[1], order))
        .slice(0, limit);
      lastKept = largest[limit - 1]?.[1];
    }
  });
  return largest;
}

/** The earlier spelling wins a tie. */
export function findMostFrequent(spellings: string[]): string {
  const [firstSpelling = ''] = spellings;
  if (spellings.every(spelling => spelling === firstSpelling)) {
    return firstSpelling;
  }
  const counts = new Map<string, number>();
  for (const spelling of spellings) {
    counts.set(spelling, (counts.get(spelling) ?? 0) + 1);
  }
  return [...counts].sort((left, right) => right[1] - left[1])[0]?.[0] ?? '';
}
