import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layOutCollage } from '../../model/share/collageLayout';
import type { DiaryShow } from '../../model/show';
import type { Size } from '../../model/ticket/dimensions';
import { getPlacementStyle } from '../ticket/placement';
import { TicketCard } from '../ticket/TicketCard';
import { getPhotoProps, type StoryPhotos } from './storyProps';
import { toPoints } from './storyUnits';

/** The size is in story units. */
interface TicketCollageProps extends Size {
  shows: DiaryShow[];
  photos: StoryPhotos;
}

export function TicketCollage({
  shows,
  photos,
  width,
  height,
}: TicketCollageProps): ReactElement {
  const area = { width: toPoints(width), height: toPoints(height) };
  const { slots, isFan } = layOutCollage(shows.length, area);
  const tickets = slots.map((slot, index) => {
    const show = shows[index];
    return (
      show && (
        <View
          key={show.id}
          style={getPlacementStyle(slot.left, slot.top, slot.degrees)}
        >
          <TicketCard
            show={show}
            width={slot.width}
            hasShadow={isFan}
            {...getPhotoProps(photos, show.id)}
          />
        </View>
      )
    );
  });
  return <View style={area}>{tickets.reverse()}</View>;
}
