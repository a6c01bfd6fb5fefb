import { useState, type ReactElement } from 'react';
import { useListFestivalsQuery } from '../../api/generated';
import { FESTIVAL_CARD_HEIGHT } from '../../components/festivals/FestivalCard';
import { SavedCopyBanner } from '../../components/states/SavedCopyBanner';
import { ErrorState } from '../../components/states/ErrorState';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { TabHeader } from '../../primitives/headers';
import { IconButton } from '../../primitives/IconButton';
import { Column, Inset } from '../../primitives/layout';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { SearchField } from '../../primitives/SearchField';
import { Skeleton, SkeletonBlock } from '../../primitives/Skeleton';
import {
  useEditionSearch,
  type ListedEdition,
} from '../../store/festivals/useEditionSearch';
import { REFRESH_OPTIONS, useSavedQuery } from '../../store/useSavedQuery';
import { radius } from '../../theme/tokens';
import type { TabScreenProps } from '../routeParams';
import { EditionList } from './EditionList';

const MAX_QUERY_LENGTH = 300;
const NO_EDITIONS: ListedEdition[] = [];

export function FestivalsScreen({
  navigation,
}: TabScreenProps<'Festivals'>): ReactElement {
  const [text, setText] = useState('');
  const query = text.trim();
  const list = useSavedQuery(
    'festivals',
    useListFestivalsQuery({}, REFRESH_OPTIONS),
  );
  const editions = list.data?.editions ?? NO_EDITIONS;
  const { results, isSearching } = useEditionSearch(editions, query);
  const addFestival = (): void =>
    navigation.navigate('AddFestival', {
      name: results.length === 0 ? query : '',
    });

  function renderState(): ReactElement {
    if (list.isLoading || isSearching) {
      return <EditionsSkeleton />;
    }
    if (!list.data) {
      return (
        <ErrorState
          title="Couldn’t load festivals"
          error={list.error}
          onRetry={list.refetch}
        />
      );
    }
    return (
      <EmptyState
        icon={query ? 'magnify' : 'tent'}
        title={query ? 'No festival matches that' : 'Add your first festival'}
        message={
          query
            ? 'Try another name or artist, or add the festival yourself.'
            : 'Paste a line-up, then circle the sets you see. Each one becomes a ticket.'
        }
      >
        <Button
          variant="filled"
          icon="plus"
          label="Add a festival"
          onPress={addFestival}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <TabHeader title="Festivals">
        <IconButton
          icon="plus"
          label="New festival"
          size={28}
          onPress={addFestival}
        />
      </TabHeader>
      {editions.length > 0 && (
        <Column $gap="md">
          <SavedCopyBanner query={list} message="Showing saved festivals." />
          <Inset>
            <SearchField
              label="Search festivals or artists"
              maxLength={MAX_QUERY_LENGTH}
              value={text}
              onChangeText={setText}
            />
          </Inset>
        </Column>
      )}
      {results.length > 0 ? (
        <EditionList editions={results} onRefresh={list.refetch} />
      ) : (
        <ScrollContent>{renderState()}</ScrollContent>
      )}
    </Screen>
  );
}

function EditionsSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading festivals">
      <Column $gap="md">
        <SkeletonBlock $height={14} $width={96} />
        {[0, 1, 2, 3].map(index => (
          <SkeletonBlock
            key={index}
            $height={FESTIVAL_CARD_HEIGHT}
            $radius={radius.panel}
          />
        ))}
      </Column>
    </Skeleton>
  );
}
