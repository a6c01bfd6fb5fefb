import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FestivalSchedule } from '../../../api/generated';
import { SavedCopyBanner } from '../../../components/states/SavedCopyBanner';
import { useIsLargeText } from '../../../components/festivals/useIsLargeText';
import { listStages } from '../../../model/festivals/scheduleItems';
import { formatFestivalTitle } from '../../../model/ticket/ticketFacts';
import { StackHeader } from '../../../primitives/headers';
import { IconButton } from '../../../primitives/IconButton';
import { Column } from '../../../primitives/layout';
import { Screen, ScrollContent } from '../../../primitives/Screen';
import type { SavedQuery } from '../../../store/useSavedQuery';
import {
  useFriendsBySetId,
  useScheduleSets,
} from '../../../store/festivals/useSchedule';
import { EmptySchedule } from './EmptySchedule';
import { ScheduleFilters } from './ScheduleFilters';
import { ScheduleFooter } from './ScheduleFooter';
import { ScheduleList } from './ScheduleList';
import { ScheduleMenu } from './ScheduleMenu';
import { useScheduleFilter } from './useScheduleFilter';
import { useSetActions } from './useSetActions';

interface ScheduleViewProps {
  schedule: FestivalSchedule;
  query: SavedQuery<FestivalSchedule>;
}

export function ScheduleView({
  schedule,
  query,
}: ScheduleViewProps): ReactElement {
  const { edition, days } = schedule;
  const navigation = useNavigation();
  const sets = useScheduleSets(schedule);
  const friendsBySetId = useFriendsBySetId(edition.id);
  const filtered = useScheduleFilter(schedule, sets);
  const { actions, sheets } = useSetActions(schedule, friendsBySetId);
  const { filter, grouping, items, clashes, circledCount } = filtered;
  const isSearchOpen = filter.searchText !== null;

  const banner = (
    <SavedCopyBanner query={query} message="Showing the saved schedule." />
  );
  // In large text a pinned banner would leave no room for the sets.
  const isBannerInList = useIsLargeText();

  const addSet = (): void =>
    navigation.navigate('AddSet', {
      calendar: { edition, days },
      stages: listStages(sets),
      date: filter.date,
      artistName: filtered.query,
    });

  return (
    <Screen>
      <StackHeader title={formatFestivalTitle(edition)}>
        <IconButton
          icon={isSearchOpen ? 'close' : 'magnify'}
          label={isSearchOpen ? 'Close search' : 'Search the schedule'}
          onPress={() =>
            filtered.changeFilter({ searchText: isSearchOpen ? null : '' })
          }
        />
        <ScheduleMenu
          edition={edition}
          ticketCount={circledCount}
          onAddSet={addSet}
        />
      </StackHeader>
      <Column $gap="md">
        {!isBannerInList && banner}
        {(sets.length > 0 || isSearchOpen) && <ScheduleFilters {...filtered} />}
      </Column>
      {items.length > 0 ? (
        <ScheduleList
          // Another day, stage or search starts again at the top.
          key={[grouping, filter.date, filter.stage, filtered.query].join()}
          header={isBannerInList ? banner : null}
          items={items}
          grouping={grouping}
          actions={actions}
          friendsBySetId={friendsBySetId}
          clashes={filter.isMySets ? clashes : undefined}
          onAddSet={addSet}
        />
      ) : (
        <ScrollContent>
          <EmptySchedule
            edition={edition}
            filtered={filtered}
            onAddSet={addSet}
          />
        </ScrollContent>
      )}
      {!isSearchOpen && sets.length > 0 && (
        <ScheduleFooter
          circledCount={circledCount}
          clashingCount={clashes.size}
          onOpenTickets={() =>
            navigation.navigate(
              'FestivalTickets',
              { editionId: edition.id },
              { pop: true },
            )
          }
        />
      )}
      {sheets}
    </Screen>
  );
}
