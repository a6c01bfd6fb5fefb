import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { queryRows } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { defineRoute, type Route } from '../../http/route.ts';

export const healthRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Answer 200 when the database does',
    tags: ['Health'],
    authorization: 'public',
    response: z.object({ isHealthy: z.boolean() }),
    async handle({ db, request }) {
      try {
        await queryRows(db, sql`select 1`);
      } catch (err) {
        request.log.error({ err }, 'health check failed');
        throw new ApiError(
          503,
          'database_unavailable',
          'The database does not answer',
        );
      }
      return { isHealthy: true };
    },
  }),
];
