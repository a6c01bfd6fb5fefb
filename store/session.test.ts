import { generatedApi } from '../api/generated';
import { buildNewShow, buildServerShow } from '../test/support/buildShow';
import {
  createErrorResponse,
  createTestStore,
  TEST_TOKEN,
  TEST_USER,
} from '../test/support/createTestStore';
import {
  addSignOutTask,
  confirmCode,
  requestCode,
  selectSession,
  selectUser,
  setUser,
  signOut,
} from './session';
import { selectShows, selectUnsyncedCount } from './shows/selectors';
import { createShow } from './shows/thunks';
import { syncNow } from './sync/syncNow';
import { saveOfflineCopy } from './useOfflineCopy';

const OTHER_USER = { ...TEST_USER, id: 'other-id', email: 'other@example.com' };
const fetchAccount = () => generatedApi.endpoints.getAccount.initiate();

function signInAs(store, user) {
  return store.dispatch(confirmCode({ email: user.email, code: '123456' }));
}

/** Confirms any code, and passes the other requests to handleRequest. */
function acceptCodes(handleRequest) {
  return request => {
    if (request.url !== '/auth/confirm') {
      return handleRequest(request);
    }
    const user =
      request.body.email === OTHER_USER.email ? OTHER_USER : TEST_USER;
    return { body: { token: `token-of-${user.id}`, user } };
  };
}

/** The first request stays in flight until respond is called. */
async function createStoreWithPendingResponse() {
  const { promise, resolve: respond } = Promise.withResolvers();
  return {
    ...(await createTestStore({ handleRequest: acceptCodes(() => promise) })),
    respond,
  };
}

const refuseToken = acceptCodes(() => createErrorResponse(401, 'unauthorized'));

beforeEach(() => {
  jest.useFakeTimers();
});

it('still awaits the code after a restart', async () => {
  const { store, restart } = await createTestStore({
    user: null,
    handleRequest: () => ({ status: 202 }),
  });

  await store.dispatch(requestCode(' test@example.com '));

  expect(selectSession((await restart()).getState())).toMatchObject({
    status: 'awaitingCode',
    email: 'test@example.com',
  });
});

it("throws the server's refusal of a code", async () => {
  const { store } = await createTestStore({
    user: null,
    handleRequest: () => createErrorResponse(400, 'invalid_code'),
  });

  await expect(signInAs(store, TEST_USER)).rejects.toMatchObject({
    kind: 'refused',
    code: 'invalid_code',
  });
});

it('keeps the token out of key-value storage', async () => {
  const { store, platform } = await createTestStore({
    user: null,
    handleRequest: refuseToken,
  });

  await signInAs(store, OTHER_USER);

  expect(platform.keychain.token).toBe('token-of-other-id');
  expect([...platform.storage.values.values()].join()).not.toContain(
    'token-of',
  );
});

it('keeps a changed profile across a restart', async () => {
  const { store, restart } = await createTestStore();

  await store.dispatch(setUser({ ...TEST_USER, handle: 'front_row' }));

  expect(selectUser((await restart()).getState()).handle).toBe('front_row');
});

it('keeps unsynced work after a 401, for that account only', async () => {
  const { store } = await createTestStore({ handleRequest: refuseToken });
  await store.dispatch(createShow(buildNewShow()));

  await store.dispatch(syncNow());
  expect(selectSession(store.getState())).toEqual({
    status: 'signedOut',
    hasExpired: true,
  });

  await signInAs(store, OTHER_USER);
  expect(selectShows(store.getState())).toEqual([]);

  await signInAs(store, TEST_USER);
  expect(selectUnsyncedCount(store.getState())).toBe(1);
});

it('gives a pull in flight to no other account', async () => {
  const { store, platform, respond } = await createStoreWithPendingResponse();
  const sync = store.dispatch(syncNow());
  await signInAs(store, OTHER_USER);

  respond({
    body: {
      shows: [buildServerShow()],
      deletedIds: [],
      cursor: '9',
      hasMore: false,
      favorites: null,
    },
  });
  await sync;

  expect(selectShows(store.getState())).toEqual([]);
  expect([...platform.storage.values.keys()].join()).not.toContain(
    OTHER_USER.id,
  );
});

it('gives a query in flight to no other account', async () => {
  const { store, respond } = await createStoreWithPendingResponse();
  const query = store.dispatch(fetchAccount());
  await signInAs(store, OTHER_USER);

  respond({ body: TEST_USER });
  await query;

  expect(
    generatedApi.endpoints.getAccount.select()(store.getState()).data,
  ).toBeUndefined();
});

it('ignores a 401 for the previous token', async () => {
  const { store, respond } = await createStoreWithPendingResponse();
  const sync = store.dispatch(syncNow());
  await signInAs(store, OTHER_USER);

  respond(createErrorResponse(401, 'unauthorized'));
  await sync;

  expect(selectUser(store.getState())).toEqual(OTHER_USER);
});

it("removes the account's local data at an offline sign-out", async () => {
  const { store, platform } = await createTestStore();
  await store.dispatch(createShow({ ...buildNewShow(), photoUri: 'a.jpg' }));
  await store.dispatch(saveOfflineCopy('feed', [1]));

  await store.dispatch(signOut());

  expect([...platform.storage.values].join()).not.toContain(TEST_USER.id);
  expect(platform.files.storedFiles.size).toBe(0);
  expect(platform.keychain.token).toBeNull();
});

it('runs sign-out tasks with the token before revoking it', async () => {
  const { store, requests } = await createTestStore({
    handleRequest: () => ({}),
  });
  store.dispatch(addSignOutTask(() => store.dispatch(fetchAccount())));

  await store.dispatch(signOut());

  const headers = { Authorization: `Bearer ${TEST_TOKEN}` };
  expect(requests).toMatchObject([
    { url: '/account', headers },
    { url: '/auth/logout', headers },
  ]);
});

it('signs out although a sign-out task never ends', async () => {
  const { store } = await createTestStore();
  store.dispatch(addSignOutTask(() => new Promise(() => {})));

  await Promise.all([
    store.dispatch(signOut()),
    jest.advanceTimersByTimeAsync(3_000),
  ]);

  expect(selectSession(store.getState())).toEqual({
    status: 'signedOut',
    hasExpired: false,
  });
});
