import { z } from 'zod';
import { pageQuerySchema } from '../../http/paging.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { userIdParamsSchema } from '../users/schemas.ts';
import { listSharedShows, listShowMates, listTopMates } from './queries.ts';
import {
  sharedShowPageSchema,
  showMateListSchema,
  suggestionPageSchema,
  topMateListSchema,
  topMateQuerySchema,
} from './schemas.ts';
import { dismissSuggestion, listSuggestions } from './suggestions.ts';
import { removeShowTags } from './tagRemoval.ts';

export const mateRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/mates',
    operationId: 'listTopMates',
    summary: "Rank the caller's top 20 show mates",
    tags: ['Mates'],
    authorization: 'user',
    query: topMateQuerySchema,
    response: topMateListSchema,
    handle: async ({ db, userId, query }) => ({
      items: await listTopMates(db, userId, query.year),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/mates/{userId}/shows',
    operationId: 'listSharedShows',
    summary: 'List the shows that the caller shares with a mate, newest first',
    tags: ['Mates'],
    authorization: 'user',
    params: userIdParamsSchema,
    query: pageQuerySchema,
    response: sharedShowPageSchema,
    handle: ({ db, userId, params, query }) =>
      listSharedShows(db, userId, params.userId, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/shows/{id}/mates',
    operationId: 'listShowMates',
    summary: "List a show's mates; tag with taggedUserIds of updateShow",
    tags: ['Mates'],
    authorization: 'user',
    params: idParamsSchema,
    response: showMateListSchema,
    handle: async ({ db, userId, params }) => ({
      items: await listShowMates(db, userId, params.id),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/shows/{id}/mates/{userId}',
    operationId: 'removeShowMate',
    summary:
      'Remove the tag between the caller and another user, whichever of them set it',
    tags: ['Mates', 'Notifications'],
    authorization: 'user',
    params: idParamsSchema.extend(userIdParamsSchema.shape),
    handle: ({ db, userId, params }) =>
      removeShowTags(db, userId, params.userId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/suggestions',
    operationId: 'listSuggestions',
    summary: 'List the tagged and invited shows that the caller has not logged',
    tags: ['Mates'],
    authorization: 'user',
    query: pageQuerySchema,
    response: suggestionPageSchema,
    handle: ({ db, userId, query }) =>
      listSuggestions(db, userId, query.cursor),
  }),
  defineRoute({
    method: 'delete',
    path: '/suggestions/{showId}',
    operationId: 'dismissSuggestion',
    summary: 'Dismiss a suggestion, silently and for good',
    tags: ['Mates', 'Notifications'],
    authorization: 'user',
    params: z.object({ showId: idSchema }),
    handle: ({ db, userId, params }) =>
      dismissSuggestion(db, userId, params.showId),
  }),
];
