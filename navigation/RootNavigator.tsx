import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { usePlatform } from '../platform/PlatformContext';
import { ConfirmScreen } from '../screens/auth/ConfirmScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import type { RootStackParams } from '../screens/routeParams';
import { useAppSelector } from '../store/hooks';
import { selectSession } from '../store/session';
import { renderArchiveScreens } from './groups/archiveScreens';
import { renderFestivalScreens } from './groups/festivalScreens';
import { renderFriendScreens } from './groups/friendScreens';
import { renderImportScreens } from './groups/importScreens';
import { renderLogScreens } from './groups/logScreens';
import { renderNotificationScreens } from './groups/notificationScreens';
import { renderProfileScreens } from './groups/profileScreens';
import { renderShareScreens } from './groups/shareScreens';
import { LinkHandler } from './LinkHandler';
import { createNavigationTheme } from './navigationTheme';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** The session's status decides which screens exist, so no link or Back press can leave them. */
export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const { splashScreen } = usePlatform();
  const { status } = useAppSelector(selectSession);
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const [isReady, setIsReady] = useState(false);

  function handleReady(): void {
    setIsReady(true);
    splashScreen.hide();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={createNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // On iOS a screen overrides <StatusBar>, by default with the phone's appearance.
          statusBarStyle: theme.isDark ? 'light' : 'dark',
        }}
      >
        {status === 'signedOut' && (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        {status === 'awaitingCode' && (
          <Stack.Screen name="Confirm" component={ConfirmScreen} />
        )}
        {status === 'signedIn' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {renderArchiveScreens()}
            {renderLogScreens()}
            {renderFriendScreens()}
            {renderNotificationScreens()}
            {renderFestivalScreens()}
            {renderProfileScreens()}
            {renderShareScreens()}
            {renderImportScreens()}
          </>
        )}
      </Stack.Navigator>
      {isReady && <LinkHandler navigationRef={navigationRef} />}
    </NavigationContainer>
  );
}
