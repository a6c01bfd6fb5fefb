import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import type { RootStackParams } from '../screens/routeParams';
import { useAppSelector } from '../store/hooks';
import { selectSession } from '../store/session';
import { getLinkAction } from './linking';

interface LinkHandlerProps {
  navigationRef: NavigationContainerRefWithCurrent<RootStackParams>;
}

/** Opens the link that launched the app, later links and pressed notifications. */
export function LinkHandler({ navigationRef }: LinkHandlerProps): null {
  const { links, localNotifications } = usePlatform();
  const { status } = useAppSelector(selectSession);

  const openLink = useEffectEvent((url: string | null) => {
    const action = url && getLinkAction(url, status);
    if (action) {
      navigationRef.dispatch(action);
    }
  });

  useEffect(() => {
    links.getInitialUrl().then(url => openLink(url));
    return links.subscribe(url => openLink(url));
  }, [links]);

  useEffect(
    () => localNotifications.subscribeToPresses(url => openLink(url)),
    [localNotifications],
  );

  return null;
}
