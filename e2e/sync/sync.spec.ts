import {
  createShow as createServerShow,
  listShows,
} from '../../dev/client/shows';
import { selectSession } from '../../store/session';
import { mergeDuplicate, saveAsNewShow } from '../../store/shows/resolutions';
import {
  selectFavoriteIds,
  selectShowSyncStatus,
  selectSyncProblem,
  selectUnsyncedCount,
} from '../../store/shows/selectors';
import {
  createShow,
  deleteShow,
  setFavorites,
  updateShow,
} from '../../store/shows/thunks';
import { buildNewShow } from '../../test/support/buildShow';
import { expect, test } from '../support/test';
import { createPhones } from './createPhones';
import type { SimulatedPhone } from './SimulatedPhone';

const DAY_MS = 86_400_000;

function logShow(phone: SimulatedPhone, fields = {}) {
  return phone.store.dispatch(createShow({ ...buildNewShow(), ...fields }));
}

function editShow(phone: SimulatedPhone, id: string, changes: object) {
  return phone.store.dispatch(updateShow({ id, changes }));
}

async function syncInOrder(...phones: SimulatedPhone[]) {
  for (const phone of phones) {
    expect(await phone.sync()).toBe(true);
  }
}

async function syncLosingWrites(phone: SimulatedPhone) {
  phone.chooseFault = ({ method }) =>
    method === 'get' ? null : 'loseResponse';
  expect(await phone.sync()).toBe(false);
  phone.chooseFault = () => null;
}

test('a show saved offline survives a restart and then syncs', async ({
  stack,
}) => {
  const {
    account,
    phones: [phone],
  } = await createPhones(stack, 1);
  phone.chooseFault = () => 'dropRequest';
  const id = await logShow(phone, { review: 'Saved offline' });
  await phone.sync();

  await phone.launch();
  expect(phone.shows).toMatchObject([{ id, review: 'Saved offline' }]);

  phone.chooseFault = () => null;
  await syncInOrder(phone);
  expect(await listShows(account)).toMatchObject([
    { id, review: 'Saved offline' },
  ]);
});

test('a lost response creates no second show', async ({ stack }) => {
  const {
    account,
    phones: [phone],
  } = await createPhones(stack, 1);
  const id = await logShow(phone);

  await syncLosingWrites(phone);
  await syncInOrder(phone);

  expect(await listShows(account)).toMatchObject([{ id }]);
  expect(selectShowSyncStatus(phone.store.getState(), id)).toBe('synced');
});

test("two phones' edits to different fields both survive", async ({
  stack,
}) => {
  const {
    phones: [first, second],
  } = await createPhones(stack, 2);
  const id = await logShow(first);
  await syncInOrder(first, second);

  await editShow(first, id, { review: 'Loud' });
  await editShow(second, id, { stars: 4 });
  await syncInOrder(second, first, second);

  expect(first.shows).toMatchObject([{ review: 'Loud', stars: 4 }]);
  expect(second.shows).toEqual(first.shows);
});

test("a replayed response does not hide another phone's later edit", async ({
  stack,
}) => {
  const {
    phones: [first, second],
  } = await createPhones(stack, 2);
  const id = await logShow(first);
  await syncInOrder(first);
  await editShow(first, id, { review: 'Earlier' });
  await syncLosingWrites(first);

  await syncInOrder(second);
  await editShow(second, id, { review: 'Later' });
  await syncInOrder(second, first);

  expect(first.shows).toMatchObject([{ review: 'Later' }]);
});

test('an edit survives a clock that is corrected before it is sent', async ({
  stack,
}) => {
  const {
    account,
    phones: [phone],
  } = await createPhones(stack, 1);
  const id = await logShow(phone);
  await syncInOrder(phone);
  phone.clockOffsetMs = -365 * DAY_MS;
  await editShow(phone, id, { review: 'Draft' });
  await syncLosingWrites(phone);
  await editShow(phone, id, { review: 'Final', stars: 3 });

  phone.clockOffsetMs = 0;
  await syncInOrder(phone);

  expect(await listShows(account)).toMatchObject([
    { review: 'Final', stars: 3 },
  ]);
});

test('a show made private after a dropped create is never published', async ({
  stack,
}) => {
  const {
    account,
    phones: [phone],
  } = await createPhones(stack, 1);
  const id = await logShow(phone);
  phone.chooseFault = ({ method }) => (method === 'put' ? 'dropRequest' : null);
  await phone.sync();

  await editShow(phone, id, { visibility: 'private' });
  phone.chooseFault = () => null;
  await syncInOrder(phone);

  expect(await listShows(account)).toMatchObject([
    { visibility: 'private', publishedAt: null },
  ]);
});

