import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { FestivalSetDraft } from '../../api/generated';
import { buildScheduleItems } from '../../model/festivals/scheduleItems';
import { IconButton } from '../../primitives/IconButton';
import { Fill, Row } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { spacing } from '../../theme/tokens';
import { ListHeading } from './ListHeading';
import { SetTime } from './SetTime';

type ListedSet = Pick<
  FestivalSetDraft,
  'artistName' | 'date' | 'stage' | 'startTime'
>;

interface RemovableSetListProps<Entry> {
  header: ReactElement;
  sets: Entry[];
  onRemove: (set: Entry) => void;
}

/** A line-up by day, with a button on each set that removes it. */
export function RemovableSetList<Entry extends ListedSet>({
  header,
  sets,
  onRemove,
}: RemovableSetListProps<Entry>): ReactElement {
  const items = useMemo(() => buildScheduleItems(sets, 'day'), [sets]);
  return (
    <FlashList
      data={items}
      getItemType={item => item.type}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <ListHeading title={item.title} />
        ) : (
          <RemovableSetRow set={item.set} onRemove={() => onRemove(item.set)} />
        )
      }
    />
  );
}

function RemovableSetRow({
  set,
  onRemove,
}: {
  set: ListedSet;
  onRemove: () => void;
}): ReactElement {
  return (
    <Container $gap="md">
      <SetTime startTime={set.startTime} />
      <Fill>
        <Text variant="bodyMedium" numberOfLines={3}>
          {set.artistName}
        </Text>
        {set.stage !== null && <Text variant="caption">{set.stage}</Text>}
      </Fill>
      <IconButton
        icon="minus-circle-outline"
        color="textSecondary"
        label={`Remove ${set.artistName}`}
        onPress={onRemove}
      />
    </Container>
  );
}

const Container = styled(Row)`
  margin: 0px ${spacing.lg}px;
  padding: ${spacing.sm}px 0px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
`;
