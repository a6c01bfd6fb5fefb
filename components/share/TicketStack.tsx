import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DiaryShow } from '../../model/show';
import { getPlacementStyle } from '../ticket/placement';
import { getTicketHeight, TicketCard } from '../ticket/TicketCard';
import { getPhotoProps, type StoryPhotos } from './storyProps';
import { toPoints } from './storyUnits';

interface TicketStackProps {
  /** The top ticket comes first. */
  shows: DiaryShow[];
  photos: StoryPhotos;
}

const TICKET_WIDTH = 212;
const TILT_MARGIN = 28;
const DEGREES_BY_DEPTH = [-3, 4, -9];

export function TicketStack({ shows, photos }: TicketStackProps): ReactElement {
  const width = toPoints(TICKET_WIDTH);
  const margin = toPoints(TILT_MARGIN);
  const tickets = shows.map((show, depth) => (
    <View
      key={show.id}
      style={getPlacementStyle(margin, margin, DEGREES_BY_DEPTH[depth] ?? 0)}
    >
      <TicketCard
        show={show}
        width={width}
        hasShadow
        {...getPhotoProps(photos, show.id)}
      />
    </View>
  ));
  const size = {
    width: width + 2 * margin,
    height: getTicketHeight(width) + 2 * margin,
  };
  return <View style={size}>{tickets.reverse()}</View>;
}
