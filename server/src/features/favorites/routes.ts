import { defineRoute, type Route } from '../../http/route.ts';
import { getEditTime } from '../shows/editTime.ts';
import { favoritesChangeSchema, favoritesSchema } from './schemas.ts';
import { replaceFavorites } from './service.ts';

export const favoriteRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/favorites',
    operationId: 'replaceFavorites',
    summary: 'Replace the favorite four; the latest updatedAt wins',
    tags: ['Shows'],
    authorization: 'user',
    body: favoritesChangeSchema,
    response: favoritesSchema,
    handle: ({ db, userId, body, request }) =>
      replaceFavorites(db, userId, body.showIds, getEditTime(request, body)),
  }),
];
