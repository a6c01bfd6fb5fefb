import { sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import { findNotifications, selectRepresentedIds } from './queries.ts';
import type { Notification } from './schemas.ts';

interface PushRegistration {
  token: string;
  userId: string;
  sessionId: string;
  platform: string;
}

/** A token belongs to the account that registered it last. */
export async function registerPushToken(
  db: Database,
  { token, userId, sessionId, platform }: PushRegistration,
): Promise<void> {
  await queryRows(
    db,
    sql`delete from push_tokens where token = ${token} and user_id <> ${userId}`,
  );
  await queryRows(
    db,
    sql`insert into push_tokens (token, user_id, session_id, platform)
        values (${token}, ${userId}, ${sessionId}, ${platform})
        on conflict (token) do update
        set user_id = excluded.user_id, session_id = excluded.session_id, platform = excluded.platform`,
  );
}

export async function deletePushToken(
  db: Database,
  userId: string,
  token: string,
): Promise<void> {
  await queryRows(
    db,
    sql`delete from push_tokens where token = ${token} and user_id = ${userId}`,
  );
}

/**
 * The unread notifications that the token has not acknowledged. They count from
 * its session's start, so that a late registration misses none.
 */
export async function listUndelivered(
  db: Database,
  userId: string,
  token: string,
): Promise<Notification[]> {
  const signedInAt = await getSignInTime(db, userId, token);
  // Without the subquery, PostgreSQL plans the statement anew for each signedInAt.
  return findNotifications(
    db,
    userId,
    sql`not item.read and item.created_at >= (select ${signedInAt}::timestamptz)
        and not exists (select from push_deliveries where token = ${token} and notification_id = item.id)`,
  );
}

export async function recordDeliveries(
  db: Database,
  userId: string,
  token: string,
  ids: string[],
): Promise<void> {
  await getSignInTime(db, userId, token);
  await queryRows(
    db,
    sql`insert into push_deliveries (token, notification_id)
        select ${token}, id from ${selectRepresentedIds(userId, ids)} delivered on conflict do nothing`,
  );
}

async function getSignInTime(
  db: Database,
  userId: string,
  token: string,
): Promise<string> {
  const [registration] = await queryRows<{ createdAt: string }>(
    db,
    sql`select sessions.created_at as "createdAt" from push_tokens join sessions on sessions.id = session_id
        where token = ${token} and push_tokens.user_id = ${userId}`,
  );
  if (!registration) {
    throw new NotFoundError('Push token');
  }
  return registration.createdAt;
}
