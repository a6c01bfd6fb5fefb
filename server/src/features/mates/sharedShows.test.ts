import { expect, it } from 'vitest';
import {
  createFriends,
  followUser,
  getItems,
  getNotifications,
} from '../../../test/friends.ts';
import { createShow, patchShow } from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';
import type { TopMate } from './schemas.ts';

const server = await startTestServer();

it('notifies both sides about their own show when one follows the other', async () => {
  const { owner, follower } = await createFriends(server);
  const ownerShow = await createShow(owner, { setlistId: 'both' });
  const followerShow = await createShow(follower, { setlistId: 'both' });

  expect(await getNotifications(owner, 'shared_show')).toMatchObject([
    { refId: ownerShow.id, actor: { id: follower.id } },
  ]);
  expect(await getNotifications(follower, 'shared_show')).toMatchObject([
    { refId: followerShow.id, actor: { id: owner.id } },
  ]);
});

it('matches by normalized artist, venue and date', async () => {
  const { owner, follower } = await createFriends(server);
  await createShow(owner, { artistName: 'Sigur Rós' });
  await createShow(follower, { artistName: 'sigur ros' });

  expect(await getNotifications(owner, 'shared_show')).toHaveLength(1);
});

it('does not match a partial date by name', async () => {
  const { owner, follower } = await createFriends(server);
  await createShow(owner, { artistName: 'Low', datePrecision: 'year' });
  await createShow(follower, { artistName: 'Low', datePrecision: 'year' });

  expect(await getNotifications(owner, 'shared_show')).toEqual([]);
});

it('does not connect strangers', async () => {
  const [first, second] = [
    await server.createUser(),
    await server.createUser(),
  ];
  await createShow(first, { setlistId: 'strangers' });
  await createShow(second, { setlistId: 'strangers' });

  expect(await getItems(first, '/notifications')).toEqual([]);
  expect(await getItems(first, '/mates')).toEqual([]);
});

it('notifies each side exactly once when both log at the same instant', async () => {
  const { owner, follower } = await createFriends(server);
  for (let index = 0; index < 15; index++) {
    await Promise.all(
      [owner, follower].map(user =>
        createShow(user, { setlistId: `race${index}` }),
      ),
    );
  }

  expect(await getNotifications(owner, 'shared_show')).toHaveLength(15);
  expect(await getNotifications(follower, 'shared_show')).toHaveLength(15);
});

it('notifies when a late match creates the overlap', async () => {
  const { owner, follower } = await createFriends(server);
  await createShow(owner, { setlistId: 'late' });
  const { id } = await createShow(follower);

  await patchShow(follower, id, { setlistId: 'late' }).expect(200);

  expect(await getNotifications(owner, 'shared_show')).toHaveLength(1);
});

it('withdraws both notifications when an edit ends the overlap', async () => {
  const { owner, follower } = await createFriends(server);
  const { id, artistName } = await createShow(owner);
  await createShow(follower, { artistName });

  await patchShow(owner, id, { date: '2024-02-12' }).expect(200);

  expect(await getNotifications(owner, 'shared_show')).toEqual([]);
  expect(await getNotifications(follower, 'shared_show')).toEqual([]);
});

it('keeps the notification when an edit leaves the overlap', async () => {
  const { owner, follower } = await createFriends(server);
  const { id, artistName } = await createShow(owner);
  await createShow(follower, { artistName });
  const notifications = await getNotifications(follower, 'shared_show');

  await patchShow(owner, id, { city: 'Nashville, TN' }).expect(200);

  expect(await getNotifications(follower, 'shared_show')).toEqual(
    notifications,
  );
});

it('reveals nothing of a private show', async () => {
  const { owner, follower } = await createFriends(server);
  await createShow(owner, { setlistId: 'private', visibility: 'private' });
  await createShow(follower, { setlistId: 'private' });

  expect(await getNotifications(follower, 'shared_show')).toEqual([]);
  expect(await getItems(follower, '/mates')).toEqual([]);
});

it('suspends the notification while a show is private, and does not repeat it', async () => {
  const { owner, follower } = await createFriends(server);
  const { id } = await createShow(owner, { setlistId: 'suspended' });
  await createShow(follower, { setlistId: 'suspended' });
  const notifications = await getNotifications(follower, 'shared_show');

  await patchShow(owner, id, { visibility: 'private' });
  expect(await getNotifications(follower, 'shared_show')).toEqual([]);

  await patchShow(owner, id, { visibility: 'followers' });
  expect(await getNotifications(follower, 'shared_show')).toEqual(
    notifications,
  );
});

it('ranks mates by count, then by the most recent date', async () => {
  const user = await server.createUser();
  const attendance = {
    earlier: ['2020-01-01'],
    frequent: ['2010-01-01', '2011-01-01'],
    later: ['2021-01-01'],
  };
  for (const [handle, dates] of Object.entries(attendance)) {
    const mate = await server.createUser({ handle });
    await followUser(mate, user);
    for (const date of dates) {
      await Promise.all(
        [user, mate].map(each =>
          createShow(each, { artistName: 'Wilco', date }),
        ),
      );
    }
  }

  const mates = await getItems<TopMate>(user, '/mates');

  expect(
    mates.map(({ user: { handle }, showCount }) => [handle, showCount]),
  ).toEqual([
    ['frequent', 2],
    ['later', 1],
    ['earlier', 1],
  ]);
});

it('counts only the requested year', async () => {
  const { owner, follower } = await createFriends(server);
  for (const date of ['2022-12-31', '2023-01-01']) {
    await Promise.all(
      [owner, follower].map(user =>
        createShow(user, { artistName: 'Phish', date }),
      ),
    );
  }

  expect(await getItems(owner, '/mates?year=2023')).toMatchObject([
    { showCount: 1, latestDate: '2023-01-01' },
  ]);
});

it('counts a show that is shared and tagged by both once', async () => {
  const { owner, follower } = await createFriends(server);
  const show = await createShow(owner, {
    artistName: 'Once',
    setlistId: 'once',
    taggedUserIds: [follower.id],
  });
  await createShow(follower, {
    artistName: 'Once',
    setlistId: 'once',
    taggedUserIds: [owner.id],
  });

  expect(await getItems(owner, '/mates')).toMatchObject([{ showCount: 1 }]);
  expect(await getItems(owner, `/mates/${follower.id}/shows`)).toMatchObject([
    { showId: show.id, isOwn: true },
  ]);
});

it('lists a friend who has the show as its mate', async () => {
  const { owner, follower } = await createFriends(server);
  const { id } = await createShow(owner, { setlistId: 'mates' });
  await createShow(follower, { setlistId: 'mates' });

  expect(await getItems(owner, `/shows/${id}/mates`)).toMatchObject([
    { user: { id: follower.id }, state: 'shared' },
  ]);
});
