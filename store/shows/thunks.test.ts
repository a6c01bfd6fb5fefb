import * as fc from 'fast-check';
import { compareNewestFirst } from '../../model/show';
import { buildNewShow, buildShow } from '../../test/support/buildShow';
import { createTestStore } from '../../test/support/createTestStore';
import { ShowNotFoundError } from './errors';
import {
  selectDefaultKind,
  selectFavoriteIds,
  selectShowById,
  selectShows,
} from './selectors';
import { createShow, deleteShow, setFavorites, updateShow } from './thunks';

it('keeps a new show across a restart', async () => {
  const { store, restart } = await createTestStore();

  const id = await store.dispatch(createShow(buildNewShow({ stars: 3 })));

  expect(selectShowById((await restart()).getState(), id)).toMatchObject({
    stars: 3,
    matchState: 'unmatched',
  });
});

it('shows nothing and keeps no photo when the write fails', async () => {
  const { store, platform } = await createTestStore();
  jest
    .spyOn(platform.storage, 'setMany')
    .mockRejectedValueOnce(new Error('disk full'));

  await expect(
    store.dispatch(createShow({ ...buildNewShow(), photoUri: 'a.jpg' })),
  ).rejects.toThrow('disk full');

  expect(selectShows(store.getState())).toEqual([]);
  expect(platform.files.storedFiles.size).toBe(0);
});

it('creates one show when Save is pressed twice', async () => {
  const { store } = await createTestStore();

  const firstSave = store.dispatch(createShow(buildNewShow()));
  const secondSave = store.dispatch(createShow(buildNewShow()));

  await expect(secondSave).rejects.toMatchObject({
    existingShowId: await firstSave,
  });
});

it('rejects an edit that makes a duplicate', async () => {
  const shows = [buildShow(), buildShow({ date: '2020-01-01' })];
  const { store } = await createTestStore({ shows });

  const save = store.dispatch(
    updateShow({ id: shows[1].id, changes: { date: shows[0].date } }),
  );

  await expect(save).rejects.toMatchObject({ existingShowId: shows[0].id });
});

it('rejects an edit of a deleted show', async () => {
  const { store } = await createTestStore();

  await expect(
    store.dispatch(updateShow({ id: 'missing', changes: { stars: 1 } })),
  ).rejects.toThrow(ShowNotFoundError);
});

it('keeps both of two concurrent edits', async () => {
  const { id } = buildShow();
  const { store, restart } = await createTestStore({
    shows: [buildShow({ id })],
  });

  await Promise.all([
    store.dispatch(updateShow({ id, changes: { stars: 4 } })),
    store.dispatch(updateShow({ id, changes: { review: 'Loud' } })),
  ]);

  expect(selectShowById((await restart()).getState(), id)).toMatchObject({
    stars: 4,
    review: 'Loud',
  });
});

it('keeps the identity of the shows that an edit does not touch', async () => {
  const { store } = await createTestStore({
    shows: [buildShow(), buildShow({ date: '2020-01-01' })],
  });
  const [edited, untouched] = selectShows(store.getState());

  await store.dispatch(updateShow({ id: edited.id, changes: { stars: 4 } }));

  expect(selectShows(store.getState())[1]).toBe(untouched);
});

it('keeps the shows newest first through any date edits', async () => {
  const dateEdit = fc.tuple(fc.nat(4), fc.integer({ min: 2020, max: 2023 }));
  await fc.assert(
    fc.asyncProperty(fc.array(dateEdit), async dateEdits => {
      const shows = ['A', 'B', 'C', 'D', 'E'].map(artistName =>
        buildShow({ artistName }),
      );
      const { store } = await createTestStore({ shows });
      for (const [index, year] of dateEdits) {
        await store.dispatch(
          updateShow({
            id: shows[index].id,
            changes: { date: `${year}-01-01` },
          }),
        );
      }

      const editedShows = shows.map(({ id }) =>
        selectShowById(store.getState(), id),
      );
      expect(selectShows(store.getState())).toEqual(
        editedShows.sort(compareNewestFirst),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('frees the slot of a deleted favorite', async () => {
  const shows = [buildShow(), buildShow()];
  const { store } = await createTestStore({ shows });
  await store.dispatch(setFavorites([shows[0].id, shows[1].id, null, null]));

  await store.dispatch(deleteShow(shows[0].id));

  expect(selectFavoriteIds(store.getState())).toEqual([
    null,
    shows[1].id,
    null,
    null,
  ]);
});

it.each([
  ['PHOEBE BRIDGERS', 'repeat'],
  ['muna', 'repeat'],
  ['Wilco', 'first'],
])('defaults the kind of %s to %s', async (artistName, kind) => {
  const { store } = await createTestStore({
    shows: [buildShow({ supportingArtists: ['MUNA'] })],
  });

  expect(selectDefaultKind(store.getState(), artistName)).toBe(kind);
});
