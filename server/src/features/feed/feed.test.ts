import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createFestivalSet } from '../../../test/festivalSets.ts';
import { createFriends, followUser, getItems } from '../../../test/friends.ts';
import { createShow, patchShow } from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { shows } from '../../db/schema/shows.ts';
import { type FeedItem, feedPageSchema } from './schemas.ts';

const server = await startTestServer();

it('pages through many friends in order of publication, 20 at a time', async () => {
  const viewer = await server.createUser();
  const friends = await Promise.all(
    Array.from({ length: 24 }, () => server.createUser()),
  );
  await Promise.all(friends.map(friend => followUser(viewer, friend)));
  const expectedIds: string[] = [];
  for (const author of [...friends, ...Array(21).fill(friends[3])]) {
    expectedIds.unshift((await createShow(author)).id);
  }

  const pages: string[][] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = feedPageSchema.parse(
      (await viewer.api.get('/feed').query({ cursor })).body,
    );
    pages.push(page.items.map(({ show }) => show.id));
    cursor = page.nextCursor;
  }

  expect(pages).toEqual([
    expectedIds.slice(0, 20),
    expectedIds.slice(20, 40),
    expectedIds.slice(40),
  ]);
});

it('does not move an edited item', async () => {
  const { owner, follower } = await createFriends(server);
  const [older, newer] = [await createShow(owner), await createShow(owner)];

  await patchShow(owner, older.id, { city: 'Memphis' });

  expect(await getItems(follower, '/feed')).toMatchObject([
    { show: { id: newer.id } },
    { show: { id: older.id } },
  ]);
});

it("names the viewer's own ticket to the same event", async () => {
  const { owner, follower } = await createFriends(server);
  await createShow(owner, { setlistId: 'same' });
  const { id } = await createShow(follower, {
    setlistId: 'same',
    visibility: 'private',
  });

  expect(await getItems(follower, '/feed')).toMatchObject([{ ownShowId: id }]);
});

it('makes one item of the published sets of a festival', async () => {
  const { owner, follower } = await createFriends(server);
  const editionId = randomUUID();
  for (const [date, visibility] of [
    ['2020-07-17', 'followers'],
    ['2020-07-18', 'followers'],
    ['2020-07-19', 'private'],
    ['2999-07-20', 'followers'],
  ] as const) {
    const set = await createFestivalSet(server, { editionId, date });
    await createShow(owner, {
      festivalSetId: set.id,
      artistName: date,
      visibility,
    });
  }

  const feed = await getItems<FeedItem>(follower, '/feed');

  expect(feed.map(({ festivalSets }) => festivalSets)).toEqual([
    { count: 2, artistNames: ['2020-07-17', '2020-07-18'] },
  ]);
  expect(
    await getItems(
      follower,
      `/users/${owner.id}/shows?festivalEditionId=${editionId}`,
    ),
  ).toHaveLength(2);
});

it('leaves imported shows out', async () => {
  const { owner, follower } = await createFriends(server);
  const { id } = await createShow(owner);
  await server.context.db
    .update(shows)
    .set({ importId: randomUUID() })
    .where(eq(shows.id, id));

  expect(await getItems(follower, '/feed')).toEqual([]);
});

it('returns a review that contains HTML and SQL unchanged', async () => {
  const { owner, follower } = await createFriends(server);
  const review = `<img src=x onerror="alert(1)">'); drop table shows; --`;
  await createShow(owner, { review });

  expect(await getItems(follower, '/feed')).toMatchObject([
    { show: { review } },
  ]);
});
