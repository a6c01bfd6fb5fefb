import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createFriends, followUser, getItems } from '../../../test/friends.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { MAX_FOLLOW_COUNT } from './service.ts';

const server = await startTestServer();

it('lists a follow on both sides', async () => {
  const { owner, follower } = await createFriends(server);

  expect(await getItems(follower, '/follows')).toMatchObject([
    { id: owner.id, outgoingFollow: 'accepted', incomingFollow: 'none' },
  ]);
  expect(await getItems(owner, '/followers')).toMatchObject([
    { id: follower.id, outgoingFollow: 'none', incomingFollow: 'accepted' },
  ]);
});

it('lists mutual followers once among the friends', async () => {
  const { owner, follower } = await createFriends(server);
  await followUser(owner, follower);

  expect(await getItems(owner, '/friends')).toMatchObject([
    { id: follower.id },
  ]);
});

it('ends a follow', async () => {
  const { owner, follower } = await createFriends(server);

  await follower.api.delete(`/follows/${owner.id}`).expect(204);

  expect(await getItems(owner, '/followers')).toEqual([]);
});

it('refuses to follow oneself', async () => {
  const user = await server.createUser();

  await user.api.put(`/follows/${user.id}`).expect(400);
});

it('refuses a follow past the limit', async () => {
  const [user, other] = [await server.createUser(), await server.createUser()];
  await server.context.db.execute(sql`
    with followees as (
      insert into users (handle) select 'limit_' || n from generate_series(1, ${MAX_FOLLOW_COUNT}::int) n returning id
    )
    insert into follows (follower_id, followee_id) select ${user.id}, id from followees`);

  expect((await user.api.put(`/follows/${other.id}`)).body.error.code).toBe(
    'follow_limit_reached',
  );
});

describe('with approval on', () => {
  async function createRequest() {
    const [owner, requester] = [
      await server.createUser({ requiresFollowApproval: true }),
      await server.createUser(),
    ];
    await followUser(requester, owner);
    return { owner, requester };
  }

  it('makes a follow a request', async () => {
    const { owner, requester } = await createRequest();

    expect(await getItems(owner, '/follow-requests')).toMatchObject([
      { id: requester.id, incomingFollow: 'requested' },
    ]);
    expect(await getItems(owner, '/friends')).toEqual([]);
  });

  it('lets the followee approve', async () => {
    const { owner, requester } = await createRequest();

    await owner.api.put(`/followers/${requester.id}`).expect(200);

    expect(await getItems(owner, '/followers')).toHaveLength(1);
  });

  it('does not let the requester approve', async () => {
    const { owner, requester } = await createRequest();

    await requester.api.put(`/followers/${owner.id}`).expect(404);
  });

  it('approves the waiting requests when it is turned off', async () => {
    const { owner } = await createRequest();

    await owner.api.patch('/account').send({ requiresFollowApproval: false });

    expect(await getItems(owner, '/followers')).toHaveLength(1);
  });
});
