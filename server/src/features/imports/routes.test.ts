import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import {
  confirmImport,
  importFile,
  listShows,
  uploadFile,
} from '../../../test/imports.ts';
import { createShow, patchShow } from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { imports } from '../../db/schema/imports.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { follows } from '../../db/schema/social.ts';
import { deleteAbandonedImportsJob } from './jobs.ts';
import { getUploadPath } from './upload.ts';

const server = await startTestServer();
const { db, config } = server.context;

const HISTORY =
  'Artist,Venue,Date\nLow,Paradiso,2019-07-04\nWilco,Melkweg,2018-05-01\n';

async function createFollower(user) {
  const follower = await server.createUser();
  await db
    .insert(follows)
    .values({ followerId: follower.id, followeeId: user.id });
  return follower;
}

describe('preview', () => {
  test('saves no show', async () => {
    const user = await server.createUser();
    const { body } = await uploadFile(user, HISTORY).expect(200);
    expect(body.shows).toHaveLength(2);
    expect(await listShows(user)).toEqual([]);
  });

  test('reports future dates, repeated rows and logged shows in line order', async () => {
    const user = await server.createUser();
    await createShow(user, {
      artistName: 'WILCO',
      venueName: 'Melkweg',
      date: '2018-05-01',
    });
    const { body } = await uploadFile(
      user,
      `${HISTORY}Beck,Paradiso,2999-01-01\n,Paradiso,2001\nlow,Paradiso,4 July 2019`,
    );
    expect(body.skippedRows.map(row => [row.lineNumber, row.reason])).toEqual([
      [3, 'already_logged'],
      [4, 'future_date'],
      [5, 'missing_artist'],
      [6, 'repeated_row'],
    ]);
  });

  test('applies changed options without a new upload', async () => {
    const user = await server.createUser();
    const upload = await uploadFile(user, 'Artist,Date\nLow,04/07/2019');
    const { body } = await user.api
      .post(`/imports/${upload.body.importId}/preview`)
      .send({ dateOrder: 'day_first' });
    expect(body.shows).toMatchObject([{ date: '2019-07-04' }]);
  });

  test('shows the looks that the saved tickets get', async () => {
    const user = await server.createUser();
    const { body } = await uploadFile(user, HISTORY);
    await confirmImport(user, body.importId);
    expect((await listShows(user)).map(show => show.designSeed)).toEqual(
      body.shows.map(show => show.designSeed).reverse(),
    );
  });
});

describe('confirm', () => {
  test('returns 422 until an ambiguous date order is answered', async () => {
    const user = await server.createUser();
    const upload = await uploadFile(user, 'Artist,Date\nLow,04/07/2019');
    const { body } = await confirmImport(user, upload.body.importId).expect(
      422,
    );
    expect(body.error.code).toBe('date_order_required');
  });

  test('sets first or repeat by show date, counting openers and logged shows', async () => {
    const user = await server.createUser();
    await createShow(user, { artistName: 'Beck', date: '2000-01-01' });
    await importFile(
      user,
      'Artist,Date\nLow,2004-01-01\nLow / Wilco,2001-01-01\nWilco,2002-01-01\nBeck,2003-01-01',
    );
    expect((await listShows(user)).slice(1).map(show => show.kind)).toEqual([
      'first',
      'repeat',
      'repeat',
      'repeat',
    ]);
  });

  test.each([
    ['private', 'Artist,Date,Notes\nLow,2019-07-04,First date'],
    ['followers', HISTORY],
  ])('defaults to visibility %s', async (visibility, content) => {
    const user = await server.createUser();
    await importFile(user, content);
    expect((await listShows(user))[0]).toMatchObject({ visibility });
  });

  test('saves once when two requests confirm at the same time', async () => {
    const user = await server.createUser();
    const { body } = await uploadFile(user, HISTORY);
    const responses = await Promise.all([
      confirmImport(user, body.importId),
      confirmImport(user, body.importId),
    ]);
    expect(responses.map(response => response.body.importedCount)).toEqual([
      2, 2,
    ]);
    expect(await listShows(user)).toHaveLength(2);
  });

  test('saves nothing when the last step fails', async () => {
    const user = await server.createUser();
    const { body } = await uploadFile(user, HISTORY, 'failing.csv');
    await db.execute(
      `alter table imports add constraint fail_on_purpose check (name <> 'failing.csv' or state <> 'completed')`,
    );
    await confirmImport(user, body.importId).expect(500);
    expect(await listShows(user)).toEqual([]);
  });

  test('keeps a row whose setlist link belongs to another row', async () => {
    const user = await server.createUser();
    const url =
      'https://www.setlist.fm/setlist/low/2018/paradiso-1a2b3c4d.html';
    await importFile(
      user,
      `Artist,Date,Setlist\nLow,2018-01-01,${url}\nWilco,2019-01-01,${url}`,
    );
    expect((await listShows(user)).map(show => show.setlistId)).toEqual([
      '1a2b3c4d',
      null,
    ]);
  });

  test("groups a friend's shared-show notifications under the import", async () => {
    const user = await server.createUser();
    const friend = await createFollower(user);
    await createShow(friend, {
      artistName: 'Low',
      venueName: 'Paradiso',
      date: '2019-07-04',
    });
    await createShow(friend, {
      artistName: 'Wilco',
      venueName: 'Melkweg',
      date: '2018-05-01',
    });
    const { id } = await importFile(user, HISTORY);
    const rows = await db
      .select()
      .from(notifications)
      .where(eq(notifications.userId, friend.id));
    expect(rows.map(row => row.groupId)).toEqual([id, id]);
  });
});

