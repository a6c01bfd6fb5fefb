import { EMPTY_DIARY, writeDiaryUpdate } from '../services/diaryStorage';
import storageVersion1 from '../test/fixtures/storageVersion1.json';
import { buildShow } from '../test/support/buildShow';
import { createFakePlatform } from '../test/support/createFakePlatform';
import {
  createTestStore,
  TEST_CONFIG,
  TEST_USER,
} from '../test/support/createTestStore';
import { createAppStore } from './createAppStore';
import { selectSession, selectUser } from './session';
import { selectThemePreference, setThemePreference } from './settings';
import {
  selectFavoriteIds,
  selectInitialSyncStatus,
  selectShows,
  selectShowSyncStatus,
  selectUnsyncedCount,
} from './shows/selectors';
import { syncNow } from './sync/syncNow';
import { loadOfflineCopy } from './useOfflineCopy';

it('starts signed out after a reinstall, although the keychain has a token', async () => {
  const platform = createFakePlatform();
  platform.keychain.token = 'from-the-previous-install';

  const store = await createAppStore({ platform, config: TEST_CONFIG });

  expect(selectSession(store.getState())).toEqual({
    status: 'signedOut',
    hasExpired: false,
  });
});

it('asks for a new sign-in when the keychain cannot be read', async () => {
  const { platform, restart } = await createTestStore();
  jest
    .spyOn(platform.keychain, 'readToken')
    .mockRejectedValue(new Error('key invalidated'));

  expect(selectSession((await restart()).getState())).toEqual({
    status: 'signedOut',
    hasExpired: true,
  });
});

it('reports the first pull as failed while it is retried', async () => {
  const { platform, restart } = await createTestStore();
  await writeDiaryUpdate(platform.storage, TEST_USER.id, {
    position: EMPTY_DIARY.position,
  });
  const store = await restart();
  await store.dispatch(syncNow());
  const statuses = new Set();
  store.subscribe(() =>
    statuses.add(selectInitialSyncStatus(store.getState())),
  );

  await store.dispatch(syncNow());

  expect([...statuses]).toEqual(['failed']);
});

it('preloads the theme', async () => {
  const { store, restart } = await createTestStore();

  await store.dispatch(setThemePreference('light'));

  expect(selectThemePreference((await restart()).getState())).toBe('light');
});

it.each(['getMany', 'getAllKeys'])(
  'rejects and writes nothing when %s fails',
  async methodName => {
    const { platform, restart } = await createTestStore({
      shows: [buildShow()],
    });
    const storedValues = new Map(platform.storage.values);
    jest
      .spyOn(platform.storage, methodName)
      .mockRejectedValue(new Error('I/O error'));

    await expect(restart()).rejects.toThrow('I/O error');

    expect(platform.storage.values).toEqual(storedValues);
  },
);

it('rejects a newer storage format', async () => {
  const { platform, restart } = await createTestStore();
  platform.storage.values.set('device/formatVersion', '2');

  await expect(restart()).rejects.toThrow(
    'storage format version must be 1, received 2',
  );
});

describe.each(['{"base":{"review":"Lou', '{"base":7}', '[]'])(
  'with the corrupt record %s',
  corruptText => {
    async function launchWithCorruptRecord() {
      const shows = [buildShow(), buildShow()];
      const { platform, restart } = await createTestStore({ shows });
      const key = [...platform.storage.values.keys()].find(name =>
        name.endsWith(shows[0].id),
      );
      platform.storage.values.set(key, corruptText);
      return {
        platform,
        intactShow: shows[1],
        state: (await restart()).getState(),
      };
    }

    it('loads the other shows', async () => {
      const { state, intactShow } = await launchWithCorruptRecord();

      expect(selectShows(state)).toEqual([intactShow]);
    });

    it('keeps the corrupt text', async () => {
      const { platform } = await launchWithCorruptRecord();

      expect([...platform.storage.values.values()]).toContain(corruptText);
    });

    it('pulls everything again', async () => {
      const { state } = await launchWithCorruptRecord();

      expect(selectInitialSyncStatus(state)).toBe('loading');
    });
  },
);

it('opens version 1 of the storage', async () => {
  const { platform, restart } = await createTestStore({ user: null });
  await platform.storage.setMany(storageVersion1);
  await platform.keychain.writeToken('token');

  const store = await restart();

  const state = store.getState();
  const shows = selectShows(state);
  expect(
    shows.map(show => [
      show.artistName,
      show.stars,
      selectShowSyncStatus(state, show.id),
    ]),
  ).toEqual([
    ['Sigur Rós', null, 'uploading'],
    ['Big Thief', null, 'attention'],
    ['Wilco', 4, 'pending'],
    ['Phoebe Bridgers', 3, 'synced'],
  ]);
  expect(selectFavoriteIds(state)).toEqual([shows[3].id, null, null, null]);
  expect(selectUnsyncedCount(state)).toBe(5);
  expect(selectUser(state).handle).toBe('test_user');
  expect(selectThemePreference(state)).toBe('light');
  expect(await store.dispatch(loadOfflineCopy('feed'))).toEqual({ items: [] });
});
