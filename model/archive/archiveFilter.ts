import { filterByArtist } from '../artists';
import { normalizeName } from '../names';
import type { DiaryShow } from '../show';
import { filterByYear } from './years';

export interface ArchiveFilter {
  year?: string;
  artistKey?: string;
  festivalEditionId?: string;
}

export interface FilterOption {
  value: string;
  label: string;
  showCount: number;
}

export function isFilterActive(filter: ArchiveFilter): boolean {
  return Object.values(filter).some(value => value !== undefined);
}

/** shows must be sorted newest first. */
export function filterShows(
  shows: readonly DiaryShow[],
  { year, artistKey, festivalEditionId }: ArchiveFilter,
): readonly DiaryShow[] {
  let result = year === undefined ? shows : filterByYear(shows, year);
  if (artistKey !== undefined) {
    result = filterByArtist(result, artistKey);
  }
  if (festivalEditionId !== undefined) {
    result = result.filter(
      show => show.festivalEditionId === festivalEditionId,
    );
  }
  return result;
}

type OptionEntry = Omit<FilterOption, 'showCount'>;

const GET_OPTION_ENTRIES: Record<
  keyof ArchiveFilter,
  (show: DiaryShow) => OptionEntry[]
> = {
  year: ({ date }) => [{ value: date.slice(0, 4), label: date.slice(0, 4) }],
  artistKey: show => [
    { value: show.artistKey, label: show.artistName },
    ...show.supportingArtists.map(name => ({
      value: normalizeName(name),
      label: name,
    })),
  ],
  festivalEditionId: ({ festival, festivalEditionId }) =>
    festival && festivalEditionId
      ? [
          {
            value: festivalEditionId,
            label: `${festival.name} ${festival.year}`,
          },
        ]
      : [],
};

/** Lists the values of one filter field: artists by show count, the others newest first. */
export function listFilterOptions(
  shows: readonly DiaryShow[],
  field: keyof ArchiveFilter,
): FilterOption[] {
  const optionsByValue = new Map<string, FilterOption>();
  for (const entry of shows.flatMap(GET_OPTION_ENTRIES[field])) {
    const option = optionsByValue.get(entry.value) ?? {
      ...entry,
      showCount: 0,
    };
    option.showCount += 1;
    optionsByValue.set(entry.value, option);
  }
  const options = [...optionsByValue.values()];
  return field === 'artistKey'
    ? options.sort(
        (a, b) => b.showCount - a.showCount || (a.value < b.value ? -1 : 1),
      )
    : options;
}
