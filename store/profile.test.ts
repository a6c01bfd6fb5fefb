import { buildShow, TEST_USER_ID } from '../test/support/buildShow';
import type { FakePlatform } from '../test/support/createFakePlatform';
import {
  createErrorResponse,
  createTestStore,
  TEST_USER,
} from '../test/support/createTestStore';
import { deleteAccount, updateProfile } from './profile';
import { selectUser } from './session';
import { selectShows } from './shows/selectors';
import { syncNow } from './sync/syncNow';

async function readStorage({ storage }: FakePlatform) {
  return JSON.stringify(await storage.getMany(await storage.getAllKeys()));
}

it('keeps a changed handle after a restart', async () => {
  const { store, restart } = await createTestStore({
    handleRequest: ({ body }) => ({ body: { ...TEST_USER, ...body } }),
  });
  await store.dispatch(updateProfile({ handle: 'front_row' }));
  expect(selectUser((await restart()).getState())?.handle).toBe('front_row');
});

it("removes a deleted account's token and data from the phone", async () => {
  const { store, platform } = await createTestStore({
    shows: [buildShow()],
    handleRequest: () => ({ status: 204 }),
  });
  await store.dispatch(deleteAccount());
  expect(await readStorage(platform)).not.toContain(TEST_USER_ID);
  expect(platform.keychain.token).toBeNull();
});

it('resolves a repeated deletion whose first response was lost', async () => {
  const { store } = await createTestStore({
    handleRequest: () => createErrorResponse(401, 'account_deleted'),
  });
  await expect(store.dispatch(deleteAccount())).resolves.toBeUndefined();
});

it('removes the data when any request finds the account deleted', async () => {
  const { store, platform } = await createTestStore({
    shows: [buildShow()],
    handleRequest: () => createErrorResponse(401, 'account_deleted'),
  });
  await store.dispatch(syncNow());
  expect(await readStorage(platform)).not.toContain(TEST_USER_ID);
});

it('keeps the diary when the server fails to delete the account', async () => {
  const { store, restart } = await createTestStore({
    shows: [buildShow()],
    handleRequest: () => createErrorResponse(500, 'internal_error'),
  });
  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({
    kind: 'unavailable',
  });
  expect(selectShows((await restart()).getState())).toHaveLength(1);
});
