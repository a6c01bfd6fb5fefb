import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useSharedShowsInfiniteQuery } from '../../api/friends';
import type { SharedShow } from '../../api/generated';
import { ShowTicket } from '../../components/archive/ShowTicket';
import { TicketOutline } from '../../components/ticket/illustrations';
import { TicketCard } from '../../components/ticket/TicketCard';
import type { ShowItem } from '../../model/archive/archiveItems';
import { getFriendPrefill } from '../../model/friends/prefill';
import { EmptyState } from '../../primitives/EmptyState';
import { StackHeader } from '../../primitives/headers';
import { Icon } from '../../primitives/Icon';
import { Screen } from '../../primitives/Screen';
import { Touchable } from '../../primitives/Touchable';
import { selectOwnShowId } from '../../store/friends/selectors';
import { usePagedList } from '../../store/friends/usePagedList';
import { useAppSelector } from '../../store/hooks';
import type { StackScreenProps } from '../routeParams';
import { PagedTicketGrid } from './PagedTicketGrid';
import { PersonRow } from './PersonRow';

export function SharedShowsScreen({
  route,
}: StackScreenProps<'SharedShows'>): ReactElement {
  const { user } = route.params;
  const list = usePagedList(useSharedShowsInfiniteQuery(user.id));
  const { items, sharedShowsById } = useMemo(() => {
    const sharedShows = list.items ?? [];
    return {
      items: sharedShows.map(({ showId }): ShowItem => ({
        type: 'show',
        key: showId,
      })),
      sharedShowsById: new Map(sharedShows.map(item => [item.showId, item])),
    };
  }, [list.items]);

  return (
    <Screen>
      <StackHeader title="Shows together" />
      <PagedTicketGrid
        list={list}
        items={items}
        header={
          <PersonRow user={user} subtitle="View profile">
            <Icon name="chevron-right" color="textSecondary" />
          </PersonRow>
        }
        renderTicket={({ key }, width) => {
          const sharedShow = sharedShowsById.get(key);
          return sharedShow ? (
            <SharedTicket sharedShow={sharedShow} width={width} />
          ) : (
            <TicketOutline width={width} />
          );
        }}
        emptyState={
          <EmptyState
            illustration={<TicketOutline width={72} />}
            title="No shows together yet"
            message={`Tag @${user.handle} on a night you shared.`}
          />
        }
      />
    </Screen>
  );
}

interface SharedTicketProps {
  sharedShow: SharedShow;
  width: number;
}

/** The user's own ticket or, for an invite that they have not logged, the mate's. */
function SharedTicket({
  sharedShow: { showId, show },
  width,
}: SharedTicketProps): ReactElement {
  const navigation = useNavigation();
  const ownShowId = useAppSelector(state =>
    selectOwnShowId(state, show, { friendShowId: showId, ownShowId: showId }),
  );
  if (ownShowId !== undefined) {
    return <ShowTicket showId={ownShowId} width={width} />;
  }
  return (
    <Touchable
      accessibilityHint="Adds this show to your archive"
      onPress={() =>
        navigation.navigate('ShowEditor', {
          prefill: getFriendPrefill(show),
          suggestedShowId: showId,
        })
      }
    >
      <TicketCard show={show} width={width} />
    </Touchable>
  );
}
