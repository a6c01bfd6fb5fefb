import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  type Performance,
  startFakeProvider,
} from '../../../test/fakeProvider.ts';
import { startTestServer } from '../../../test/testServer.ts';
import type { SearchResponse, ShowQuery } from './schemas.ts';

const provider = await startFakeProvider();
const server = await startTestServer(provider.environment);
const user = await server.createUser();

const redRocks = {
  artistName: 'Phoebe Bridgers',
  venueName: 'Red Rocks Amphitheatre',
  city: 'Morrison',
  date: '2022-09-14',
};

function createTour(performance: Performance, count: number): Performance[] {
  return Array.from({ length: count }, (_, index) => ({
    ...performance,
    date: `${2024 - index}-05-01`,
  }));
}

async function search(queries: ShowQuery[], page?: number) {
  const response = await user.api
    .post('/setlists/search')
    .send({ text: queries[0]?.artistName ?? '', queries, page })
    .expect(200);
  return response.body as SearchResponse;
}

beforeEach(async () => {
  await server.context.db.execute(
    sql`truncate provider_cache, provider_cooldowns`,
  );
  Object.assign(provider, {
    performances: [redRocks],
    requests: [],
    failure: undefined,
    matchesOnlyCompleteVenueNames: false,
  });
});

describe('POST /setlists/search', () => {
  it('finds a show by artist and part of the venue in one request', async () => {
    const result = await search([
      { artistName: 'phoebe bridgers', venueName: 'red rocks' },
    ]);
    expect(result).toMatchObject({
      candidates: [{ ...redRocks, region: 'CO' }],
      isApproximate: false,
    });
    expect(provider.requests).toHaveLength(1);
  });

  it('returns no candidates for a 404, and repeats no request', async () => {
    const result = await search([
      { artistName: 'zzqx', venueName: 'nowhere' },
      { artistName: 'zzqx at nowhere' },
    ]);
    expect(result.candidates).toEqual([]);
    expect(provider.requests.map(url => url.search)).toEqual([
      '?artistName=zzqx&p=1&venueName=nowhere',
      '?artistName=zzqx&p=1',
    ]);
  });

  it('returns 503 when the provider refuses the key', async () => {
    provider.failure = { status: 403 };
    const response = await user.api
      .post('/setlists/search')
      .send({ text: 'Low', queries: [{ artistName: 'Low' }] })
      .expect(503);
    expect(response.body).toMatchObject({
      error: { code: 'setlists_unavailable' },
    });
  });

  it("returns the provider's spelling of a name typed without accents", async () => {
    provider.performances = [
      { ...redRocks, artistName: 'Sigur Rós', venueName: 'Coliseu do Porto' },
    ];
    const { candidates } = await search([
      { artistName: 'sigur ros', venueName: 'coliseu do porto' },
    ]);
    expect(candidates[0]?.artistName).toBe('Sigur Rós');
  });

  it('reports the query that fits when a name contains a separator', async () => {
    provider.performances = [
      {
        ...redRocks,
        artistName: 'Panic! at the Disco',
        venueName: 'Discovery Meadow',
      },
    ];
    const result = await search([
      { artistName: 'Panic!', venueName: 'Disco at Discovery Meadow' },
      { artistName: 'Panic! at the Disco', venueName: 'Discovery Meadow' },
    ]);
    expect(result).toMatchObject({
      candidates: [{ artistName: 'Panic! at the Disco' }],
      queryIndex: 1,
    });
  });

  it('tries every split of a line in one request', async () => {
    provider.performances = [
      redRocks,
      { ...redRocks, artistName: 'Phoebe Snow' },
    ];
    const result = await search([
      { artistName: 'phoebe bridgers red', venueName: 'rocks' },
      { artistName: 'phoebe', venueName: 'bridgers red rocks' },
      { artistName: 'phoebe bridgers', venueName: 'red rocks' },
    ]);
    expect(result).toMatchObject({ candidates: [redRocks], queryIndex: 2 });
    expect(provider.requests).toHaveLength(1);
  });

  it('returns two shows of one day with their info', async () => {
    provider.performances = [
      { ...redRocks, info: '2:30 pm' },
      { ...redRocks, info: '7 pm' },
    ];
    const { candidates } = await search([
      { artistName: 'Phoebe Bridgers', date: redRocks.date },
    ]);
    expect(candidates.map(({ info }) => info)).toEqual(['2:30 pm', '7 pm']);
  });

  it('searches again without a venue that has been renamed', async () => {
    provider.performances = [{ ...redRocks, venueName: 'Pepsi Center' }];
    const result = await search([
      { artistName: 'Phoebe Bridgers', venueName: 'Ball Arena', year: 2022 },
    ]);
    expect(result).toMatchObject({
      candidates: [{ venueName: 'Pepsi Center' }],
      isApproximate: true,
    });
  });

  it('looks up the venue when the provider matches only complete names', async () => {
    provider.matchesOnlyCompleteVenueNames = true;
    provider.performances = [
      { ...redRocks, date: '1990-01-01' },
      ...createTour({ ...redRocks, venueName: 'Paradiso' }, 25),
    ];
    const { candidates } = await search([
      { artistName: 'Phoebe Bridgers', venueName: 'Red Rocks' },
    ]);
    expect(candidates).toMatchObject([{ date: '1990-01-01' }]);
  });

  it('ranks the exact artist above a newer cover band', async () => {
    provider.performances = [
      { ...redRocks, artistName: 'Just Radiohead', date: '2025-01-01' },
      { ...redRocks, artistName: 'Radiohead' },
    ];
    const { candidates } = await search([{ artistName: 'Radiohead' }]);
    expect(candidates.map(({ artistName }) => artistName)).toEqual([
      'Radiohead',
      'Just Radiohead',
    ]);
  });

  it('finds the exact artist when similar names fill the first page', async () => {
    provider.performances = [
      { ...redRocks, artistName: 'Low', date: '1995-01-01' },
      ...createTour({ ...redRocks, artistName: 'All Time Low' }, 25),
    ];
    const { candidates } = await search([{ artistName: 'Low' }]);
    expect(candidates).toMatchObject([{ artistName: 'Low' }]);
  });

  it('ranks the typed city first among venues of one name', async () => {
    provider.performances = [
      { ...redRocks, venueName: 'Capitol Theatre', city: 'Port Chester' },
      {
        ...redRocks,
        venueName: 'Capitol Theatre',
        city: 'Passaic',
        date: '1980-01-01',
      },
    ];
    const { candidates } = await search([
      {
        artistName: 'Phoebe Bridgers',
        venueName: 'Capitol Theatre',
        cityName: 'Passaic',
      },
    ]);
    expect(candidates[0]?.city).toBe('Passaic');
  });

  it('ranks the typed month first', async () => {
    provider.performances = [redRocks, { ...redRocks, date: '2022-05-17' }];
    const { candidates } = await search([
      { artistName: 'Phoebe Bridgers', year: 2022, month: 5 },
    ]);
    expect(candidates[0]?.date).toBe('2022-05-17');
  });

  it.each([
    {
      artistName: 'PHOEBE BRIDGFRS',
      venueName: 'Red Rocks',
      date: redRocks.date,
    },
    { artistName: 'Pheobe Bridgers', venueName: 'Red Rocks' },
  ])('finds the misspelled artist $artistName', async query => {
    provider.performances = [redRocks, { ...redRocks, artistName: 'MUNA' }];
    expect((await search([query])).candidates).toMatchObject([redRocks]);
  });

  it('lists who played when only a venue and a day are known', async () => {
    provider.performances = [redRocks, { ...redRocks, artistName: 'MUNA' }];
    const { candidates } = await search([
      { artistName: 'Red Rocks', date: redRocks.date },
      { venueName: 'Red Rocks', date: redRocks.date },
    ]);
    expect(candidates).toHaveLength(2);
  });

  it('drops future setlists', async () => {
    provider.performances = [redRocks, { ...redRocks, date: '2999-01-01' }];
    expect(
      (await search([{ artistName: 'Phoebe Bridgers' }])).candidates,
    ).toMatchObject([redRocks]);
  });

  it('makes at most 4 requests', async () => {
    await search(
      Array.from({ length: 20 }, (_, index) => ({
        artistName: `Band${index}`,
      })),
    );
    expect(provider.requests).toHaveLength(4);
  });

  it('continues on page 2 with one more request', async () => {
    provider.performances = createTour(redRocks, 25);
    expect(await search([{ artistName: 'Phoebe Bridgers' }])).toMatchObject({
      hasMore: true,
    });
    expect(await search([{ artistName: 'Phoebe Bridgers' }], 2)).toMatchObject({
      candidates: { length: 5 },
      hasMore: false,
    });
    expect(provider.requests).toHaveLength(2);
  });

  it('returns an empty page after the last one', async () => {
    expect(await search([{ artistName: 'Phoebe Bridgers' }], 2)).toMatchObject({
      candidates: [],
      hasMore: false,
    });
  });

  it('names the limit of a line that is too long', async () => {
    const response = await user.api
      .post('/setlists/search')
      .send({ text: 'a'.repeat(301), queries: [] })
      .expect(400);
    expect(response.text).toContain('text: must be at most 300 characters');
  });

  it('returns 401 without a session', async () => {
    await server.api
      .post('/setlists/search')
      .send({ text: 'Low', queries: [] })
      .expect(401);
  });
});

