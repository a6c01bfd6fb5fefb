import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { Wordmark } from '../../primitives/Wordmark';
import { darkTheme } from '../../theme/themes';
import { StoryBackdrop } from './StoryBackdrop';
import { STORY_HEIGHT, STORY_WIDTH, toPoints } from './storyUnits';

interface StoryFrameProps {
  /** The ticket whose motif is dimmed into the background. */
  backdropSeed?: number;
  /** The space between children, in story units. */
  gap: number;
}

// Story viewers cover the top and bottom of an image with their own controls.
const TOP_INSET = 96;
const BOTTOM_INSET = 90;

/** The canvas of a share image. It is dark in both themes and centers its children. */
export function StoryFrame({
  backdropSeed,
  gap,
  children,
}: PropsWithChildren<StoryFrameProps>): ReactElement {
  const size = { width: toPoints(STORY_WIDTH), height: toPoints(STORY_HEIGHT) };
  const insets = {
    paddingTop: toPoints(TOP_INSET),
    paddingBottom: toPoints(BOTTOM_INSET),
  };
  return (
    <ThemeProvider theme={darkTheme}>
      <View style={[styles.canvas, size, insets]}>
        {backdropSeed !== undefined && (
          <StoryBackdrop designSeed={backdropSeed} {...size} />
        )}
        <View style={[styles.content, { gap: toPoints(gap) }]}>{children}</View>
        <Wordmark size={toPoints(28)} />
      </View>
    </ThemeProvider>
  );
}

/** Keeps lines of text closer together than the frame's gap. */
export function StoryGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.group, { gap: toPoints(5) }]}>{children}</View>;
}

const styles = StyleSheet.create({
  canvas: { backgroundColor: darkTheme.colors.background, overflow: 'hidden' },
  group: { alignSelf: 'stretch' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
