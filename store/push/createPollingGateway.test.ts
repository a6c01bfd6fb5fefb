import { AppState } from 'react-native';
import { buildNotification } from '../../test/support/buildNotification';
import {
  createErrorResponse,
  createTestStore,
  TEST_USER,
} from '../../test/support/createTestStore';
import { syncSucceeded } from '../actions';
import { confirmCode, signOut } from '../session';
import { createPollingGateway, POLL_INTERVAL_MS } from './createPollingGateway';
import { pollOnce } from './pollOnce';
import { startPush } from './startPush';

/** The push-token routes for one token. */
class FakePushServer {
  isRegistered = false;
  failingMethod = null;
  undelivered = [];

  handleRequest = ({ method, url, body }) => {
    if (method === this.failingMethod || !url.startsWith('/push-tokens/')) {
      return null;
    }
    if (method === 'PUT' || method === 'DELETE') {
      this.isRegistered = method === 'PUT';
      return {};
    }
    if (!this.isRegistered) {
      return createErrorResponse(404, 'not_found');
    }
    if (method === 'POST') {
      this.undelivered = this.undelivered.filter(
        ({ id }) => !body.ids.includes(id),
      );
    }
    return { body: { items: this.undelivered } };
  };

  addNotification(id = 'first') {
    this.undelivered = [buildNotification({ id }), ...this.undelivered];
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const advanceToNextPoll = () => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

async function launch(server = new FakePushServer()) {
  const device = await createTestStore({ handleRequest: server.handleRequest });
  const { localNotifications, backgroundFetch } = device.platform;
  const display = jest.spyOn(localNotifications, 'displayNotification');
  const registerTask = jest.spyOn(backgroundFetch, 'registerTask');
  const stop = startPush(device.store, createPollingGateway);
  await flushPromises();
  const runBackgroundTask = registerTask.mock.lastCall[0];
  return { ...device, server, display, stop, runBackgroundTask };
}

it.each([
  ['after 15 seconds', advanceToNextPoll],
  [
    'after a sync',
    ({ store }) => store.dispatch(syncSucceeded({ sentCount: 0 })),
  ],
  [
    'on foregrounding',
    () => AppState.addEventListener.mock.lastCall[1]('active'),
  ],
  ['on a background fetch', ({ runBackgroundTask }) => runBackgroundTask()],
])('displays a new message %s', async (_, trigger) => {
  const device = await launch();
  device.server.addNotification();

  await trigger(device);
  await flushPromises();

  expect(device.display).toHaveBeenCalledTimes(1);
});

it('makes no timed request in the background', async () => {
  const { requests } = await launch();
  const expectedRequestCount = requests.length;
  AppState.currentState = 'background';

  await advanceToNextPoll();

  expect(requests).toHaveLength(expectedRequestCount);
});

it('displays the oldest message first', async () => {
  const { server, display } = await launch();
  server.addNotification('older');
  server.addNotification('newer');

  await advanceToNextPoll();

  expect(display.mock.calls.map(([{ id }]) => id)).toEqual([
    'shared_show:older',
    'shared_show:newer',
  ]);
});

it('displays a message once when polls overlap', async () => {
  const { server, display, runBackgroundTask } = await launch();
  server.addNotification();

  const firstPoll = runBackgroundTask();
  await Promise.resolve();
  await Promise.all([firstPoll, runBackgroundTask()]);

  expect(display).toHaveBeenCalledTimes(1);
});

it('displays a message once when its acknowledgement fails before a restart', async () => {
  const { server, display, stop, restart } = await launch();
  server.addNotification();
  server.failingMethod = 'POST';
  await advanceToNextPoll();
  stop();

  server.failingMethod = null;
  startPush(await restart(), createPollingGateway);
  await flushPromises();

  expect(display).toHaveBeenCalledTimes(1);
  expect(server.undelivered).toEqual([]);
});

it('leaves a message undelivered when it could not be displayed', async () => {
  const { server, display } = await launch();
  server.addNotification();
  display.mockRejectedValueOnce(new Error('display failed'));

  await advanceToNextPoll();

  expect(server.undelivered).toHaveLength(1);
});

it('registers at the next poll when the registration failed', async () => {
  const server = new FakePushServer();
  server.failingMethod = 'PUT';
  await launch(server);

  server.failingMethod = null;
  await advanceToNextPoll();

  expect(server.isRegistered).toBe(true);
});

it('leaves the token unregistered after sign-out', async () => {
  const { store, server, runBackgroundTask } = await launch();

  await store.dispatch(signOut());
  await runBackgroundTask();
  await advanceToNextPoll();

  expect(server.isRegistered).toBe(false);
});

it("does not display a late response's message to the next account", async () => {
  let resolvePoll;
  const pollResponse = new Promise(resolve => (resolvePoll = resolve));
  const nextUser = { ...TEST_USER, id: 'next-user-id' };
  const { store, platform } = await createTestStore({
    handleRequest: ({ url }) =>
      url.endsWith('/notifications')
        ? pollResponse
        : { body: { token: 'next-token', user: nextUser } },
  });
  const display = jest.spyOn(
    platform.localNotifications,
    'displayNotification',
  );
  const poll = store.dispatch(pollOnce());
  await flushPromises();
  await store.dispatch(signOut());
  await store.dispatch(confirmCode({ email: nextUser.email, code: '123456' }));

  resolvePoll({ body: { items: [buildNotification()] } });

  await expect(poll).rejects.toMatchObject({ code: 'session_ended' });
  expect(display).not.toHaveBeenCalled();
});

it('displays a message from the headless task after the app has closed', async () => {
  const { server, display, stop, restart } = await launch();
  stop();
  server.addNotification();

  await (await restart()).dispatch(pollOnce());

  expect(display).toHaveBeenCalledTimes(1);
});
