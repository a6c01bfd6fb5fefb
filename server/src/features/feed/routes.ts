import { pageQuerySchema } from '../../http/paging.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { listFeed } from './queries.ts';
import { feedPageSchema } from './schemas.ts';

export const feedRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/feed',
    operationId: 'listFeed',
    summary: "List friends' shows, most recently published first",
    tags: ['Feed'],
    authorization: 'user',
    query: pageQuerySchema,
    response: feedPageSchema,
    handle: ({ db, userId, query }) => listFeed(db, userId, query.cursor),
  }),
];
