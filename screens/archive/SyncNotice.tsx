import type { ReactElement } from 'react';
import type { DiaryShow } from '../../model/show';
import { Banner } from '../../primitives/Banner';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/network';
import {
  selectShowSyncStatus,
  selectSyncProblem,
} from '../../store/shows/selectors';
import { SyncProblemPanel } from './SyncProblemPanel';

/** Says why a ticket has a badge. */
export function SyncNotice({ show }: { show: DiaryShow }): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  const status = useAppSelector(state => selectShowSyncStatus(state, show.id));
  const problem = useAppSelector(state => selectSyncProblem(state, show.id));

  if (problem) {
    return <SyncProblemPanel show={show} problem={problem} />;
  }
  if (status !== 'synced' && !isOnline) {
    return (
      <Banner
        icon="cloud-off-outline"
        message="Saved on this phone. It will sync when you’re back online."
      />
    );
  }
  return status === 'uploading' ? (
    <Banner icon="sync" message="Syncing your photo." />
  ) : null;
}
