import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';
import {
  useListFestivalsQuery,
  type ListFestivalsApiResponse,
} from '../../api/generated';
import { searchEditions } from '../../model/festivals/editions';
import { normalizeName } from '../../model/names';
import { useAppDispatch, useAppSelector } from '../hooks';
import { selectIsOnline } from '../network';
import { useDebouncedValue } from '../useDebouncedValue';
import { loadOfflineCopy } from '../useOfflineCopy';
import { getArtistsCacheKey } from './useSchedule';

export type ListedEdition = ListFestivalsApiResponse['editions'][number];

const MAX_MATCHED_ARTIST_COUNT = 3;

/** Festival names match on the phone at once. Artists come from the server or, without it, from saved schedules. */
export function useEditionSearch(
  editions: ListedEdition[],
  query: string,
): { results: ListedEdition[]; isSearching: boolean } {
  const settledQuery = useDebouncedValue(query);
  const isOnline = useAppSelector(selectIsOnline);
  const search = useListFestivalsQuery(
    settledQuery ? { query: settledQuery } : skipToken,
  );
  const savedArtists = useSavedArtists(
    editions,
    query !== '' && (!isOnline || search.isError),
  );
  const serverMatches =
    query === settledQuery ? search.currentData?.editions : undefined;

  const results = useMemo(() => {
    if (query === '') {
      return editions;
    }
    const artistMatches =
      serverMatches ?? matchArtists(editions, savedArtists, query);
    const matches = [...artistMatches, ...searchEditions(editions, query)];
    return [...new Map(matches.map(edition => [edition.id, edition])).values()];
  }, [editions, query, savedArtists, serverMatches]);
  return { results, isSearching: query !== settledQuery || search.isFetching };
}

/** The artist names of each edition whose schedule is saved, by edition id. */
function useSavedArtists(
  editions: ListedEdition[],
  isEnabled: boolean,
): Map<string, string[]> {
  const dispatch = useAppDispatch();
  const [savedArtists, setSavedArtists] = useState(new Map<string, string[]>());
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const entries = editions.map(
      async ({ id }): Promise<[string, string[]]> => [
        id,
        (await dispatch(loadOfflineCopy<string[]>(getArtistsCacheKey(id)))) ??
          [],
      ],
    );
    Promise.all(entries).then(
      loaded => setSavedArtists(new Map(loaded)),
      () => undefined,
    );
  }, [dispatch, editions, isEnabled]);
  return savedArtists;
}

function matchArtists(
  editions: ListedEdition[],
  savedArtists: Map<string, string[]>,
  query: string,
): ListedEdition[] {
  const key = normalizeName(query);
  return editions
    .map(edition => ({
      ...edition,
      matchedArtists: (savedArtists.get(edition.id) ?? [])
        .filter(name => normalizeName(name).includes(key))
        .slice(0, MAX_MATCHED_ARTIST_COUNT),
    }))
    .filter(edition => edition.matchedArtists.length > 0);
}
