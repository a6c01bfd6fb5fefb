import type { ReactElement } from 'react';
import { isApiError } from '../../../api/errors';
import { ErrorState } from '../../../components/states/ErrorState';
import { Button } from '../../../primitives/Button';
import { EmptyState } from '../../../primitives/EmptyState';
import { StackHeader } from '../../../primitives/headers';
import { Column, Row } from '../../../primitives/layout';
import { Screen, ScrollContent } from '../../../primitives/Screen';
import { Skeleton, SkeletonBlock } from '../../../primitives/Skeleton';
import { useSchedule } from '../../../store/festivals/useSchedule';
import type { StackScreenProps } from '../../routeParams';
import { ScheduleView } from './ScheduleView';

const SKELETON_NAME_WIDTHS = [150, 110, 180, 130, 90, 160, 120, 170];

export function FestivalScheduleScreen({
  route,
  navigation,
}: StackScreenProps<'FestivalSchedule'>): ReactElement {
  const query = useSchedule(route.params.editionId);
  const isGone = isApiError(query.error) && query.error.status === 404;
  if (query.data && !isGone) {
    return <ScheduleView schedule={query.data} query={query} />;
  }

  function renderState(): ReactElement {
    if (isGone) {
      return (
        <EmptyState
          icon="tent"
          title="This festival is gone"
          message="It was removed, or it’s no longer shared with you."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      );
    }
    return query.isLoading ? (
      <ScheduleSkeleton />
    ) : (
      <ErrorState
        title="Couldn’t load the schedule"
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }

  return (
    <Screen>
      <StackHeader />
      <ScrollContent>{renderState()}</ScrollContent>
    </Screen>
  );
}

function ScheduleSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading the schedule">
      <Column $gap="xxl">
        <SkeletonBlock $height={46} />
        {SKELETON_NAME_WIDTHS.map(width => (
          <Row key={width} $gap="xl">
            <SkeletonBlock $height={14} $width={40} />
            <SkeletonBlock $height={20} $width={width} />
          </Row>
        ))}
      </Column>
    </Skeleton>
  );
}
