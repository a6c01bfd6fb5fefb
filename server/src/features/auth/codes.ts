import { hash, randomInt, randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { queryRows, runInTransaction } from '../../db/database.ts';
import { emailCodes, users } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import { CODE_VALIDITY_MINUTES, createCodeMail } from './codeMail.ts';
import type { CodePurpose } from './schemas.ts';

export const RESEND_COOLDOWN_SECONDS = 30;
const MAX_ATTEMPT_COUNT = 5;

/** For the `rateLimit` of a route that calls `requestEmailCode`. */
export const CODE_REQUEST_IP_LIMIT: RateLimit = {
  name: 'code-request-ip',
  requestCount: 40,
  windowSeconds: 3600,
};
/** For the `rateLimit` of a route that calls `consumeEmailCode`. */
export const CODE_ATTEMPT_IP_LIMIT: RateLimit = {
  name: 'code-attempt-ip',
  requestCount: 100,
  windowSeconds: 3600,
};
const CODE_REQUEST_EMAIL_LIMIT: RateLimit = {
  name: 'code-request-email',
  requestCount: 8,
  windowSeconds: 3600,
};
const CODE_ATTEMPT_EMAIL_LIMIT: RateLimit = {
  name: 'code-attempt-email',
  requestCount: 20,
  windowSeconds: 3600,
};

/** The job generates the code, so that no table ever holds it in plain text. */
export const sendCodeMailJob: Job<{ codeId: string }> = {
  name: 'send-code-mail',
  concurrency: 4,
  // Retries for about an hour.
  queueOptions: {
    retryLimit: 120,
    retryDelay: 2,
    retryBackoff: true,
    retryDelayMax: 30,
    expireInSeconds: 120,
  },
  async handle({ db, config, mailer }, { codeId }) {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const [row] = await db
      .update(emailCodes)
      .set({ codeHash: hashCode(codeId, code), expiresAt: getExpiryTime() })
      .where(eq(emailCodes.id, codeId))
      .returning();
    // A newer request replaces the row, and an unregistered address has nothing to delete.
    if (row && (await db.$count(users, eq(users.email, row.email))) > 0) {
      await mailer.sendMail(
        createCodeMail(config.PUBLIC_URL, row.email, code, row.purpose),
      );
    }
  },
};

/**
 * Queues a mail with a new code, which replaces the previous one. Behaves the
 * same for every address. Call it outside a transaction.
 */
export async function requestEmailCode(
  context: AppContext,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  await assertCooldownElapsed(context, email, purpose);
  await consumeRateLimit(context, CODE_REQUEST_EMAIL_LIMIT, email);

  const codeId = randomUUID();
  await runInTransaction(context.pool, async db => {
    await queryRows(
      db,
      sql`insert into email_codes (id, email, purpose, requested_at, expires_at)
          values (${codeId}, ${email}, ${purpose}, ${new Date()}, ${getExpiryTime()})
          on conflict (email, purpose) do update set id = excluded.id, code_hash = null, attempt_count = 0,
            requested_at = excluded.requested_at, expires_at = excluded.expires_at`,
    );
    await enqueueJob(context, db, sendCodeMailJob, { codeId });
  });
}

/**
 * Deletes the code if it is right, and throws otherwise. Call it outside a
 * transaction, because a failed attempt must stay counted.
 */
export async function consumeEmailCode(
  context: AppContext,
  email: string,
  purpose: CodePurpose,
  code: string,
): Promise<void> {
  const { db } = context;
  await consumeRateLimit(context, CODE_ATTEMPT_EMAIL_LIMIT, email);
  const [row] = await db
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(and(eq(emailCodes.email, email), eq(emailCodes.purpose, purpose)))
    .returning();

  const expiredError = new ApiError(
    400,
    'code_expired',
    'code has expired or was already used',
  );
  if (!row || row.expiresAt <= new Date()) {
    throw expiredError;
  }
  const attemptsLeft = MAX_ATTEMPT_COUNT - row.attemptCount;
  if (attemptsLeft < 0) {
    throw new ApiError(
      400,
      'too_many_attempts',
      `code allows ${MAX_ATTEMPT_COUNT} attempts`,
      { attemptsLeft: 0 },
    );
  }
  if (row.codeHash !== hashCode(row.id, code)) {
    throw new ApiError(400, 'invalid_code', 'code is incorrect', {
      attemptsLeft,
    });
  }
  const deletedRows = await db
    .delete(emailCodes)
    .where(eq(emailCodes.id, row.id))
    .returning();
  if (deletedRows.length === 0) {
    throw expiredError;
  }
}

async function assertCooldownElapsed(
  { db }: AppContext,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  const [previous] = await queryRows<{ requestedAt: string }>(
    db,
    sql`select requested_at as "requestedAt" from email_codes where email = ${email} and purpose = ${purpose}`,
  );
  const elapsedSeconds = previous
    ? (Date.now() - Date.parse(previous.requestedAt)) / 1000
    : Infinity;
  if (elapsedSeconds < RESEND_COOLDOWN_SECONDS) {
    throw new ApiError(
      429,
      'resend_too_soon',
      `A code can be resent after ${RESEND_COOLDOWN_SECONDS} s`,
      {
        retryAfterSeconds: Math.ceil(RESEND_COOLDOWN_SECONDS - elapsedSeconds),
      },
    );
  }
}

function hashCode(codeId: string, code: string): string {
  return hash('sha256', `${codeId}:${code}`);
}

function getExpiryTime(): Date {
  return new Date(Date.now() + CODE_VALIDITY_MINUTES * 60_000);
}
