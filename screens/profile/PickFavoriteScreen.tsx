import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { ShowTicket } from '../../components/archive/ShowTicket';
import { TicketGrid } from '../../components/archive/TicketGrid';
import { useFavorites } from '../../components/favorites/useFavorites';
import { TicketOutline } from '../../components/ticket/illustrations';
import { buildArchiveItems } from '../../model/archive/archiveItems';
import { searchArchive } from '../../model/archive/searchArchive';
import { buildSearchIndex } from '../../model/archive/searchIndex';
import { fillSlot } from '../../model/favoriteSlots';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { StackHeader } from '../../primitives/headers';
import { Inset } from '../../primitives/layout';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { SearchField } from '../../primitives/SearchField';
import { useAppSelector } from '../../store/hooks';
import { selectShows } from '../../store/shows/selectors';
import { spacing } from '../../theme/tokens';
import type { StackScreenProps } from '../routeParams';

export function PickFavoriteScreen({
  route,
  navigation,
}: StackScreenProps<'PickFavorite'>): ReactElement {
  const { favoriteIds, saveFavorites } = useFavorites();
  // The initial favorites, so that the chosen ticket stays in the grid while the screen closes.
  const [pinnedIds] = useState(favoriteIds);
  const shows = useAppSelector(selectShows);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const hasQuery = query !== '';

  const candidates = useMemo(
    () => shows.filter(({ id }) => !pinnedIds.includes(id)),
    [shows, pinnedIds],
  );
  const index = useMemo(
    () => (hasQuery ? buildSearchIndex(candidates) : null),
    [candidates, hasQuery],
  );
  const items = useMemo(
    () =>
      buildArchiveItems(
        index ? searchArchive(index, query).shows : candidates,
        { stackFestivals: false },
      ),
    [candidates, index, query],
  );

  async function pinShow(showId: string): Promise<void> {
    const isSaved = await saveFavorites(
      fillSlot(favoriteIds, route.params.slotIndex, showId),
    );
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <StackHeader isModal title="Pick a favorite" />
      {candidates.length > 0 && (
        <FieldInset>
          <SearchField
            label="Search your archive"
            value={text}
            onChangeText={setText}
          />
        </FieldInset>
      )}
      {items.length > 0 ? (
        <TicketGrid
          items={items}
          renderTicket={(item, width) => (
            <ShowTicket showId={item.key} width={width} onPress={pinShow} />
          )}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration={<TicketOutline />}
            title={
              hasQuery ? `No tickets for “${query}”` : 'No ticket to pin yet'
            }
            message="Log a night you loved, then give it a place on your shelf."
          >
            <Button
              icon="plus"
              label="Log a show"
              onPress={() => navigation.popTo('Tabs', { screen: 'Log' })}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}

const FieldInset = styled(Inset)`
  padding-bottom: ${spacing.sm}px;
`;
