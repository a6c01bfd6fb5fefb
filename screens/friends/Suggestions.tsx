import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import styled from 'styled-components/native';
import {
  useDismissSuggestionMutation,
  type Suggestion,
} from '../../api/generated';
import { LoadMore } from '../../components/friends/LoadMore';
import { useToastedAction } from '../../components/friends/useToastedAction';
import { TicketCard } from '../../components/ticket/TicketCard';
import { formatShowDate } from '../../formatters/dates';
import { joinParts } from '../../formatters/names';
import { getFriendPrefill } from '../../model/friends/prefill';
import { Button } from '../../primitives/Button';
import { SectionHeader } from '../../primitives/headers';
import { Column, Fill, Panel, WrappingRow } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { selectOwnShowId } from '../../store/friends/selectors';
import type { PagedList } from '../../store/friends/usePagedList';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/tokens';

const TICKET_WIDTH = 86;

export function Suggestions({
  list,
}: {
  list: PagedList<Suggestion>;
}): ReactElement | null {
  // The server still lists a suggestion whose ticket has not been synced.
  const suggestions = useAppSelector(
    state =>
      (list.items ?? []).filter(
        ({ show, showId }) =>
          !selectOwnShowId(state, show, { friendShowId: showId }),
      ),
    shallowEqual,
  );
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Column $gap="sm">
      <SectionHeader
        title={`Suggestions · ${suggestions.length}${list.hasMore ? '+' : ''}`}
      />
      {suggestions.map((suggestion, index) => (
        <SuggestionCard
          key={suggestion.showId}
          suggestion={suggestion}
          isFirst={index === 0}
        />
      ))}
      <LoadMore list={list} />
    </Column>
  );
}

interface SuggestionCardProps {
  suggestion: Suggestion;
  isFirst: boolean;
}

function SuggestionCard({
  suggestion: { showId, sender, state, show },
  isFirst,
}: SuggestionCardProps): ReactElement | null {
  const navigation = useNavigation();
  const [dismissSuggestion, dismissal] = useDismissSuggestionMutation();
  const dismiss = useToastedAction(() =>
    dismissSuggestion({ showId }).unwrap(),
  );
  if (dismissal.isLoading || dismissal.isSuccess) {
    return null;
  }
  const date = formatShowDate(show.date, show.datePrecision);
  return (
    <Card $gap="md">
      <TicketCard show={show} width={TICKET_WIDTH} />
      <Details $gap="md">
        <Column>
          <Text variant="caption">
            @{sender.handle}{' '}
            {state === 'accepted' ? 'invited you' : 'says you were there'}
          </Text>
          <Text variant="heading" numberOfLines={3}>
            {show.artistName}
          </Text>
          <Text variant="caption">{joinParts([show.venueName, date])}</Text>
        </Column>
        <WrappingRow $gap="sm">
          <Action>
            <Button
              isCompact
              variant={isFirst ? 'filled' : 'outlined'}
              label="Add it"
              accessibilityLabel={`Add it: ${show.artistName}`}
              onPress={() =>
                navigation.navigate('ShowEditor', {
                  prefill: getFriendPrefill(show),
                  suggestedShowId: showId,
                })
              }
            />
          </Action>
          <Action>
            <Button
              isCompact
              variant="neutral"
              label="Dismiss"
              accessibilityLabel={`Dismiss: ${show.artistName}`}
              onPress={dismiss.run}
            />
          </Action>
        </WrappingRow>
      </Details>
    </Card>
  );
}

const Card = styled(Panel)`
  flex-direction: row;
  padding: ${spacing.md}px;
`;

const Details = styled(Fill)`
  justify-content: space-between;
`;

const Action = styled.View`
  flex-grow: 1;
  min-width: 45%;
`;
