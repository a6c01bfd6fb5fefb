import type { ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { textStyles, type TextVariant } from '../theme/typography';

type Alignment = 'left' | 'center' | 'right';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: Alignment;
}

const SECONDARY_VARIANTS: TextVariant[] = ['caption', 'fieldLabel', 'mono'];

/** Text grows to twice its size. Large styles grow less, as the system's own do, so that words still fit a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  screenTitle: 1.3,
  figure: 1.3,
  quote: 1.6,
  title: 1.7,
};

export function Text({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant)
    ? 'textSecondary'
    : 'textPrimary',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <ColoredText
      $color={color}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[textStyles[variant], { textAlign: align }, style]}
      {...textProps}
    />
  );
}

/** A run of text inside a Text, which inherits its size. */
export const TextSpan = styled.Text<{ $color: ColorName }>`
  color: ${({ theme, $color }) => theme.colors[$color]};
`;

const ColoredText = styled(TextSpan)`
  flex-shrink: 1;
`;
