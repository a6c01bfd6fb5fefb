import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Fill } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  onPress: () => void;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the chevron. Pass null for nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  hasDivider?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  trailing = <Icon name="chevron-right" color="textSecondary" />,
  isDestructive = false,
  hasDivider = true,
  ...touchableProps
}: ListRowProps): ReactElement {
  return (
    <Container $hasDivider={hasDivider} {...touchableProps}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <Fill>
        <Text
          variant="bodyMedium"
          color={isDestructive ? 'danger' : 'textPrimary'}
        >
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Fill>
      {trailing}
    </Container>
  );
}

const Container = styled(Touchable)<{ $hasDivider: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: 55px;
  padding: ${spacing.sm}px 0px;
  border-bottom-width: ${({ $hasDivider }) => ($hasDivider ? 1 : 0)}px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
`;
