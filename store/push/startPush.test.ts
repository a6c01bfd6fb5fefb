import { generatedApi } from '../../api/generated';
import { FakePushGateway } from '../../dev/standIns/FakePushGateway';
import { buildNotification } from '../../test/support/buildNotification';
import {
  createTestStore,
  TEST_TOKEN,
  TEST_USER,
} from '../../test/support/createTestStore';
import { confirmCode, expireSession, signOut } from '../session';
import { updateSettings } from '../settings';
import { startPush } from './startPush';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function launch({ user = TEST_USER, permission = 'granted' } = {}) {
  const device = await createTestStore({
    user,
    handleRequest: () => ({ body: { token: TEST_TOKEN, user: TEST_USER } }),
  });
  const notifications = Object.assign(device.platform.localNotifications, {
    getPermission: async () => permission,
    requestPermission: jest.fn(),
    displayNotification: jest.fn(),
    cancelAll: jest.fn(),
  });
  const gateway = new FakePushGateway();
  startPush(device.store, () => gateway);
  await flushPromises();
  return { ...device, gateway, notifications };
}

it('registers no token while signed out', async () => {
  const { gateway } = await launch({ user: null });

  expect(gateway.registeredTokens).toEqual([]);
});

it('registers a token at sign-in', async () => {
  const { store, gateway } = await launch({ user: null });

  await store.dispatch(confirmCode({ email: TEST_USER.email, code: '123456' }));
  await flushPromises();

  expect(gateway.registeredTokens).toHaveLength(1);
});

it('registers the same token after a restart', async () => {
  const { gateway, restart } = await launch();
  const firstToken = gateway.currentToken;

  startPush(await restart(), () => gateway);
  await flushPromises();

  expect(gateway.registeredTokens).toEqual([firstToken, firstToken]);
});

it('removes the token at sign-out', async () => {
  const { store, gateway } = await launch();

  await store.dispatch(signOut());

  expect(gateway.currentToken).toBeNull();
});

it('removes the displayed notifications when the session ends', async () => {
  const { store, notifications } = await launch();

  await store.dispatch(expireSession(TEST_TOKEN));

  expect(notifications.cancelAll).toHaveBeenCalled();
});

it('displays a message with the link to its screen', async () => {
  const { gateway, notifications } = await launch();

  await gateway.emitMessage(buildNotification());

  expect(notifications.displayNotification).toHaveBeenCalledWith({
    id: 'shared_show:notification-id',
    title: 'You were both there',
    body: '@railrider also saw Wilco at Metro.',
    url: 'houselights://shows/show-id?notificationId=notification-id',
  });
});

it('displays nothing after the session has ended', async () => {
  const { store, gateway, notifications } = await launch();
  await store.dispatch(expireSession(TEST_TOKEN));

  await gateway.emitMessage(buildNotification());

  expect(notifications.displayNotification).not.toHaveBeenCalled();
});

it('displays nothing when areNotificationsEnabled is false', async () => {
  const { store, gateway, notifications } = await launch();
  await store.dispatch(updateSettings({ areNotificationsEnabled: false }));

  await gateway.emitMessage(buildNotification());

  expect(notifications.displayNotification).not.toHaveBeenCalled();
});

it('does not request the permission at launch', async () => {
  const { notifications } = await launch({ permission: 'undetermined' });

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

it.each([
  [1, 'undetermined'],
  [0, 'denied'],
])(
  'makes %d permission requests after a follow when it is %s',
  async (expectedCount, permission) => {
    const { store, notifications } = await launch({ permission });

    await store.dispatch(
      generatedApi.endpoints.followUser.initiate({ userId: 'friend-id' }),
    );
    await flushPromises();

    expect(notifications.requestPermission).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);
