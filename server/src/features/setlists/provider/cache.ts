import { setTimeout } from 'node:timers/promises';
import { and, eq, gt, lte, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.ts';
import { providerCache } from '../../../db/schema/setlists.ts';
import { ProviderUnavailableError } from './errors.ts';

/** The provider's terms allow a cache only for short periods. */
const CACHE_SECONDS = 600;
/** Longer than a request can take, so that only a crashed instance's claim expires. */
const CLAIM_SECONDS = 15;
const POLL_INTERVAL_MS = 50;

function getExpiry(seconds: number): SQL {
  return sql`now() + make_interval(secs => ${seconds})`;
}

/** Returns false when the key has a value, or another request is loading it. */
async function claimKey(db: Database, key: string): Promise<boolean> {
  const claim = {
    isPending: true,
    value: null,
    expiresAt: getExpiry(CLAIM_SECONDS),
  };
  const rows = await db
    .insert(providerCache)
    .values({ key, ...claim })
    .onConflictDoUpdate({
      target: providerCache.key,
      set: claim,
      setWhere: lte(providerCache.expiresAt, sql`now()`),
    })
    .returning({ key: providerCache.key });
  return rows.length > 0;
}

async function waitForValue(db: Database, key: string): Promise<unknown> {
  for (;;) {
    const [row] = await db
      .select()
      .from(providerCache)
      .where(
        and(
          eq(providerCache.key, key),
          gt(providerCache.expiresAt, sql`now()`),
        ),
      );
    if (!row) {
      throw new ProviderUnavailableError('an identical request failed');
    }
    if (!row.isPending) {
      return row.value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Calls `load` once for all instances that want `key` at the same time. A failure is not cached. */
export async function loadThroughCache<Value extends object | null>(
  db: Database,
  key: string,
  load: () => Promise<Value>,
): Promise<Value> {
  if (!(await claimKey(db, key))) {
    return (await waitForValue(db, key)) as Value;
  }
  try {
    const value = await load();
    await db
      .update(providerCache)
      .set({ isPending: false, value, expiresAt: getExpiry(CACHE_SECONDS) })
      .where(eq(providerCache.key, key));
    return value;
  } catch (error) {
    await db.delete(providerCache).where(eq(providerCache.key, key));
    throw error;
  }
}
