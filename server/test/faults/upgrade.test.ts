import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import { afterAll, expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { listOpenReports } from '../../src/features/moderation/operator.ts';
import { createTemporaryDatabase } from '../databases.ts';
import { buildShow } from '../shows.ts';
import { startTestServer } from '../testServer.ts';
import { applyFirstMigration } from './support/firstMigration.ts';

const FIXTURE_URL = new URL('../fixtures/database-v1.sql', import.meta.url);

const getId = (suffix: number) =>
  `00000000-0000-4000-8000-${String(suffix).padStart(12, '0')}`;
const OWNER_ID = getId(1);
const BLOCKED_USER_ID = getId(4);
const SHOW_ID = getId(101);
const FESTIVAL_SHOW_ID = getId(102);
const PRIVATE_SHOW_ID = getId(103);
const DELETED_SHOW_ID = getId(106);
const PHOTO_KEY = getId(201);
const EDITION_ID = getId(301);
const DRAFT_IMPORT_ID = getId(402);

const database = await createTemporaryDatabase();
afterAll(database.drop);
const fixture = await readFile(FIXTURE_URL, 'utf8');
const client = new pg.Client(database.url);
await client.connect();
await applyFirstMigration(client);
await client.query(fixture);
const { rows: tables } = await client.query<{ name: string }>(
  `select tablename as name from pg_tables where schemaname = 'public'`,
);
await client.end();

await migrateDatabase(database.url);
const { api, context } = await startTestServer({ DATABASE_URL: database.url });
const asOwner = { Authorization: 'Bearer owner-token' };
const asFollower = { Authorization: 'Bearer follower-token' };

async function getBody(headers: Record<string, string>, url: string) {
  const response = await api.get(url).set(headers).expect(200);
  return response.body;
}

it('has fixture rows for every table of version 1', () => {
  expect(
    tables.filter(({ name }) => !fixture.includes(`insert into ${name} `)),
  ).toEqual([]);
});

it('keeps the account and its session', async () => {
  expect(await getBody(asOwner, '/account')).toMatchObject({
    handle: 'owner',
    email: 'owner@example.com',
    avatarKey: getId(202),
    requiresFollowApproval: true,
  });
});

it('accepts a pending sign-in code', async () => {
  await api
    .post('/auth/confirm')
    .send({ email: 'newcomer@example.com', code: '123456' })
    .expect(200);
});

it('keeps every field of a show', async () => {
  expect(await getBody(asOwner, `/shows/${SHOW_ID}`)).toMatchObject({
    artistName: 'Low Tide',
    artistMbid: getId(701),
    supportingArtists: ['Sjø, Salt'],
    venueName: 'The Orchard',
    city: 'Bergen',
    date: '2024-02-11',
    datePrecision: 'day',
    setlistId: '63a1b2c3',
    setlistUrl: 'https://www.setlist.fm/setlist/63a1b2c3.html',
    stars: 4,
    review: "It's <b>loud</b> 🎸",
    kind: 'first',
    photoKey: PHOTO_KEY,
    designSeed: 4_000_000_000,
    visibility: 'followers',
    publishedAt: '2025-01-10T12:00:00.000Z',
    createdAt: '2025-01-10T12:00:00.000Z',
    updatedAt: '2025-01-11T12:00:00.000Z',
  });
});

it("continues a sync from a phone's cursor", async () => {
  const position = [1, 'ffffffff-ffff-ffff-ffff-ffffffffffff'];
  const cursor = Buffer.from(JSON.stringify(position)).toString('base64url');

  expect(await getBody(asOwner, `/shows?cursor=${cursor}`)).toMatchObject({
    shows: [
      { id: FESTIVAL_SHOW_ID, festival: { name: 'Tideline', stage: 'Main' } },
      { id: PRIVATE_SHOW_ID, datePrecision: 'year', visibility: 'private' },
    ],
    deletedIds: [DELETED_SHOW_ID],
    favorites: { showIds: [null, SHOW_ID, null, null] },
  });
});

it('recognizes a duplicate by its stored name key', async () => {
  await api
    .put(`/shows/${getId(199)}`)
    .set(asOwner)
    .send(buildShow({ artistName: 'low tide', venueName: 'The Orchard' }))
    .expect(409);
});

it('finds a photo at its stored path', async () => {
  const directory = path.join(context.config.MEDIA_DIRECTORY, OWNER_ID);
  await mkdir(directory);
  await writeFile(path.join(directory, `${PHOTO_KEY}.full.jpg`), 'photo');

  await api.get(`/media/${PHOTO_KEY}`).set(asFollower).expect(200);
});

it('keeps a private show private', async () => {
  await api.get(`/shows/${PRIVATE_SHOW_ID}`).set(asFollower).expect(404);
});

it.each([
  ['/followers', asOwner, [{ handle: 'follower' }]],
  ['/follow-requests', asOwner, [{ handle: 'requester' }]],
  ['/blocks', asOwner, [{ handle: 'blocked' }]],
  ['/mates', asOwner, [{ user: { handle: 'follower' }, showCount: 1 }]],
  ['/notifications', asOwner, [{ type: 'new_follower', read: true }]],
  ['/suggestions', asFollower, [{ showId: FESTIVAL_SHOW_ID }]],
  [
    '/feed',
    asFollower,
    [{ show: { id: FESTIVAL_SHOW_ID } }, { show: { id: SHOW_ID } }],
  ],
  [
    '/push-tokens/push-token/notifications',
    asFollower,
    [{ type: 'suggestion' }],
  ],
])('keeps the items of %s', async (url, headers, items) => {
  expect(await getBody(headers, url)).toMatchObject({ items });
});

it('keeps an open invite', async () => {
  expect(await getBody({}, '/invites/invite-token')).toMatchObject({
    inviterHandle: 'owner',
    show: { artistName: 'Low Tide' },
  });
});

it("keeps a festival's schedule", async () => {
  expect(await getBody(asOwner, `/festivals/${EDITION_ID}/sets`)).toMatchObject(
    {
      edition: { name: 'Tideline', setCount: 1 },
      sets: [{ artistName: 'Glass Harbour', startTime: '21:00' }],
    },
  );
});

it('keeps a completed import', async () => {
  const { imports } = await getBody(asOwner, '/imports');

  expect(imports).toContainEqual(
    expect.objectContaining({ name: 'shows.csv', importedCount: 1 }),
  );
});

it('previews the fetched pages of a draft import', async () => {
  await api
    .post(`/imports/${DRAFT_IMPORT_ID}/preview`)
    .set(asOwner)
    .send({})
    .expect(200, /Night Ferry/);
});

it('does not apply a request whose Idempotency-Key is stored', async () => {
  await api
    .post('/reports')
    .set({ ...asOwner, 'Idempotency-Key': 'stored-key' })
    .send({ userId: BLOCKED_USER_ID, reason: 'spam' })
    .expect(204);

  expect(await listOpenReports(context.db)).toMatchObject([
    { reportedHandle: 'blocked', comment: 'Sells tickets' },
  ]);
});
