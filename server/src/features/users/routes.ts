import { defineRoute, type Route } from '../../http/route.ts';
import { getProfile, listUserShows, searchUsers } from './queries.ts';
import {
  archiveQuerySchema,
  profileSchema,
  showPageSchema,
  userIdParamsSchema,
  userListSchema,
  userSearchQuerySchema,
} from './schemas.ts';

export const userRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/users',
    operationId: 'searchUsers',
    summary: 'Find up to 20 users by the start of their handle',
    tags: ['Friends'],
    authorization: 'user',
    rateLimit: { name: 'user-search', requestCount: 300, windowSeconds: 600 },
    query: userSearchQuerySchema,
    response: userListSchema,
    handle: async ({ db, userId, query }) => ({
      items: await searchUsers(db, userId, query.handle),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/users/{userId}',
    operationId: 'getProfile',
    summary: "Get a user's profile, the caller's own included",
    tags: ['Friends'],
    authorization: 'user',
    params: userIdParamsSchema,
    response: profileSchema,
    handle: ({ db, userId, params }) => getProfile(db, userId, params.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/users/{userId}/shows',
    operationId: 'listUserShows',
    summary:
      "List a user's archive, or their sets of one festival, newest first",
    tags: ['Friends'],
    authorization: 'user',
    params: userIdParamsSchema,
    query: archiveQuerySchema,
    response: showPageSchema,
    handle: ({ db, userId, params, query }) =>
      listUserShows(db, userId, params.userId, query),
  }),
];
