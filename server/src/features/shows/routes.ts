import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getEditTime } from './editTime.ts';
import { pullChanges } from './pull.ts';
import { getVisibleShow } from './queries.ts';
import {
  newShowSchema,
  pullQuerySchema,
  showChangesSchema,
  showPullSchema,
  showSchema,
} from './schemas.ts';
import { createShow, deleteShow, editShow } from './service.ts';

export const showRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/shows',
    operationId: 'pullShows',
    summary:
      "Get the changes to the caller's shows and favorites since a cursor",
    tags: ['Shows'],
    authorization: 'user',
    query: pullQuerySchema,
    response: showPullSchema,
    handle: ({ db, userId, query }) => pullChanges(db, userId, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/shows/{id}',
    operationId: 'getShow',
    summary: 'Get a show that the caller may see',
    tags: ['Shows'],
    authorization: 'user',
    params: idParamsSchema,
    response: showSchema,
    handle: ({ db, userId, params }) => getVisibleShow(db, userId, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/shows/{id}',
    operationId: 'createShow',
    summary:
      'Create a show; 409 duplicate_show names the existing one in details.existingShowId',
    tags: ['Shows'],
    authorization: 'user',
    params: idParamsSchema,
    body: newShowSchema,
    status: 201,
    response: showSchema,
    handle: ({ db, userId, params, body, request }) =>
      createShow(
        db,
        { userId, showId: params.id, editTime: getEditTime(request, body) },
        body,
      ),
  }),
  defineRoute({
    method: 'patch',
    path: '/shows/{id}',
    operationId: 'updateShow',
    summary: 'Edit a show; for each field the latest updatedAt wins',
    tags: ['Shows'],
    authorization: 'user',
    params: idParamsSchema,
    body: showChangesSchema,
    response: showSchema,
    handle: ({ db, userId, params, body, request }) =>
      editShow(
        db,
        { userId, showId: params.id, editTime: getEditTime(request, body) },
        body,
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/shows/{id}',
    operationId: 'deleteShow',
    summary: 'Delete a show for good',
    tags: ['Shows'],
    authorization: 'user',
    params: idParamsSchema,
    handle: ({ db, userId, params }) => deleteShow(db, userId, params.id),
  }),
];
