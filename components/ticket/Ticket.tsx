import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTicketHeight, TICKET_WIDTH } from '../../model/ticket/dimensions';
import {
  layOutLettering,
  type TicketContent,
} from '../../model/ticket/lettering';
import { getTicketDesign } from '../../model/ticketDesign';
import { TicketArtwork } from './TicketArtwork';
import { TicketShadow } from './TicketShadow';
import { TicketTextLine } from './TicketTextLine';

interface TicketProps {
  designSeed: number;
  content: TicketContent;
  width: number;
  /** Without a label the ticket is a decoration, which screen readers skip. */
  accessibilityLabel?: string;
  hasShadow?: boolean;
  /** Drawn over the ticket. */
  children?: ReactNode;
}

// A ticket's styles are computed per line and per size inside a scrolling grid, so they
// are plain style objects: styled-components would parse CSS for each.
export function Ticket({
  designSeed,
  content,
  width,
  accessibilityLabel,
  hasShadow = false,
  children,
}: TicketProps): ReactElement {
  const { palette, typeface } = getTicketDesign(designSeed);
  const scale = width / TICKET_WIDTH;
  const hasLabel = accessibilityLabel !== undefined;

  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? 'img' : undefined}
      aria-label={accessibilityLabel}
      style={{ width, height: getTicketHeight(width) }}
    >
      <View aria-hidden style={styles.face}>
        {hasShadow && <TicketShadow scale={scale} />}
        <View>
          <TicketArtwork
            designSeed={designSeed}
            width={width}
            stars={content.stars}
          />
        </View>
        {layOutLettering(content, typeface).map((line, index) => (
          <TicketTextLine
            key={index}
            line={line}
            color={palette.foreground}
            scale={scale}
          />
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, pointerEvents: 'none' },
});
