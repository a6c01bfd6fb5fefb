import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useUserShowsInfiniteQuery } from '../../api/friends';
import type { UserSummary } from '../../api/generated';
import { FriendTicket } from '../../components/friends/FriendTicket';
import { FestivalTicket } from '../../components/ticket/FestivalTicket';
import { TicketOutline } from '../../components/ticket/illustrations';
import {
  buildArchiveItems,
  type FestivalItem,
  type ShowItem,
} from '../../model/archive/archiveItems';
import { EmptyState } from '../../primitives/EmptyState';
import { Touchable } from '../../primitives/Touchable';
import { usePagedList } from '../../store/friends/usePagedList';
import { PagedTicketGrid } from './PagedTicketGrid';

interface UserTicketsProps {
  user: UserSummary;
  /** Lists this festival's sets. Without it, each festival is one stack. */
  festivalEditionId?: string;
  header: ReactElement;
}

/** Another user's archive, read-only. */
export function UserTickets({
  user,
  festivalEditionId,
  header,
}: UserTicketsProps): ReactElement {
  const navigation = useNavigation();
  const list = usePagedList(
    useUserShowsInfiniteQuery({ userId: user.id, festivalEditionId }),
  );
  const { items, showsById } = useMemo(() => {
    const shows = list.items ?? [];
    return {
      items: buildArchiveItems(shows, {
        stackFestivals: festivalEditionId === undefined,
      }).filter(item => item.type !== 'year'),
      showsById: new Map(shows.map(show => [show.id, show])),
    };
  }, [list.items, festivalEditionId]);

  function renderTicket(
    item: ShowItem | FestivalItem,
    width: number,
  ): ReactElement {
    if (item.type === 'festival') {
      const { key: editionId, festival, setCount } = item;
      return (
        <Touchable
          onPress={() =>
            navigation.navigate('FriendFestival', { user, editionId, festival })
          }
        >
          <FestivalTicket {...festival} {...{ editionId, setCount, width }} />
        </Touchable>
      );
    }
    const show = showsById.get(item.key);
    return show ? (
      <Touchable
        onPress={() => navigation.navigate('FriendShow', { user, show })}
      >
        <FriendTicket show={show} width={width} />
      </Touchable>
    ) : (
      <TicketOutline width={width} />
    );
  }

  return (
    <PagedTicketGrid
      list={list}
      items={items}
      header={header}
      renderTicket={renderTicket}
      emptyState={
        <EmptyState
          illustration={<TicketOutline width={72} />}
          title="No tickets to show"
          message={`What @${user.handle} shares will appear here.`}
        />
      }
    />
  );
}
