import type { ReactElement } from 'react';
import { Banner } from '../../primitives/Banner';
import { Inset } from '../../primitives/layout';
import type { SavedQuery } from '../../store/useSavedQuery';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/network';
import { OfflineBanner } from './OfflineBanner';

interface SavedCopyBannerProps {
  query: Pick<SavedQuery<unknown>, 'error' | 'refetch'>;
  /** Such as "Showing the saved schedule." */
  message: string;
}

/** In a crowd a phone often reports a connection over which nothing arrives, so a failed request counts too. */
export function SavedCopyBanner({
  query,
  message,
}: SavedCopyBannerProps): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline && !query.error) {
    return null;
  }
  return (
    <Inset>
      {isOnline ? (
        <Banner
          icon="cloud-alert-outline"
          message={`Can’t connect. ${message}`}
          action={{ label: 'Retry', onPress: () => query.refetch() }}
        />
      ) : (
        <OfflineBanner message={message} />
      )}
    </Inset>
  );
}
