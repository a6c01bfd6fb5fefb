import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildEdition,
  buildSetDraft,
  circleSet,
  getSets,
} from '../../../test/festivals.ts';
import { createShow } from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { follows } from '../../db/schema/social.ts';

const server = await startTestServer();

/** An ended edition with one set, on the night of its second day. */
async function createEdition() {
  const [user, follower] = [
    await server.createUser(),
    await server.createUser(),
  ];
  await server.context.db
    .insert(follows)
    .values({ followerId: follower.id, followeeId: user.id });
  const id = randomUUID();
  const path = `/festivals/${id}`;
  await user.api.put(path).send(buildEdition(2020)).expect(200);
  const draft = buildSetDraft('Low Tide', '2020-07-18', { startTime: '01:00' });
  await user.api
    .post(`${path}/sets`)
    .send({ sets: [draft] })
    .expect(200);
  const [set] = await getSets(user, id);
  return { user, follower, id, path, set };
}

async function listShows(user) {
  return (await user.api.get('/shows').expect(200)).body.shows;
}

describe('correcting an edition', () => {
  it('moves sets and tickets with both dates', async () => {
    const { user, path, set } = await createEdition();
    await circleSet(user, set);
    await user.api.put(path).send(buildEdition(2021)).expect(200);
    expect(await listShows(user)).toMatchObject([{ date: '2021-07-18' }]);
  });

  it('keeps clock times in another zone', async () => {
    const { user, id, path } = await createEdition();
    await user.api
      .put(path)
      .send(buildEdition(2020, { timeZone: 'Asia/Tokyo' }))
      .expect(200);
    expect(await getSets(user, id)).toMatchObject([
      { startTime: '01:00', startsAt: '2020-07-18T16:00:00.000Z' },
    ]);
  });

  it('leaves sets on their days when a day is added', async () => {
    const { user, id, path } = await createEdition();
    await user.api
      .put(path)
      .send(buildEdition(2020, { startDate: '2020-07-16' }))
      .expect(200);
    expect(await getSets(user, id)).toMatchObject([{ date: '2020-07-18' }]);
  });

  it('refuses to drop a day that has sets', async () => {
    const { user, path } = await createEdition();
    const response = await user.api
      .put(path)
      .send(buildEdition(2020, { endDate: '2020-07-17' }));
    expect(response.body.error.code).toBe('sets_outside_dates');
  });

  it("refuses to move another user's tickets", async () => {
    const { user, follower, path, set } = await createEdition();
    await circleSet(follower, set);
    const response = await user.api.put(path).send(buildEdition(2021));
    expect(response.body.error.code).toBe('festival_has_other_tickets');
  });

  it('prints the new venue and city on tickets', async () => {
    const { user, path, set } = await createEdition();
    await createShow(user, {
      festivalSetId: set.id,
      venueName: 'The Orchard',
      city: 'Bergen',
    });
    const corrections = { venueName: 'The Quay', city: 'Oslo' };
    await user.api.put(path).send(buildEdition(2020, corrections)).expect(200);
    expect(await listShows(user)).toMatchObject([corrections]);
  });
});

describe('removing an edition', () => {
  it("deletes its author's tickets", async () => {
    const { user, path, set } = await createEdition();
    await circleSet(user, set);
    await user.api.delete(path).expect(204);
    expect(await listShows(user)).toEqual([]);
  });

  it('keeps the schedule for another user with a ticket', async () => {
    const { user, follower, id, path, set } = await createEdition();
    await circleSet(follower, set);
    await user.api.delete(path).expect(204);
    expect(await getSets(follower, id)).toHaveLength(1);
  });
});

describe('removing a set', () => {
  it('deletes one without tickets', async () => {
    const { user, id, path, set } = await createEdition();
    await user.api.delete(`${path}/sets/${set.id}`).expect(204);
    expect(await getSets(user, id)).toEqual([]);
  });

  it('cancels one with a ticket', async () => {
    const { user, follower, id, path, set } = await createEdition();
    await circleSet(follower, set);
    await user.api.delete(`${path}/sets/${set.id}`).expect(204);
    expect(await getSets(user, id)).toMatchObject([{ isCancelled: true }]);
  });

  it('is refused for a follower', async () => {
    const { follower, path, set } = await createEdition();
    await follower.api.delete(`${path}/sets/${set.id}`).expect(404);
  });
});

it('drops an unlisted set from the schedule with its ticket', async () => {
  const { user, id } = await createEdition();
  const show = await createShow(user, {
    date: '2020-07-17',
    festivalEditionId: id,
    festivalSetId: randomUUID(),
    unlistedSet: { stage: null, startTime: null },
  });
  await user.api.delete(`/shows/${show.id}`).expect(204);
  expect(await getSets(user, id)).toHaveLength(1);
});
