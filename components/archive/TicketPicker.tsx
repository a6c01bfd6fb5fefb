import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { buildArchiveItems } from '../../model/archive/archiveItems';
import { searchArchive } from '../../model/archive/searchArchive';
import { buildSearchIndex } from '../../model/archive/searchIndex';
import type { DiaryShow } from '../../model/show';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { Inset } from '../../primitives/layout';
import { ScrollContent } from '../../primitives/Screen';
import { SearchField } from '../../primitives/SearchField';
import { spacing } from '../../theme/tokens';
import { TicketOutline } from '../ticket/illustrations';
import { ShowTicket } from './ShowTicket';
import { TicketGrid } from './TicketGrid';

interface TicketPickerProps {
  shows: DiaryShow[];
  emptyTitle: string;
  emptyMessage: string;
  onPick: (showId: string) => void;
  onLogShow: () => void;
}

/** A searchable grid from which the user chooses one of their tickets. */
export function TicketPicker({
  shows,
  emptyTitle,
  emptyMessage,
  onPick,
  onLogShow,
}: TicketPickerProps): ReactElement {
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const hasQuery = query !== '';
  const index = useMemo(
    () => (hasQuery ? buildSearchIndex(shows) : null),
    [shows, hasQuery],
  );
  const items = useMemo(
    () =>
      buildArchiveItems(index ? searchArchive(index, query).shows : shows, {
        stackFestivals: false,
      }),
    [shows, index, query],
  );

  return (
    <>
      {shows.length > 0 && (
        <FieldInset>
          <SearchField
            label="Search your archive"
            value={text}
            onChangeText={setText}
          />
        </FieldInset>
      )}
      {items.length > 0 ? (
        <TicketGrid
          items={items}
          renderTicket={(item, width) => (
            <ShowTicket showId={item.key} width={width} onPress={onPick} />
          )}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration={<TicketOutline />}
            title={hasQuery ? `No tickets for “${query}”` : emptyTitle}
            message={emptyMessage}
          >
            <Button icon="plus" label="Log a show" onPress={onLogShow} />
          </EmptyState>
        </ScrollContent>
      )}
    </>
  );
}

const FieldInset = styled(Inset)`
  padding-bottom: ${spacing.sm}px;
`;
