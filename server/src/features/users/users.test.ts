import { expect, it } from 'vitest';
import { createFriends, getItems } from '../../../test/friends.ts';
import { createShow } from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { profileSchema, type UserSummary } from './schemas.ts';

const server = await startTestServer();
const user = await server.createUser();

async function searchHandles(handle: string): Promise<string[]> {
  const users = await getItems<UserSummary>(
    user,
    `/users?handle=${encodeURIComponent(handle)}`,
  );
  return users.map(match => match.handle);
}

it('stores a chosen handle in lower case', async () => {
  const response = await user.api
    .patch('/account')
    .send({ handle: 'Rail_Rider' });

  expect(response.body).toMatchObject({
    handle: 'rail_rider',
    hasChosenHandle: true,
  });
});

it.each(['ab', 'a'.repeat(21), 'with space', 'rós'])(
  'refuses the handle %j',
  async handle => {
    await user.api.patch('/account').send({ handle }).expect(400);
  },
);

it('reports a taken handle', async () => {
  const { handle } = await server.createUser();

  expect(
    (await user.api.patch('/account').send({ handle })).body.error.code,
  ).toBe('handle_taken');
});

it('finds users by the start of their handle, the exact one first', async () => {
  for (const handle of ['b_sides_2', 'b_sides', 'bxsides']) {
    await server.createUser({ handle });
  }

  expect(await searchHandles('@B_Sides')).toEqual(['b_sides', 'b_sides_2']);
});

it.each(['unconfirmed', 'suspended'] as const)(
  'does not find a user who is %s',
  async status => {
    const { handle } = await server.createUser({ status });

    expect(await searchHandles(handle)).toEqual([]);
  },
);

it('counts followers, follows and shared shows on a profile', async () => {
  const { owner, follower } = await createFriends(server);
  await Promise.all(
    [owner, follower].map(each => createShow(each, { setlistId: 'profile' })),
  );

  const profile = profileSchema.parse(
    (await follower.api.get(`/users/${owner.id}`)).body,
  );

  expect(profile).toMatchObject({
    followerCount: 1,
    followingCount: 0,
    sharedShowCount: 1,
    canViewShows: true,
  });
});

it("pages through a friend's shows of one date", async () => {
  const { owner, follower } = await createFriends(server);
  await Promise.all(Array.from({ length: 21 }, () => createShow(owner)));

  const first = (await follower.api.get(`/users/${owner.id}/shows`)).body;
  const second = (
    await follower.api
      .get(`/users/${owner.id}/shows`)
      .query({ cursor: first.nextCursor })
  ).body;

  expect(
    new Set([...first.items, ...second.items].map(({ id }) => id)).size,
  ).toBe(21);
  expect(second.nextCursor).toBeNull();
});
