import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import type { Page } from '../../api/friends';
import { isNotFound } from '../../model/friends/isNotFound';

export interface InfiniteQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: (options?: { refetchCachedPages?: boolean }) => Promise<unknown>;
}

export interface PagedList<Item> {
  /** Undefined until the first page has arrived. */
  items: Item[] | undefined;
  /** Undefined while a request is running, so that Retry shows progress. */
  error: unknown;
  isFetching: boolean;
  hasMore: boolean;
  loadMore: () => void;
  /** Loads the first page again and drops the others. */
  refresh: () => Promise<void>;
  isRefreshing: boolean;
}

/** Flattens an infinite query, and reloads it when its screen gains focus. */
export function usePagedList<Item>(
  query: InfiniteQuery<Item>,
): PagedList<Item> {
  const { currentData, isFetching, refetch } = query;
  const [isRefreshing, setIsRefreshing] = useState(false);
  // RTK Query keeps the previous pages after a failure, also when access to them has ended.
  const isWithheld = isNotFound(query.error);
  const hasNextPage = query.hasNextPage && !isWithheld;
  const items = useMemo(
    () => (isWithheld ? [] : currentData?.pages.flatMap(page => page.items)),
    [currentData, isWithheld],
  );

  // Reloading a long list would cost a request a page, each time a detail closes.
  const hasLaterPages = (currentData?.pages.length ?? 0) > 1;
  useFocusEffect(
    useCallback(() => {
      if (!hasLaterPages) {
        refetch();
      }
    }, [hasLaterPages, refetch]),
  );

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await refetch({ refetchCachedPages: false });
    setIsRefreshing(false);
  }

  function loadMore(): void {
    if (hasNextPage) {
      query.fetchNextPage();
    }
  }

  return {
    items,
    error: isFetching ? undefined : query.error,
    isFetching,
    hasMore: hasNextPage,
    loadMore,
    refresh,
    isRefreshing,
  };
}
