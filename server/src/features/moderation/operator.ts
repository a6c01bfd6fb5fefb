import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import { shows } from '../../db/schema/shows.ts';
import { reports } from '../../db/schema/social.ts';
import { sessions, users } from '../../db/schema/users.ts';
import { NotFoundError } from '../../http/errors.ts';
import { deleteShows } from '../shows/deletion.ts';
import { generateHandle } from '../users/handles.ts';

export function listOpenReports(db: Database): Promise<object[]> {
  return queryRows(
    db,
    sql`select reports.id as "reportId", reports.created_at as "createdAt", reason, comment,
          reporter.handle as reporter, reported.handle as "reportedHandle", reported.status as "reportedStatus",
          reported.id as "reportedUserId", reported.avatar_key as "avatarKey",
          show_id as "showId", artist_name as "artistName", venue_name as "venueName", review, photo_key as "photoKey"
        from reports
        join users reporter on reporter.id = reporter_id join users reported on reported.id = reported_user_id
        left join shows on shows.id = show_id
        where resolved_at is null order by reports.created_at`,
  );
}

export async function resolveReport(
  db: Database,
  reportId: string,
): Promise<void> {
  const rows = await db
    .update(reports)
    .set({ resolvedAt: new Date() })
    .where(eq(reports.id, reportId))
    .returning();
  if (rows.length === 0) {
    throw new NotFoundError(`Report ${reportId}`);
  }
}

/** Also deletes the show from its owner's phones, and resolves its reports. */
export async function removeShow(db: Database, showId: string): Promise<void> {
  const [show] = await db.select().from(shows).where(eq(shows.id, showId));
  if (!show) {
    throw new NotFoundError(`Show ${showId}`);
  }
  await db
    .update(reports)
    .set({ resolvedAt: new Date() })
    .where(and(eq(reports.showId, showId), isNull(reports.resolvedAt)));
  await deleteShows(db, show.userId, [showId]);
}

/** Removes the avatar and replaces the handle. */
export async function resetProfile(
  db: Database,
  handle: string,
): Promise<void> {
  await updateUser(db, handle, {
    avatarKey: null,
    handle: generateHandle(),
    hasChosenHandle: false,
  });
}

/** Signs the user out and hides them from everyone. Deletes none of their data. */
export async function suspendUser(db: Database, handle: string): Promise<void> {
  const userId = await updateUser(db, handle, { status: 'suspended' });
  await db.delete(sessions).where(eq(sessions.userId, userId));
}

export async function restoreUser(db: Database, handle: string): Promise<void> {
  await updateUser(db, handle, { status: 'active' });
}

async function updateUser(
  db: Database,
  handle: string,
  values: Partial<typeof users.$inferInsert>,
): Promise<string> {
  const [user] = await db
    .update(users)
    .set(values)
    .where(
      and(
        eq(users.handle, handle),
        inArray(users.status, ['active', 'suspended']),
      ),
    )
    .returning();
  if (!user) {
    throw new NotFoundError(`User ${handle}`);
  }
  return user.id;
}
