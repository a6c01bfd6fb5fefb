import { memo, type ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import {
  MOTIF_HEIGHT,
  TICKET_WIDTH,
  type Size,
} from '../../model/ticket/dimensions';
import { getTicketDesign } from '../../model/ticketDesign';
import { MotifLayers } from './MotifLayers';

interface TicketMotifProps extends Size {
  designSeed: number;
  /** Replaces the palette's background. */
  paperColor?: string;
}

/** A ticket's motif on its paper color, extended to any aspect ratio. */
export const TicketMotif = memo(function TicketMotifView({
  designSeed,
  paperColor,
  width,
  height,
}: TicketMotifProps): ReactElement | null {
  const { palette, ...selections } = getTicketDesign(designSeed);
  const background = paperColor ?? palette.background;
  const design = { ...selections, palette: { ...palette, background } };
  const scale = Math.min(width / TICKET_WIDTH, height / MOTIF_HEIGHT);
  // A parent that measures itself passes 0 until its first layout.
  if (scale <= 0) {
    return null;
  }
  const size = { width: width / scale, height: height / scale };
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${size.width} ${size.height}`}
      aria-hidden
    >
      <Rect {...size} fill={background} />
      <MotifLayers design={design} {...size} />
    </Svg>
  );
});
