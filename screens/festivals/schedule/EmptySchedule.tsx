import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FestivalEdition } from '../../../api/generated';
import { getEditionPhase } from '../../../model/festivals/editions';
import { Button } from '../../../primitives/Button';
import { EmptyState } from '../../../primitives/EmptyState';
import type { FilteredSchedule } from './useScheduleFilter';

interface EmptyScheduleProps {
  edition: FestivalEdition;
  filtered: FilteredSchedule;
  onAddSet: () => void;
}

export function EmptySchedule({
  edition,
  filtered,
  onAddSet,
}: EmptyScheduleProps): ReactElement {
  const navigation = useNavigation();
  if (filtered.query) {
    return (
      <EmptyState
        icon="magnify"
        title="Not on the schedule"
        message="If they played anyway, add the set yourself."
      >
        <Button
          variant="filled"
          icon="plus"
          label="Add a set"
          onPress={onAddSet}
        />
      </EmptyState>
    );
  }
  if (filtered.filter.isMySets) {
    return (
      <EmptyState
        icon="check-circle-outline"
        title="Nothing circled yet"
        message="Your sets line up here, with any clashes flagged."
      >
        <Button
          label="Browse the schedule"
          onPress={() => filtered.changeFilter({ isMySets: false })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="playlist-music-outline"
      title="No sets yet"
      message="Add the acts you want to circle."
    >
      <Button
        variant="filled"
        icon="plus"
        label="Add a set"
        onPress={onAddSet}
      />
      {edition.isOwn && (
        <Button
          variant="link"
          label="Paste a line-up"
          onPress={() => navigation.navigate('AddFestival', { edition })}
        />
      )}
      {getEditionPhase(edition, Date.now()) === 'past' && (
        <Button
          variant="link"
          label="Find sets on setlist.fm"
          onPress={() =>
            navigation.navigate('AddFestival', { edition, source: 'setlists' })
          }
        />
      )}
    </EmptyState>
  );
}
