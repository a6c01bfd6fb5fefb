import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { STORY_HEIGHT, STORY_WIDTH } from '../../components/share/storyUnits';
import { Skeleton, SkeletonBlock } from '../../primitives/Skeleton';
import { radius } from '../../theme/tokens';

interface StoryPreviewProps {
  /** Absent while the first image is being captured. */
  uri?: string;
  description: string;
}

const ASPECT_RATIO = STORY_WIDTH / STORY_HEIGHT;
const MIN_HEIGHT = 280;

/** The captured image, as large as the space that its siblings leave. */
export function StoryPreview({
  uri,
  description,
}: StoryPreviewProps): ReactElement {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const width = Math.min(area.width, area.height * ASPECT_RATIO);
  const height = width / ASPECT_RATIO;

  return (
    <Area onLayout={event => setArea(event.nativeEvent.layout)}>
      <Center>
        {uri === undefined ? (
          <Skeleton label="Making your image">
            <SkeletonBlock
              $width={width}
              $height={height}
              $radius={radius.panel}
            />
          </Skeleton>
        ) : (
          <Frame
            accessible
            role="img"
            aria-label={`Preview. ${description}`}
            style={{ width, height }}
          >
            <Picture source={{ uri }} accessibilityIgnoresInvertColors />
          </Frame>
        )}
      </Center>
    </Area>
  );
}

const Area = styled.View`
  flex: 1;
  min-height: ${MIN_HEIGHT}px;
`;

// Out of the flow, so that the image's size cannot change the measured area.
const Center = styled.View`
  position: absolute;
  width: 100%;
  height: 100%;
  align-items: center;
  justify-content: center;
`;

const Frame = styled.View`
  overflow: hidden;
  border-radius: ${radius.panel}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
`;

const Picture = styled.Image`
  flex: 1;
`;
