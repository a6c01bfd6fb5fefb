import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Text } from '../../primitives/Text';

interface SetTimeProps {
  startTime: string | null;
  isPlaying?: boolean;
}

/** Five monospaced characters, with or without a time, so that names line up at any text size. */
export function SetTime({
  startTime,
  isPlaying = false,
}: SetTimeProps): ReactElement {
  return (
    <Time
      variant="mono"
      color={isPlaying ? 'accent' : 'textSecondary'}
      maxFontSizeMultiplier={1.5}
    >
      {startTime ?? '··:··'}
      {'\u00a0'}
    </Time>
  );
}

const Time = styled(Text)`
  flex-shrink: 0;
`;
