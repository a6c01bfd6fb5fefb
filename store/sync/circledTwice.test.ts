import { buildNewShow, buildServerShow } from '../../test/support/buildShow';
import { createSyncFixture } from '../../test/support/createSyncFixture';
import { selectShows } from '../shows/selectors';
import { createShow, setFavorites } from '../shows/thunks';
import { syncNow } from './syncNow';

const SET = { festivalEditionId: 'edition', festivalSetId: 'set' };
const otherPhoneTicket = buildServerShow(SET);

/** Circles a set that another phone has circled since this one last synced. */
async function circleSetAgain(fields = {}) {
  const { store, server } = await createSyncFixture();
  await store.dispatch(createShow(buildNewShow({ ...SET, ...fields })));
  server.saveShow(otherPhoneTicket);
  return store;
}

const listShowIds = store => selectShows(store.getState()).map(({ id }) => id);

it("keeps only the other phone's ticket when this one holds nothing", async () => {
  const store = await circleSetAgain();
  await store.dispatch(syncNow());
  expect(listShowIds(store)).toEqual([otherPhoneTicket.id]);
});

it.each([{ stars: 4 }, { review: 'Loud.' }, { kind: 'surprise' }])(
  'keeps a ticket with %j for a merge',
  async fields => {
    const store = await circleSetAgain(fields);
    await store.dispatch(syncNow());
    expect(listShowIds(store)).toHaveLength(2);
  },
);

it('keeps a pinned ticket for a merge', async () => {
  const store = await circleSetAgain();
  await store.dispatch(setFavorites([listShowIds(store)[0], null, null, null]));
  await store.dispatch(syncNow());
  expect(listShowIds(store)).toHaveLength(2);
});
