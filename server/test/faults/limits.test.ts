import { sql } from 'drizzle-orm';
import { afterAll, expect, it, vi } from 'vitest';
import { addEdition, buildSetDraft } from '../festivals.ts';
import { uploadFile } from '../imports.ts';
import { startMailSink } from '../mailSink.ts';
import { createImage, putShow } from '../shows.ts';
import { startTestServer, type TestUser } from '../testServer.ts';
import { startServerProcess } from './support/serverProcess.ts';

vi.setConfig({ testTimeout: 180_000 });

const MEGABYTE = 2 ** 20;

const server = await startTestServer();
const { db } = server.context;
const instance = await startServerProcess(server, {
  SMTP_URL: (await startMailSink()).url,
});
afterAll(() => instance.kill());

const createUser = async () => instance.connectUser(await server.createUser());

const uploadImage = (user: TestUser, image: Buffer) =>
  user.api.post('/media').attach('file', image, 'photo.jpg');

const uploadSchedule = (user: TestUser, content: string | Buffer) =>
  user.api
    .post('/festival-previews/file')
    .field({ timeZone: 'Europe/Oslo' })
    .attach('file', Buffer.from(content), 'schedule.csv');

/** Repeats `row` up to just below the limit on a file's size. */
const fillFile = (header: string, row: string) =>
  header + row.repeat((10 * MEGABYTE - 100) / row.length);

it('refuses a photo over 15 MB', async () => {
  const image = Buffer.alloc(15 * MEGABYTE + 1);

  await uploadImage(await createUser(), image).expect(413, /15 MB/);
});

it('refuses a photo over 50 megapixels', async () => {
  const image = await createImage(10_000, 5001).toBuffer();

  await uploadImage(await createUser(), image).expect(413, /50 megapixels/);
});

it.each([
  ['history', uploadFile],
  ['schedule', uploadSchedule],
])('refuses a %s file over 10 MB', async (_kind, upload) => {
  const content = Buffer.alloc(10 * MEGABYTE + 1, 'a');

  await upload(await createUser(), content).expect(413, /10 MB/);
});

it('refuses a history of over 20,000 rows', async () => {
  const content = fillFile('Artist,Date\n', 'a,2024\n');

  await uploadFile(await createUser(), content).expect(413, /20000 rows/);
});

it('refuses a schedule of over 10,000 sets', async () => {
  const rows = Array.from(
    { length: 10_001 },
    (_row, index) => `Artist ${index},2024-07-17 21:00`,
  );
  const content = ['Artist,Start', ...rows].join('\n');

  await uploadSchedule(await createUser(), content).expect(422, /10000/);
});

it.each([
  ['history', 'columns', uploadFile, ','],
  ['history', 'empty lines', uploadFile, '\n'],
  ['history', 'one cell', uploadFile, 'a'],
  ['schedule', 'rows', uploadSchedule, 'a,2024-07-17\n'],
  ['schedule', 'columns', uploadSchedule, ','],
  ['schedule', 'empty lines', uploadSchedule, '\n'],
  ['schedule', 'one cell', uploadSchedule, 'a'],
])(
  'stays within its memory for a %s with 10 MB of %s',
  async (_kind, _content, upload, text) => {
    const content = fillFile('Artist,Date\n', text);

    const { status } = await upload(await createUser(), content);

    expect(status).toBeLessThan(500);
  },
);

it('refuses the 20,001st show', async () => {
  const user = await createUser();
  await db.execute(sql`
    insert into shows (id, user_id, revision, artist_name, venue_name, name_key, city, date, kind, design_seed)
    select gen_random_uuid(), ${user.id}, 0, 'Artist', '', gen_random_uuid(), '', '2024-02-11', 'first', 0
    from generate_series(1, 19999)`);

  await putShow(user).expect(201);
  await putShow(user).expect(422, /20000 shows/);
});

it("refuses an edition's 10,001st set", async () => {
  const user = await createUser();
  const editionId = await addEdition(user, 2024);
  const addSets = (prefix: string, length: number) =>
    user.api.post(`/festivals/${editionId}/sets`).send({
      sets: Array.from({ length }, (_set, index) =>
        buildSetDraft(`${prefix} ${index}`, '2024-07-17'),
      ),
    });

  await addSets('First', 5000).expect(200);
  await addSets('Second', 4999).expect(200);
  await addSets('Third', 1).expect(422, /10000 sets/);
});

it('refuses the 5,001st follow', async () => {
  const user = await createUser();
  const followNewUser = async () =>
    user.api.put(`/follows/${(await server.createUser()).id}`);
  await db.execute(sql`
    with followees as (
      insert into users (handle, status) select 'followee_' || generate_series(1, 4999), 'active' returning id
    )
    insert into follows (follower_id, followee_id) select ${user.id}, id from followees`);

  expect((await followNewUser()).status).toBe(200);
  expect((await followNewUser()).text).toContain('5000 users');
});

it('refuses a name over 500 characters', async () => {
  await putShow(await createUser(), { artistName: 'a'.repeat(501) }).expect(
    400,
    /artistName: must be at most 500 characters/,
  );
});

it('refuses a typed line over 300 characters', async () => {
  const { api } = await createUser();

  await api
    .post('/setlists/search')
    .send({ text: 'a'.repeat(301), queries: [] })
    .expect(400, /text: must be at most 300 characters/);
});
