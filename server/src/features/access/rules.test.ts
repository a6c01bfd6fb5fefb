import { describe, expect, it } from 'vitest';
import { followUser, getItems } from '../../../test/friends.ts';
import { createShow, uploadPhoto } from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';
import type { FeedItem } from '../feed/schemas.ts';
import type { Show } from '../shows/schemas.ts';

const server = await startTestServer();
const callers = {
  owner: await server.createUser(),
  follower: await server.createUser(),
  'pending follower': await server.createUser(),
  'removed follower': await server.createUser(),
  followee: await server.createUser(),
  stranger: await server.createUser(),
  'blocked user': await server.createUser(),
  blocker: await server.createUser(),
};
const { owner } = callers;
for (const name of [
  'follower',
  'removed follower',
  'blocked user',
  'blocker',
] as const) {
  await followUser(callers[name], owner);
}
await followUser(owner, callers.followee);
await owner.api
  .delete(`/followers/${callers['removed follower'].id}`)
  .expect(204);
await owner.api.put(`/blocks/${callers['blocked user'].id}`).expect(204);
await callers.blocker.api.put(`/blocks/${owner.id}`).expect(204);
await owner.api
  .patch('/account')
  .send({ requiresFollowApproval: true })
  .expect(200);
await followUser(callers['pending follower'], owner);

const shows = {
  published: await createShow(owner, {
    photoKey: await uploadPhoto(owner),
    date: '2024-01-02',
  }),
  private: await createShow(owner, {
    photoKey: await uploadPhoto(owner),
    date: '2024-01-01',
    visibility: 'private',
  }),
};
await owner.api
  .put('/favorites')
  .send({
    showIds: [shows.published.id, shows.private.id, null, null],
    updatedAt: new Date(),
  })
  .expect(200);

const getIds = (list: Show[]) => list.map(({ id }) => id);

describe.each([
  ['owner', [shows.published, shows.private]],
  ['follower', [shows.published]],
  ['pending follower', []],
  ['removed follower', []],
  ['followee', []],
  ['stranger', []],
  ['blocked user', []],
  ['blocker', []],
] as [keyof typeof callers, Show[]][])('the %s', (name, visibleShows) => {
  const caller = callers[name];

  it.each(Object.entries(shows))(
    'reads the %s show, its photo and its mates only if allowed',
    async (_, show) => {
      const expectedStatus = visibleShows.includes(show) ? 200 : 404;

      await caller.api.get(`/shows/${show.id}`).expect(expectedStatus);
      await caller.api.get(`/shows/${show.id}/mates`).expect(expectedStatus);
      await caller.api.get(`/media/${show.photoKey}`).expect(expectedStatus);
      await caller.api
        .get(`/media/${show.photoKey}?size=thumbnail`)
        .expect(expectedStatus);
    },
  );

  it('has only visible shows in the feed', async () => {
    const feed = await getItems<FeedItem>(caller, '/feed');

    expect(feed.map(({ show }) => show.id)).toEqual(
      name === 'owner' ? [] : getIds(visibleShows),
    );
  });

  if (name.startsWith('block')) {
    it.each(['/users/{id}', '/users/{id}/shows', '/mates/{id}/shows'])(
      'gets 404 from %s',
      async path => {
        await caller.api.get(path.replace('{id}', owner.id)).expect(404);
      },
    );
  } else {
    it('has only visible shows in the count, the favorites and the archive', async () => {
      const { body: profile } = await caller.api
        .get(`/users/${owner.id}`)
        .expect(200);

      expect(profile.showCount).toBe(visibleShows.length);
      expect(getIds(profile.favorites)).toEqual(getIds(visibleShows));
      expect(
        getIds(await getItems(caller, `/users/${owner.id}/shows`)),
      ).toEqual(getIds(visibleShows));
    });
  }
});

it.each(Object.entries(shows))(
  'refuses a signed-out caller the %s show and its photo',
  async (_, show) => {
    await server.api.get(`/shows/${show.id}`).expect(401);
    await server.api.get(`/media/${show.photoKey}`).expect(401);
  },
);

it('answers a forbidden show like a missing one', async () => {
  const forbidden = await callers.stranger.api.get(
    `/shows/${shows.published.id}`,
  );
  const missing = await callers.stranger.api.get(
    `/shows/${crypto.randomUUID()}`,
  );

  expect(forbidden.body).toEqual(missing.body);
});

it.each([
  '/feed',
  '/follows',
  '/friends',
  `/users/${owner.id}`,
  `/users?handle=${owner.handle}`,
])("keeps other users' email out of %#", async path => {
  const { text } = await callers.follower.api.get(path).expect(200);

  expect(text).toContain(owner.handle);
  expect(text).not.toContain(owner.email);
});
