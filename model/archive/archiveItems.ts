import type { DiaryShow } from '../show';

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
  let yearItem: YearItem | undefined;

  for (const { id, date, festival, festivalEditionId } of shows) {
    if (!yearItem || date < yearItem.year) {
      const year = date.slice(0, 4);
      yearItem = { type: 'year', key: year, year, showCount: 0 };
      items.push(yearItem);
    }
    yearItem.showCount += 1;

    if (!stackFestivals || !festival || !festivalEditionId) {
      items.push({ type: 'show', key: id });
      continue;
    }
    let item = festivalItems.get(festivalEditionId);
    if (!item) {
      item = {
        type: 'festival',
        key: festivalEditionId,
        festival,
        setCount: 0,
      };
      festivalItems.set(festivalEditionId, item);
      items.push(item);
    }
    item.setCount += 1;
  }
  return items;
}
