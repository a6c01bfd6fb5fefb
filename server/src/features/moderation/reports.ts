import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { reportReason, reports } from '../../db/schema/social.ts';
import { NotFoundError } from '../../http/errors.ts';
import { createTextSchema, idSchema } from '../../http/schemas.ts';
import { getVisibleShow } from '../shows/queries.ts';
import { assertIsOtherUser } from './blocks.ts';

export const newReportSchema = z
  .object({
    userId: idSchema,
    showId: idSchema.nullish().describe("One of that user's shows."),
    reason: z.enum(reportReason.enumValues).meta({ id: 'ReportReason' }),
    comment: createTextSchema(500).nullish(),
  })
  .meta({ id: 'NewReport' });

export async function createReport(
  db: Database,
  reporterId: string,
  { userId, ...report }: z.output<typeof newReportSchema>,
): Promise<void> {
  await assertIsOtherUser(db, reporterId, userId);
  const show =
    report.showId && (await getVisibleShow(db, reporterId, report.showId));
  if (show && show.userId !== userId) {
    throw new NotFoundError('Show');
  }
  await db
    .insert(reports)
    .values({ ...report, reporterId, reportedUserId: userId });
}