describe('a repeated import', () => {
  test('adds nothing, also for two equal rows with a partial date', async () => {
    const user = await server.createUser();
    const content = `${HISTORY}Beck,Paradiso,2005\nBeck,Paradiso,2005`;
    expect(await importFile(user, content)).toMatchObject({ importedCount: 4 });
    expect(await importFile(user, content)).toMatchObject({
      importedCount: 0,
      skippedCount: 4,
    });
  });

  test('skips a show that was edited since', async () => {
    const user = await server.createUser();
    await importFile(user, HISTORY);
    const [show] = await listShows(user);
    await patchShow(user, show.id, { artistName: 'Jeff Tweedy' }).expect(200);
    expect(await importFile(user, HISTORY)).toMatchObject({ importedCount: 0 });
  });

  test('skips the acts that the first import grouped into a night', async () => {
    const user = await server.createUser();
    const content = `${HISTORY}Beck,Paradiso,2019-07-04`;
    await importFile(user, content, { groupsByNight: true });
    expect(await importFile(user, content)).toMatchObject({ importedCount: 0 });
  });
});

describe('undo', () => {
  test("deletes the import's shows and no other", async () => {
    const user = await server.createUser();
    const ownShow = await createShow(user);
    const { id } = await importFile(user, HISTORY);
    await user.api
      .post(`/imports/${id}/undo`)
      .expect(200, { deletedCount: 2, keptShows: [] });
    expect(await listShows(user)).toMatchObject([{ id: ownShow.id }]);
  });

  test.each([
    ['edited', (user, show) => patchShow(user, show.id, { stars: 4 })],
    [
      'pinned',
      (user, show) =>
        user.api.put('/favorites').send({
          showIds: [show.id, null, null, null],
          updatedAt: new Date(),
        }),
    ],
    [
      'tagged',
      async (user, show) =>
        patchShow(user, show.id, {
          taggedUserIds: [(await createFollower(user)).id],
        }),
    ],
  ])('keeps and reports a show that was %s', async (reason, changeShow) => {
    const user = await server.createUser();
    const { id } = await importFile(user, HISTORY);
    const [show] = await listShows(user);
    await changeShow(user, show);
    const { body } = await user.api.post(`/imports/${id}/undo`);
    expect(body).toMatchObject({
      deletedCount: 1,
      keptShows: [{ id: show.id, reason }],
    });
  });

  test('lets the file be imported again', async () => {
    const user = await server.createUser();
    const { id } = await importFile(user, HISTORY);
    await user.api.post(`/imports/${id}/undo`);
    expect(await importFile(user, HISTORY)).toMatchObject({ importedCount: 2 });
  });
});

test('lists confirmed imports, and not a file that was only previewed', async () => {
  const user = await server.createUser();
  await importFile(user, HISTORY);
  await uploadFile(user, HISTORY, 'other.csv');
  const { body } = await user.api.get('/imports');
  expect(body.imports).toMatchObject([
    { name: 'shows.csv', state: 'completed', importedCount: 2 },
  ]);
});

test.each([
  ['get', ''],
  ['delete', ''],
  ['post', '/preview'],
  ['post', '/confirm'],
  ['post', '/undo'],
])(
  "returns 404 for %s /imports/{id}%s on another user's import",
  async (method, suffix) => {
    const { body } = await uploadFile(await server.createUser(), HISTORY);
    const stranger = await server.createUser();
    await stranger.api[method](`/imports/${body.importId}${suffix}`).expect(
      404,
    );
  },
);

describe('the uploaded file', () => {
  test.each([
    ['confirmed', (user, id) => confirmImport(user, id)],
    ['discarded', (user, id) => user.api.delete(`/imports/${id}`)],
    ['replaced', user => uploadFile(user, HISTORY)],
  ])('is deleted when its draft is %s', async (_title, endDraft) => {
    const user = await server.createUser();
    const { body } = await uploadFile(user, HISTORY);
    await endDraft(user, body.importId);
    expect(existsSync(getUploadPath(config, body.importId))).toBe(false);
  });

  test.each([
    [2, true],
    [25, false],
  ])(
    'after %i hours is kept by the cleanup job: %s',
    async (hourCount, isKept) => {
      const { body } = await uploadFile(await server.createUser(), HISTORY);
      const createdAt = new Date(Date.now() - hourCount * 3_600_000);
      const path = getUploadPath(config, body.importId);
      await db
        .update(imports)
        .set({ createdAt })
        .where(eq(imports.id, body.importId));
      await utimes(path, createdAt, createdAt);
      await deleteAbandonedImportsJob.handle(server.context, {});
      expect(existsSync(path)).toBe(isKept);
    },
  );
});
