import type { ReactElement } from 'react';
import type { SetlistCandidate } from '../../../api/generated';
import { TicketOutline } from '../../../components/ticket/illustrations';
import { formatCalendarDate } from '../../../formatters/dates';
import { formatError } from '../../../formatters/errors';
import { joinParts } from '../../../formatters/names';
import { Button, type ButtonProps } from '../../../primitives/Button';
import { EmptyState } from '../../../primitives/EmptyState';
import { SectionHeader } from '../../../primitives/headers';
import { Icon, type IconName } from '../../../primitives/Icon';
import { Column } from '../../../primitives/layout';
import { CandidateList } from './CandidateList';
import { CandidateSkeleton } from './CandidateRow';
import { QueryChips } from './QueryChips';
import type { SearchResult, ShowSearch } from './useShowSearch';

const ILLUSTRATION_WIDTH = 84;
const ERROR_MESSAGES = {
  setlists_unavailable: 'setlist.fm isn’t answering right now.',
  rate_limited: 'You’ve searched a lot in a short time.',
};

interface SearchResultsProps {
  search: ShowSearch;
  result: SearchResult;
  excludedShowId?: string;
  /** The way forward when the search finds nothing or fails. */
  fallback: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  /** Says what fallback does while the search is out of reach. */
  fallbackHint: string;
  onSelect: (candidate: SetlistCandidate) => void;
}

interface Obstacle {
  title: string;
  message: string;
  icon?: IconName;
  canRetry?: boolean;
}

function describeObstacle(
  { status, query, error }: SearchResult,
  hint: string,
): Obstacle {
  if (status === 'slow') {
    return {
      icon: 'timer-sand',
      title: 'This is taking a while',
      message: joinParts(['We’re still looking.', hint], ' '),
    };
  }
  if (status === 'offline') {
    return {
      icon: 'cloud-off-outline',
      title: 'You’re offline',
      message: hint,
      canRetry: true,
    };
  }
  if (status === 'failed') {
    return {
      icon: 'cloud-alert-outline',
      title: 'Search is unavailable',
      message: joinParts([formatError(error, ERROR_MESSAGES), hint], ' '),
      canRetry: true,
    };
  }
  const isFuture =
    query.date !== undefined && query.date > formatCalendarDate(new Date());
  return {
    title: 'No match — try adding a date or city',
    message: isFuture
      ? 'That date is still ahead. Log the show once you’ve been.'
      : 'Small shows often aren’t on setlist.fm. They still get a ticket.',
  };
}

/** Everything below the search field once a search has been submitted. */
export function SearchResults({
  search,
  result,
  excludedShowId,
  fallback,
  fallbackHint,
  onSelect,
}: SearchResultsProps): ReactElement {
  function renderOutcome(): ReactElement {
    if (result.status === 'loading') {
      return (
        <Column>
          <SectionHeader title="Searching setlist.fm" />
          <CandidateSkeleton label="Searching" />
        </Column>
      );
    }
    if (result.candidates.length > 0) {
      return (
        <CandidateList
          result={result}
          excludedShowId={excludedShowId}
          onSelect={onSelect}
          onLoadNextPage={search.loadNextPage}
        />
      );
    }
    const { title, message, icon, canRetry } = describeObstacle(
      result,
      fallbackHint,
    );
    const illustration = (
      <TicketOutline width={ILLUSTRATION_WIDTH}>
        {icon && <Icon name={icon} size={34} color="pending" />}
      </TicketOutline>
    );
    return (
      <EmptyState illustration={illustration} title={title} message={message}>
        <Button variant="filled" {...fallback} />
        {canRetry && (
          <Button variant="link" label="Retry" onPress={search.retry} />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      <QueryChips
        key={result.request.text}
        query={result.query}
        onChange={search.submitQueries}
      />
      {renderOutcome()}
    </>
  );
}
