import { useOfflineCopyState } from '../useOfflineCopy';
import type { SavedListItems, SavedListKey } from './savedLists';
import {
  usePagedList,
  type InfiniteQuery,
  type PagedList,
} from './usePagedList';

export interface SavedPagedList<Item> extends PagedList<Item> {
  isSavedCopy: boolean;
}

/** Until the server answers, the items are the first page that the phone saved last. */
export function useSavedPagedList<Key extends SavedListKey>(
  cacheKey: Key,
  query: InfiniteQuery<SavedListItems[Key]>,
): SavedPagedList<SavedListItems[Key]> {
  const list = usePagedList(query);
  const copy = useOfflineCopyState(cacheKey, query.currentData?.pages[0]);
  return {
    ...list,
    items: list.items ?? copy.value?.items,
    error: copy.isLoading ? undefined : list.error,
    isSavedCopy: list.items === undefined,
  };
}
