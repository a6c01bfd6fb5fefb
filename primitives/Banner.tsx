import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { radius, spacing } from '../theme/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './layout';
import { Text } from './Text';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: 'pending' | 'danger' | 'success' | 'accent';
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  icon,
  tone = 'pending',
  action,
}: BannerProps): ReactElement {
  return (
    <Container role="alert" aria-live="polite" $gap="sm">
      <Icon name={icon} size={18} color={tone} />
      <Message>
        <Text variant="detailMedium" color={tone}>
          {message}
        </Text>
      </Message>
      {action && <Button variant="link" {...action} />}
    </Container>
  );
}

const Container = styled(Row)`
  padding: 0px ${spacing.md}px;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) =>
    theme.isDark ? theme.colors.surfaceRaised : theme.colors.surface};
`;

const Message = styled(Fill)`
  padding: ${spacing.sm}px 0px;
`;
