import type { ReactElement } from 'react';
import { Banner } from '../../primitives/Banner';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/network';

interface OfflineBannerProps {
  /** The sentence after "Offline.", such as "Showing the saved schedule." */
  message: string;
}

export function OfflineBanner({
  message,
}: OfflineBannerProps): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : (
    <Banner icon="cloud-off-outline" message={`Offline. ${message}`} />
  );
}
