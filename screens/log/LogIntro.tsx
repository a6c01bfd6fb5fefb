import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Ticket } from '../../components/ticket/Ticket';
import type { TicketContent } from '../../model/ticket/lettering';
import { SectionHeader } from '../../primitives/headers';
import { Icon, type IconName } from '../../primitives/Icon';
import { Column, Fill, Row } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { radius, spacing } from '../../theme/tokens';

const EXAMPLES: { icon: IconName; line: string; note: string }[] = [
  {
    icon: 'map-marker-outline',
    line: '“Phoebe Bridgers at Red Rocks”',
    note: 'The artist and the venue',
  },
  {
    icon: 'calendar-blank-outline',
    line: '“radiohead new york 2018”',
    note: 'A city and a year are enough',
  },
  {
    icon: 'weather-night',
    line: '“Big Thief last night”',
    note: 'While your ears are still ringing',
  },
];

const STUB_DESIGN_SEED = 9958;
const STUB_CONTENT: TicketContent = {
  title: 'That one night',
  venue: 'Back of a drawer',
  city: 'Row Z',
  date: 'Way back',
  stars: 4,
  caption: 'Admit one',
};

/** The Log tab before a search. */
export function LogIntro({ onScan }: { onScan: () => void }): ReactElement {
  return (
    <Container $gap="xl">
      <OfflineBanner message="You can still scan or enter a show, and match it later." />
      <Column $gap="md">
        <SectionHeader title="Type it how you remember it" />
        {EXAMPLES.map(({ icon, line, note }) => (
          <Row key={line} $gap="md" accessible>
            <Icon name={icon} size={22} color="accent" />
            <Fill>
              <Text variant="bodyMedium">{line}</Text>
              <Text variant="caption">{note}</Text>
            </Fill>
          </Row>
        ))}
      </Column>
      <ScanCard
        aria-label="Got a box of stubs? Scan them one after another"
        onPress={onScan}
      >
        <Tilted>
          <Ticket
            designSeed={STUB_DESIGN_SEED}
            content={STUB_CONTENT}
            width={84}
            hasShadow
          />
        </Tilted>
        <Fill $gap="xs">
          <Text variant="heading">Got a box of stubs?</Text>
          <Text variant="detail" color="textSecondary">
            Scan a ticket, a poster or an order email. It’s read on your phone
            and never uploaded.
          </Text>
          <Text variant="detailBold" color="accent">
            Start scanning
          </Text>
        </Fill>
      </ScanCard>
    </Container>
  );
}

const Container = styled(Column)`
  margin-top: ${spacing.md}px;
`;

const Tilted = styled.View`
  transform: rotate(-4deg);
`;

const ScanCard = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 20px;
  padding: ${spacing.lg}px ${spacing.lg}px ${spacing.lg}px 20px;
  border-radius: ${radius.panel}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
