import { buildNewShow, buildServerShow } from '../../test/support/buildShow';
import { createSyncFixture } from '../../test/support/createSyncFixture';
import { createErrorResponse } from '../../test/support/createTestStore';
import {
  discardUnsyncedChanges,
  retryUnsyncedChanges,
} from '../shows/resolutions';
import {
  selectShowById,
  selectShows,
  selectShowSyncStatus,
  selectSyncProblem,
} from '../shows/selectors';
import {
  createShow,
  deleteShow,
  setFavorites,
  updateShow,
} from '../shows/thunks';
import { syncNow } from './syncNow';

const show = buildServerShow();
const { id } = show;

/** Answers with getResponse the requests that isAffected selects. */
function injectFault({ network, server }, isAffected, getResponse) {
  network.handleRequest = request =>
    isAffected(request) ? getResponse(request) : server.handleRequest(request);
}

async function createFixtureWithRefusedReview(changes = {}, storedShow = show) {
  const fixture = await createSyncFixture([storedShow]);
  injectFault(
    fixture,
    request => request.body.review,
    () => createErrorResponse(400, 'invalid_request'),
  );
  await fixture.store.dispatch(
    updateShow({ id, changes: { review: 'Refused', ...changes } }),
  );
  await fixture.store.dispatch(syncNow());
  return fixture;
}

it('sends only the changed field', async () => {
  const { store, getWrites } = await createSyncFixture([show]);
  await store.dispatch(
    updateShow({ id, changes: { ...buildNewShow(), stars: 4 } }),
  );

  await store.dispatch(syncNow());

  expect(getWrites().map(write => write.body)).toEqual([
    { stars: 4, updatedAt: expect.any(String), baseUpdatedAt: show.updatedAt },
  ]);
});

it('folds edits into a create that never reached the server', async () => {
  const { store, network, server, getWrites } = await createSyncFixture();
  const newId = await store.dispatch(createShow(buildNewShow()));
  network.handleRequest = () => null;
  await store.dispatch(syncNow());
  await store.dispatch(
    updateShow({ id: newId, changes: { visibility: 'private', stars: 2 } }),
  );

  network.handleRequest = server.handleRequest;
  await store.dispatch(syncNow());

  expect(getWrites()).toMatchObject([
    { method: 'PUT', body: { visibility: 'private', stars: 2 } },
  ]);
});

it('sends nothing for a show that was created and deleted offline', async () => {
  const { store, getWrites } = await createSyncFixture();
  await store.dispatch(
    deleteShow(await store.dispatch(createShow(buildNewShow()))),
  );

  await store.dispatch(syncNow());

  expect(getWrites()).toEqual([]);
});

it('retries with the same Idempotency-Key after a restart', async () => {
  const fixture = await createSyncFixture([show]);
  injectFault(
    fixture,
    request => request.method === 'PATCH',
    () => null,
  );
  await fixture.store.dispatch(updateShow({ id, changes: { stars: 4 } }));
  await fixture.store.dispatch(syncNow());

  await (await fixture.restart()).dispatch(syncNow());

  const [firstKey, secondKey] = fixture
    .getWrites()
    .map(write => write.headers['Idempotency-Key']);
  expect(firstKey).toBeDefined();
  expect(secondKey).toBe(firstKey);
});

it('keeps an edit that is made while the create is in flight', async () => {
  const fixture = await createSyncFixture();
  const { store, server } = fixture;
  const newId = await store.dispatch(createShow(buildNewShow()));
  injectFault(
    fixture,
    request => request.method === 'PUT',
    async request => {
      await store.dispatch(
        updateShow({ id: newId, changes: { review: 'Typed meanwhile' } }),
      );
      return server.handleRequest(request);
    },
  );

  await store.dispatch(syncNow());

  expect(server.shows.get(newId).review).toBe('Typed meanwhile');
});

it('keeps a pending edit on top of a pulled row', async () => {
  const fixture = await createSyncFixture([show]);
  injectFault(
    fixture,
    request => request.method === 'PATCH',
    () => null,
  );
  await fixture.store.dispatch(updateShow({ id, changes: { stars: 4 } }));
  fixture.server.saveShow({ ...show, stars: 1, review: 'From another phone' });

  await fixture.store.dispatch(syncNow());

  expect(selectShowById(fixture.store.getState(), id)).toMatchObject({
    stars: 4,
    review: 'From another phone',
  });
});

it('keeps the list identical when a pull repeats what the phone has', async () => {
  const { store } = await createSyncFixture([show]);
  const shows = selectShows(store.getState());

  await store.dispatch(syncNow());

  expect(selectShows(store.getState())).toBe(shows);
});

