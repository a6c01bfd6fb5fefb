import type { ReactElement } from 'react';
import { Text, TextSpan } from './Text';

export function Wordmark({ size }: { size: number }): ReactElement {
  return (
    <Text
      variant="screenTitle"
      role="heading"
      align="center"
      maxFontSizeMultiplier={1}
      style={{ fontSize: size, lineHeight: size * 1.3 }}
    >
      House<TextSpan $color="rating">lights</TextSpan>
    </Text>
  );
}
