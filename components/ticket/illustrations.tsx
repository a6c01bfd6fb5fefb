import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import {
  getTicketHeight,
  PERFORATION_Y,
  TICKET_HEIGHT,
  TICKET_WIDTH,
} from '../../model/ticket/dimensions';
import type { TicketContent } from '../../model/ticket/lettering';

import {
  getTicketContent,
  type TicketFacts,
} from '../../model/ticket/ticketFacts';
import { Icon } from '../../primitives/Icon';
import { getPlacementStyle } from './placement';
import { Ticket } from './Ticket';

interface IllustrationProps {
  width?: number;
}

interface FanTicket {
  show: TicketFacts;
  /** The ticket's width and position, as fractions of the fan's width. */
  size: number;
  left: number;
  top: number;
  degrees: number;
}

const FAN_ASPECT_RATIO = 0.82;
const FAN_TICKETS: FanTicket[] = [
  {
    show: {
      designSeed: 9958,
      artistName: 'Khruangbin',
      venueName: 'Greek Theatre',
      city: 'Berkeley',
      date: '2026-05-16',
      datePrecision: 'day',
      stars: 3,
      kind: 'repeat',
    },
    size: 0.4,
    left: 0.07,
    top: 0.125,
    degrees: -13,
  },
  {
    show: {
      designSeed: 11793,
      artistName: 'Japanese Breakfast',
      venueName: 'The Fillmore',
      city: 'Philadelphia',
      date: '2026-08-21',
      datePrecision: 'day',
      stars: 4,
      kind: 'first',
    },
    size: 0.4,
    left: 0.53,
    top: 0.125,
    degrees: 13,
  },
  {
    show: {
      designSeed: 11842,
      artistName: 'Phoebe Bridgers',
      venueName: 'Red Rocks Amphitheatre',
      city: 'Morrison',
      date: '2022-09-14',
      datePrecision: 'day',
      stars: 4,
      kind: 'first',
    },
    size: 0.46,
    left: 0.27,
    top: 0.01,
    degrees: -1,
  },
];

const FIRST_SHOW_DESIGN_SEED = 146;
const FIRST_SHOW_CONTENT: TicketContent = {
  title: 'Your first show',
  venue: 'Any venue',
  city: 'Any city',
  date: 'Any night',
  stars: 4,
  caption: 'Admit one',
};

const OUTLINE_INSET = 2;

export function WelcomeTickets({
  width = 358,
}: IllustrationProps): ReactElement {
  return (
    <View style={{ width, height: width * FAN_ASPECT_RATIO }}>
      {FAN_TICKETS.map(({ show, size, left, top, degrees }) => (
        <View
          key={show.designSeed}
          style={getPlacementStyle(left * width, top * width, degrees)}
        >
          <Ticket
            designSeed={show.designSeed}
            content={getTicketContent(show)}
            width={size * width}
            hasShadow
          />
        </View>
      ))}
    </View>
  );
}

export function FirstShowTicket({
  width = TICKET_WIDTH,
}: IllustrationProps): ReactElement {
  return (
    <View style={styles.tiltedLeft}>
      <Ticket
        designSeed={FIRST_SHOW_DESIGN_SEED}
        content={FIRST_SHOW_CONTENT}
        width={width}
        hasShadow
      />
    </View>
  );
}

/** A ticket that is missing. It shows a question mark unless it has a child. */
export function TicketOutline({
  width = 104,
  children,
}: IllustrationProps & { children?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const size = { width, height: getTicketHeight(width) };
  return (
    <View
      aria-hidden
      style={[
        styles.outline,
        size,
        { paddingBottom: size.height - (PERFORATION_Y * width) / TICKET_WIDTH },
      ]}
    >
      <Svg
        {...size}
        viewBox={`0 0 ${TICKET_WIDTH} ${TICKET_HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <G
          fill="none"
          stroke={colors.textSecondary}
          strokeOpacity={0.45}
          strokeWidth={3}
          strokeLinecap="round"
        >
          <Rect
            x={OUTLINE_INSET}
            y={OUTLINE_INSET}
            width={TICKET_WIDTH - 2 * OUTLINE_INSET}
            height={TICKET_HEIGHT - 2 * OUTLINE_INSET}
            rx={14}
            strokeDasharray="8 8"
          />
          <Path
            d={`M16 ${PERFORATION_Y}H${TICKET_WIDTH - 12}`}
            strokeDasharray="0.1 9.9"
          />
        </G>
      </Svg>
      {children ?? (
        <Icon name="help" size={width * 0.4} color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiltedLeft: { transform: [{ rotate: '-4deg' }] },
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '5deg' }],
  },
});
