import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount } from '../../formatters/counts';
import type { FestivalItem, ShowItem } from '../../model/archive/archiveItems';
import { Touchable } from '../../primitives/Touchable';
import { FestivalTicket } from '../ticket/FestivalTicket';
import { ShowTicket } from './ShowTicket';

/** The renderTicket of a TicketGrid over the user's own shows. */
export function renderOwnTicket(
  item: ShowItem | FestivalItem,
  width: number,
): ReactElement {
  return item.type === 'show' ? (
    <ShowTicket showId={item.key} width={width} />
  ) : (
    <FestivalStack item={item} width={width} />
  );
}

interface FestivalStackProps {
  item: FestivalItem;
  width: number;
}

function FestivalStack({ item, width }: FestivalStackProps): ReactElement {
  const navigation = useNavigation();
  const { key: editionId, festival, setCount } = item;
  return (
    <Touchable
      aria-label={`${festival.name} ${festival.year}, festival, ${formatCount(setCount, 'set')}`}
      onPress={() => navigation.navigate('FestivalTickets', { editionId })}
    >
      <FestivalTicket
        {...festival}
        editionId={editionId}
        setCount={setCount}
        width={width}
      />
    </Touchable>
  );
}
