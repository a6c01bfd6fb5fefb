import type { ReactElement } from 'react';
import { formatDateRange } from '../../formatters/dates';
import { joinParts } from '../../formatters/names';
import { Button } from '../../primitives/Button';
import { StackHeader } from '../../primitives/headers';
import { Footer, Screen } from '../../primitives/Screen';
import type { StackScreenProps } from '../routeParams';
import { PersonRow } from './PersonRow';
import { UserTickets } from './UserTickets';

/** The sets that another user saw at one festival. */
export function FriendFestivalScreen({
  route,
  navigation,
}: StackScreenProps<'FriendFestival'>): ReactElement {
  const { user, editionId, festival } = route.params;
  const dates = formatDateRange(festival.startDate, festival.endDate);
  return (
    <Screen>
      <StackHeader title={`${festival.name} ${festival.year}`} />
      <UserTickets
        user={user}
        festivalEditionId={editionId}
        header={
          <PersonRow user={user} subtitle={joinParts([dates, festival.city])} />
        }
      />
      <Footer>
        <Button
          icon="calendar-check-outline"
          label="Circle the sets you saw"
          onPress={() => navigation.navigate('FestivalSchedule', { editionId })}
        />
      </Footer>
    </Screen>
  );
}
