import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getPlacementStyle } from '../../components/ticket/placement';
import {
  getTicketHeight,
  TicketCard,
} from '../../components/ticket/TicketCard';
import type { TicketFacts } from '../../model/ticket/ticketFacts';

/** Offsets in ticket widths, front first. */
const PLACEMENTS = [
  { left: 0.62, top: 0, degrees: -1 },
  { left: 1.16, top: 0.14, degrees: 11 },
  { left: 0.08, top: 0.14, degrees: -11 },
];

/** The first three of shows, held like a hand of cards. */
export function TicketFan({ shows }: { shows: TicketFacts[] }): ReactElement {
  const width = Math.min(124, useWindowDimensions().height * 0.16);
  return (
    <View
      aria-hidden
      style={{
        width: width * 2.24,
        height: getTicketHeight(width) + width * 0.22,
      }}
    >
      {PLACEMENTS.map(({ left, top, degrees }, index) => {
        const show = shows[index];
        return (
          show && (
            <View
              key={degrees}
              style={getPlacementStyle(left * width, top * width, degrees)}
            >
              <TicketCard show={show} width={width} hasShadow />
            </View>
          )
        );
      }).reverse()}
    </View>
  );
}
