import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getTicketHeight } from '../../model/ticket/dimensions';
import {
  describeFestivalTicket,
  getFestivalContent,
  type FestivalFacts,
} from '../../model/ticket/ticketFacts';
import {
  getFestivalDesignSeed,
  getStackColors,
} from '../../model/ticketDesign';
import { getPlacementStyle } from './placement';
import { Ticket } from './Ticket';

interface FestivalTicketProps extends FestivalFacts {
  width: number;
}

// The top ticket is smaller, so that the fanned stack takes one ticket's space.
const TOP_TICKET_SCALE = 0.94;

export const FestivalTicket = memo(function FestivalTicketView({
  width,
  ...festival
}: FestivalTicketProps): ReactElement {
  const designSeed = getFestivalDesignSeed(festival.editionId);
  const height = getTicketHeight(width);
  const sheet = {
    width: width * TOP_TICKET_SCALE,
    height: height * TOP_TICKET_SCALE,
    borderRadius: width * 0.055,
  };
  const left = (width - sheet.width) / 2;
  const top = (height - sheet.height) / 2;

  return (
    <View style={{ width, height }}>
      {getStackColors(designSeed).map((backgroundColor, index) => (
        <View
          key={index}
          style={[
            sheet,
            { backgroundColor },
            getPlacementStyle(left, top, index === 0 ? 4 : -4),
          ]}
        />
      ))}
      <View style={getPlacementStyle(left, top, 0)}>
        <Ticket
          designSeed={designSeed}
          content={getFestivalContent(festival)}
          width={sheet.width}
          accessibilityLabel={describeFestivalTicket(festival)}
        />
      </View>
    </View>
  );
});