it('resumes an interrupted pull at the next page', async () => {
  const { store, network, requests, restart } = await createSyncFixture();
  const firstPage = {
    shows: [show],
    deletedIds: [],
    favorites: null,
    cursor: 'page-2',
    hasMore: true,
  };
  network.handleRequest = ({ params }) =>
    params.cursor === 'page-2' ? null : { body: firstPage };
  await store.dispatch(syncNow());

  const restartedStore = await restart();
  await restartedStore.dispatch(syncNow());

  expect(requests.map(request => request.params.cursor)).toEqual([
    '0',
    'page-2',
    'page-2',
  ]);
  expect(selectShows(restartedStore.getState())).toHaveLength(1);
});

it('sends other shows when one gets a 500', async () => {
  const fixture = await createSyncFixture([show]);
  injectFault(
    fixture,
    request => request.url.endsWith(id),
    () => createErrorResponse(500, 'internal'),
  );
  await fixture.store.dispatch(updateShow({ id, changes: { stars: 4 } }));
  const newId = await fixture.store.dispatch(
    createShow(buildNewShow({ artistName: 'Wilco' })),
  );

  expect(await fixture.store.dispatch(syncNow())).toBe(false);

  expect(fixture.server.shows.has(newId)).toBe(true);
});

it("treats a proxy's 404 as temporary", async () => {
  const fixture = await createSyncFixture([show]);
  injectFault(
    fixture,
    request => request.method === 'PATCH',
    () => ({ status: 404, body: '<html>' }),
  );
  await fixture.store.dispatch(updateShow({ id, changes: { stars: 4 } }));

  await fixture.store.dispatch(syncNow());

  expect(selectShowSyncStatus(fixture.store.getState(), id)).toBe('pending');
});

it('keeps unsynced work on a show that was deleted elsewhere', async () => {
  const { store, server } = await createSyncFixture([show]);
  await store.dispatch(updateShow({ id, changes: { review: 'Keep this' } }));
  server.deleteShow(id);

  await store.dispatch(syncNow());

  expect(selectShowById(store.getState(), id).review).toBe('Keep this');
  expect(selectSyncProblem(store.getState(), id)).toEqual({
    type: 'deletedElsewhere',
  });
});

it('removes a show that is deleted elsewhere just after a retried edit', async () => {
  const fixture = await createSyncFixture([show]);
  const { store, server } = fixture;
  const isPatch = request => request.method === 'PATCH';
  injectFault(fixture, isPatch, () => null);
  await store.dispatch(updateShow({ id, changes: { stars: 4 } }));
  await store.dispatch(syncNow());
  injectFault(fixture, isPatch, request => {
    const response = server.handleRequest(request);
    server.deleteShow(id);
    return response;
  });

  await store.dispatch(syncNow());

  expect(selectShows(store.getState())).toEqual([]);
});

it('sends favorites after the show that they name', async () => {
  const { store, getWrites } = await createSyncFixture();
  const newId = await store.dispatch(createShow(buildNewShow()));
  await store.dispatch(setFavorites([newId, null, null, null]));

  await store.dispatch(syncNow());

  expect(getWrites().map(write => write.url)).toEqual([
    `/shows/${newId}`,
    '/favorites',
  ]);
});

describe('a refused edit', () => {
  it('stays on the ticket, which needs attention', async () => {
    const { store } = await createFixtureWithRefusedReview();

    expect(selectShowById(store.getState(), id).review).toBe('Refused');
    expect(selectShowSyncStatus(store.getState(), id)).toBe('attention');
  });

  it('does not hold back "Only me"', async () => {
    const { getWrites } = await createFixtureWithRefusedReview({
      visibility: 'private',
    });

    expect(getWrites()[0].body.visibility).toBe('private');
  });

  it('holds back publication', async () => {
    const { server } = await createFixtureWithRefusedReview(
      { visibility: 'followers' },
      { ...show, visibility: 'private' },
    );

    expect(server.shows.get(id).visibility).toBe('private');
  });

  it('can be discarded', async () => {
    const { store } = await createFixtureWithRefusedReview();

    await store.dispatch(discardUnsyncedChanges(id));

    expect(selectShowById(store.getState(), id).review).toBeNull();
  });

  it('can be retried', async () => {
    const { store, network, server } = await createFixtureWithRefusedReview();
    network.handleRequest = server.handleRequest;

    await store.dispatch(retryUnsyncedChanges(id));
    await store.dispatch(syncNow());

    expect(server.shows.get(id).review).toBe('Refused');
  });
});
