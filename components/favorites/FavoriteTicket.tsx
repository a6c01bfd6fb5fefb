import type { ReactElement } from 'react';
import { isUpcoming } from '../../model/show';
import { Touchable, type TouchableProps } from '../../primitives/Touchable';
import { useAppSelector } from '../../store/hooks';
import { selectShowById } from '../../store/shows/selectors';
import { usePhotoUri } from '../../store/usePhotoUri';
import { describeTicket, TicketCard } from '../ticket/TicketCard';
import { useSlotWidth } from './slotLayout';

interface FavoriteTicketProps extends TouchableProps {
  showId: string;
  /** Spoken before the ticket's sentence, such as "Favorite 2". */
  labelPrefix: string;
}

export function FavoriteTicket({
  showId,
  labelPrefix,
  ...touchableProps
}: FavoriteTicketProps): ReactElement | null {
  const width = useSlotWidth();
  const show = useAppSelector(state => selectShowById(state, showId));
  const photo = usePhotoUri(show ?? { photoKey: null }, 'thumbnail');
  if (!show) {
    return null;
  }
  const isShowUpcoming = isUpcoming(show, new Date());
  return (
    <Touchable
      aria-label={`${labelPrefix}: ${describeTicket(show, isShowUpcoming)}`}
      {...touchableProps}
    >
      <TicketCard
        show={show}
        width={width}
        photoUri={photo.uri}
        isUpcoming={isShowUpcoming}
      />
    </Touchable>
  );
}
