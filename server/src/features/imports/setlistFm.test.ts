import { beforeEach, expect, test } from 'vitest';
import { startFakeProvider } from '../../../test/fakeProvider.ts';
import { confirmImport, listShows } from '../../../test/imports.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { fetchAttendedPageJob } from './setlistFm.ts';

const provider = await startFakeProvider();
const server = await startTestServer(provider.environment);

let user;

beforeEach(async () => {
  user = await server.createUser();
  provider.failure = undefined;
  provider.attendedUserId = user.handle;
  provider.performances = Array.from({ length: 25 }, (_, index) => ({
    artistName: `Act ${index}`,
    venueName: 'Paradiso',
    city: 'Amsterdam',
    date: `${2000 + index}-07-04`,
  }));
  await server.context.boss.deleteAllJobs(fetchAttendedPageJob.name);
});

async function startImport(userName = user.handle) {
  const { body } = await user.api
    .post('/imports/setlistfm')
    .send({ userName })
    .expect(202);
  return body.id;
}

async function fetchNextPage(id) {
  await server.runQueuedJobs(fetchAttendedPageJob);
  return (await user.api.get(`/imports/${id}`)).body;
}

test('reports progress after each page, and ends as a draft', async () => {
  const id = await startImport();
  expect(await fetchNextPage(id)).toMatchObject({
    state: 'fetching',
    processedCount: 20,
    totalCount: 25,
  });
  expect(await fetchNextPage(id)).toMatchObject({
    state: 'draft',
    processedCount: 25,
  });
  expect(await listShows(user)).toEqual([]);
});

test('saves matched shows, with the acts of one night grouped on request', async () => {
  const night = {
    venueName: 'Paradiso',
    city: 'Amsterdam',
    date: '2019-07-04',
  };
  provider.performances = [
    { ...night, artistName: 'Low', songs: ['One'] },
    { ...night, artistName: 'Wilco', songs: ['One', 'Two'] },
  ];
  const id = await startImport();
  await fetchNextPage(id);
  await confirmImport(user, id, { groupsByNight: true }).expect(200);
  expect(await listShows(user)).toMatchObject([
    { artistName: 'Wilco', supportingArtists: ['Low'], matchState: 'matched' },
  ]);
});

test('stores a page once when its job runs again after a restart', async () => {
  const id = await startImport();
  await fetchNextPage(id);
  await fetchAttendedPageJob.handle(server.context, { importId: id, page: 1 });
  expect(await fetchNextPage(id)).toMatchObject({
    state: 'draft',
    processedCount: 25,
  });
});

test('waits while the provider is unavailable, and resumes at the same page', async () => {
  const id = await startImport();
  await fetchNextPage(id);
  provider.failure = { status: 503 };
  expect(await fetchNextPage(id)).toMatchObject({
    state: 'fetching',
    processedCount: 20,
    resumesAt: expect.any(String),
  });
  provider.failure = undefined;
  expect(await fetchNextPage(id)).toMatchObject({
    state: 'draft',
    processedCount: 25,
    resumesAt: null,
  });
});

test('fails for a user name without shows', async () => {
  expect(await fetchNextPage(await startImport('nobody'))).toMatchObject({
    state: 'failed',
    failureCode: 'no_attended_setlists',
  });
});

test('takes the user name from a profile address', async () => {
  const id = await startImport(
    `https://www.setlist.fm/attended/${user.handle}?page=2`,
  );
  expect(await fetchNextPage(id)).toMatchObject({
    name: user.handle,
    processedCount: 20,
  });
});

test('returns 409 for a confirmation before the last page', async () => {
  await confirmImport(user, await startImport()).expect(409);
});

test('queues no further page after it is discarded', async () => {
  await user.api.delete(`/imports/${await startImport()}`).expect(204);
  await server.runQueuedJobs(fetchAttendedPageJob);
  expect(await server.context.boss.fetch(fetchAttendedPageJob.name)).toEqual(
    [],
  );
});
