import { hash } from 'node:crypto';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { AppContext } from '../context.ts';
import { ApiError } from './errors.ts';

export interface RateLimit {
  name: string;
  /** Before scaling by RATE_LIMIT_MULTIPLIER. */
  requestCount: number;
  windowSeconds: number;
}

/**
 * Counts one request by `subject` (a user id, an address) across all
 * instances, and throws 429 past the limit. Call it outside a transaction.
 */
export async function consumeRateLimit(
  { config, pool }: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const points = Math.ceil(limit.requestCount * config.RATE_LIMIT_MULTIPLIER);
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points,
    duration: limit.windowSeconds,
  });
  try {
    // Hashed, so that the table holds no email or IP address.
    await limiter.consume(hash('sha256', subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    throw new ApiError(
      429,
      'rate_limited',
      `${limit.name} is limited to ${points} requests in ${limit.windowSeconds} s`,
      {
        retryAfterSeconds: Math.max(
          1,
          Math.ceil(rejection.msBeforeNext / 1000),
        ),
      },
    );
  }
}

/** For IPv6 this is the /64 network, because one device can use any address in it. */
export function getClientAddress({ ip }: Request): string {
  // `ip` is undefined after a disconnect, and a proxy can report any text.
  if (!ip || !ipaddr.isValid(ip)) {
    return ip ?? 'disconnected';
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}
