import { hash } from 'node:crypto';
import type { z } from 'zod';
import type { AppContext } from '../../../context.ts';
import { consumeRateLimit, type RateLimit } from '../../../http/rateLimit.ts';
import { loadThroughCache } from './cache.ts';
import { ProviderUnavailableError } from './errors.ts';
import { acquireRequestSlot, type Priority, startCooldown } from './quota.ts';

export interface ProviderClient {
  context: AppContext;
  priority: Priority;
  /** When set, uncached requests also count against this user's daily share. */
  userId?: string;
}

export type Parameters = Record<string, string | number | undefined>;

const REQUEST_TIMEOUT_MS = 8000;
const DEFAULT_COOLDOWN_SECONDS = 10;
const MAX_COOLDOWN_SECONDS = 3600;
const USER_LIMIT: RateLimit = {
  name: 'provider-requests',
  requestCount: 300,
  windowSeconds: 86_400,
};

/** Retry-After is a number of seconds, an HTTP date, or absent. */
function parseRetryAfter(header: string | null): number {
  const seconds =
    Number(header) || Math.ceil((Date.parse(header ?? '') - Date.now()) / 1000);
  return seconds > 0
    ? Math.min(seconds, MAX_COOLDOWN_SECONDS)
    : DEFAULT_COOLDOWN_SECONDS;
}

async function sendRequest<Value>(
  { db }: AppContext,
  url: URL,
  apiKey: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const response = await fetch(url, {
    headers: {
      'x-api-key': apiKey,
      accept: 'application/json',
      'accept-language': 'en',
    },
    // A redirect would take the API key to another host.
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) {
    return schema.parse(await response.json());
  }
  await response.body?.cancel();
  if (response.status === 404) {
    return null;
  }
  if (response.status === 429) {
    const seconds = parseRetryAfter(response.headers.get('retry-after'));
    await startCooldown(db, seconds);
    throw new ProviderUnavailableError('status 429', seconds);
  }
  throw new ProviderUnavailableError(`status ${response.status}`);
}

/** Resolves null for a 404, which is also the provider's answer to a search without results. */
export async function requestProvider<Value extends object>(
  { context, priority, userId }: ProviderClient,
  path: string,
  parameters: Parameters,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const { SETLISTFM_API_KEY: apiKey, SETLISTFM_BASE_URL: baseUrl } =
    context.config;
  if (!apiKey) {
    throw new ProviderUnavailableError('SETLISTFM_API_KEY is not set');
  }
  const url = new URL(baseUrl + path);
  for (const [name, value] of Object.entries(parameters).filter(
    entry => entry[1],
  )) {
    url.searchParams.set(name, String(value));
  }
  url.searchParams.sort();

  return loadThroughCache(
    context.db,
    hash('sha256', url.pathname + url.search.toLowerCase()),
    async () => {
      if (userId) {
        await consumeRateLimit(context, USER_LIMIT, userId);
      }
      await acquireRequestSlot(context, priority);
      try {
        return await sendRequest(context, url, apiKey, schema);
      } catch (cause) {
        // The name is enough to tell a timeout from a malformed body, and holds no user text.
        const error =
          cause instanceof ProviderUnavailableError
            ? cause
            : new ProviderUnavailableError(
                cause instanceof Error ? cause.name : 'unknown error',
              );
        context.logger.error(
          { reason: error.message },
          'provider request failed',
        );
        throw error;
      }
    },
  );
}
