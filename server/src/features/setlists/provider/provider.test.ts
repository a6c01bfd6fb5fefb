import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { startFakeProvider } from '../../../../test/fakeProvider.ts';
import { startTestServer } from '../../../../test/testServer.ts';
import {
  providerCache,
  providerRequests,
} from '../../../db/schema/setlists.ts';
import { deleteExpiredProviderRowsJob } from '../jobs.ts';
import { searchSetlists } from './client.ts';
import type { ProviderClient } from './request.ts';

const provider = await startFakeProvider();
const server = await startTestServer({
  ...provider.environment,
  SETLISTFM_REQUESTS_PER_DAY: '10',
});
const { context } = server;
const liveClient: ProviderClient = { context, priority: 'live' };
const backgroundClient: ProviderClient = { context, priority: 'background' };
const unavailable = { status: 503, code: 'setlists_unavailable' };

function createClient(
  config: Partial<typeof context.config>,
  userId?: string,
): ProviderClient {
  return {
    context: { ...context, config: { ...context.config, ...config } },
    priority: 'live',
    userId,
  };
}

async function searchYears(client: ProviderClient, count: number) {
  for (let index = 0; index < count; index += 1) {
    await searchSetlists(client, { year: 2000 + index });
  }
}

beforeEach(async () => {
  await context.db.execute(
    sql`truncate provider_cache, provider_cooldowns, provider_requests`,
  );
  Object.assign(provider, {
    performances: [
      {
        artistName: 'Wilco',
        venueName: 'The Vic',
        city: 'Chicago',
        date: '2022-07-02',
      },
    ],
    requests: [],
    failure: undefined,
    delayMs: 0,
  });
});

describe('responses', () => {
  it('sends and reads the date day first', async () => {
    const { setlists } = await searchSetlists(liveClient, {
      date: '2022-07-02',
    });
    expect(provider.requests[0]?.searchParams.get('date')).toBe('02-07-2022');
    expect(setlists[0]?.date).toBe('2022-07-02');
  });

  it('accepts a venue without a name or a city', async () => {
    provider.performances = [
      { artistName: 'Wilco', venueName: '', date: '2022-07-02' },
    ];
    const { setlists } = await searchSetlists(liveClient, {
      artistName: 'Wilco',
    });
    expect(setlists).toMatchObject([{ venueName: '', city: '', region: '' }]);
  });

  it.each([
    { status: 401 },
    { status: 403, body: '{"message":"Forbidden"}' },
    { status: 502, body: '<html>' },
    { status: 200, body: '<setlists/>' },
    { status: 200, body: '{"setlist":[{}]}' },
  ])('is unavailable after status $status with body $body', async failure => {
    provider.failure = failure;
    await expect(
      searchSetlists(liveClient, { artistName: 'Wilco' }),
    ).rejects.toMatchObject(unavailable);
  });

  it('logs a refused key without the key', async () => {
    provider.failure = { status: 403 };
    await expect(
      searchSetlists(liveClient, { artistName: 'Wilco' }),
    ).rejects.toThrow();
    expect(server.logLines.join()).toContain('status 403');
    expect(server.logLines.join()).not.toContain('test-key');
  });

  it('sends no request without an API key', async () => {
    await expect(
      searchSetlists(createClient({ SETLISTFM_API_KEY: undefined }), {
        artistName: 'Wilco',
      }),
    ).rejects.toMatchObject(unavailable);
    expect(provider.requests).toHaveLength(0);
  });
});

