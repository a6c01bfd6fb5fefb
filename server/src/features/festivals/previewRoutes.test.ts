import { expect, it } from 'vitest';
import { startFakeProvider } from '../../../test/fakeProvider.ts';
import { addEdition, buildEdition, getSets } from '../../../test/festivals.ts';
import { startTestServer } from '../../../test/testServer.ts';

const provider = await startFakeProvider();
const server = await startTestServer(provider.environment);
const user = await server.createUser();

const CLASHFINDER_CSV =
  '// timezone,Europe/London\n// Start,End,Name,Location\n2020/07/18 01:00,2020/07/18 02:00,A,Pier';

it('previews a pasted line-up as sets that can be added', async () => {
  const id = await addEdition(user, 2020);
  const { body } = await user.api
    .post('/festival-previews/text')
    .send({
      text: 'Saturday\n23:30-00:30 Moth Club',
      timeZone: 'Europe/Oslo',
      startDate: '2020-07-17',
    })
    .expect(200);
  await user.api
    .post(`/festivals/${id}/sets`)
    .send({ sets: body.sets })
    .expect(200);
  expect((await getSets(user, id))[1]).toMatchObject({
    artistName: 'Moth Club',
    startsAt: '2020-07-18T21:30:00.000Z',
    endsAt: '2020-07-18T22:30:00.000Z',
  });
});

it("prefers a file's zone to fallbackTimeZone", async () => {
  const { body } = await user.api
    .post('/festival-previews/file')
    .field('fallbackTimeZone', 'Asia/Tokyo')
    .attach('file', Buffer.from(CLASHFINDER_CSV), 'schedule.csv')
    .expect(200);
  expect(body).toMatchObject({
    timeZone: 'Europe/London',
    sets: [{ date: '2020-07-17', startTime: '01:00' }],
  });
});

it('names the line and value of an ambiguous date', async () => {
  const { body } = await user.api
    .post('/festival-previews/text')
    .send({ text: 'Artist,Date\nA,03/07/2020', timeZone: 'UTC' })
    .expect(422);
  expect(body.error).toMatchObject({
    code: 'date_order_required',
    details: { line: 2, value: '03/07/2020' },
  });
});

it("builds a line-up from the venue's setlists on the festival's days", async () => {
  const place = { venueName: 'The Orchard', city: 'Bergen' };
  provider.performances = [
    { ...place, artistName: 'Low Tide', date: '2020-07-17' },
    { ...place, artistName: 'Moth Club', date: '2020-07-19' },
    { ...place, artistName: 'Week Later', date: '2020-07-26' },
  ];
  const { body } = await user.api
    .post('/festival-previews/setlists')
    .send(buildEdition(2020))
    .expect(200);
  expect(body.sets).toMatchObject([
    {
      artistName: 'Low Tide',
      date: '2020-07-17',
      setlistId: expect.any(String),
    },
    { artistName: 'Moth Club', date: '2020-07-19' },
  ]);

  const id = await addEdition(user, 2020);
  await user.api
    .post(`/festivals/${id}/sets`)
    .send({ sets: body.sets })
    .expect({ addedCount: 1 });
});

it('refuses to search setlist.fm for a festival that has not ended', async () => {
  const { body } = await user.api
    .post('/festival-previews/setlists')
    .send(buildEdition(2099))
    .expect(422);
  expect(body.error.code).toBe('festival_not_ended');
});
