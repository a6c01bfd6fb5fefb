import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Stands before the label in place of icon, such as an avatar. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  color?: ColorName;
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  leading,
  trailingIcon,
  color = 'textPrimary',
  isSelected,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const contentColor = isSelected ? 'background' : color;
  const iconColor = contentColor === 'textPrimary' ? 'accent' : contentColor;
  return (
    <Target
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
    >
      <Frame $isSelected={isSelected === true}>
        {leading}
        {icon && <Icon name={icon} size={17} color={iconColor} />}
        <Text variant="detailMedium" color={contentColor} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={17} color={contentColor} />
        )}
      </Frame>
    </Target>
  );
}

/** A line of chips that scrolls sideways. It spans the screen and has its own margins. */
export function ChipBar({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const Target = styled(Touchable)`
  min-height: ${MIN_TARGET_SIZE}px;
  max-width: 280px;
  justify-content: center;
`;

const Frame = styled(Row)<{ $isSelected: boolean }>`
  justify-content: center;
  gap: 6px;
  min-width: ${MIN_TARGET_SIZE}px;
  min-height: 36px;
  padding: ${spacing.xs}px ${spacing.md}px;
  border-radius: ${radius.control}px;
  border-width: 1px;
  border-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.textPrimary : theme.colors.border};
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.textPrimary : 'transparent'};
`;

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
