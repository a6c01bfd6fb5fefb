import notifee from '@notifee/react-native';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { registerHeadlessTask } from './platform/native/backgroundFetch';
import { config } from './platform/native/config';
import { createNativePlatform } from './platform/native/createNativePlatform';
import { handleNotificationEvent } from './platform/native/localNotifications';
import { createAppStore } from './store/createAppStore';
import { pollOnce } from './store/push/pollOnce';

const platform = createNativePlatform();

function Root() {
  return <App platform={platform} config={config} />;
}

// Registered outside React, because Android delivers these events without a mounted view.
notifee.onBackgroundEvent(handleNotificationEvent);
registerHeadlessTask(async () => {
  const store = await createAppStore({ platform, config });
  await store.dispatch(pollOnce());
});

AppRegistry.registerComponent(appName, () => Root);
