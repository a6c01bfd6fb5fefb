import { eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { type Database, queryRows } from '../../db/database.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import { getAccount } from '../users/account.ts';
import { generateHandle } from '../users/handles.ts';
import { consumeEmailCode, requestEmailCode } from './codes.ts';
import type { sessionSchema } from './schemas.ts';
import { createSession } from './sessions.ts';

type User = Pick<typeof users.$inferSelect, 'id' | 'status'>;

export async function startSignIn(
  context: AppContext,
  email: string,
): Promise<void> {
  await findOrCreateUser(context.db, email);
  await requestEmailCode(context, email, 'sign_in');
}

export async function confirmSignIn(
  context: AppContext,
  email: string,
  code: string,
): Promise<z.output<typeof sessionSchema>> {
  const { db } = context;
  await consumeEmailCode(context, email, 'sign_in', code);
  const user = await findOrCreateUser(db, email);
  if (user.status === 'suspended') {
    throw new ApiError(403, 'account_suspended', 'The account is suspended');
  }
  if (user.status === 'unconfirmed') {
    await db
      .update(users)
      .set({ status: 'active' })
      .where(eq(users.id, user.id));
  }
  return {
    token: await createSession(db, user.id),
    user: await getAccount(db, user.id),
  };
}

async function findOrCreateUser(db: Database, email: string): Promise<User> {
  await queryRows(
    db,
    sql`insert into users (email, handle) values (${email}, ${generateHandle()}) on conflict do nothing`,
  );
  const [user] = await queryRows<User>(
    db,
    sql`select id, status from users where email = ${email}`,
  );
  // No row means that the generated handle was taken.
  return user ?? findOrCreateUser(db, email);
}
