import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import duplicates from '../../../test/fixtures/duplicates.json' with { type: 'json' };
import { createFestivalSet } from '../../../test/festivalSets.ts';
import { buildShow, createShow, putShow } from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { getLatestToday } from './events.ts';
import { type NewShow, showSchema } from './schemas.ts';

const server = await startTestServer();
const user = await server.createUser();

it('returns the stored show in the documented shape', async () => {
  const show = await createShow(user, {
    stars: 4,
    supportingArtists: ['Tyler, The "Creator"'],
  });

  expect(showSchema.parse(show)).toEqual(show);
  expect(show).toMatchObject({
    stars: 4,
    date: '2024-02-11',
    designSeed: 4_000_000_000,
    supportingArtists: ['Tyler, The "Creator"'],
  });
});

it('derives matchState from setlistId', async () => {
  expect(await createShow(user)).toMatchObject({ matchState: 'unmatched' });
  expect(await createShow(user, { setlistId: 'abc123' })).toMatchObject({
    matchState: 'matched',
  });
});

it('stores a month as its first day', async () => {
  expect(
    await createShow(user, { date: '1999-07-23', datePrecision: 'month' }),
  ).toMatchObject({ date: '1999-07-01' });
});

it('counts the review limit in code points', async () => {
  await putShow(user, { review: '🎸'.repeat(500) }).expect(201);
  await putShow(user, { review: '🎸'.repeat(501) }).expect(400);
});

it('accepts names of the maximum length', async () => {
  const name = String.fromCodePoint(
    ...Array.from({ length: 500 }, (_, index) => 0x20000 + index * 37),
  );

  expect(
    await createShow(user, { artistName: name, venueName: name }),
  ).toMatchObject({ artistName: name });
});

it.each([
  ['stars', 5],
  ['stars', 2.5],
  ['artistName', '  '],
  ['artistName', 'a\0b'],
  ['review', '\ud83c'],
  ['date', '2023-02-29'],
  ['date', '0000-01-01'],
  ['designSeed', 2 ** 32],
  ['setlistUrl', 'https://www.setlist.fm.example.com/'],
])('returns 400 that names %s when it is %j', async (field, value) => {
  const response = await putShow(user, { [field]: value }).expect(400);

  expect(response.body.error.details).toEqual({ field });
});

it('accepts today in the time zone that is furthest ahead', async () => {
  await putShow(user, { date: getLatestToday() }).expect(201);
});

it('refuses a future date', async () => {
  const response = await putShow(user, { date: '2999-01-01' }).expect(422);

  expect(response.body.error.code).toBe('future_date');
});

it("does not overwrite another user's show", async () => {
  const show = await createShow(user);

  await putShow(await server.createUser(), { stars: 1 }, show.id).expect(404);

  expect((await user.api.get(`/shows/${show.id}`)).body).toEqual(show);
});

describe('duplicates', () => {
  it.each(duplicates.cases)(
    '$title: $isDuplicate',
    async ({ existing, candidate, isDuplicate }) => {
      const owner = await server.createUser();
      const [first, second] = [existing, candidate].map(
        side => ({ ...duplicates.base, ...side }) as NewShow,
      );
      for (const id of [first?.festivalSetId, second?.festivalSetId]) {
        if (id) {
          await createFestivalSet(server, { id, date: duplicates.base.date });
        }
      }
      await createShow(owner, first);

      await putShow(owner, second).expect(isDuplicate ? 409 : 201);
    },
  );

  it('names the existing show', async () => {
    const show = await createShow(user, { setlistId: 'named' });

    const response = await putShow(user, { setlistId: 'named' });

    expect(response.body.error).toMatchObject({
      code: 'duplicate_show',
      details: { existingShowId: show.id },
    });
  });

  it('stores one of two simultaneous manual shows', async () => {
    const responses = await Promise.all(
      [1, 2].map(() => putShow(user, { artistName: 'Simultaneous' })),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([
      201, 409,
    ]);
  });
});

describe('a repeated request', () => {
  it('returns the first outcome for the same Idempotency-Key', async () => {
    const id = randomUUID();
    const first = await putShow(user, { stars: 2 }, id).set(
      'Idempotency-Key',
      id,
    );

    const second = await putShow(user, { stars: 3 }, id)
      .set('Idempotency-Key', id)
      .expect(201);

    expect(second.body).toEqual(first.body);
  });

  it('creates one show when both arrive at once', async () => {
    const owner = await server.createUser();
    const id = randomUUID();

    await Promise.all(
      [1, 2, 3].map(() =>
        putShow(owner, {}, id).set('Idempotency-Key', id).expect(201),
      ),
    );

    expect((await owner.api.get('/shows')).body.shows).toHaveLength(1);
  });

  it('is not a duplicate of itself without a key', async () => {
    const [id, body] = [randomUUID(), buildShow()];
    await putShow(user, body, id).expect(201);

    await putShow(user, body, id).expect(201);
  });

  it('is refused when the key was used for another show', async () => {
    await putShow(user).set('Idempotency-Key', 'reused').expect(201);

    await putShow(user).set('Idempotency-Key', 'reused').expect(422);
  });

  it("does not return another user's outcome", async () => {
    const id = randomUUID();
    await putShow(user, {}, id).set('Idempotency-Key', id).expect(201);

    await putShow(await server.createUser(), {}, id)
      .set('Idempotency-Key', id)
      .expect(404);
  });
});

describe('a festival set', () => {
  it("takes the set's future date and stays unpublished", async () => {
    const set = await createFestivalSet(server, { date: '2999-07-18' });

    const show = await createShow(user, { festivalSetId: set.id });

    expect(show).toMatchObject({
      date: '2999-07-18',
      festivalEditionId: set.editionId,
      publishedAt: null,
      festival: {
        name: 'Harbor Lights',
        upcomingUntil: '2999-07-19T06:00:00.000Z',
      },
    });
  });

  it('is published at once when its day has ended', async () => {
    const set = await createFestivalSet(server, { date: '2020-07-18' });

    expect(
      (await createShow(user, { festivalSetId: set.id })).publishedAt,
    ).not.toBeNull();
  });

  it('is refused when the caller may not see its edition', async () => {
    const set = await createFestivalSet(server, {
      date: '2999-07-18',
      authorId: (await server.createUser()).id,
    });

    const response = await putShow(user, { festivalSetId: set.id }).expect(422);

    expect(response.body.error.code).toBe('festival_not_found');
  });
});
