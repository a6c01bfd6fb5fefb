import type { ReactElement } from 'react';
import { isSplashVisible } from '../../standIns/splashScreen';
import { useObservable } from './createObservable';
import { NotificationBanners } from './NotificationBanners';
import { ShareDialog } from './ShareDialog';
import { StatusBar } from './StatusBar';

/** Everything that the operating system draws over the app. */
export function SystemLayer(): ReactElement {
  return (
    <>
      {useObservable(isSplashVisible) && (
        <div className="splash" data-testid="splash-screen">
          Houselights
        </div>
      )}
      <StatusBar />
      <div className="home-indicator" />
      <NotificationBanners />
      <ShareDialog />
    </>
  );
}
