import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { PrintAnimation } from '../../components/archive/PrintAnimation';
import { renderOwnTicket } from '../../components/archive/renderOwnTicket';
import { TicketGrid } from '../../components/archive/TicketGrid';
import { TicketOutline } from '../../components/ticket/illustrations';
import { getTicketHeight } from '../../components/ticket/TicketCard';
import { formatCalendarDate } from '../../formatters/dates';
import { findAnniversaries } from '../../model/archive/anniversaries';
import {
  filterShows,
  isFilterActive,
  type ArchiveFilter,
} from '../../model/archive/archiveFilter';
import {
  buildArchiveItems,
  type ArchiveItem,
} from '../../model/archive/archiveItems';
import type { DiaryShow } from '../../model/show';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { ScrollContent } from '../../primitives/Screen';
import { OnThisDay } from './OnThisDay';

/** Long enough to scroll to the new ticket and animate it. */
const PRINT_DURATION_MS = 1200;

interface ArchiveGridProps {
  shows: readonly DiaryShow[];
  filter: ArchiveFilter;
  printedShowId?: string;
  onPrinted: () => void;
  onClearFilter: () => void;
}

export function ArchiveGrid({
  shows,
  filter,
  printedShowId,
  onPrinted,
  onClearFilter,
}: ArchiveGridProps): ReactElement {
  const listRef = useRef<FlashListRef<ArchiveItem>>(null);
  useScrollToTop(listRef);
  const today = formatCalendarDate(new Date());

  const items = useMemo(
    () =>
      buildArchiveItems(filterShows(shows, filter), {
        stackFestivals: !filter.artistKey && !filter.festivalEditionId,
      }),
    [shows, filter],
  );
  const anniversaries = useMemo(
    () => (isFilterActive(filter) ? [] : findAnniversaries(shows, today)),
    [shows, filter, today],
  );
  const printedIndex = printedShowId
    ? items.findIndex(item => item.key === printedShowId)
    : -1;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  useEffect(() => {
    if (printedIndex >= 0) {
      listRef.current?.scrollToIndex({
        index: printedIndex,
        viewPosition: 0.5,
      });
    }
  }, [printedIndex]);

  useEffect(() => {
    const timer = printedShowId && setTimeout(onPrinted, PRINT_DURATION_MS);
    return () => clearTimeout(timer || undefined);
  }, [printedShowId, onPrinted]);

  if (items.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          illustration={<TicketOutline />}
          title="No tickets match these filters"
        >
          <Button label="Show all tickets" onPress={onClearFilter} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <TicketGrid
      ref={listRef}
      items={items}
      header={
        anniversaries.length > 0 ? (
          <OnThisDay anniversaries={anniversaries} />
        ) : null
      }
      renderTicket={(item, width) =>
        item.key === printedShowId ? (
          <PrintAnimation height={getTicketHeight(width)}>
            {renderOwnTicket(item, width)}
          </PrintAnimation>
        ) : (
          renderOwnTicket(item, width)
        )
      }
    />
  );
}
