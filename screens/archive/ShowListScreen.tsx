import { useMemo, type ReactElement } from 'react';
import { renderOwnTicket } from '../../components/archive/renderOwnTicket';
import { TicketGrid } from '../../components/archive/TicketGrid';
import { TicketOutline } from '../../components/ticket/illustrations';
import { buildArchiveItems } from '../../model/archive/archiveItems';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { StackHeader } from '../../primitives/headers';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectShows } from '../../store/shows/selectors';
import type { StackScreenProps } from '../routeParams';

/** A chosen set of the user's tickets, such as those behind a bar in Stats. */
export function ShowListScreen({
  route,
  navigation,
}: StackScreenProps<'ShowList'>): ReactElement {
  const { title, showIds } = route.params;
  const shows = useAppSelector(selectShows);
  const items = useMemo(() => {
    const ids = new Set(showIds);
    return buildArchiveItems(
      shows.filter(show => ids.has(show.id)),
      { stackFestivals: false },
    );
  }, [shows, showIds]);

  return (
    <Screen>
      <StackHeader title={title} />
      {items.length > 0 ? (
        <TicketGrid items={items} renderTicket={renderOwnTicket} />
      ) : (
        <ScrollContent>
          <EmptyState illustration={<TicketOutline />} title="No tickets here">
            <Button label="Go back" onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
