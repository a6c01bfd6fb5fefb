import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { formatCount } from '../../../formatters/counts';
import { Button } from '../../../primitives/Button';
import { Fill, Row } from '../../../primitives/layout';
import { Text } from '../../../primitives/Text';
import { spacing } from '../../../theme/tokens';

interface ScheduleFooterProps {
  circledCount: number;
  clashingCount: number;
  onOpenTickets: () => void;
}

export function ScheduleFooter({
  circledCount,
  clashingCount,
  onOpenTickets,
}: ScheduleFooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Container $gap="md" $paddingBottom={Math.max(bottom, spacing.md)}>
      <Summary aria-live="polite">
        {circledCount === 0 ? (
          <Text
            variant="detail"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
          >
            Circle a set and it becomes a ticket.
          </Text>
        ) : (
          <Text variant="heading" maxFontSizeMultiplier={1.3}>
            {formatCount(circledCount, 'set')} circled
          </Text>
        )}
        {clashingCount > 0 && (
          <Text variant="caption" color="pending" maxFontSizeMultiplier={1.3}>
            {clashingCount} of them clash
          </Text>
        )}
      </Summary>
      {circledCount > 0 && (
        <Button isCompact label="See tickets" onPress={onOpenTickets} />
      )}
    </Container>
  );
}

const Container = styled(Row)<{ $paddingBottom: number }>`
  padding: ${spacing.md}px ${spacing.lg}px
    ${({ $paddingBottom }) => $paddingBottom}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Summary = styled(Fill)`
  justify-content: center;
  min-height: 44px;
`;
