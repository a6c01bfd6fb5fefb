import { friendsApi } from '../../api/friends';
import { TEST_ACTOR } from '../../test/support/buildNotification';
import { buildShow } from '../../test/support/buildShow';
import {
  createErrorResponse,
  createTestStore,
} from '../../test/support/createTestStore';
import { loadOfflineCopy, saveOfflineCopy } from '../useOfflineCopy';
import { addFriendListeners } from './addFriendListeners';
import { FESTIVAL_FRIENDS_PREFIX } from './savedLists';

const { blockUser, feed, getProfile, getShow, unfollowUser } =
  friendsApi.endpoints;

const USER = TEST_ACTOR;
const OTHER_USER = { ...TEST_ACTOR, id: 'other-id' };
const FEED_ITEMS = [USER, OTHER_USER].map(user => ({
  user,
  show: buildShow({ id: `show-of-${user.id}` }),
}));
const SAVED_LISTS = {
  feed: FEED_ITEMS,
  notifications: [{ actor: USER }, { actor: OTHER_USER }],
  taggableFriends: [USER, OTHER_USER],
  topMates: [{ user: USER }, { user: OTHER_USER }],
};
const NOT_FOUND = createErrorResponse(404, 'not_found');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The feed loads once and every reload fails. Any other request gets response. */
async function launch(response = {}) {
  const feedResponses = [{ body: { items: FEED_ITEMS, nextCursor: null } }];
  const { store } = await createTestStore({
    handleRequest: ({ url }) =>
      url === '/feed' ? (feedResponses.pop() ?? null) : response,
  });
  for (const [cacheKey, items] of Object.entries(SAVED_LISTS)) {
    await store.dispatch(saveOfflineCopy(cacheKey, { items }));
  }
  await store.dispatch(feed.initiate());
  addFriendListeners(store.dispatch);
  return store;
}

async function sendRequest(store, request) {
  await store.dispatch(request);
  await jest.advanceTimersByTimeAsync(0);
}

async function loadSavedItems(store, cacheKey) {
  return (await store.dispatch(loadOfflineCopy(cacheKey))).items;
}

function getFeedItems(store) {
  return feed.select()(store.getState()).data.pages[0].items;
}

it.each(Object.keys(SAVED_LISTS))(
  'removes a blocked user from the saved %s',
  async cacheKey => {
    const store = await launch();

    await sendRequest(store, blockUser.initiate({ userId: USER.id }));

    expect(await loadSavedItems(store, cacheKey)).toEqual([
      SAVED_LISTS[cacheKey][1],
    ]);
  },
);

it('removes an unfollowed user from a feed that cannot be reloaded', async () => {
  const store = await launch();

  await sendRequest(store, unfollowUser.initiate({ userId: USER.id }));

  expect(getFeedItems(store)).toEqual([FEED_ITEMS[1]]);
});

it('keeps an unfollowed user among the saved show mates', async () => {
  const store = await launch();

  await sendRequest(store, unfollowUser.initiate({ userId: USER.id }));

  expect(await loadSavedItems(store, 'topMates')).toHaveLength(2);
});

it("removes a festival's saved friends after an unfollow", async () => {
  const store = await launch();
  const cacheKey = `${FESTIVAL_FRIENDS_PREFIX}edition-id`;
  await store.dispatch(saveOfflineCopy(cacheKey, { friends: [USER] }));

  await sendRequest(store, unfollowUser.initiate({ userId: USER.id }));

  expect(await store.dispatch(loadOfflineCopy(cacheKey))).toBeUndefined();
});

it('removes a user whose profile answers 404', async () => {
  const store = await launch(NOT_FOUND);

  await sendRequest(store, getProfile.initiate({ userId: USER.id }));

  expect(await loadSavedItems(store, 'feed')).toEqual([FEED_ITEMS[1]]);
});

it('removes a show that answers 404 from the feed', async () => {
  const store = await launch(NOT_FOUND);

  await sendRequest(store, getShow.initiate({ id: FEED_ITEMS[0].show.id }));

  expect(getFeedItems(store)).toEqual([FEED_ITEMS[1]]);
});

it('keeps a show that fails to load offline', async () => {
  const store = await launch(null);

  await sendRequest(store, getShow.initiate({ id: FEED_ITEMS[0].show.id }));

  expect(getFeedItems(store)).toEqual(FEED_ITEMS);
});
