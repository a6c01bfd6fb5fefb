import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { renderOwnTicket } from '../../components/archive/renderOwnTicket';
import { TicketGrid } from '../../components/archive/TicketGrid';
import { TicketOutline } from '../../components/ticket/illustrations';
import { formatCount } from '../../formatters/counts';
import { formatDateRange } from '../../formatters/dates';
import { joinParts } from '../../formatters/names';
import { buildFestivalTicketItems } from '../../model/festivals/ticketItems';
import { formatFestivalTitle } from '../../model/ticket/ticketFacts';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { StackHeader } from '../../primitives/headers';
import { IconButton } from '../../primitives/IconButton';
import { Panel, WrappingRow } from '../../primitives/layout';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { selectEditionTickets } from '../../store/festivals/selectors';
import { useAppSelector } from '../../store/hooks';
import type { StackScreenProps } from '../routeParams';

/** The sets inside a festival's stacked card. It needs no schedule, so it always works offline. */
export function FestivalTicketsScreen({
  route,
  navigation,
}: StackScreenProps<'FestivalTickets'>): ReactElement {
  const { editionId } = route.params;
  const tickets = useAppSelector(state =>
    selectEditionTickets(state, editionId),
  );
  const festival = tickets[0]?.festival;
  const openSchedule = (): void =>
    navigation.navigate('FestivalSchedule', { editionId }, { pop: true });

  if (!festival) {
    return (
      <Screen>
        <StackHeader />
        <ScrollContent>
          <EmptyState
            illustration={<TicketOutline />}
            title="No sets circled"
            message="Each set you circle becomes a ticket."
          >
            <Button
              variant="filled"
              label="Open the schedule"
              onPress={openSchedule}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title={formatFestivalTitle(festival)}>
        <IconButton
          icon="share-variant-outline"
          label="Share"
          onPress={() =>
            navigation.navigate('ShareImage', { kind: 'festival', editionId })
          }
        />
      </StackHeader>
      <TicketGrid
        items={buildFestivalTicketItems(tickets)}
        renderTicket={renderOwnTicket}
        header={
          <Panel>
            <WrappingRow $gap="md">
              <Summary>
                <Text variant="heading">
                  {formatCount(tickets.length, 'set')}
                </Text>
                <Text variant="caption">
                  {joinParts([
                    formatDateRange(festival.startDate, festival.endDate),
                    festival.city,
                  ])}
                </Text>
              </Summary>
              <Button
                isCompact
                icon="calendar-clock-outline"
                label="Schedule"
                onPress={openSchedule}
              />
            </WrappingRow>
          </Panel>
        }
      />
    </Screen>
  );
}

const Summary = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
`;
