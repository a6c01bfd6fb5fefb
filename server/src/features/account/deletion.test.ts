import { randomUUID } from 'node:crypto';
import { mkdir, readdir } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createFestivalSet } from '../../../test/festivalSets.ts';
import { createFriends } from '../../../test/friends.ts';
import { createShow } from '../../../test/shows.ts';
import { startTestServer, type TestUser } from '../../../test/testServer.ts';
import { festivalEditions } from '../../db/schema/festivals.ts';
import { invites } from '../../db/schema/social.ts';
import { media, users } from '../../db/schema/users.ts';
import { getUserMediaDirectory } from '../media/storage.ts';
import { purgeDeletedAccountsJob } from './jobs.ts';

const server = await startTestServer();
const { db, config } = server.context;

function deleteAccount(user: TestUser) {
  return user.api.delete('/account').expect(204);
}

it("keeps a friend's show, and delivers it to their phone without the tag", async () => {
  const { owner: friend, follower: user } = await createFriends(server);
  const show = await createShow(friend, { taggedUserIds: [user.id] });
  const { cursor } = (await friend.api.get('/shows')).body;
  await deleteAccount(user);
  const { body } = await friend.api.get('/shows').query({ cursor });
  expect(body.shows).toMatchObject([{ id: show.id, taggedUserIds: [] }]);
});

it('expires the invites', async () => {
  const user = await server.createUser();
  const show = await createShow(user);
  const tokenHash = randomUUID();
  await db.insert(invites).values({
    tokenHash,
    inviterId: user.id,
    showId: show.id,
    expiresAt: new Date(Date.now() + 60_000),
  });
  await deleteAccount(user);
  expect(
    await db.select().from(invites).where(eq(invites.tokenHash, tokenHash)),
  ).toMatchObject([{ state: 'expired', inviterId: null, showId: null }]);
});

it('keeps a festival that the user added, without an author', async () => {
  const user = await server.createUser();
  const { editionId } = await createFestivalSet(server, {
    date: '2024-07-18',
    authorId: user.id,
  });
  await deleteAccount(user);
  expect(
    await db
      .select()
      .from(festivalEditions)
      .where(eq(festivalEditions.id, editionId)),
  ).toMatchObject([{ authorId: null }]);
});

it("refuses the account's token with account_deleted", async () => {
  const user = await server.createUser();
  await deleteAccount(user);
  const { body } = await user.api.get('/account').expect(401);
  expect(body.error.code).toBe('account_deleted');
});

it('does not report a signed-out token as a deleted account', async () => {
  const user = await server.createUser();
  await user.api.post('/auth/logout').expect(204);
  const { body } = await user.api.get('/account').expect(401);
  expect(body.error.code).toBe('unauthorized');
});

it('lets the address sign up again as a new user', async () => {
  const user = await server.createUser();
  await deleteAccount(user);
  await server.api.post('/auth/signup').send({ email: user.email }).expect(202);
  const [newUser] = await db
    .select()
    .from(users)
    .where(eq(users.email, user.email));
  expect(newUser).toMatchObject({
    status: 'unconfirmed',
    id: expect.not.stringMatching(user.id),
  });
});

it('purges an upload that was in flight during the deletion', async () => {
  const user = await server.createUser();
  await deleteAccount(user);
  await db.insert(media).values({ key: randomUUID(), userId: user.id });
  await mkdir(getUserMediaDirectory(config, user.id));
  await purgeDeletedAccountsJob.handle(server.context, {});
  expect(await db.$count(media, eq(media.userId, user.id))).toBe(0);
  expect(await readdir(config.MEDIA_DIRECTORY)).not.toContain(user.id);
});
