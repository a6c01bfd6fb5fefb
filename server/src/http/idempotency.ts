import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Request } from 'express';
import { type Database, queryRow, queryRows } from '../db/database.ts';
import { ApiError, ValidationError } from './errors.ts';

export const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

/**
 * Stores the result of `work` under the request's Idempotency-Key, in the same
 * transaction, and answers a repeated request with it. A refusal rolls back,
 * key included, so it is evaluated again.
 */
export async function runIdempotently(
  db: Database,
  userId: string,
  request: Request,
  work: () => Promise<unknown>,
): Promise<unknown> {
  const key = request.get('Idempotency-Key');
  if (!key) {
    return work();
  }
  if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw new ValidationError(
      'Idempotency-Key',
      `must be at most ${MAX_IDEMPOTENCY_KEY_LENGTH} characters`,
    );
  }

  // A concurrent request with the same key waits here until the first one ends.
  const requestHash = hash('sha256', `${request.method} ${request.path}`);
  const insertedRows = await queryRows(
    db,
    sql`insert into idempotency_keys (user_id, key, request_hash)
        values (${userId}, ${key}, ${requestHash})
        on conflict do nothing returning key`,
  );
  const isStoredRow = sql`user_id = ${userId} and key = ${key}`;

  if (insertedRows.length === 0) {
    const stored = await queryRow<{ requestHash: string; response: unknown }>(
      db,
      sql`select request_hash as "requestHash", response from idempotency_keys where ${isStoredRow}`,
    );
    if (stored.requestHash !== requestHash) {
      throw new ApiError(
        422,
        'idempotency_key_reused',
        'Idempotency-Key was used for another method or path',
      );
    }
    return stored.response;
  }

  const result = await work();
  if (result !== undefined) {
    await queryRows(
      db,
      sql`update idempotency_keys set response = ${JSON.stringify(result)} where ${isStoredRow}`,
    );
  }
  return result;
}
