import { useMemo, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { SetlistCandidate } from '../../../api/generated';
import { DuplicateShowSheet } from '../../../components/archive/DuplicateShowSheet';
import { SetlistFmLink } from '../../../components/setlist/SetlistFmLink';
import { formatCount } from '../../../formatters/counts';
import {
  createDuplicateIndex,
  findIndexedDuplicate,
} from '../../../model/duplicates';
import { Banner } from '../../../primitives/Banner';
import { Button } from '../../../primitives/Button';
import { ErrorMessage } from '../../../primitives/ErrorMessage';
import { SectionHeader } from '../../../primitives/headers';
import { Column, Row } from '../../../primitives/layout';
import { Text } from '../../../primitives/Text';
import { useAppSelector } from '../../../store/hooks';
import { selectShows } from '../../../store/shows/selectors';
import { CandidateRow } from './CandidateRow';
import type { SearchResult } from './useShowSearch';

interface CandidateListProps {
  result: SearchResult;
  /** The show being matched, which is not a duplicate of its own match. */
  excludedShowId?: string;
  onSelect: (candidate: SetlistCandidate) => void;
  onLoadNextPage: () => void;
}

function formatHeading({
  candidates,
  isApproximate,
  nextPageStatus,
}: SearchResult): string {
  if (isApproximate) {
    return 'Closest shows';
  }
  return nextPageStatus === 'none'
    ? formatCount(candidates.length, 'match', 'matches')
    : `${candidates.length}+ matches`;
}

export function CandidateList({
  result,
  excludedShowId,
  onSelect,
  onLoadNextPage,
}: CandidateListProps): ReactElement {
  const { candidates, isApproximate, nextPageStatus } = result;
  const shows = useAppSelector(selectShows);
  const duplicateIndex = useMemo(() => createDuplicateIndex(shows), [shows]);
  const [duplicateId, setDuplicateId] = useState<string | null>(null);

  function renderCandidate(candidate: SetlistCandidate): ReactElement {
    const duplicate = findIndexedDuplicate(
      duplicateIndex,
      candidate,
      excludedShowId,
    );
    return (
      <CandidateRow
        key={candidate.setlistId}
        candidate={candidate}
        isLogged={duplicate !== undefined}
        onPress={() =>
          duplicate ? setDuplicateId(duplicate.id) : onSelect(candidate)
        }
      />
    );
  }

  return (
    <Column $gap="md">
      {isApproximate && (
        <Banner
          tone="accent"
          icon="information-outline"
          message="Nothing fits exactly. The venue may have had another name, or the date may be off."
        />
      )}
      <Column>
        <SectionHeader title={formatHeading(result)} />
        {candidates.map(renderCandidate)}
      </Column>
      {nextPageStatus === 'failed' && (
        <ErrorMessage message="Couldn’t load older shows. Try again." />
      )}
      {nextPageStatus !== 'none' && (
        <Button
          variant="neutral"
          label="Show older shows"
          isLoading={nextPageStatus === 'loading'}
          onPress={onLoadNextPage}
        />
      )}
      <Attribution $gap="xs">
        <Text variant="detail" color="textSecondary">
          Source:
        </Text>
        <SetlistFmLink url={candidates[0]?.setlistUrl} />
      </Attribution>
      <DuplicateShowSheet
        existingShowId={duplicateId}
        onClose={() => setDuplicateId(null)}
      />
    </Column>
  );
}

const Attribution = styled(Row)`
  justify-content: center;
`;
