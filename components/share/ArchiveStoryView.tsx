import type { ReactElement } from 'react';
import type { ArchiveStory } from '../../model/share/story';
import { StoryFrame, StoryGroup } from './StoryFrame';
import type { StoryViewProps } from './storyProps';
import { StoryText } from './StoryText';
import { StoryTotals } from './StoryTotals';
import { TicketCollage } from './TicketCollage';

// More tickets than this fill the image with color by themselves.
const MAX_TICKETS_WITH_BACKDROP = 8;

export function ArchiveStoryView({
  story,
  handle,
  photos,
}: StoryViewProps<ArchiveStory>): ReactElement {
  const { shows } = story;
  const hasBackdrop = shows.length <= MAX_TICKETS_WITH_BACKDROP;
  return (
    <StoryFrame
      backdropSeed={hasBackdrop ? shows[0]?.designSeed : undefined}
      gap={22}
    >
      <StoryGroup>
        <StoryText variant="overline" text={`@${handle}’s archive`} />
        <StoryTotals
          totals={[
            { count: story.showCount, noun: 'show' },
            { count: story.artistCount, noun: 'artist' },
            { count: story.venueCount, noun: 'venue' },
          ]}
        />
      </StoryGroup>
      <TicketCollage shows={shows} photos={photos} width={506} height={556} />
    </StoryFrame>
  );
}
