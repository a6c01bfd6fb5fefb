import { memo, useId, type ReactElement } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { MAX_STARS } from '../../model/show';
import {
  getTicketHeight,
  MOTIF_HEIGHT,
  TICKET_HEIGHT,
  TICKET_WIDTH,
} from '../../model/ticket/dimensions';
import { PAPERS } from '../../model/ticket/paper';
import {
  createBarcodePath,
  createEmptyStarsPath,
  createFilledStarsPath,
} from '../../model/ticket/stubMarks';
import { getTicketDesign } from '../../model/ticketDesign';
import { MotifLayers } from './MotifLayers';

interface TicketArtworkProps {
  designSeed: number;
  width: number;
  stars?: number;
}

/** Everything on a ticket but its text: paper, holes, motif, barcode and stars. */
export const TicketArtwork = memo(function TicketArtworkView({
  designSeed,
  width,
  stars,
}: TicketArtworkProps): ReactElement {
  const clipId = useId();
  const design = getTicketDesign(designSeed);
  const { background, foreground } = design.palette;
  const paper = PAPERS[design.perforation];

  return (
    <Svg
      width={width}
      height={getTicketHeight(width)}
      viewBox={`0 0 ${TICKET_WIDTH} ${TICKET_HEIGHT}`}
    >
      <Defs>
        <ClipPath id={clipId}>
          <Path d={paper.motifClipPath} />
        </ClipPath>
      </Defs>
      {/* The faint edge separates white paper from the light theme's background. */}
      <Path
        d={paper.path}
        fill={background}
        fillRule="evenodd"
        stroke="black"
        strokeOpacity={0.2}
        strokeWidth={1}
      />
      <G clipPath={`url(#${clipId})`}>
        <MotifLayers
          design={design}
          width={TICKET_WIDTH}
          height={MOTIF_HEIGHT}
        />
      </G>
      <Path
        d={
          createBarcodePath(design.barcodeSeed) +
          createFilledStarsPath(stars ?? 0)
        }
        fill={foreground}
      />
      {stars !== undefined && stars < MAX_STARS && (
        <Path
          d={createEmptyStarsPath(stars)}
          fill="none"
          stroke={foreground}
          strokeOpacity={0.55}
          strokeWidth={0.9}
        />
      )}
    </Svg>
  );
});
