import { useCallback, useState, type ReactElement } from 'react';
import { NotificationBell } from '../../components/friends/NotificationBell';
import type { ArchiveFilter } from '../../model/archive/archiveFilter';
import { TabHeader } from '../../primitives/headers';
import { IconButton } from '../../primitives/IconButton';
import { Screen } from '../../primitives/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectShows } from '../../store/shows/selectors';
import type { TabScreenProps } from '../routeParams';
import { ArchiveFilterBar } from './ArchiveFilterBar';
import { ArchiveGrid } from './ArchiveGrid';
import { EmptyArchive } from './EmptyArchive';

const NO_FILTER: ArchiveFilter = {};

export function ArchiveScreen({
  route,
  navigation,
}: TabScreenProps<'Archive'>): ReactElement {
  const shows = useAppSelector(selectShows);
  const [filter, setFilter] = useState(NO_FILTER);
  const printedShowId = route.params?.printedShowId;

  // A filter must not hide the ticket that was just saved.
  if (printedShowId !== undefined && filter !== NO_FILTER) {
    setFilter(NO_FILTER);
  }

  const finishPrinting = useCallback(
    () => navigation.setParams({ printedShowId: undefined }),
    [navigation],
  );

  return (
    <Screen>
      <TabHeader title="Archive">
        {shows.length > 0 && (
          <IconButton
            icon="magnify"
            label="Search your archive"
            onPress={() => navigation.navigate('ArchiveSearch')}
          />
        )}
        <NotificationBell />
      </TabHeader>
      {shows.length === 0 ? (
        <EmptyArchive />
      ) : (
        <>
          <ArchiveFilterBar
            shows={shows}
            filter={filter}
            onChange={setFilter}
          />
          <ArchiveGrid
            shows={shows}
            filter={filter}
            printedShowId={printedShowId}
            onPrinted={finishPrinting}
            onClearFilter={() => setFilter(NO_FILTER)}
          />
        </>
      )}
    </Screen>
  );
}
