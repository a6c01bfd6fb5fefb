import type { ReactElement } from 'react';
import { Button } from '../../primitives/Button';
import type { PagedList } from '../../store/friends/usePagedList';

/** Ends a list that has more pages. It shows their progress, and retries one that failed. */
export function LoadMore({
  list,
}: {
  list: PagedList<unknown>;
}): ReactElement | null {
  return list.hasMore ? (
    <Button
      variant="link"
      label={list.error ? 'Couldn’t load more. Retry' : 'Show more'}
      isLoading={list.isFetching}
      onPress={list.loadMore}
    />
  ) : null;
}
