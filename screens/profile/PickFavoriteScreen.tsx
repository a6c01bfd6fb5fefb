import { useMemo, useState, type ReactElement } from 'react';
import { TicketPicker } from '../../components/archive/TicketPicker';
import { useFavorites } from '../../components/favorites/useFavorites';
import { fillSlot } from '../../model/favoriteSlots';
import { StackHeader } from '../../primitives/headers';
import { Screen } from '../../primitives/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectShows } from '../../store/shows/selectors';
import type { StackScreenProps } from '../routeParams';

export function PickFavoriteScreen({
  route,
  navigation,
}: StackScreenProps<'PickFavorite'>): ReactElement {
  const { favoriteIds, saveFavorites } = useFavorites();
  // The initial favorites, so that the chosen ticket stays in the grid while the screen closes.
  const [pinnedIds] = useState(favoriteIds);
  const shows = useAppSelector(selectShows);
  const candidates = useMemo(
    () => shows.filter(({ id }) => !pinnedIds.includes(id)),
    [shows, pinnedIds],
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
      <TicketPicker
        shows={candidates}
        emptyTitle="No ticket to pin yet"
        emptyMessage="Log a night you loved, then give it a place on your shelf."
        onPick={pinShow}
        onLogShow={() => navigation.popTo('Tabs', { screen: 'Log' })}
      />
    </Screen>
  );
}
