import type { DiaryShow } from '../show';
import { groupByYear } from './years';

export type FestivalSummary = NonNullable<DiaryShow['festival']>;

export interface YearItem {
  type: 'year';
  key: string;
  year: string;
  showCount: number;
}

export interface ShowItem {
  type: 'show';
  /** The show's id. */
  key: string;
}

export interface FestivalItem {
  type: 'festival';
  /** The edition's id. */
  key: string;
  festival: FestivalSummary;
  setCount: number;
}

export type ArchiveItem = YearItem | ShowItem | FestivalItem;

type ArchivedShow = Pick<
  DiaryShow,
  'id' | 'date' | 'festival' | 'festivalEditionId'
>;

/**
 * Lays shows out under year headings. shows must be sorted newest first. With
 * stackFestivals, the sets of an edition become one item at its latest set.
 */
export function buildArchiveItems(
  shows: readonly ArchivedShow[],
  { stackFestivals }: { stackFestivals: boolean },
): ArchiveItem[] {
  const items: ArchiveItem[] = [];
  const festivalItems = new Map<string, FestivalItem>();

  for (const { year, yearShows } of groupByYear(shows)) {
    items.push({ type: 'year', key: year, year, showCount: yearShows.length });
    for (const show of yearShows) {
      if (!stackFestivals || !show.festival || !show.festivalEditionId) {
        items.push({ type: 'show', key: show.id });
        continue;
      }
      const key = show.festivalEditionId;
      let item = festivalItems.get(key);
      if (!item) {
        item = { type: 'festival', key, festival: show.festival, setCount: 0 };
        festivalItems.set(key, item);
        items.push(item);
      }
      item.setCount += 1;
    }
  }
  return items;
}