describe('cache', () => {
  it('answers a repeated request in another letter case', async () => {
    await searchSetlists(liveClient, { artistName: 'Wilco' });
    const { setlists } = await searchSetlists(liveClient, {
      artistName: 'WILCO',
    });
    expect(setlists).toHaveLength(1);
    expect(provider.requests).toHaveLength(1);
  });

  it('keeps an empty result', async () => {
    await searchSetlists(liveClient, { artistName: 'zzqx' });
    expect(
      await searchSetlists(liveClient, { artistName: 'zzqx' }),
    ).toMatchObject({ setlists: [] });
    expect(provider.requests).toHaveLength(1);
  });

  it('does not keep a refusal', async () => {
    provider.failure = { status: 403 };
    await expect(
      searchSetlists(liveClient, { artistName: 'Wilco' }),
    ).rejects.toThrow();
    provider.failure = undefined;
    expect(
      await searchSetlists(liveClient, { artistName: 'Wilco' }),
    ).toMatchObject({ total: 1 });
  });

  it('merges identical requests in flight', async () => {
    provider.delayMs = 100;
    const pages = await Promise.all(
      Array.from({ length: 8 }, () =>
        searchSetlists(liveClient, { artistName: 'Wilco' }),
      ),
    );
    expect(pages.map(({ total }) => total)).toEqual(Array(8).fill(1));
    expect(provider.requests).toHaveLength(1);
  });

  it('asks again after the entry has expired', async () => {
    await searchSetlists(liveClient, { artistName: 'Wilco' });
    await context.db.update(providerCache).set({ expiresAt: new Date(0) });
    await searchSetlists(liveClient, { artistName: 'Wilco' });
    expect(provider.requests).toHaveLength(2);
  });

  it('deletes expired entries by a job', async () => {
    await searchSetlists(liveClient, { artistName: 'Wilco' });
    await context.db.update(providerCache).set({ expiresAt: new Date(0) });
    await deleteExpiredProviderRowsJob.handle(context, {});
    expect(await context.db.$count(providerCache)).toBe(0);
  });
});

describe('cooldown', () => {
  it.each([
    [{ 'retry-after': '21' }, 21],
    [{}, 10],
  ])(
    'follows a 429 with headers %o for %i seconds',
    async (headers, retryAfterSeconds) => {
      provider.failure = { status: 429, headers };
      await expect(
        searchSetlists(liveClient, { artistName: 'Wilco' }),
      ).rejects.toMatchObject({ retryAfterSeconds });
      await expect(
        searchSetlists(liveClient, { artistName: 'Low' }),
      ).rejects.toMatchObject(unavailable);
      expect(provider.requests).toHaveLength(1);
    },
  );

  it('ends without a restart', async () => {
    provider.failure = { status: 429 };
    await expect(
      searchSetlists(liveClient, { artistName: 'Wilco' }),
    ).rejects.toThrow();
    provider.failure = undefined;
    await context.db.execute(
      sql`update provider_cooldowns set ends_at = now() - interval '1 second'`,
    );
    expect(
      await searchSetlists(liveClient, { artistName: 'Wilco' }),
    ).toMatchObject({ total: 1 });
  });
});

describe('quota', () => {
  it('admits exactly the daily limit of concurrent requests', async () => {
    await Promise.allSettled(
      Array.from({ length: 15 }, (_, index) =>
        searchSetlists(liveClient, { year: 2000 + index }),
      ),
    );
    expect(provider.requests).toHaveLength(10);
  });

  it('does not count requests older than a day', async () => {
    await searchYears(liveClient, 10);
    await context.db
      .update(providerRequests)
      .set({ scheduledAt: sql`now() - interval '25 hours'` });
    expect(
      await searchSetlists(liveClient, { artistName: 'Wilco' }),
    ).toMatchObject({ total: 1 });
  });

  it('reserves most requests for live searches', async () => {
    await expect(searchYears(backgroundClient, 10)).rejects.toMatchObject(
      unavailable,
    );
    expect(provider.requests).toHaveLength(3);
    expect(
      await searchSetlists(liveClient, { artistName: 'Wilco' }),
    ).toMatchObject({ total: 1 });
  });

  it('schedules requests at the configured interval', async () => {
    const client = createClient({ SETLISTFM_REQUESTS_PER_SECOND: 10 });
    await Promise.all(
      [2000, 2001].map(year => searchSetlists(client, { year })),
    );
    const [first = 0, second = 0] = (
      await context.db.select().from(providerRequests)
    ).map(row => row.scheduledAt.getTime());
    expect(Math.abs(second - first)).toBeGreaterThanOrEqual(100);
  });

  it("stops one user at that user's share", async () => {
    const client = createClient(
      { RATE_LIMIT_MULTIPLIER: 0.01 },
      (await server.createUser()).id,
    );
    await expect(searchYears(client, 5)).rejects.toMatchObject({ status: 429 });
    expect(provider.requests).toHaveLength(3);
  });
});
