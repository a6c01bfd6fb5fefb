import * as fc from 'fast-check';
import { getShowFields } from '../../model/show';
import { buildNewShow } from '../../test/support/buildShow';
import { createSyncFixture } from '../../test/support/createSyncFixture';
import { createErrorResponse } from '../../test/support/createTestStore';
import { selectShows, selectUnsyncedCount } from '../shows/selectors';
import { createShow, deleteShow, updateShow } from '../shows/thunks';
import { syncNow } from './syncNow';

const changes = fc.record(
  {
    stars: fc.constantFrom(null, 1, 2, 3, 4),
    review: fc.string({ minLength: 1 }),
    city: fc.constantFrom('Denver', 'Morrison'),
    visibility: fc.constantFrom('followers', 'private'),
  },
  { requiredKeys: [] },
);
const faults = fc.array(
  fc.constantFrom('none', 'none', 'drop', 'loseResponse', 'serverError'),
  { maxLength: 6 },
);
const operation = fc.oneof(
  { weight: 2, arbitrary: fc.record({ type: fc.constant('create'), changes }) },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('edit'),
      index: fc.nat(),
      changes,
      photoUri: fc.constantFrom(undefined, null, 'a.jpg'),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('delete'), index: fc.nat() }),
  },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('sync'), faults }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('restart') }) },
);
const operations = fc.array(operation, { minLength: 10, maxLength: 30 });

function describeShows(shows) {
  return new Map(
    [...shows].map(show => [
      show.id,
      {
        ...getShowFields(show),
        hasPhoto: Boolean(show.photoKey ?? show.localPhotoName),
      },
    ]),
  );
}

/** Runs the operations, keeping in expectedShows what the user has asked for. */
async function runOperations(operationList) {
  const fixture = await createSyncFixture();
  const expectedShows = new Map();
  const leakedIds = [];
  let { store } = fixture;
  let pendingFaults = [];

  fixture.network.handleRequest = request => {
    const id = request.url.replace('/shows/', '');
    if (
      request.body.visibility === 'followers' &&
      expectedShows.get(id)?.visibility !== 'followers'
    ) {
      leakedIds.push(id);
    }
    const fault = pendingFaults.shift();
    if (fault === 'drop' || fault === 'serverError') {
      return fault === 'drop' ? null : createErrorResponse(500, 'internal');
    }
    const response = fixture.server.handleRequest(request);
    return fault === 'loseResponse' ? null : response;
  };

  for (const [operationIndex, step] of operationList.entries()) {
    const id = [...expectedShows.keys()][step.index % expectedShows.size];
    if (step.type === 'create') {
      const newShow = buildNewShow({
        ...step.changes,
        artistName: `Artist ${operationIndex}`,
      });
      expectedShows.set(await store.dispatch(createShow(newShow)), {
        ...getShowFields(newShow),
        hasPhoto: false,
      });
    } else if (step.type === 'edit' && id) {
      await store.dispatch(
        updateShow({ id, changes: step.changes, photoUri: step.photoUri }),
      );
      const photo =
        step.photoUri === undefined ? {} : { hasPhoto: step.photoUri !== null };
      Object.assign(expectedShows.get(id), step.changes, photo);
    } else if (step.type === 'delete' && id) {
      await store.dispatch(deleteShow(id));
      expectedShows.delete(id);
    } else if (step.type === 'sync') {
      pendingFaults = [...step.faults];
      await store.dispatch(syncNow());
      pendingFaults = [];
    } else if (step.type === 'restart') {
      store = await fixture.restart();
    }
  }
  return { ...fixture, store, expectedShows, leakedIds };
}

function checkProperty(checkOutcome) {
  return fc.assert(
    fc.asyncProperty(operations, async operationList =>
      checkOutcome(await runOperations(operationList)),
    ),
    { seed: 1, numRuns: 50 },
  );
}

it('shows what the user saved, whatever has failed', async () => {
  await checkProperty(({ store, expectedShows }) => {
    expect(describeShows(selectShows(store.getState()))).toEqual(expectedShows);
  });
});

it('brings the server up to date in one clean sync', async () => {
  await checkProperty(async ({ store, server, expectedShows }) => {
    await store.dispatch(syncNow());

    expect(describeShows(server.shows.values())).toEqual(expectedShows);
    expect(selectUnsyncedCount(store.getState())).toBe(0);
  });
});

it('never asks to publish a show that is private or deleted on the phone', async () => {
  await checkProperty(({ leakedIds }) => {
    expect(leakedIds).toEqual([]);
  });
});

it('keeps no photo file once everything is synced', async () => {
  await checkProperty(async ({ store, platform }) => {
    await store.dispatch(syncNow());

    expect(platform.files.storedFiles.size).toBe(0);
  });
});
