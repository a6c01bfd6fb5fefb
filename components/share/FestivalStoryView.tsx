import type { ReactElement } from 'react';
import { formatCount } from '../../formatters/counts';
import { formatDateRange } from '../../formatters/dates';
import { joinParts } from '../../formatters/names';
import type { FestivalStory } from '../../model/share/story';
import { formatFestivalTitle } from '../../model/ticket/ticketFacts';
import { getFestivalDesignSeed } from '../../model/ticketDesign';
import { StoryFrame, StoryGroup } from './StoryFrame';
import type { StoryViewProps } from './storyProps';
import { StoryText } from './StoryText';
import { TicketCollage } from './TicketCollage';

export function FestivalStoryView({
  story,
  handle,
  photos,
}: StoryViewProps<FestivalStory>): ReactElement {
  const { festival } = story;
  const details = joinParts([
    formatCount(story.setCount, 'set'),
    formatDateRange(festival.startDate, festival.endDate),
    festival.city,
  ]);
  return (
    <StoryFrame backdropSeed={getFestivalDesignSeed(story.editionId)} gap={18}>
      <StoryGroup>
        <StoryText variant="overline" text={`@${handle} was at`} />
        <StoryText variant="title" text={formatFestivalTitle(festival)} />
        <StoryText variant="overline" text={details} color="rating" />
      </StoryGroup>
      <TicketCollage
        shows={story.shows}
        photos={photos}
        width={490}
        height={532}
      />
    </StoryFrame>
  );
}
