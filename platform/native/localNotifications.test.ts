import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  handleNotificationEvent,
  localNotifications,
} from './localNotifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    onForegroundEvent: () => () => {},
    requestPermission: jest.fn(),
  },
}));
jest.mock('./installFlags', () => {
  const flags = new Set();
  return {
    hasInstallFlag: async flag => flags.has(flag),
    setInstallFlag: async flag => flags.add(flag),
  };
});

const LINK = 'houselights://notifications';

async function displayNotification(id) {
  await localNotifications.displayNotification({
    id,
    title: 'Title',
    body: 'Body',
    url: LINK,
  });
  return notifee.displayNotification.mock.lastCall[0];
}

describe('subscribeToPresses', () => {
  const listener = jest.fn();
  let unsubscribe;

  async function subscribe() {
    unsubscribe = localNotifications.subscribeToPresses(listener);
    await new Promise(setImmediate);
  }

  afterEach(() => {
    unsubscribe();
    listener.mockClear();
  });

  test('reports the url of a pressed notification', async () => {
    const notification = await displayNotification('pressed');
    await subscribe();

    await handleNotificationEvent({
      type: EventType.PRESS,
      detail: { notification },
    });

    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('ignores a dismissal', async () => {
    const notification = await displayNotification('dismissed');
    await subscribe();

    await handleNotificationEvent({
      type: EventType.DISMISSED,
      detail: { notification },
    });

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the launching press once', async () => {
    const notification = await displayNotification('launching');
    const event = { type: EventType.PRESS, detail: { notification } };
    notifee.getInitialNotification.mockResolvedValueOnce({ notification });

    await handleNotificationEvent(event);
    await subscribe();
    await handleNotificationEvent(event);

    expect(listener.mock.calls).toEqual([[LINK]]);
  });
});

test('Android permission is undetermined until it has been requested', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const settings = { authorizationStatus: AuthorizationStatus.DENIED };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);

  expect(await localNotifications.getPermission()).toBe('undetermined');
  await localNotifications.requestPermission();
  expect(await localNotifications.getPermission()).toBe('denied');
});
