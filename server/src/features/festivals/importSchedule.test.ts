import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { circleSet, getSets, importRows } from '../../../test/festivals.ts';
import { followUser, getNotifications } from '../../../test/friends.ts';
import { createShow } from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
const ROWS = [
  'Low Tide,Pier,2020-07-17 18:00',
  'Low Tide,Barn,2020-07-18 01:00',
  'Moth Club,Pier,2020-07-18 20:00',
];

async function setUpFestival() {
  const name = `Festival ${randomUUID()}`;
  const user = await server.createUser();
  const { editionId } = await importRows(server, name, ROWS);
  return { name, user, editionId, sets: await getSets(user, editionId) };
}

it("serves festival days and clock times in the festival's zone", async () => {
  const { sets } = await setUpFestival();
  expect(sets[1]).toMatchObject({
    date: '2020-07-17',
    day: 1,
    startTime: '01:00',
    startsAt: '2020-07-18T08:00:00.000Z',
  });
});

it('gives two tickets for an act that is circled twice in a day', async () => {
  const { user, sets } = await setUpFestival();
  const tickets = [
    await circleSet(user, sets[0]),
    await circleSet(user, sets[1]),
  ];
  expect(tickets.map(ticket => ticket.date)).toEqual([
    '2020-07-17',
    '2020-07-17',
  ]);
});

it('changes nothing when the same schedule is imported again', async () => {
  const { name, user, editionId, sets } = await setUpFestival();
  await circleSet(user, sets[0]);
  expect(await importRows(server, name, ROWS)).toEqual({
    editionId,
    isNewEdition: false,
    addedCount: 0,
    changedCount: 0,
    cancelledCount: 0,
    updatedTicketCount: 0,
  });
});

it('creates a second edition for a second weekend', async () => {
  const { name } = await setUpFestival();
  const result = await importRows(server, name, [
    'Low Tide,Pier,2020-07-24 18:00',
  ]);
  expect(result.isNewEdition).toBe(true);
});

it("keeps the ids of an artist's moved sets by nearest time", async () => {
  const { name, user, editionId, sets } = await setUpFestival();
  await importRows(server, name, [
    'LOW TIDE,Pier,2020-07-18 00:30',
    'Low Tide,Barn,2020-07-17 19:00',
    ROWS[2],
  ]);
  expect((await getSets(user, editionId)).map(set => set.id)).toEqual([
    sets[1].id,
    sets[0].id,
    sets[2].id,
  ]);
});

it("sends a moved set's ticket with its new date in the next pull", async () => {
  const { name, user, sets } = await setUpFestival();
  const ticket = await circleSet(user, sets[0]);
  const { cursor } = (await user.api.get('/shows')).body;
  await importRows(server, name, [
    'Low Tide,Pier,2020-07-18 18:00',
    ROWS[1],
    ROWS[2],
  ]);
  const { shows } = (await user.api.get('/shows').query({ cursor })).body;
  expect(shows).toMatchObject([{ id: ticket.id, date: '2020-07-18' }]);
});

it("notifies a friend whose show a moved set's ticket now matches", async () => {
  const { name, user, sets } = await setUpFestival();
  const friend = await server.createUser();
  await followUser(friend, user);
  const { artistName, venueName } = await circleSet(user, sets[0]);
  await createShow(friend, { artistName, venueName, date: '2020-07-18' });
  await importRows(server, name, [
    'Low Tide,Pier,2020-07-18 18:00',
    ROWS[1],
    ROWS[2],
  ]);
  expect(await getNotifications(friend, 'shared_show')).toHaveLength(1);
});

it('cancels a missing set and keeps its ticket', async () => {
  const { name, user, editionId, sets } = await setUpFestival();
  const ticket = await circleSet(user, sets[2]);
  await importRows(server, name, ROWS.slice(0, 2));
  expect((await getSets(user, editionId)).at(-1)).toMatchObject({
    id: sets[2].id,
    isCancelled: true,
  });
  await user.api.get(`/shows/${ticket.id}`).expect(200);
});

it('leaves a cancelled set out of setCount', async () => {
  const { name, user } = await setUpFestival();
  await importRows(server, name, ROWS.slice(0, 2));
  const { body } = await user.api.get('/festivals').query({ query: name });
  expect(body.editions).toMatchObject([{ setCount: 2 }]);
});

it('restores a cancelled set that returns', async () => {
  const { name, user, editionId, sets } = await setUpFestival();
  await importRows(server, name, ROWS.slice(0, 2));
  await importRows(server, name, ROWS);
  expect(await getSets(user, editionId)).toEqual(sets);
});
