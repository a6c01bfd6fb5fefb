import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import type { Story } from '../../model/share/story';
import { usePlatform } from '../../platform/PlatformContext';
import { IMAGE_PIXEL_SIZE } from './storyUnits';
import { StoryView, type StoryExtras } from './StoryView';
import { useStoryPhotos } from './useStoryPhotos';

export type CaptureResult =
  | { status: 'captured'; uri: string; failedPhotoCount: number }
  | { status: 'failed' };

interface StoryCaptureProps extends StoryExtras {
  story: Story;
  handle: string;
  /** Must keep its identity between renders. */
  onResult(result: CaptureResult): void;
}

// Layout and load events reach JavaScript before the native views have drawn the change.
const DRAW_DELAY_MS = 120;

/**
 * Draws a story off the screen and captures it once its photos have settled. The fonts
 * are bundled, so they need no wait. To capture again, change the component's key.
 */
export function StoryCapture({
  onResult,
  ...storyProps
}: StoryCaptureProps): ReactElement {
  const { viewCapture } = usePlatform();
  const viewRef = useRef<HostInstance>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const { photos, isSettled, failedPhotoCount } = useStoryPhotos(
    storyProps.story,
  );

  useEffect(() => {
    const view = viewRef.current;
    if (!view || !hasLayout || !isSettled) {
      return undefined;
    }
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const result = await viewCapture.capturePng(view, IMAGE_PIXEL_SIZE).then(
        (uri): CaptureResult => ({ status: 'captured', uri, failedPhotoCount }),
        (): CaptureResult => ({ status: 'failed' }),
      );
      if (isCurrent) {
        onResult(result);
      }
    }, DRAW_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [failedPhotoCount, hasLayout, isSettled, onResult, viewCapture]);

  return (
    <View
      ref={viewRef}
      testID="story-canvas"
      collapsable={false}
      aria-hidden
      style={styles.offScreen}
      onLayout={() => setHasLayout(true)}
    >
      <StoryView {...storyProps} photos={photos} />
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: {
    position: 'absolute',
    top: 0,
    left: -2 * IMAGE_PIXEL_SIZE.width,
  },
});
