import { hash, randomBytes } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { Request } from 'express';
import { z } from 'zod';
import { type Database, queryRows } from '../../db/database.ts';
import { sessions, users } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';

interface Session {
  id: string;
  userId: string;
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/**
 * Returns the bearer token. Only its hash is stored. It starts with userId, so
 * that it can be recognized after the account and its sessions are deleted.
 */
export async function createSession(
  db: Database,
  userId: string,
): Promise<string> {
  const token = `${userId}.${randomBytes(32).toString('base64url')}`;
  await db.insert(sessions).values({ userId, tokenHash: hashToken(token) });
  return token;
}

export async function deleteSession(db: Database, id: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, id));
}

export async function authenticateRequest(
  db: Database,
  request: Request,
): Promise<Session> {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token && (await findSession(db, token));
  if (session) {
    return session;
  }
  if (token && (await belongsToDeletedAccount(db, token))) {
    throw new ApiError(
      401,
      'account_deleted',
      "the bearer token's account has been deleted",
    );
  }
  throw new ApiError(
    401,
    'unauthorized',
    'Authorization must hold a valid bearer token',
  );
}

async function belongsToDeletedAccount(
  db: Database,
  token: string,
): Promise<boolean> {
  const { data: userId } = z.uuid().safeParse(token.split('.')[0]);
  if (userId === undefined) {
    return false;
  }
  const isDeletedUser = and(eq(users.id, userId), eq(users.status, 'deleted'));
  return (await db.$count(users, isDeletedUser)) > 0;
}

async function findSession(
  db: Database,
  token: string,
): Promise<Session | undefined> {
  const [session] = await queryRows<Session>(
    db,
    sql`select sessions.id, user_id as "userId"
        from sessions join users on users.id = user_id
        where token_hash = ${hashToken(token)} and status = 'active'`,
  );
  return session;
}
