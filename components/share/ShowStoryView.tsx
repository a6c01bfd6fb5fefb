import type { ReactElement } from 'react';
import type { ShowStory } from '../../model/share/story';
import { TicketWithPhoto } from '../ticket/TicketWithPhoto';
import { StoryFrame } from './StoryFrame';
import { getPhotoProps, type StoryViewProps } from './storyProps';
import { StoryText } from './StoryText';
import { toPoints } from './storyUnits';

export function ShowStoryView({
  story,
  handle,
  photos,
  quote,
}: StoryViewProps<ShowStory> & { quote?: string }): ReactElement {
  const { show, isUpcoming } = story;
  const photoProps = getPhotoProps(photos, show.id);
  // Alone, the ticket takes the middle of the composition, which may then overflow the canvas.
  const width = photoProps.photoUri || quote ? 504 : 620;

  return (
    <StoryFrame backdropSeed={show.designSeed} gap={34}>
      <StoryText
        variant="overline"
        text={`@${handle} ${isUpcoming ? 'will be' : 'was'} there`}
      />
      <TicketWithPhoto
        show={show}
        width={toPoints(width)}
        isUpcoming={isUpcoming}
        {...photoProps}
      />
      {quote ? <StoryText variant="quote" text={quote} maxWidth={440} /> : null}
    </StoryFrame>
  );
}
