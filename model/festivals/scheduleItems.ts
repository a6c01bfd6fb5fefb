import type { FestivalSet } from '../../api/generated';
import { formatFestivalDay } from '../../formatters/festivals';
import { getMinutesIntoDay, isPlaying } from './festivalClock';

export type ScheduleGrouping = 'stage' | 'hour' | 'day';

type ListedSet = Pick<FestivalSet, 'date' | 'stage' | 'startTime'>;

export type ScheduleItem<Entry = FestivalSet> =
  { type: 'heading'; title: string } | { type: 'set'; set: Entry };

const NO_STAGE_TITLE = 'Stage not announced';
const NO_TIME_TITLE = 'Time not announced';

/** Stages in the order of the source, which usually starts with the main one. */
export function listStages(sets: ListedSet[]): string[] {
  return [...new Set(sets.flatMap(set => set.stage ?? []))];
}

/** Flattens sets into the headings and rows of one virtualized list, each group in running order. */
export function buildScheduleItems<Entry extends ListedSet>(
  sets: Entry[],
  grouping: ScheduleGrouping,
): ScheduleItem<Entry>[] {
  const stageTitles = grouping === 'stage' ? listStages(sets) : [];
  const groups = new Map(
    stageTitles.map((title): [string, Entry[]] => [title, []]),
  );
  for (const set of sortByTime(sets)) {
    const title = getGroupTitle(set, grouping);
    const group = groups.get(title) ?? [];
    group.push(set);
    groups.set(title, group);
  }
  // A plain line-up has no stages, and saying so above every act would be noise.
  const isPlainLineUp = groups.size === 1 && groups.has(NO_STAGE_TITLE);
  const formatTitle = grouping === 'day' ? formatFestivalDay : String;
  return [...groups].flatMap(([title, group]): ScheduleItem<Entry>[] => [
    { type: 'heading', title: isPlainLineUp ? 'Line-up' : formatTitle(title) },
    ...group.map(set => ({ type: 'set' as const, set })),
  ]);
}

function getGroupTitle(set: ListedSet, grouping: ScheduleGrouping): string {
  switch (grouping) {
    case 'stage':
      return set.stage ?? NO_STAGE_TITLE;
    case 'hour':
      return set.startTime
        ? `From ${set.startTime.slice(0, 2)}:00`
        : NO_TIME_TITLE;
    case 'day':
      return set.date;
  }
}

/** Sets without a time come last on their day. */
function sortByTime<Entry extends ListedSet>(sets: Entry[]): Entry[] {
  const getDayKey = (set: Entry): number => Number(set.date.replace(/-/g, ''));
  return sets
    .map((set, index) => ({
      set,
      index,
      key:
        getDayKey(set) * 10_000 +
        (set.startTime ? getMinutesIntoDay(set.startTime) : 9_999),
    }))
    .sort((left, right) => left.key - right.key || left.index - right.index)
    .map(({ set }) => set);
}

/** The heading above the latest set that is playing, or undefined when none is. */
export function findCurrentHeadingIndex(
  items: ScheduleItem[],
  nowMs: number,
): number | undefined {
  let headingIndex: number | undefined;
  let currentIndex: number | undefined;
  items.forEach((item, index) => {
    if (item.type === 'heading') {
      headingIndex = index;
    } else if (isPlaying(item.set, nowMs)) {
      currentIndex = headingIndex;
    }
  });
  return currentIndex;
}
