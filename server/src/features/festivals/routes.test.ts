import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  addEdition,
  buildEdition,
  buildSetDraft,
  circleSet,
  getSets,
  importRows,
} from '../../../test/festivals.ts';
import { createShow, patchShow } from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { festivalSets } from '../../db/schema/festivals.ts';
import { follows } from '../../db/schema/social.ts';
import { users } from '../../db/schema/users.ts';
import { publishFestivalDaysJob } from './jobs.ts';

const server = await startTestServer();
const { db } = server.context;
const PAST_YEAR = 2020;
const FUTURE_YEAR = 2099;

async function createFollowedUser() {
  const [user, follower] = [
    await server.createUser(),
    await server.createUser(),
  ];
  await db
    .insert(follows)
    .values({ followerId: follower.id, followeeId: user.id });
  return { user, follower };
}

async function importEdition(year) {
  const { editionId } = await importRows(server, randomUUID(), [
    `Moth Club,Pier,${year}-07-17 20:00`,
  ]);
  return editionId;
}

async function listEditionIds(user) {
  return (await user.api.get('/festivals')).body.editions.map(
    edition => edition.id,
  );
}

function endFestivalDay(setId) {
  return db
    .update(festivalSets)
    .set({ dayEndsAt: new Date(0) })
    .where(eq(festivalSets.id, setId));
}

describe("a user's edition", () => {
  it('is hidden from followers until it has ended', async () => {
    const { user, follower } = await createFollowedUser();
    const id = await addEdition(user, FUTURE_YEAR);
    expect(await listEditionIds(follower)).not.toContain(id);
    await follower.api.get(`/festivals/${id}/sets`).expect(404);
  });

  it('is visible to followers once it has ended', async () => {
    const { user, follower } = await createFollowedUser();
    const id = await addEdition(user, PAST_YEAR);
    expect(await listEditionIds(follower)).toContain(id);
  });

  it('is visible to followers once shared', async () => {
    const { user, follower } = await createFollowedUser();
    const id = await addEdition(user, FUTURE_YEAR);
    await user.api
      .patch(`/festivals/${id}`)
      .send({ isShared: true })
      .expect(200);
    expect(await getSets(follower, id)).toHaveLength(1);
  });

  it('is hidden from strangers', async () => {
    const id = await addEdition(await server.createUser(), PAST_YEAR);
    await (
      await server.createUser()
    ).api
      .get(`/festivals/${id}/sets`)
      .expect(404);
  });

  it('cannot be replaced, shared or removed by a follower', async () => {
    const { user, follower } = await createFollowedUser();
    const path = `/festivals/${await addEdition(user, PAST_YEAR)}`;
    await follower.api.put(path).send(buildEdition(PAST_YEAR)).expect(404);
    await follower.api.patch(path).send({ isShared: true }).expect(404);
    await follower.api.delete(path).expect(404);
  });

  it('leaves the list when its author removes it', async () => {
    const user = await server.createUser();
    const id = await addEdition(user, PAST_YEAR);
    await user.api.delete(`/festivals/${id}`).expect(204);
    expect(await listEditionIds(user)).not.toContain(id);
  });

  it.each([
    ['removal', (user, id) => user.api.delete(`/festivals/${id}`).expect(204)],
    [
      "its author's deletion",
      user => db.delete(users).where(eq(users.id, user.id)),
    ],
  ])("stays readable to a ticket's owner after %s", async (_event, act) => {
    const { user, follower } = await createFollowedUser();
    const id = await addEdition(user, PAST_YEAR);
    await circleSet(follower, (await getSets(follower, id))[0]);
    await act(user, id);
    expect(await getSets(follower, id)).toHaveLength(1);
  });

  it('refuses an endDate before startDate', async () => {
    const user = await server.createUser();
    const edition = buildEdition(PAST_YEAR, { endDate: '2020-07-16' });
    const response = await user.api
      .put(`/festivals/${randomUUID()}`)
      .send(edition)
      .expect(400);
    expect(response.body.error.details).toEqual({ field: 'endDate' });
  });
});

