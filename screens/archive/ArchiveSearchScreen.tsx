import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { renderOwnTicket } from '../../components/archive/renderOwnTicket';
import { TicketGrid } from '../../components/archive/TicketGrid';
import { TicketOutline } from '../../components/ticket/illustrations';
import { buildArchiveItems } from '../../model/archive/archiveItems';
import { searchArchive } from '../../model/archive/searchArchive';
import { buildSearchIndex } from '../../model/archive/searchIndex';
import type { DiaryShow } from '../../model/show';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { StackHeader } from '../../primitives/headers';
import { Inset } from '../../primitives/layout';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { SearchField } from '../../primitives/SearchField';
import { useAppSelector } from '../../store/hooks';
import { selectShows } from '../../store/shows/selectors';
import { spacing } from '../../theme/tokens';
import type { StackScreenProps } from '../routeParams';
import { SeenArtistPanel } from './SeenArtistPanel';

const MAX_QUERY_LENGTH = 100;
const NO_SHOWS: readonly DiaryShow[] = [];

export function ArchiveSearchScreen({
  navigation,
}: StackScreenProps<'ArchiveSearch'>): ReactElement {
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  // The index is built after the first render, so the screen opens at once.
  const shows = useDeferredValue(useAppSelector(selectShows), NO_SHOWS);
  const index = useMemo(() => buildSearchIndex(shows), [shows]);
  const result = useMemo(() => searchArchive(index, query), [index, query]);
  const items = useMemo(
    () => buildArchiveItems(result.shows, { stackFestivals: false }),
    [result],
  );

  return (
    <Screen>
      <StackHeader title="Search" />
      <FieldInset>
        <SearchField
          autoFocus
          label="Search your archive"
          placeholder="Artist, venue, city or review"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </FieldInset>
      {items.length > 0 ? (
        <TicketGrid
          items={items}
          renderTicket={renderOwnTicket}
          header={result.artist && <SeenArtistPanel artist={result.artist} />}
        />
      ) : (
        <ScrollContent>
          {query === '' ? (
            <EmptyState
              icon="ticket-confirmation-outline"
              title="Have I seen them?"
              message="Type a name and find every ticket, openers included. It works offline."
            />
          ) : (
            <EmptyState
              illustration={<TicketOutline />}
              title={`No tickets for “${query}”`}
              message="If you were there, it only takes a line to log."
            >
              <Button
                icon="plus"
                label="Log a show"
                onPress={() => navigation.popTo('Tabs', { screen: 'Log' })}
              />
            </EmptyState>
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const FieldInset = styled(Inset)`
  padding-bottom: ${spacing.sm}px;
`;
