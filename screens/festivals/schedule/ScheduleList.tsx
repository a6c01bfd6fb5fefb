import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { FestivalFriend } from '../../../api/generated';
import { ListHeading } from '../../../components/festivals/ListHeading';
import { SetRow, type SetActions } from '../../../components/festivals/SetRow';
import { useCurrentTime } from '../../../components/festivals/useCurrentTime';
import { SetlistFmLink } from '../../../components/setlist/SetlistFmLink';
import { formatNameList } from '../../../formatters/names';
import { isPlaying } from '../../../model/festivals/festivalClock';
import {
  findCurrentHeadingIndex,
  type ScheduleGrouping,
  type ScheduleItem,
} from '../../../model/festivals/scheduleItems';
import { Button } from '../../../primitives/Button';
import { spacing } from '../../../theme/tokens';

const SCROLL_ANCHORING = { disabled: true };

interface ScheduleListProps {
  header: ReactElement | null;
  items: ScheduleItem[];
  grouping: ScheduleGrouping;
  actions: SetActions;
  friendsBySetId: Map<string, FestivalFriend[]>;
  clashes?: Map<string, string[]>;
  onAddSet: () => void;
}

export function ScheduleList({
  header,
  items,
  grouping,
  actions,
  friendsBySetId,
  clashes,
  onAddSet,
}: ScheduleListProps): ReactElement {
  const nowMs = useCurrentTime();
  const setlistUrl = useMemo(
    () =>
      items
        .map(item => item.type === 'set' && item.set.setlistUrl)
        .find(Boolean),
    [items],
  );
  const [initialIndex] = useState(() =>
    grouping === 'hour' ? findCurrentHeadingIndex(items, nowMs) : undefined,
  );
  const headingIndexes = useMemo(
    () =>
      items.flatMap((item, index) => (item.type === 'heading' ? index : [])),
    [items],
  );

  function renderItem({ item }: { item: ScheduleItem }): ReactElement {
    if (item.type === 'heading') {
      return <ListHeading title={item.title} />;
    }
    const clashingArtists = clashes?.get(item.set.id);
    return (
      <SetRow
        set={item.set}
        actions={actions}
        hasStage={grouping !== 'stage'}
        isPlaying={isPlaying(item.set, nowMs)}
        clashText={
          clashingArtists && `Clashes with ${formatNameList(clashingArtists)}`
        }
        friends={friendsBySetId.get(item.set.id)}
      />
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={item => item.type}
      stickyHeaderIndices={headingIndexes}
      initialScrollIndex={initialIndex}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={
        <ListFooter>
          <Button
            variant="link"
            icon="plus"
            label="Add a set that isn’t listed"
            onPress={onAddSet}
          />
          {setlistUrl && <SetlistFmLink url={setlistUrl} />}
        </ListFooter>
      }
    />
  );
}

function getItemKey(item: ScheduleItem): string {
  return item.type === 'set' ? item.set.id : item.title;
}

const ListFooter = styled.View`
  align-items: flex-start;
  padding: ${spacing.xs}px ${spacing.lg}px ${spacing.lg}px;
`;
