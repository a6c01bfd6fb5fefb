import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'neutral' | 'danger' | 'link';

interface ButtonColors {
  content: ColorName;
  border?: ColorName;
  fill?: ColorName;
}

const BUTTON_COLORS: Record<ButtonVariant, ButtonColors> = {
  filled: { content: 'onAccent', border: 'accent', fill: 'accent' },
  outlined: { content: 'textPrimary', border: 'accent' },
  neutral: { content: 'textPrimary', border: 'border' },
  danger: { content: 'danger', border: 'danger' },
  link: { content: 'accent' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces label for screen readers, where label alone is ambiguous. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'outlined',
  icon,
  accessibilityLabel = label,
  isCompact = variant === 'link',
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const colors = BUTTON_COLORS[variant];
  return (
    <Container
      $colors={colors}
      $isCompact={isCompact}
      $isDisabled={isDisabled}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
    >
      {isLoading && <ActivityIndicator color={theme.colors[colors.content]} />}
      {!isLoading && icon && (
        <Icon name={icon} size={isCompact ? 18 : 20} color={colors.content} />
      )}
      <Text
        variant={isCompact ? 'detailBold' : 'button'}
        color={colors.content}
        align="center"
      >
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)<{
  $colors: ButtonColors;
  $isCompact: boolean;
  $isDisabled: boolean;
}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ $isCompact }) => ($isCompact ? 6 : spacing.sm)}px;
  min-width: ${MIN_TARGET_SIZE}px;
  min-height: ${({ $isCompact }) => ($isCompact ? MIN_TARGET_SIZE : 50)}px;
  padding: ${spacing.xs}px ${({ $colors }) => ($colors.border ? 10 : 0)}px;
  border-radius: ${radius.control}px;
  border-width: ${({ $colors }) => ($colors.border ? 2 : 0)}px;
  border-color: ${({ theme, $colors }) =>
    theme.colors[$colors.border ?? 'border']};
  background-color: ${({ theme, $colors }) =>
    $colors.fill ? theme.colors[$colors.fill] : 'transparent'};
  opacity: ${({ $isDisabled }) => ($isDisabled ? 0.4 : 1)};
`;
