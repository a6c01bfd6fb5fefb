import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import yauzl from 'yauzl';
import { createFestivalSet } from '../../../test/festivalSets.ts';
import {
  createZip,
  importFile,
  listShows,
  uploadFile,
} from '../../../test/imports.ts';
import {
  createImage,
  createShow,
  putShow,
  uploadPhoto,
} from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { users } from '../../db/schema/users.ts';
import { restorePhotosJob } from '../imports/restore/restorePhotosJob.ts';
import { deletePhotoFiles } from '../media/storage.ts';

const server = await startTestServer();

async function downloadExport(user) {
  const { body: zip } = await user.api
    .get('/account/export')
    .responseType('blob')
    .expect(200);
  const zipFile = await yauzl.fromBufferPromise(zip);
  const files = {};
  for await (const entry of zipFile.eachEntry()) {
    files[entry.fileName] = await buffer(
      await zipFile.openReadStreamPromise(entry),
    );
  }
  return { zip, files, csv: files['shows.csv'] };
}

async function restoreIntoNewAccount(content, options) {
  const user = await server.createUser();
  await importFile(user, content, options);
  await server.runQueuedJobs(restorePhotosJob);
  return user;
}

/** Every field of the user's shows except those that belong to one account. */
async function listPortableShows(user) {
  const shows = await listShows(user);
  const { favorites } = (await user.api.get('/shows')).body;
  return shows.map(({ id, userId, publishedAt, ...show }) => ({
    ...show,
    isPublished: publishedAt !== null,
    favoriteIndex: favorites?.showIds.indexOf(id) ?? -1,
  }));
}

const textArbitrary = fc.string({
  unit: fc.constantFrom(
    ...'aé宇🎸 0e=+-@\'",;/\\\t\n\r?',
    '&amp;',
    ' / ',
    'n/a',
  ),
  maxLength: 6,
});
const nameArbitrary = textArbitrary.filter(text => text.trim() !== '');
const showArbitrary = fc
  .record({
    artistName: nameArbitrary,
    venueName: textArbitrary,
    city: textArbitrary,
    date: fc
      .date({
        min: new Date('1960-01-01'),
        max: new Date('2025-01-01'),
        noInvalidDate: true,
      })
      .map(date => date.toISOString().slice(0, 10)),
    datePrecision: fc.constantFrom('day', 'month', 'year'),
    supportingArtists: fc.array(nameArbitrary, { maxLength: 3 }),
    setlistId: fc.option(fc.stringMatching(/^[0-9e]{8}$/)),
    stars: fc.option(fc.integer({ min: 1, max: 4 })),
    review: fc.option(nameArbitrary),
    kind: fc.constantFrom('first', 'repeat', 'surprise'),
    visibility: fc.constantFrom('followers', 'private'),
    designSeed: fc.integer({ min: 0, max: 2 ** 32 - 1 }),
  })
  .map(show => ({
    ...show,
    setlistUrl:
      show.setlistId &&
      `https://www.setlist.fm/setlist/a-${show.setlistId}.html`,
  }));

test.each(['zip', 'csv'])(
  'importing the %s into a new account restores any shows',
  async format => {
    await fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(showArbitrary, {
          minLength: 1,
          maxLength: 8,
          selector: show => show.designSeed,
        }),
        async shows => {
          const user = await server.createUser();
          for (const show of shows) {
            await putShow(user, show);
          }
          const [{ id }] = await listShows(user);
          await user.api
            .put('/favorites')
            .send({ showIds: [null, id, null, null], updatedAt: new Date() })
            .expect(200);

          const newUser = await restoreIntoNewAccount(
            (await downloadExport(user))[format],
          );

          expect(await listPortableShows(newUser)).toEqual(
            await listPortableShows(user),
          );
        },
      ),
      { seed: 7, numRuns: 15 },
    );
  },
  // The first upload also starts the file reader's process.
  90_000,
);

describe('the CSV', () => {
  test.each(['=1+1', '+44', '-M-', '@home', '007'])(
    'keeps %s as text in a spreadsheet',
    async artistName => {
      const user = await server.createUser();
      await createShow(user, { artistName });
      const [row] = parse((await downloadExport(user)).csv, {
        bom: true,
        columns: true,
      });
      expect(row.Artist).toBe(`'${artistName}`);
    },
  );

  test('restores after a spreadsheet has rewritten its dates', async () => {
    const user = await server.createUser();
    await createShow(user, { date: '2019-07-24' });
    const csv = (await downloadExport(user)).csv
      .toString()
      .replace('"2019-07-24"', '24.07.2019');
    expect(await listPortableShows(await restoreIntoNewAccount(csv))).toEqual(
      await listPortableShows(user),
    );
  });

  test('reports a row that was edited into an invalid one', async () => {
    const user = await server.createUser();
    await createShow(user, { kind: 'surprise' });
    const csv = (await downloadExport(user)).csv
      .toString()
      .replace('surprise', 'encore');
    const { body } = await uploadFile(await server.createUser(), csv);
    expect(body.skippedRows).toMatchObject([
      { lineNumber: 2, reason: 'invalid_value', value: 'encore' },
    ]);
  });
});

