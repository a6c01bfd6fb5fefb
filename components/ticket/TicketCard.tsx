import { memo, type ReactElement } from 'react';
import {
  describeTicket,
  getTicketContent,
  type TicketFacts,
} from '../../model/ticket/ticketFacts';
import { PhotoPrint } from './PhotoPrint';
import { getPlacementStyle } from './placement';
import { Ticket } from './Ticket';

export { getTicketHeight } from '../../model/ticket/dimensions';
export { describeTicket };

interface TicketCardProps {
  show: TicketFacts;
  width: number;
  photoUri?: string | null;
  isUpcoming?: boolean;
  hasShadow?: boolean;
  onPhotoLoad?: () => void;
  onPhotoError?: () => void;
}

export const TicketCard = memo(function TicketCardView({
  show,
  width,
  photoUri,
  isUpcoming,
  hasShadow,
  onPhotoLoad,
  onPhotoError,
}: TicketCardProps): ReactElement {
  return (
    <Ticket
      designSeed={show.designSeed}
      content={getTicketContent(show, isUpcoming)}
      width={width}
      accessibilityLabel={describeTicket(show, isUpcoming)}
      hasShadow={hasShadow}
    >
      {photoUri ? (
        <PhotoPrint
          // A recycled list cell must not show the previous show's photo.
          key={photoUri}
          uri={photoUri}
          width={width * 0.35}
          style={getPlacementStyle(width * 0.605, width * 0.045, 6)}
          onLoad={onPhotoLoad}
          onError={onPhotoError}
        />
      ) : null}
    </Ticket>
  );
});
