import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { TicketGridSkeleton } from '../../components/archive/TicketGridSkeleton';
import { ErrorState } from '../../components/states/ErrorState';
import { FirstShowTicket } from '../../components/ticket/illustrations';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { ScrollContent } from '../../primitives/Screen';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectInitialSyncStatus } from '../../store/shows/selectors';
import { syncNow } from '../../store/sync/syncNow';

/** The Archive without shows: before the first pull has ended, or for a new account. */
export function EmptyArchive(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const initialSyncStatus = useAppSelector(selectInitialSyncStatus);

  const retry = useAsyncAction(() => dispatch(syncNow()));

  if (initialSyncStatus === 'loading' || retry.isRunning) {
    return <TicketGridSkeleton />;
  }
  if (initialSyncStatus === 'failed') {
    return (
      <ScrollContent>
        <ErrorState title="Couldn’t load your tickets" onRetry={retry.run} />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <EmptyState
        illustration={<FirstShowTicket width={Math.min(172, height * 0.2)} />}
        title="Log your first show"
        message="Type who you saw and where, or scan an old ticket."
      >
        <Button
          variant="filled"
          icon="plus"
          label="Log a show"
          onPress={() => navigation.navigate('Tabs', { screen: 'Log' })}
        />
        <Button
          variant="link"
          label="Import from setlist.fm or a spreadsheet"
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    </ScrollContent>
  );
}
