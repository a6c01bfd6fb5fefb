import type { ReactElement } from 'react';
import type { Story } from '../../model/share/story';
import { ArchiveStoryView } from './ArchiveStoryView';
import { FestivalStoryView } from './FestivalStoryView';
import { RecapStoryView } from './RecapStoryView';
import { ShowStoryView } from './ShowStoryView';
import type { StoryViewProps } from './storyProps';

export interface StoryExtras {
  /** An excerpt of a single show's review. */
  quote?: string;
  topMateHandle?: string;
}

export function StoryView({
  story,
  quote,
  topMateHandle,
  ...props
}: StoryViewProps<Story> & StoryExtras): ReactElement {
  switch (story.kind) {
    case 'show':
      return <ShowStoryView {...props} story={story} quote={quote} />;
    case 'archive':
      return <ArchiveStoryView {...props} story={story} />;
    case 'festival':
      return <FestivalStoryView {...props} story={story} />;
    case 'recap':
      return (
        <RecapStoryView
          {...props}
          story={story}
          topMateHandle={topMateHandle}
        />
      );
  }
}
