import type { ReactElement } from 'react';
import type { Show } from '../../api/generated';
import { usePhotoUri } from '../../store/usePhotoUri';
import { TicketCard } from '../ticket/TicketCard';

interface FriendTicketProps {
  show: Show;
  width: number;
}

/** Another user's ticket, with its photo. */
export function FriendTicket({ show, width }: FriendTicketProps): ReactElement {
  const photo = usePhotoUri(show, 'thumbnail');
  return <TicketCard show={show} width={width} photoUri={photo.uri} />;
}