test('a 401 signs out and keeps the work until the next sign-in', async ({
  stack,
}) => {
  const {
    account,
    phones: [phone],
  } = await createPhones(stack, 1);
  const id = await logShow(phone);
  await phone.revokeToken();

  await phone.sync();
  expect(selectSession(phone.store.getState())).toEqual({
    status: 'signedOut',
    hasExpired: true,
  });

  await phone.signIn();
  await syncInOrder(phone);
  expect(await listShows(account)).toMatchObject([{ id }]);
});

test('a duplicate from another phone merges into one ticket', async ({
  stack,
}) => {
  const {
    account,
    phones: [first, second],
  } = await createPhones(stack, 2);
  const existingShowId = await logShow(first, { stars: 2 });
  const id = await logShow(second, {
    stars: 4,
    review: 'Encore',
    visibility: 'private',
    photoUri: 'encore.jpg',
  });
  await second.store.dispatch(setFavorites([null, id, null, null]));
  await syncInOrder(first, second);
  expect(selectSyncProblem(second.store.getState(), id)).toEqual({
    type: 'duplicate',
    existingShowId,
  });

  await second.store.dispatch(
    mergeDuplicate({ id, choices: { stars: 'duplicate' } }),
  );
  await syncInOrder(second, first);

  expect(await listShows(account)).toMatchObject([
    {
      id: existingShowId,
      stars: 4,
      review: 'Encore',
      visibility: 'private',
      photoKey: expect.any(String),
    },
  ]);
  expect(selectFavoriteIds(first.store.getState())).toEqual([
    null,
    existingShowId,
    null,
    null,
  ]);
});

test('a refused duplicate syncs once the other show is deleted', async ({
  stack,
}) => {
  const {
    account,
    phones: [first, second],
  } = await createPhones(stack, 2);
  const existingShowId = await logShow(first);
  const id = await logShow(second);
  await syncInOrder(first, second);

  await second.store.dispatch(deleteShow(existingShowId));
  await syncInOrder(second);

  expect(await listShows(account)).toMatchObject([{ id }]);
});

test('work on a show deleted elsewhere is saved as a new show with the same look', async ({
  stack,
}) => {
  const {
    account,
    phones: [first, second],
  } = await createPhones(stack, 2);
  const id = await logShow(first, { designSeed: 77 });
  await syncInOrder(first, second);
  await editShow(second, id, { review: 'Keep this' });
  await first.store.dispatch(deleteShow(id));
  await syncInOrder(first, second);

  const newId = await second.store.dispatch(saveAsNewShow(id));
  await syncInOrder(second);

  expect(await listShows(account)).toMatchObject([
    { id: newId, review: 'Keep this', designSeed: 77 },
  ]);
});

test('a refused show does not block the next one', async ({ stack }) => {
  const {
    account,
    phones: [phone],
  } = await createPhones(stack, 1);
  const refusedId = await logShow(phone, { date: '2099-01-01' });
  const id = await logShow(phone);

  await syncInOrder(phone);

  expect(await listShows(account)).toMatchObject([{ id }]);
  expect(selectSyncProblem(phone.store.getState(), refusedId)).toEqual({
    type: 'refused',
    code: 'future_date',
  });
});

test("a phone cannot read or change another user's show", async ({
  stack,
  createAccount,
}) => {
  const owner = await createAccount();
  const show = await createServerShow(owner, {
    visibility: 'private',
    review: 'Mine',
  });
  const {
    account,
    phones: [phone],
  } = await createPhones(stack, 1);
  const change = { review: 'Theirs', updatedAt: new Date().toISOString() };

  const responses = await Promise.all([
    account.api.send('GET', `/shows/${show.id}`),
    account.api.send('PATCH', `/shows/${show.id}`, change),
    account.api.send('DELETE', `/shows/${show.id}`),
  ]);

  expect(responses.map(response => response.status)).toEqual([404, 404, 404]);
  expect(phone.shows).toEqual([]);
  expect(await listShows(owner)).toEqual([show]);
});

test('an empty sync is one request', async ({ stack }) => {
  const {
    phones: [phone],
  } = await createPhones(stack, 1);
  await logShow(phone);
  await syncInOrder(phone);
  const requestUrls: unknown[] = [];
  phone.onAccepted = response => requestUrls.push(response.config.url);

  await syncInOrder(phone);

  expect(requestUrls).toEqual(['/shows']);
  expect(selectUnsyncedCount(phone.store.getState())).toBe(0);
});
