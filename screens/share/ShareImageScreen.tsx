import { useState, type ReactElement } from 'react';
import { MissingShow } from '../../components/states/MissingShow';
import {
  countOmittedShows,
  createStory,
  type StorySubject,
} from '../../model/share/story';
import { StackHeader } from '../../primitives/headers';
import { Screen } from '../../primitives/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectShows } from '../../store/shows/selectors';
import type { StackScreenProps } from '../routeParams';
import { NothingToShare } from './NothingToShare';
import { StoryComposer } from './StoryComposer';

function getTitle(subject: StorySubject): string {
  return subject.kind === 'recap'
    ? `Your ${subject.year}`
    : `Share ${subject.kind}`;
}

export function ShareImageScreen({
  route: { params: subject },
}: StackScreenProps<'ShareImage'>): ReactElement {
  const shows = useAppSelector(selectShows);
  // Computed once, so that a background sync does not replace the previewed image.
  const [{ story, omittedShowCount }] = useState(() => ({
    story: createStory(subject, shows, new Date()),
    omittedShowCount: countOmittedShows(subject, shows, new Date()),
  }));

  if (!story && subject.kind === 'show') {
    return <MissingShow />;
  }
  return (
    <Screen>
      <StackHeader title={getTitle(subject)} isModal />
      {story ? (
        <StoryComposer story={story} omittedShowCount={omittedShowCount} />
      ) : (
        <NothingToShare hasOmittedShows={omittedShowCount > 0} />
      )}
    </Screen>
  );
}
