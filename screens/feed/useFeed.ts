import { useFeedInfiniteQuery } from '../../api/friends';
import type { FeedItem } from '../../api/generated';
import { usePagedList, type PagedList } from '../../store/friends/usePagedList';
import { useOfflineCopyState } from '../../store/useOfflineCopy';

/** The feed. Until the server answers, it is the first page that the phone saved last. */
export function useFeed(): PagedList<FeedItem> {
  const query = useFeedInfiniteQuery();
  const list = usePagedList(query);
  const copy = useOfflineCopyState('feed', query.currentData?.pages[0]?.items);
  return {
    ...list,
    items: list.items ?? copy.value,
    error: copy.isLoading ? undefined : list.error,
  };
}
