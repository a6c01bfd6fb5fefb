import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { formatCount } from '../../formatters/counts';
import type {
  ArchiveItem,
  FestivalItem,
  ShowItem,
} from '../../model/archive/archiveItems';
import { SectionHeader } from '../../primitives/headers';
import { useBottomPadding } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { spacing } from '../../theme/tokens';

export const GRID_GAP = 14;
const COLUMN_COUNT = 2;
const CELL_PADDING = GRID_GAP / 2;
const LIST_PADDING = spacing.lg - CELL_PADDING;
const SCROLL_ANCHORING = { disabled: true };

export function useGridTicketWidth(): number {
  const { width } = useWindowDimensions();
  return (width - 2 * spacing.lg - GRID_GAP) / COLUMN_COUNT;
}

interface TicketGridProps extends Pick<
  FlashListProps<ArchiveItem>,
  'onEndReached' | 'onRefresh' | 'refreshing' | 'ListFooterComponent'
> {
  items: ArchiveItem[];
  renderTicket: (item: ShowItem | FestivalItem, width: number) => ReactElement;
  header?: ReactElement | null;
  ref?: Ref<FlashListRef<ArchiveItem>>;
}

/** A virtualized two-column grid of tickets and year headings. */
export function TicketGrid({
  items,
  renderTicket,
  header,
  ...listProps
}: TicketGridProps): ReactElement {
  const ticketWidth = useGridTicketWidth();
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      data={items}
      numColumns={COLUMN_COUNT}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      overrideItemLayout={(layout, item) => {
        layout.span = item.type === 'year' ? COLUMN_COUNT : 1;
      }}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom }}
      ListHeaderComponent={header ? <Cell>{header}</Cell> : null}
      renderItem={({ item }) => (
        <Cell>
          {item.type === 'year' ? (
            <SectionHeader title={item.year}>
              <Text variant="fieldLabel">
                {formatCount(item.showCount, 'show')}
              </Text>
            </SectionHeader>
          ) : (
            renderTicket(item, ticketWidth)
          )}
        </Cell>
      )}
      {...listProps}
    />
  );
}

const Cell = styled.View`
  padding: ${CELL_PADDING}px;
`;
