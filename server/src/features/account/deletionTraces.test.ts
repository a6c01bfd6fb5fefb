import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { addEdition, circleSet, getSets } from '../../../test/festivals.ts';
import { followUser } from '../../../test/friends.ts';
import { importFile, uploadFile } from '../../../test/imports.ts';
import { buildShow, createShow, uploadPhoto } from '../../../test/shows.ts';
import { startTestServer, type TestUser } from '../../../test/testServer.ts';
import { purgeDeletedAccountsJob } from './jobs.ts';

const REVIEW = 'A review that only this user wrote';

const server = await startTestServer();
const { pool, config } = server.context;

async function listTables(): Promise<string[]> {
  const { rows } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by name`,
  );
  return rows.map(row => row.name);
}

async function listTablesThatReferToUsers(): Promise<string[]> {
  const { rows } = await pool.query(
    `select distinct 'public.' || conrelid::regclass as name from pg_constraint where confrelid = 'users'::regclass`,
  );
  return rows.map(row => row.name);
}

/** Returns, by table, the rows that contain any of `values` in any column. */
async function findRows(values: string[]): Promise<Record<string, object[]>> {
  const rowsByTable: Record<string, object[]> = {};
  for (const table of await listTables()) {
    const { rows } = await pool.query(
      `select * from ${table} as entry where entry::text like any($1)`,
      [values.map(value => `%${value}%`)],
    );
    if (rows.length > 0) {
      rowsByTable[table] = rows;
    }
  }
  return rowsByTable;
}

async function listMediaPaths(): Promise<string[]> {
  return readdir(config.MEDIA_DIRECTORY, { recursive: true });
}

/** Returns the ids of what it created. */
async function fillDiary(user: TestUser): Promise<string[]> {
  const avatarKey = await uploadPhoto(user);
  await user.api
    .patch('/account')
    .set('Idempotency-Key', randomUUID())
    .send({ avatarKey })
    .expect(200);
  const photoKey = await uploadPhoto(user);
  const show = await createShow(user, { photoKey, review: REVIEW });
  await user.api
    .put('/favorites')
    .send({
      showIds: [show.id, null, null, null],
      updatedAt: new Date().toISOString(),
    })
    .expect(200);
  const deletedShow = await createShow(user);
  await user.api.delete(`/shows/${deletedShow.id}`).expect(204);

  const sets = await getSets(user, await addEdition(user, 2020));
  const setTickets = await Promise.all(sets.map(set => circleSet(user, set)));
  const completedImport = await importFile(user, 'Artist,Date\nLow,2004-01-01');
  const draftImport = await uploadFile(
    user,
    'Artist,Date\nWilco,2005-01-01',
  ).expect(200);
  return [
    avatarKey,
    photoKey,
    show.id,
    deletedShow.id,
    ...setTickets.map(({ id }) => id),
    completedImport.id,
    draftImport.body.importId,
  ];
}

/** Returns the ids of what it created. */
async function connectToOthers(user: TestUser): Promise<string[]> {
  const friend = await server.createUser();
  const stranger = await server.createUser();
  const pushToken = randomUUID();
  await user.api
    .put(`/push-tokens/${pushToken}`)
    .send({ platform: 'ios' })
    .expect(204);
  await followUser(user, friend);
  await followUser(friend, user);

  const show = await createShow(user, { taggedUserIds: [friend.id] });
  await friend.api
    .put(`/shows/${randomUUID()}`)
    .set('Idempotency-Key', randomUUID())
    .send(
      buildShow({
        artistName: show.artistName,
        suggestedShowId: show.id,
        taggedUserIds: [user.id],
      }),
    )
    .expect(201);
  await user.api.post('/invites').send({ showId: show.id }).expect(201);
  const invite = await friend.api
    .post('/invites')
    .send({ showId: (await createShow(friend)).id });
  await user.api.post(`/invites/${invite.body.token}/claim`).expect(200);

  await user.api
    .post('/reports')
    .send({ userId: stranger.id, reason: 'spam' })
    .expect(204);
  await stranger.api
    .post('/reports')
    .send({ userId: user.id, reason: 'spam' })
    .expect(204);
  await user.api.put(`/blocks/${stranger.id}`).expect(204);
  await server.api.post('/auth/login').send({ email: user.email }).expect(202);
  return [pushToken, show.id];
}

const user = await server.createUser();
const traces = [
  user.id,
  user.email,
  user.handle,
  REVIEW,
  ...(await fillDiary(user)),
  ...(await connectToOthers(user)),
];
const rowsBefore = await findRows(traces);
const pathsBefore = await listMediaPaths();

await user.api.delete('/account').expect(204);
const pathsAfter = await listMediaPaths();
await purgeDeletedAccountsJob.handle(server.context, {});

// When this fails for a new table, give the user a row in it above.
it('starts with a row of the user in every table that refers to users', async () => {
  expect(Object.keys(rowsBefore)).toEqual(
    expect.arrayContaining(await listTablesThatReferToUsers()),
  );
});

it('leaves nothing in any table but an anonymous deleted row', async () => {
  expect(await findRows(traces)).toEqual({
    'public.users': [
      expect.objectContaining({
        id: user.id,
        status: 'deleted',
        email: null,
        avatar_key: null,
        handle: `deleted_${user.id}`,
      }),
    ],
  });
});

it('leaves no file in the media directory', () => {
  const isTrace = (path: string) => traces.some(trace => path.includes(trace));
  expect(pathsBefore.filter(isTrace)).not.toEqual([]);
  expect(pathsAfter.filter(isTrace)).toEqual([]);
});
