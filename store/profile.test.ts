import { buildShow, TEST_USER_ID } from '../test/support/buildShow';
import {
  createErrorResponse,
  createTestStore,
  TEST_USER,
} from '../test/support/createTestStore';
import { deleteAccount, updateProfile } from './profile';
import { selectUser } from './session';
import { selectShows } from './shows/selectors';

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
  const stored = await platform.storage.getMany(
    await platform.storage.getAllKeys(),
  );
  expect(JSON.stringify(stored)).not.toContain(TEST_USER_ID);
  expect(platform.keychain.token).toBeNull();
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
