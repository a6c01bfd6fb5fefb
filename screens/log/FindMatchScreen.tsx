import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { SetlistCandidate } from '../../api/generated';
import { useLastKnownShow } from '../../components/archive/useLastKnownShow';
import { MissingShow } from '../../components/states/MissingShow';
import { TicketCard } from '../../components/ticket/TicketCard';
import { formatShowDate } from '../../formatters/dates';
import { STORAGE_ERROR_MESSAGE } from '../../formatters/errors';
import { joinParts } from '../../formatters/names';
import { getEventQuery, getMatchedEvent } from '../../model/query/prefill';
import type { DiaryShow } from '../../model/show';
import { Button } from '../../primitives/Button';
import { ErrorMessage } from '../../primitives/ErrorMessage';
import { StackHeader } from '../../primitives/headers';
import { Icon } from '../../primitives/Icon';
import { Column, Panel, Row } from '../../primitives/layout';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { Sheet } from '../../primitives/Sheet';
import { Text } from '../../primitives/Text';
import { useToast } from '../../primitives/Toast';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { updateShow } from '../../store/shows/thunks';
import type { StackScreenProps } from '../routeParams';
import { SearchResults } from './search/SearchResults';
import { ShowSearchField } from './search/ShowSearchField';
import { useShowSearch } from './search/useShowSearch';

const PREVIEW_WIDTH = 118;

export function FindMatchScreen({
  navigation,
  route,
}: StackScreenProps<'FindMatch'>): ReactElement {
  const { show, isDeleted } = useLastKnownShow(route.params.showId);
  return show && !isDeleted ? (
    <FindMatch show={show} onLeave={() => navigation.goBack()} />
  ) : (
    <MissingShow />
  );
}

function FindMatch({
  show,
  onLeave,
}: {
  show: DiaryShow;
  onLeave: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const search = useShowSearch();
  const [selection, setSelection] = useState<SetlistCandidate | null>(null);

  const searchForShow = useEffectEvent(() =>
    search.submitQueries([getEventQuery(show)]),
  );
  useEffect(() => searchForShow(), []);

  const match = useAsyncAction(async (candidate: SetlistCandidate) => {
    await dispatch(
      updateShow({ id: show.id, changes: getMatchedEvent(show, candidate) }),
    );
    setSelection(null);
    showToast('Matched with setlist.fm.');
    onLeave();
  });

  return (
    <Screen>
      <StackHeader title="Find a match" />
      <ScrollContent keyboardDismissMode="on-drag">
        <Panel>
          <Text variant="fieldLabel">Your ticket</Text>
          <Text variant="heading">{show.artistName}</Text>
          <Text variant="caption">
            {joinParts([
              show.venueName,
              show.city,
              formatShowDate(show.date, show.datePrecision),
            ])}
          </Text>
        </Panel>
        <ShowSearchField search={search} />
        {search.result && (
          <SearchResults
            search={search}
            result={search.result}
            excludedShowId={show.id}
            fallback={{ label: 'Keep it as it is', onPress: onLeave }}
            fallbackHint="Your ticket is safe. You can look for its setlist any time."
            onSelect={setSelection}
          />
        )}
      </ScrollContent>
      {selection && (
        <Sheet
          isOpen
          title="Is this the show?"
          message="Your ticket keeps its look, rating, review and photo."
          onClose={() => setSelection(null)}
        >
          <Comparison $gap="md">
            <TicketCard show={show} width={PREVIEW_WIDTH} />
            <Icon name="arrow-right" color="textSecondary" />
            <TicketCard
              show={{ ...show, ...getMatchedEvent(show, selection) }}
              width={PREVIEW_WIDTH}
            />
          </Comparison>
          {match.error !== null && (
            <ErrorMessage message={STORAGE_ERROR_MESSAGE} />
          )}
          <Column $gap="md">
            <Button
              variant="filled"
              label="Use this match"
              isLoading={match.isRunning}
              onPress={() => match.run(selection)}
            />
            <Button
              variant="neutral"
              label="Not this one"
              onPress={() => setSelection(null)}
            />
          </Column>
        </Sheet>
      )}
    </Screen>
  );
}

const Comparison = styled(Row)`
  justify-content: center;
`;
