import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useListTopMatesQuery } from '../../api/generated';
import { StoryCapture } from '../../components/share/StoryCapture';
import { formatCount } from '../../formatters/counts';
import type { Story } from '../../model/share/story';
import {
  describeStory,
  formatReviewQuote,
  getStoryFileName,
} from '../../model/share/storyText';
import { Banner } from '../../primitives/Banner';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { ScrollContent } from '../../primitives/Screen';
import { SwitchRow } from '../../primitives/SwitchRow';
import { Text } from '../../primitives/Text';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/network';
import { selectUser } from '../../store/session';
import { spacing } from '../../theme/tokens';
import { ShareFooter } from './ShareFooter';
import { StoryPreview } from './StoryPreview';
import { useStoryCapture } from './useStoryCapture';

interface StoryComposerProps {
  story: Story;
  omittedShowCount: number;
}

/** Previews the captured file itself, so the user shares exactly what they saw. */
export function StoryComposer({
  story,
  omittedShowCount,
}: StoryComposerProps): ReactElement {
  const handle = useAppSelector(state => selectUser(state)?.handle ?? '');
  const isOnline = useAppSelector(selectIsOnline);
  const show = story.kind === 'show' ? story.show : undefined;
  const reviewQuote = formatReviewQuote(show?.review ?? null);
  // The review of a private show was not written for others.
  const [includesReview, setIncludesReview] = useState(
    show?.visibility !== 'private',
  );
  // The image does not wait for the server: it is captured again when the mate arrives.
  const { data: topMates } = useListTopMatesQuery(
    story.kind === 'recap' ? { year: story.recap.year } : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  const extras = {
    quote: includesReview ? reviewQuote : undefined,
    topMateHandle: topMates?.items[0]?.user.handle,
  };
  const { captureKey, isCapturing, result, saveResult, retryCapture } =
    useStoryCapture(extras);
  const image = result?.status === 'captured' ? result : undefined;

  if (!isCapturing && !image) {
    return (
      <ScrollContent>
        <EmptyState
          icon="image-broken-variant"
          title="We couldn’t make your image"
          message="Nothing was shared. Try once more."
        >
          <Button variant="filled" label="Retry" onPress={retryCapture} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
        {image && image.failedPhotoCount > 0 && (
          <Banner
            icon={isOnline ? 'image-off-outline' : 'cloud-off-outline'}
            message={`${isOnline ? '' : 'Offline. '}${formatCount(image.failedPhotoCount, 'photo')} couldn’t be loaded.`}
            action={{ label: 'Retry', onPress: retryCapture }}
          />
        )}
        <StoryPreview
          uri={image?.uri}
          description={describeStory(story, extras.topMateHandle)}
        />
        {reviewQuote !== undefined && (
          <SwitchRow
            title="Include my review"
            isOn={includesReview}
            onChange={setIncludesReview}
            hasDivider={false}
          />
        )}
        {omittedShowCount > 0 && (
          <Text variant="caption" align="center">
            Leaves out {formatCount(omittedShowCount, 'show')} marked “Only me”
            or still to come.
          </Text>
        )}
      </ScrollContent>
      <ShareFooter
        uri={isCapturing ? undefined : image?.uri}
        fileName={getStoryFileName(story)}
      />
      {isCapturing && (
        <StoryCapture
          key={captureKey}
          story={story}
          handle={handle}
          onResult={saveResult}
          {...extras}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.xs },
});
