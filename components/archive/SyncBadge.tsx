import type { ReactElement } from 'react';
import styled, { ThemeProvider } from 'styled-components/native';
import { Icon } from '../../primitives/Icon';
import { Row } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { darkTheme } from '../../theme/themes';
import { spacing } from '../../theme/tokens';

const BADGES = {
  syncing: { icon: 'sync', label: 'Syncing', color: 'pending' },
  attention: { icon: 'alert', label: 'Needs attention', color: 'danger' },
} as const;

export type SyncBadgeKind = keyof typeof BADGES;

export function getSyncBadgeLabel(kind: SyncBadgeKind): string {
  return BADGES[kind].label;
}

/** Lies on a ticket's corner and, like the ticket, looks the same in both themes. */
export function SyncBadge({ kind }: { kind: SyncBadgeKind }): ReactElement {
  const { icon, label, color } = BADGES[kind];
  return (
    <ThemeProvider theme={darkTheme}>
      <Container $gap="xs">
        <Icon name={icon} size={13} color={color} />
        <Text variant="badge" color={color} maxFontSizeMultiplier={1}>
          {label}
        </Text>
      </Container>
    </ThemeProvider>
  );
}

const Container = styled(Row)`
  position: absolute;
  top: ${spacing.sm}px;
  left: ${spacing.sm}px;
  padding: 3px 7px;
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.background};
`;
