import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Size } from '../../model/ticket/dimensions';
import { createMotifLayers } from '../../model/ticket/motifs';
import type { TicketDesign } from '../../model/ticketDesign';

interface MotifLayersProps extends Size {
  design: TicketDesign;
}

export function MotifLayers({
  design,
  width,
  height,
}: MotifLayersProps): ReactElement[] {
  return createMotifLayers(design, { width, height }).map((layer, index) => (
    <Path
      key={index}
      d={layer.path}
      fill={design.palette[layer.color]}
      fillOpacity={layer.opacity ?? 1}
      fillRule={layer.fillRule ?? 'evenodd'}
    />
  ));
}
