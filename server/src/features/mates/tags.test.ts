import { expect, it } from 'vitest';
import {
  createFriends,
  followUser,
  getItems,
  getNotifications,
} from '../../../test/friends.ts';
import { createShow, patchShow, uploadPhoto } from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';
import type { NewShow } from '../shows/schemas.ts';
import { suggestionSchema, type Suggestion } from './schemas.ts';

const server = await startTestServer();

async function createTaggedShow(overrides: Partial<NewShow> = {}) {
  const { owner, follower: mate } = await createFriends(server);
  const show = await createShow(owner, {
    taggedUserIds: [mate.id],
    ...overrides,
  });
  const getTagStates = async () =>
    (await getItems<{ state: string }>(owner, `/shows/${show.id}/mates`)).map(
      ({ state }) => state,
    );
  return { owner, mate, show, getTagStates };
}

it('suggests the show to a tagged friend and notifies them', async () => {
  const { owner, mate, show } = await createTaggedShow();

  expect(await getItems(mate, '/suggestions')).toMatchObject([
    {
      showId: show.id,
      sender: { id: owner.id },
      show: { artistName: show.artistName },
    },
  ]);
  expect(await getNotifications(mate, 'suggestion')).toMatchObject([
    { refId: show.id },
  ]);
});

it('carries the event and never the stars, review or photo', async () => {
  const { owner, follower } = await createFriends(server);
  await createShow(follower, {
    taggedUserIds: [owner.id],
    stars: 1,
    review: 'Secret',
    photoKey: await uploadPhoto(follower),
  });

  const [suggestion] = await getItems<Suggestion>(owner, '/suggestions');

  expect(suggestion).toEqual(suggestionSchema.parse(suggestion));
  expect(JSON.stringify(suggestion)).not.toMatch(/stars|review|photoKey/);
});

it('leaves a stranger out of the tags', async () => {
  const show = await createShow(await server.createUser(), {
    taggedUserIds: [(await server.createUser()).id],
  });

  expect(show.taggedUserIds).toEqual([]);
});

it('holds a tag until the show is published', async () => {
  const { owner, mate, show } = await createTaggedShow({
    visibility: 'private',
  });
  expect(await getItems(mate, '/suggestions')).toEqual([]);
  expect(await getItems(mate, '/notifications')).toEqual([]);

  await patchShow(owner, show.id, { visibility: 'followers' });

  expect(await getNotifications(mate, 'suggestion')).toHaveLength(1);
});

it('accepts the tag when the friend saves the suggestion, even with corrections', async () => {
  const { mate, show, getTagStates } = await createTaggedShow();

  await createShow(mate, { artistName: 'Corrected', suggestedShowId: show.id });

  expect(await getTagStates()).toEqual(['accepted']);
  expect(await getItems(mate, '/suggestions')).toEqual([]);
});

it('accepts the tag at once when the friend has the show', async () => {
  const { owner, follower } = await createFriends(server);
  await createShow(follower, { setlistId: 'known' });

  const { id } = await createShow(owner, {
    setlistId: 'known',
    taggedUserIds: [follower.id],
  });

  expect(await getItems(owner, `/shows/${id}/mates`)).toMatchObject([
    { state: 'accepted' },
  ]);
});

it('does not reveal that the friend saved the suggestion privately', async () => {
  const { mate, show, getTagStates } = await createTaggedShow();

  await createShow(mate, {
    artistName: show.artistName,
    suggestedShowId: show.id,
    visibility: 'private',
  });

  expect(await getTagStates()).toEqual(['suggested']);
});

it('hides a suggested tag from other followers', async () => {
  const { owner, mate, show } = await createTaggedShow();
  const observer = await server.createUser();
  await followUser(observer, owner);
  await followUser(observer, mate);

  expect(
    (await observer.api.get(`/shows/${show.id}`)).body.taggedUserIds,
  ).toEqual([]);
  expect(await getItems(observer, `/shows/${show.id}/mates`)).toEqual([]);
});

it('keeps a dismissal from the sender', async () => {
  const { mate, show, getTagStates } = await createTaggedShow();

  await mate.api.delete(`/suggestions/${show.id}`).expect(204);

  expect(await getTagStates()).toEqual(['suggested']);
});

it('keeps a dismissal from the sender when the mate logs the show anyway', async () => {
  const { mate, show, getTagStates } = await createTaggedShow();
  await mate.api.delete(`/suggestions/${show.id}`).expect(204);

  await createShow(mate, { artistName: show.artistName });

  expect(await getTagStates()).toEqual(['accepted']);
});

it('keeps a dismissal when the sender tags again', async () => {
  const { owner, mate, show } = await createTaggedShow();
  await mate.api.delete(`/suggestions/${show.id}`).expect(204);

  await patchShow(owner, show.id, { taggedUserIds: [] });
  await patchShow(owner, show.id, { taggedUserIds: [mate.id] });

  expect(await getItems(mate, '/suggestions')).toEqual([]);
  expect(await getItems(mate, '/notifications')).toEqual([]);
});

it('withdraws the suggestion when the sender removes the tag', async () => {
  const { owner, mate, show } = await createTaggedShow();

  await patchShow(owner, show.id, { taggedUserIds: [] });

  expect(await getItems(mate, '/suggestions')).toEqual([]);
});

it("syncs the friend's removal of the tag to the sender's phone", async () => {
  const { owner, mate, show } = await createTaggedShow();
  const ticket = await createShow(mate, { suggestedShowId: show.id });
  const { cursor } = (await owner.api.get('/shows')).body;

  await mate.api.delete(`/shows/${ticket.id}/mates/${owner.id}`).expect(204);

  expect(
    (await owner.api.get('/shows').query({ cursor })).body.shows,
  ).toMatchObject([{ id: show.id, taggedUserIds: [] }]);
});

it('does not let a third user remove a tag', async () => {
  const { mate, show, getTagStates } = await createTaggedShow();

  await (
    await server.createUser()
  ).api.delete(`/shows/${show.id}/mates/${mate.id}`);

  expect(await getTagStates()).toEqual(['suggested']);
});

it("keeps the friend's ticket when the sender deletes the show", async () => {
  const { owner, mate, show } = await createTaggedShow();
  const ticket = await createShow(mate, { suggestedShowId: show.id });

  await owner.api.delete(`/shows/${show.id}`).expect(204);

  await mate.api.get(`/shows/${ticket.id}`).expect(200);
});
