import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { createShow, patchShow, putShow } from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { getInstant } from '../../../test/time.ts';

const server = await startTestServer();
const user = await server.createUser();

const createOldShow = (overrides = {}) =>
  createShow(user, { updatedAt: getInstant(-100), ...overrides });

it("keeps two phones' edits to different fields", async () => {
  const { id } = await createOldShow();
  await patchShow(user, id, { review: 'Loud', updatedAt: getInstant(-1) });

  const response = await patchShow(user, id, {
    stars: 3,
    updatedAt: getInstant(-2),
  });

  expect(response.body).toMatchObject({ review: 'Loud', stars: 3 });
});

it('ends with the latest value of each field in any order of arrival', async () => {
  const editArbitrary = fc.record({
    hoursAgo: fc.integer({ min: 1, max: 99 }),
    field: fc.constantFrom('review', 'city'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(editArbitrary, { minLength: 1, maxLength: 6 }),
      async edits => {
        const show = await createOldShow();
        const expected = { review: show.review, city: show.city };
        for (const { field, hoursAgo } of edits) {
          await patchShow(user, show.id, {
            [field]: `${hoursAgo}`,
            updatedAt: getInstant(-hoursAgo),
          }).expect(200);
        }
        for (const { field, hoursAgo } of edits.toSorted(
          (a, b) => b.hoursAgo - a.hoursAgo,
        )) {
          expected[field] = `${hoursAgo}`;
        }

        expect((await user.api.get(`/shows/${show.id}`)).body).toMatchObject(
          expected,
        );
      },
    ),
    { seed: 1, numRuns: 15 },
  );
});

it('treats the event as one field', async () => {
  const { id, artistName } = await createOldShow();
  await patchShow(user, id, { city: 'Memphis', updatedAt: getInstant(-1) });

  const response = await patchShow(user, id, {
    artistName: 'Older edit',
    updatedAt: getInstant(-2),
  });

  expect(response.body).toMatchObject({ artistName, city: 'Memphis' });
});

it('lets the later arrival win a tie', async () => {
  const { id } = await createOldShow();
  const updatedAt = getInstant(-1);
  await patchShow(user, id, { stars: 1, updatedAt });

  expect((await patchShow(user, id, { stars: 2, updatedAt })).body.stars).toBe(
    2,
  );
});

it('corrects updatedAt by X-Client-Time', async () => {
  const { id } = await createOldShow();
  await patchShow(user, id, { stars: 1, updatedAt: getInstant(-1) });

  const response = await patchShow(user, id, {
    stars: 2,
    updatedAt: getInstant(-24),
  }).set('X-Client-Time', getInstant(-24));

  expect(response.body.stars).toBe(2);
});

it('clamps a future updatedAt to now', async () => {
  const { id } = await createOldShow();
  await patchShow(user, id, { stars: 1, updatedAt: getInstant(24) });

  expect((await patchShow(user, id, { stars: 2 })).body.stars).toBe(2);
});

it('lets an edit replace the version that it was made on', async () => {
  const { id, updatedAt } = await createShow(user, { stars: 1 });

  const response = await patchShow(user, id, {
    stars: 2,
    updatedAt: getInstant(-1),
    baseUpdatedAt: updatedAt,
  });

  expect(response.body.stars).toBe(2);
});

it('clears the stars with null', async () => {
  const { id } = await createShow(user, { stars: 4 });

  expect((await patchShow(user, id, { stars: null })).body.stars).toBeNull();
});

it('never changes designSeed', async () => {
  const { id } = await createShow(user, { designSeed: 7 });

  expect((await putShow(user, { designSeed: 8 }, id)).body.designSeed).toBe(7);
});

it('makes a matched show unmatched when its date changes', async () => {
  const { id } = await createShow(user, {
    setlistId: 'abc',
    setlistUrl: 'https://www.setlist.fm/setlist/abc.html',
  });

  const response = await patchShow(user, id, { date: '2024-02-10' });

  expect(response.body).toMatchObject({
    matchState: 'unmatched',
    setlistId: null,
    setlistUrl: null,
  });
});

it('refuses an edit that makes the show a duplicate', async () => {
  const { artistName } = await createShow(user);
  const { id } = await createShow(user);

  await patchShow(user, id, { artistName }).expect(409);
});

it('keeps the time of first publication', async () => {
  const { id, publishedAt } = await createShow(user);
  await patchShow(user, id, { visibility: 'private' });

  expect(
    (await patchShow(user, id, { visibility: 'followers' })).body.publishedAt,
  ).toBe(publishedAt);
});

it('refuses every write to a deleted show', async () => {
  const { id } = await createShow(user);
  await user.api.delete(`/shows/${id}`).expect(204);

  expect((await patchShow(user, id, { stars: 1 })).body.error.code).toBe(
    'show_deleted',
  );
  expect((await putShow(user, {}, id)).body.error.code).toBe('show_deleted');
});

it('accepts a repeated delete', async () => {
  const { id } = await createShow(user);
  await user.api.delete(`/shows/${id}`).expect(204);

  await user.api.delete(`/shows/${id}`).expect(204);
});

it("does not let a user edit or delete another's show", async () => {
  const show = await createShow(user);
  const stranger = await server.createUser();

  await patchShow(stranger, show.id, { stars: 1 }).expect(404);
  await stranger.api.delete(`/shows/${show.id}`).expect(404);

  expect((await user.api.get(`/shows/${show.id}`)).body).toEqual(show);
});

it('publishes a private show when it is opened to followers', async () => {
  const { id, publishedAt } = await createShow(user, { visibility: 'private' });

  const response = await patchShow(user, id, { visibility: 'followers' });

  expect([publishedAt, response.body.publishedAt]).toEqual([
    null,
    expect.any(String),
  ]);
});
