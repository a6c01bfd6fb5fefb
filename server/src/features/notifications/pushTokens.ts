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

/** The unread notifications since the token's registration that it has not acknowledged. */
export async function listUndelivered(
  db: Database,
  userId: string,
  token: string,
): Promise<Notification[]> {
  const registeredAt = await getRegistrationTime(db, userId, token);
  return findNotifications(
    db,
    userId,
    sql`not item.read and item.created_at >= ${registeredAt}
        and not exists (select from push_deliveries where token = ${token} and notification_id = item.id)`,
  );
}

export async function recordDeliveries(
  db: Database,
  userId: string,
  token: string,
  ids: string[],
): Promise<void> {
  await getRegistrationTime(db, userId, token);
  await queryRows(
    db,
    sql`insert into push_deliveries (token, notification_id)
        select ${token}, id from ${selectRepresentedIds(userId, ids)} delivered on conflict do nothing`,
  );
}

async function getRegistrationTime(
  db: Database,
  userId: string,
  token: string,
): Promise<string> {
  const [registration] = await queryRows<{ createdAt: string }>(
    db,
    sql`select created_at as "createdAt" from push_tokens where token = ${token} and user_id = ${userId}`,
  );
  if (!registration) {
    throw new NotFoundError('Push token');
  }
  return registration.createdAt;
}
