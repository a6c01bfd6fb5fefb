import { buildServerShow } from '../../test/support/buildShow';
import { createSyncFixture } from '../../test/support/createSyncFixture';
import {
  selectShowById,
  selectShowSyncStatus,
  selectSyncProblem,
} from '../shows/selectors';
import { deleteShow, updateShow } from '../shows/thunks';
import { loadPhotoUri } from '../usePhotoUri';
import { syncNow } from './syncNow';

const show = buildServerShow();
const { id } = show;

async function createFixtureWithPhoto() {
  const fixture = await createSyncFixture([show]);
  await fixture.store.dispatch(
    updateShow({ id, changes: {}, photoUri: 'first.jpg' }),
  );
  return fixture;
}

function failRequests({ network, server }, method) {
  network.handleRequest = request =>
    request.method === method ? null : server.handleRequest(request);
}

it('uploads after a failure and a restart', async () => {
  const fixture = await createFixtureWithPhoto();
  failRequests(fixture, 'POST');
  await fixture.store.dispatch(syncNow());
  const store = await fixture.restart();
  expect(selectShowSyncStatus(store.getState(), id)).toBe('uploading');

  fixture.network.handleRequest = fixture.server.handleRequest;
  await store.dispatch(syncNow());

  expect(fixture.server.shows.get(id).photoKey).toEqual(expect.any(String));
  expect(selectShowSyncStatus(store.getState(), id)).toBe('synced');
});

it('sends a later edit although the upload fails', async () => {
  const fixture = await createFixtureWithPhoto();
  failRequests(fixture, 'POST');
  await fixture.store.dispatch(updateShow({ id, changes: { stars: 4 } }));

  await fixture.store.dispatch(syncNow());

  expect(fixture.server.shows.get(id).stars).toBe(4);
});

it('uploads again when the server has removed the orphan', async () => {
  const fixture = await createFixtureWithPhoto();
  const { store, server, network } = fixture;
  failRequests(fixture, 'PATCH');
  await store.dispatch(syncNow());
  server.photoKeys.clear();

  network.handleRequest = server.handleRequest;
  await store.dispatch(syncNow());

  expect([...server.photoKeys]).toEqual([server.shows.get(id).photoKey]);
});

it('reports a missing file instead of retrying', async () => {
  const { store, platform, getWrites } = await createFixtureWithPhoto();
  platform.files.storedFiles.clear();

  await store.dispatch(syncNow());

  expect(selectSyncProblem(store.getState(), id)).toEqual({
    type: 'photoMissing',
  });
  expect(getWrites()).toEqual([]);
});

it.each([true, false])(
  'stays visible offline after the upload (download succeeds: %s)',
  async canDownload => {
    const { store, platform } = await createFixtureWithPhoto();
    platform.files.canDownload = canDownload;
    await store.dispatch(syncNow());

    platform.files.canDownload = false;
    const syncedShow = selectShowById(store.getState(), id);

    expect(
      await store.dispatch(loadPhotoUri(syncedShow, 'thumbnail')),
    ).not.toBeNull();
    expect(
      await store.dispatch(loadPhotoUri(syncedShow, 'full')),
    ).not.toBeNull();
  },
);

it.each([
  ['a sync', syncNow(), []],
  [
    'a replacement',
    updateShow({ id, changes: {}, photoUri: 'second.jpg' }),
    ['second.jpg'],
  ],
  ['a removal', updateShow({ id, changes: {}, photoUri: null }), []],
  ["the show's deletion", deleteShow(id), []],
])('deletes the stored file after %s', async (_, action, expectedFiles) => {
  const { store, platform } = await createFixtureWithPhoto();

  await store.dispatch(action);

  expect([...platform.files.storedFiles.values()]).toEqual(expectedFiles);
});
