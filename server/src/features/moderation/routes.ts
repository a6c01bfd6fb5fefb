import { defineRoute, type Route } from '../../http/route.ts';
import { defineUserListRoute, RELATIONSHIP_TAGS } from '../follows/routes.ts';
import { userIdParamsSchema } from '../users/schemas.ts';
import { blockUser, unblockUser } from './blocks.ts';
import { createReport, newReportSchema } from './reports.ts';

export const moderationRoutes: Route[] = [
  defineUserListRoute('blocked', {
    path: '/blocks',
    operationId: 'listBlockedUsers',
    summary: 'List the users whom the caller has blocked',
  }),
  defineRoute({
    method: 'put',
    path: '/blocks/{userId}',
    operationId: 'blockUser',
    summary:
      'Block a user, which ends follows, tags and notifications in both directions',
    tags: RELATIONSHIP_TAGS,
    authorization: 'user',
    params: userIdParamsSchema,
    handle: ({ db, userId, params }) => blockUser(db, userId, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/blocks/{userId}',
    operationId: 'unblockUser',
    summary: 'Unblock a user, which restores nothing',
    tags: ['Friends'],
    authorization: 'user',
    params: userIdParamsSchema,
    handle: ({ db, userId, params }) => unblockUser(db, userId, params.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    summary: 'Report a user, or one of their shows, to the operator',
    tags: ['Reports'],
    authorization: 'user',
    rateLimit: { name: 'report', requestCount: 50, windowSeconds: 86_400 },
    body: newReportSchema,
    handle: ({ db, userId, body }) => createReport(db, userId, body),
  }),
];