describe('GET /setlists/{id}/songs', () => {
  it('returns encores and covers', async () => {
    const sets = [
      { song: [{ name: 'Kyoto' }] },
      {
        encore: 1,
        song: [{ name: 'Summer’s End', cover: { name: 'John Prine' } }],
      },
    ];
    provider.performances = [{ ...redRocks, id: 'abc123', sets }];
    const response = await user.api.get('/setlists/abc123/songs').expect(200);
    expect(response.body).toMatchObject({
      sets: [
        { encore: null, songs: [{ name: 'Kyoto', coverArtistName: null }] },
        { encore: 1, songs: [{ coverArtistName: 'John Prine' }] },
      ],
    });
  });

  it('returns 404 for a setlist that the provider has deleted', async () => {
    await user.api.get('/setlists/abc123/songs').expect(404);
  });
});

describe('GET /setlists/lineup', () => {
  it("lists the night's artists at that venue, longest set first", async () => {
    provider.performances = [
      { ...redRocks, artistName: 'MUNA' },
      { ...redRocks, songs: ['Kyoto'] },
      {
        ...redRocks,
        artistName: 'Wilco',
        venueName: 'Red Rocks Amphitheatre Trading Post',
      },
    ];
    const response = await user.api
      .get('/setlists/lineup')
      .query({
        venueName: redRocks.venueName,
        city: 'Morrison',
        date: redRocks.date,
      })
      .expect(200);
    expect(response.body).toEqual({ artistNames: ['Phoebe Bridgers', 'MUNA'] });
  });
});