describe('POST /festivals/{id}/sets', () => {
  it('adds nothing when it is repeated', async () => {
    const user = await server.createUser();
    const id = await addEdition(user, PAST_YEAR);
    const sets = [
      buildSetDraft('Moth Club', '2020-07-18', { startTime: '01:00' }),
    ];
    await user.api
      .post(`/festivals/${id}/sets`)
      .send({ sets })
      .expect({ addedCount: 1 });
    await user.api
      .post(`/festivals/${id}/sets`)
      .send({ sets })
      .expect({ addedCount: 0 });
  });

  it('refuses a day outside the edition', async () => {
    const user = await server.createUser();
    const id = await addEdition(user, PAST_YEAR);
    await user.api
      .post(`/festivals/${id}/sets`)
      .send({ sets: [buildSetDraft('A', '2020-07-20')] })
      .expect(400);
  });
});

describe('a set that is added with its ticket', () => {
  async function addSecretSet(user) {
    const editionId = await importEdition(FUTURE_YEAR);
    const ticket = await createShow(user, {
      artistName: 'Secret Guest',
      date: '2099-07-17',
      festivalEditionId: editionId,
      festivalSetId: randomUUID(),
      unlistedSet: { stage: 'Barn', startTime: '01:30' },
    });
    return { editionId, setId: ticket.festivalSetId };
  }

  it("joins its author's schedule in the night after its day", async () => {
    const user = await server.createUser();
    const { editionId, setId } = await addSecretSet(user);
    expect((await getSets(user, editionId)).at(-1)).toMatchObject({
      id: setId,
      stage: 'Barn',
      startsAt: '2099-07-18T08:30:00.000Z',
    });
  });

  it('is hidden from followers until its day has ended', async () => {
    const { user, follower } = await createFollowedUser();
    const { editionId, setId } = await addSecretSet(user);
    expect(await getSets(follower, editionId)).toHaveLength(1);
    await endFestivalDay(setId);
    await publishFestivalDaysJob.handle(server.context, {});
    expect(await getSets(follower, editionId)).toHaveLength(2);
  });
});

describe('friends who saw a set', () => {
  const listFriends = async (user, id) =>
    (await user.api.get(`/festivals/${id}/friends`)).body.friends;

  it('appear when the job has published the ended day', async () => {
    const { user, follower } = await createFollowedUser();
    const id = await importEdition(FUTURE_YEAR);
    const [set] = await getSets(user, id);
    await circleSet(user, set);
    await publishFestivalDaysJob.handle(server.context, {});
    expect(await listFriends(follower, id)).toEqual([]);

    await endFestivalDay(set.id);
    await publishFestivalDaysJob.handle(server.context, {});
    expect(await listFriends(follower, id)).toMatchObject([
      { handle: user.handle, setIds: [set.id] },
    ]);
  });

  it.each([
    ['Pacific/Kiritimati', '2099-07-17T16:00:00.000Z'],
    ['Asia/Kathmandu', '2099-07-18T00:15:00.000Z'],
    ['Pacific/Honolulu', '2099-07-18T16:00:00.000Z'],
  ])('are held back until 06:00 in %s', async (timeZone, dayEndsAt) => {
    const user = await server.createUser();
    const id = await addEdition(user, FUTURE_YEAR);
    await user.api
      .put(`/festivals/${id}`)
      .send(buildEdition(FUTURE_YEAR, { timeZone }))
      .expect(200);
    const [set] = await db
      .select()
      .from(festivalSets)
      .where(eq(festivalSets.editionId, id));
    expect(new Date(set.dayEndsAt).toISOString()).toBe(dayEndsAt);
  });

  it('leave out a private ticket', async () => {
    const { user, follower } = await createFollowedUser();
    const id = await importEdition(PAST_YEAR);
    const ticket = await circleSet(user, (await getSets(user, id))[0]);
    await patchShow(user, ticket.id, { visibility: 'private' }).expect(200);
    expect(await listFriends(follower, id)).toEqual([]);
  });
});

it('finds an edition by an artist without regard to accents', async () => {
  const { editionId } = await importRows(server, 'Fieldwork', [
    'Café Þoka,Pier,2020-05-22 20:00',
  ]);
  const user = await server.createUser();
  const { body } = await user.api
    .get('/festivals')
    .query({ query: 'cafe thoka' });
  expect(body.editions).toMatchObject([
    { id: editionId, matchedArtists: ['Café Þoka'] },
  ]);
});
