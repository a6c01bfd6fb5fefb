import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { createFriends, followUser, getItems } from '../../../test/friends.ts';
import { createShow } from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();

async function runModerate(...commandArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['src/cli/moderate.ts', ...commandArguments],
    {
      env: { DATABASE_URL: server.context.config.DATABASE_URL },
    },
  );
  return stdout;
}

/** Two users with follows, tags, a shared show and notifications in both directions. */
async function createCloseFriends() {
  const { owner: first, follower: second } = await createFriends(server);
  await followUser(first, second);
  for (const [user, other] of [
    [first, second],
    [second, first],
  ] as const) {
    await createShow(user, { setlistId: 'shared' });
    await createShow(user, { taggedUserIds: [other.id] });
  }
  return { first, second };
}

const SOCIAL_LISTS = [
  '/follows',
  '/followers',
  '/friends',
  '/feed',
  '/mates',
  '/suggestions',
  '/notifications',
];

describe('a block', async () => {
  const { first: blocker, second: blocked } = await createCloseFriends();
  await blocker.api.put(`/blocks/${blocked.id}`).expect(204);

  it.each(SOCIAL_LISTS)('empties %s on both sides', async path => {
    expect(await getItems(blocker, path)).toEqual([]);
    expect(await getItems(blocked, path)).toEqual([]);
  });

  it('hides each from the search of the other', async () => {
    expect(await getItems(blocker, `/users?handle=${blocked.handle}`)).toEqual(
      [],
    );
    expect(await getItems(blocked, `/users?handle=${blocker.handle}`)).toEqual(
      [],
    );
  });

  it('prevents a new follow', async () => {
    await blocked.api.put(`/follows/${blocker.id}`).expect(404);
  });

  it('is listed for the blocker only', async () => {
    expect(await getItems(blocker, '/blocks')).toMatchObject([
      { id: blocked.id },
    ]);
    expect(await getItems(blocked, '/blocks')).toEqual([]);
  });
});

it('allows a follow again after unblocking', async () => {
  const { owner, follower } = await createFriends(server);
  await owner.api.put(`/blocks/${follower.id}`);

  await owner.api.delete(`/blocks/${follower.id}`).expect(204);

  await follower.api.put(`/follows/${owner.id}`).expect(200);
});

it('leaves no follow when a block arrives at the same instant', async () => {
  const owner = await server.createUser();
  for (let count = 0; count < 10; count++) {
    const other = await server.createUser();
    await Promise.all([
      other.api.put(`/follows/${owner.id}`),
      owner.api.put(`/blocks/${other.id}`),
    ]);
  }

  expect(await getItems(owner, '/followers')).toEqual([]);
});

it('refuses a report of a show that the caller cannot see', async () => {
  const { owner, follower } = await createFriends(server);
  const { id } = await createShow(owner, { visibility: 'private' });

  await follower.api
    .post('/reports')
    .send({ userId: owner.id, showId: id, reason: 'spam' })
    .expect(404);
});

describe('the moderate command', () => {
  it('lists a report', async () => {
    const { owner, follower } = await createFriends(server);
    const { id } = await createShow(owner, { review: 'Buy followers' });
    await follower.api
      .post('/reports')
      .send({ userId: owner.id, showId: id, reason: 'spam' })
      .expect(204);

    expect(JSON.parse(await runModerate('reports'))).toMatchObject([
      { reportedHandle: owner.handle, review: 'Buy followers' },
    ]);
  });

  it("removes a show from its owner's phones too", async () => {
    const owner = await server.createUser();
    const { id } = await createShow(owner);

    await runModerate('remove-show', id);

    expect((await owner.api.get('/shows')).body).toMatchObject({
      shows: [],
      deletedIds: [id],
    });
  });

  it('signs a suspended user out and hides them', async () => {
    const { first: suspended, second: friend } = await createCloseFriends();

    await runModerate('suspend', `@${suspended.handle}`);

    await suspended.api.get('/account').expect(401);
    expect(
      await Promise.all(SOCIAL_LISTS.map(path => getItems(friend, path))),
    ).toEqual(SOCIAL_LISTS.map(() => []));
  });

  it('fails for an unknown handle', async () => {
    await expect(runModerate('suspend', 'nobody')).rejects.toThrow(
      'User nobody not found',
    );
  });
});
