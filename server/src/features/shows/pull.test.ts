import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createShow, patchShow } from '../../../test/shows.ts';
import { startTestServer, type TestUser } from '../../../test/testServer.ts';
import { getInstant } from '../../../test/time.ts';
import { PULL_PAGE_SIZE } from './pull.ts';
import { incrementRevision } from './revision.ts';
import type { ShowPull } from './schemas.ts';

const server = await startTestServer();

async function pullShows(user: TestUser, cursor = ''): Promise<ShowPull> {
  return (await user.api.get('/shows').query({ cursor }).expect(200)).body;
}

function putFavorites(
  user: TestUser,
  showIds: (string | null)[],
  updatedAt = getInstant(0),
) {
  return user.api.put('/favorites').send({ showIds, updatedAt });
}

it("returns only the caller's shows", async () => {
  const [user, other] = [await server.createUser(), await server.createUser()];
  const show = await createShow(user);
  await createShow(other);

  expect((await pullShows(user)).shows).toEqual([show]);
});

it('returns nothing when nothing has changed', async () => {
  const user = await server.createUser();
  await createShow(user);
  const { cursor } = await pullShows(user);

  expect(await pullShows(user, cursor)).toEqual({
    shows: [],
    deletedIds: [],
    cursor,
    hasMore: false,
    favorites: null,
  });
});

it('returns the edits and deletions after the cursor', async () => {
  const user = await server.createUser();
  const [edited, deleted] = [
    await createShow(user),
    await createShow(user),
    await createShow(user),
  ];
  const { cursor } = await pullShows(user);
  await patchShow(user, edited.id, { stars: 2 });
  await user.api.delete(`/shows/${deleted.id}`);

  expect(await pullShows(user, cursor)).toMatchObject({
    shows: [{ id: edited.id, stars: 2 }],
    deletedIds: [deleted.id],
  });
});

it('pages through shows that share one revision', async () => {
  const user = await server.createUser();
  const revision = await incrementRevision(server.context.db, user.id);
  await server.context.db.execute(sql`
    insert into shows (id, user_id, revision, artist_name, venue_name, name_key, city, date, kind, design_seed)
    select gen_random_uuid(), ${user.id}, ${revision}, 'Artist', '', gen_random_uuid(), '', '2020-01-01', 'first', 1
    from generate_series(1, ${PULL_PAGE_SIZE + 5}::int)`);

  const firstPage = await pullShows(user);
  const secondPage = await pullShows(user, firstPage.cursor);

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect(
    new Set([...firstPage.shows, ...secondPage.shows].map(({ id }) => id)).size,
  ).toBe(PULL_PAGE_SIZE + 5);
});

it('misses no show while writers run concurrently', async () => {
  const user = await server.createUser();
  const writes = Promise.all(
    Array.from({ length: 40 }, () => createShow(user)),
  );
  const pulledIds = new Set<string>();
  let cursor = '';
  const pullOnce = async () => {
    const page = await pullShows(user, cursor);
    page.shows.forEach(({ id }) => pulledIds.add(id));
    cursor = page.cursor;
  };

  for (let count = 0; count < 20; count++) {
    await pullOnce();
  }
  await writes;
  await pullOnce();

  expect(pulledIds.size).toBe(40);
});

it('returns 400 for a malformed cursor', async () => {
  const user = await server.createUser();

  expect(
    (await user.api.get('/shows?cursor=nonsense').expect(400)).body.error
      .details.field,
  ).toBe('cursor');
});

it('includes changed favorites', async () => {
  const user = await server.createUser();
  const { id } = await createShow(user);
  const { cursor } = await pullShows(user);
  await putFavorites(user, [null, id, null, null]).expect(200);

  expect((await pullShows(user, cursor)).favorites?.showIds).toEqual([
    null,
    id,
    null,
    null,
  ]);
});

it('frees the slot of a deleted favorite', async () => {
  const user = await server.createUser();
  const { id } = await createShow(user);
  await putFavorites(user, [id, null, null, null]);
  const { cursor } = await pullShows(user);
  await user.api.delete(`/shows/${id}`);

  expect((await pullShows(user, cursor)).favorites?.showIds).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

it('keeps the later of two favorites', async () => {
  const user = await server.createUser();
  const { id } = await createShow(user);
  await putFavorites(user, [id, null, null, null], getInstant(-1));

  const response = await putFavorites(
    user,
    [null, null, null, id],
    getInstant(-2),
  );

  expect(response.body.showIds).toEqual([id, null, null, null]);
});

it("leaves the slot of another user's show empty", async () => {
  const { id } = await createShow(await server.createUser());

  const response = await putFavorites(await server.createUser(), [
    id,
    null,
    null,
    null,
  ]);

  expect(response.body.showIds).toEqual([null, null, null, null]);
});
