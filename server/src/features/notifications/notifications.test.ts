import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createFestivalSet } from '../../../test/festivalSets.ts';
import { createFriends, followUser, getItems } from '../../../test/friends.ts';
import { createShow } from '../../../test/shows.ts';
import { startTestServer, type TestUser } from '../../../test/testServer.ts';
import { createSession } from '../auth/sessions.ts';
import { type Notification, notificationPageSchema } from './schemas.ts';

const server = await startTestServer();

async function getUnreadCount(user: TestUser): Promise<number> {
  return (await user.api.get('/notifications/unread-count')).body.unreadCount;
}

async function shareFestival(...attendees: TestUser[]): Promise<void> {
  const editionId = randomUUID();
  for (const date of ['2020-07-17', '2020-07-18', '2020-07-19']) {
    const set = await createFestivalSet(server, { editionId, date });
    for (const attendee of attendees) {
      await createShow(attendee, { festivalSetId: set.id });
    }
  }
}

async function registerToken(
  user: TestUser,
  token: string = randomUUID(),
): Promise<string> {
  await user.api
    .put(`/push-tokens/${token}`)
    .send({ platform: 'ios' })
    .expect(204);
  return token;
}

const getUndelivered = (user: TestUser, token: string) =>
  getItems<Notification>(user, `/push-tokens/${token}/notifications`);

it('notifies of a new follower, unread', async () => {
  const { owner, follower } = await createFriends(server);

  expect(await getItems(owner, '/notifications')).toMatchObject([
    { type: 'new_follower', refId: follower.id, read: false, show: null },
  ]);
  expect(await getUnreadCount(owner)).toBe(1);
});

it('displays the notifications of one festival as one', async () => {
  const { owner, follower } = await createFriends(server);
  await shareFestival(owner, follower);

  const { items } = notificationPageSchema.parse(
    (await follower.api.get('/notifications')).body,
  );

  expect(items).toMatchObject([
    { type: 'shared_show', group: { showCount: 3, actorCount: 1 } },
  ]);
  expect(await getUnreadCount(follower)).toBe(1);
});

it('marks only the given notification as read', async () => {
  const { owner, follower } = await createFriends(server);
  await shareFestival(owner, follower);
  const [newest] = await getItems<Notification>(owner, '/notifications');

  await owner.api
    .post('/notifications/read')
    .send({ ids: [newest?.id] })
    .expect(204);

  expect(await getItems(owner, '/notifications')).toMatchObject([
    { read: true },
    { read: false },
  ]);
});

it('marks all as read', async () => {
  const { owner } = await createFriends(server);

  await owner.api.post('/notifications/read').send({}).expect(204);

  expect(await getUnreadCount(owner)).toBe(0);
});

it("does not mark another user's notification", async () => {
  const { owner, follower } = await createFriends(server);
  const [notification] = await getItems<Notification>(owner, '/notifications');

  await follower.api
    .post('/notifications/read')
    .send({ ids: [notification?.id] });

  expect(await getUnreadCount(owner)).toBe(1);
});

describe('a push token', () => {
  it('receives a notification until it acknowledges it, apart from other tokens', async () => {
    const user = await server.createUser();
    const [phone, tablet] = [
      await registerToken(user),
      await registerToken(user),
    ];
    await followUser(await server.createUser(), user);
    const ids = (await getUndelivered(user, phone)).map(({ id }) => id);

    await user.api
      .post(`/push-tokens/${phone}/deliveries`)
      .send({ ids })
      .expect(204);

    expect(await getUndelivered(user, phone)).toEqual([]);
    expect(await getUndelivered(user, tablet)).toHaveLength(1);
  });

  it('receives what arrived between the sign-in and its registration', async () => {
    const { owner } = await createFriends(server);

    expect(
      await getUndelivered(owner, await registerToken(owner)),
    ).toHaveLength(1);
  });

  it('receives nothing from before the sign-in', async () => {
    const { owner } = await createFriends(server);
    const sessionToken = await createSession(server.context.db, owner.id);
    owner.api.auth(sessionToken, { type: 'bearer' });

    expect(await getUndelivered(owner, await registerToken(owner))).toEqual([]);
  });

  it('belongs to the account that registered it last', async () => {
    const [first, second] = [
      await server.createUser(),
      await server.createUser(),
    ];
    const token = await registerToken(first);

    await registerToken(second, token);

    await first.api.get(`/push-tokens/${token}/notifications`).expect(404);
  });
});
