import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { TicketGrid } from '../../components/archive/TicketGrid';
import { TicketGridSkeleton } from '../../components/archive/TicketGridSkeleton';
import { LoadMore } from '../../components/friends/LoadMore';
import { ErrorState } from '../../components/states/ErrorState';
import type { FestivalItem, ShowItem } from '../../model/archive/archiveItems';
import { Inset } from '../../primitives/layout';
import { ScrollContent } from '../../primitives/Screen';
import type { PagedList } from '../../store/friends/usePagedList';

interface PagedTicketGridProps {
  list: PagedList<unknown>;
  /** No year headings: their counts are unknown until the last page. */
  items: (ShowItem | FestivalItem)[];
  renderTicket: (item: ShowItem | FestivalItem, width: number) => ReactElement;
  header: ReactElement;
  emptyState: ReactElement;
}

/** Tickets that the server sends page by page, in each of their states. */
export function PagedTicketGrid({
  list,
  items,
  renderTicket,
  header,
  emptyState,
}: PagedTicketGridProps): ReactElement {
  if (items.length > 0) {
    return (
      <TicketGrid
        items={items}
        header={header}
        renderTicket={renderTicket}
        ListFooterComponent={<LoadMore list={list} />}
        onEndReached={list.loadMore}
        refreshing={list.isRefreshing}
        onRefresh={list.refresh}
      />
    );
  }
  if (!list.items && !list.error) {
    return (
      <ScrollView>
        <Inset>{header}</Inset>
        <TicketGridSkeleton />
      </ScrollView>
    );
  }
  return (
    <ScrollContent>
      {header}
      {list.items ? (
        emptyState
      ) : (
        <ErrorState
          title="Couldn’t load the tickets"
          error={list.error}
          onRetry={list.refresh}
        />
      )}
    </ScrollContent>
  );
}
