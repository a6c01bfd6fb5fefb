import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../../../context.ts';
import {
  type Database,
  queryRow,
  runInTransaction,
} from '../../../db/database.ts';
import {
  providerCooldowns,
  providerRequests,
  type requestPriority,
} from '../../../db/schema/setlists.ts';
import { ProviderUnavailableError } from './errors.ts';

/** "live" while a user waits for a search; "background" for imports and suggestions. */
export type Priority = (typeof requestPriority.enumValues)[number];

interface Usage {
  requestCount: number;
  backgroundCount: number;
  /** Until the oldest request leaves the 24-hour window. */
  resetSeconds: number;
  backgroundResetSeconds: number;
  /** Negative once the latest scheduled request has been sent. */
  lastRequestOffsetMs: number | null;
}

const BACKGROUND_SHARE = 0.3;
const MAX_QUEUE_DELAY_MS: Record<Priority, number> = {
  live: 5000,
  background: 2000,
};
/** Network jitter must not bring two requests closer than the provider allows. */
const INTERVAL_MARGIN = 1.05;

// The provider does not say when its day starts, so the window is any 24 hours.
function readUsage(db: Database): Promise<Usage> {
  return queryRow<Usage>(
    db,
    sql`select count(*)::int as "requestCount",
          count(*) filter (where priority = 'background')::int as "backgroundCount",
          ceil(extract(epoch from min(scheduled_at) + interval '24 hours' - now()))::int as "resetSeconds",
          ceil(extract(epoch from min(scheduled_at) filter (where priority = 'background') + interval '24 hours' - now()))::int as "backgroundResetSeconds",
          extract(epoch from max(scheduled_at) - clock_timestamp())::float8 * 1000 as "lastRequestOffsetMs"
        from provider_requests
        where scheduled_at > now() - interval '24 hours'`,
  );
}

async function assertNoCooldown(db: Database): Promise<void> {
  const { seconds } = await queryRow<{ seconds: number | null }>(
    db,
    sql`select ceil(extract(epoch from max(ends_at) - clock_timestamp()))::int as seconds from provider_cooldowns`,
  );
  if (seconds !== null && seconds > 0) {
    throw new ProviderUnavailableError(
      'cooling down after status 429',
      seconds,
    );
  }
}

function assertWithinQuota(
  usage: Usage,
  priority: Priority,
  dailyLimit: number,
): void {
  if (usage.requestCount >= dailyLimit) {
    throw new ProviderUnavailableError(
      `the quota of ${dailyLimit} requests a day is used up`,
      usage.resetSeconds,
    );
  }
  if (
    priority === 'background' &&
    usage.backgroundCount >= dailyLimit * BACKGROUND_SHARE
  ) {
    throw new ProviderUnavailableError(
      'the rest of the quota is reserved for searches',
      usage.backgroundResetSeconds,
    );
  }
}

/** Returns the delay in milliseconds after which the request may be sent. */
function scheduleRequest(
  { config, pool }: AppContext,
  priority: Priority,
): Promise<number> {
  return runInTransaction(pool, async db => {
    await db.execute(
      sql`select pg_advisory_xact_lock(hashtext('provider_requests'))`,
    );
    await assertNoCooldown(db);
    const usage = await readUsage(db);
    assertWithinQuota(usage, priority, config.SETLISTFM_REQUESTS_PER_DAY);
    const intervalMs =
      (1000 / config.SETLISTFM_REQUESTS_PER_SECOND) * INTERVAL_MARGIN;
    const delayMs = Math.max(
      0,
      (usage.lastRequestOffsetMs ?? -Infinity) + intervalMs,
    );
    if (delayMs > MAX_QUEUE_DELAY_MS[priority]) {
      throw new ProviderUnavailableError(
        'too many requests are queued',
        Math.ceil(delayMs / 1000),
      );
    }
    await db.insert(providerRequests).values({
      priority,
      scheduledAt: sql`clock_timestamp() + make_interval(secs => ${delayMs / 1000})`,
    });
    return delayMs;
  });
}

/** Counts one request against the shared quota, and resolves when it may be sent. */
export async function acquireRequestSlot(
  context: AppContext,
  priority: Priority,
): Promise<void> {
  const delayMs = await scheduleRequest(context, priority);
  if (delayMs > 0) {
    await setTimeout(delayMs);
    // A request ahead in the queue may have been refused meanwhile.
    await assertNoCooldown(context.db);
  }
}

export async function startCooldown(
  db: Database,
  seconds: number,
): Promise<void> {
  await db
    .insert(providerCooldowns)
    .values({ endsAt: sql`now() + make_interval(secs => ${seconds})` });
}