describe('a restore', () => {
  test('brings back the photo under a key of the new account', async () => {
    const user = await server.createUser();
    await createShow(user, {
      photoKey: await uploadPhoto(user, createImage(90, 30)),
    });
    const newUser = await restoreIntoNewAccount(
      (await downloadExport(user)).zip,
    );
    const [{ photoKey }] = await listShows(newUser);
    const photo = await newUser.api.get(`/media/${photoKey}`).expect(200);
    expect(await sharp(photo.body).metadata()).toMatchObject({
      width: 90,
      height: 30,
    });
  });

  test('keeps the show and counts the loss when its photo is unreadable', async () => {
    const user = await server.createUser();
    await createShow(user, {
      artistName: 'Low',
      photoKey: await uploadPhoto(user),
    });
    const { files } = await downloadExport(user);
    const newUser = await restoreIntoNewAccount(
      await createZip({
        ...files,
        'photos/2024-02-11-low-1.jpg': 'not a JPEG',
      }),
    );
    const { body } = await newUser.api.get('/imports');
    expect(body.imports).toMatchObject([
      {
        state: 'completed',
        importedCount: 1,
        processedCount: 0,
        totalCount: 1,
      },
    ]);
  });

  test('reports a photo whose file was gone at export time', async () => {
    const user = await server.createUser();
    const key = await uploadPhoto(user);
    await createShow(user, { photoKey: key });
    await deletePhotoFiles(server.context.config, { userId: user.id, key });
    const { body } = await uploadFile(
      await server.createUser(),
      (await downloadExport(user)).zip,
    );
    expect(body.warnings).toMatchObject([{ reason: 'photo_missing' }]);
  });

  test.each(['2024-06-01', '2999-06-01'])(
    'links a ticket dated %s to its user-added festival',
    async date => {
      const user = await server.createUser();
      const set = await createFestivalSet(server, { date, authorId: user.id });
      await createShow(user, { festivalSetId: set.id });
      const newUser = await restoreIntoNewAccount(
        (await downloadExport(user)).zip,
      );
      expect(await listPortableShows(newUser)).toEqual(
        await listPortableShows(user),
      );
    },
  );

  test('links a CSV ticket to the festival of an author who is gone', async () => {
    const user = await server.createUser();
    const set = await createFestivalSet(server, {
      date: '2024-06-01',
      authorId: user.id,
    });
    await createShow(user, { festivalSetId: set.id });
    const { csv } = await downloadExport(user);
    await server.context.db.delete(users).where(eq(users.id, user.id));
    expect(await listShows(await restoreIntoNewAccount(csv))).toMatchObject([
      { festivalEditionId: set.editionId, festivalSetId: set.id },
    ]);
  });

  test.each([
    ['set', set => ({ festivalSetId: set.id })],
    [
      'edition',
      set => ({ festivalEditionId: set.editionId, festivalSetId: null }),
    ],
  ])("gives no access to a stranger's %s by its id", async (_title, getIds) => {
    const date = '2024-06-01';
    const stranger = await server.createUser();
    const strangerSet = await createFestivalSet(server, {
      date,
      authorId: stranger.id,
    });
    const user = await server.createUser();
    const ownSet = await createFestivalSet(server, { date, authorId: user.id });
    await createShow(user, { festivalSetId: ownSet.id });
    const document = JSON.parse(
      (await downloadExport(user)).files['houselights.json'],
    );
    Object.assign(document.shows[0], getIds(strangerSet));

    const newUser = await restoreIntoNewAccount(
      await createZip({ 'houselights.json': JSON.stringify(document) }),
    );

    expect(await listShows(newUser)).toMatchObject([
      { festivalEditionId: null, festivalSetId: null },
    ]);
  });

  test('into the same account adds nothing, also for a partial date', async () => {
    const user = await server.createUser();
    await createShow(user, { datePrecision: 'year' });
    expect(
      await importFile(user, (await downloadExport(user)).zip),
    ).toMatchObject({ importedCount: 0 });
  });

  test('never publishes a private show', async () => {
    const user = await server.createUser();
    await createShow(user, { visibility: 'private' });
    const newUser = await restoreIntoNewAccount(
      (await downloadExport(user)).zip,
      { visibility: 'followers' },
    );
    expect(await listShows(newUser)).toMatchObject([
      { visibility: 'private', publishedAt: null },
    ]);
  });

  test('is undone together with the favorites that it pinned', async () => {
    const user = await server.createUser();
    const show = await createShow(user);
    await user.api
      .put('/favorites')
      .send({ showIds: [show.id, null, null, null], updatedAt: new Date() });
    const newUser = await server.createUser();
    const { id } = await importFile(newUser, (await downloadExport(user)).zip);
    await newUser.api
      .post(`/imports/${id}/undo`)
      .expect(200, { deletedCount: 1, keptShows: [] });
  });

  test('opens a version 1 export', async () => {
    const zip = await readFile(
      new URL('../../../test/fixtures/export-v1.zip', import.meta.url),
    );
    expect(
      await listPortableShows(await restoreIntoNewAccount(zip)),
    ).toMatchObject([
      {
        artistName: 'Low',
        date: '2005-01-01',
        datePrecision: 'year',
        visibility: 'private',
        designSeed: 1,
      },
      {
        artistName: 'Sigur Rós',
        supportingArtists: ['Amiina'],
        venueName: 'Paradiso',
        city: 'Amsterdam',
        date: '2019-07-04',
        setlistId: '1a2b3c4d',
        stars: 4,
        review: '=The bow.\nThe lights.',
        kind: 'repeat',
        designSeed: 4_000_000_000,
        photoKey: expect.any(String),
        favoriteIndex: 2,
      },
    ]);
  });
});

test("exports no other user's shows", async () => {
  await createShow(await server.createUser());
  const { files } = await downloadExport(await server.createUser());
  expect(JSON.parse(files['houselights.json']).shows).toEqual([]);
});
