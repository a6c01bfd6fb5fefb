import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Stands above the title in place of icon. */
  illustration?: ReactNode;
}

/** Centers a state and its next action (the children). Put it in scrolling content. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <Container $gap="xl">
      {illustration}
      {icon && (
        <IconDisc>
          <Icon name={icon} size={36} color="accent" />
        </IconDisc>
      )}
      <Content $gap="md">
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
        <Actions $gap="xs">{children}</Actions>
      </Content>
    </Container>
  );
}

const Container = styled(Column)`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  padding: ${spacing.xl}px 0px;
`;

const IconDisc = styled.View`
  width: 84px;
  height: 84px;
  border-radius: 42px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Content = styled(Column)`
  width: 100%;
  max-width: 310px;
  align-items: center;
`;

const Actions = styled(Column)`
  min-width: 220px;
  max-width: 100%;
  margin-top: ${spacing.xs}px;
`;
