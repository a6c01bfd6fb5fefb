import type { FestivalSet } from '../../api/generated';
import { normalizeName } from '../names';
import { findTextIndexes } from './findTextIndexes';

export type SetSearch = (query: string) => FestivalSet[];

/** Searches distinct artist names, which are far fewer than the sets. */
export function createSetSearch(sets: FestivalSet[]): SetSearch {
  const names = [...new Set(sets.map(set => set.artistName))];
  const keys = names.map(normalizeName);
  return query => {
    const matchingNames = new Set(
      [...findTextIndexes(keys, query)].map(index => names[index]),
    );
    return sets.filter(set => matchingNames.has(set.artistName));
  };
}
