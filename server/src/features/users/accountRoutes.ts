import { defineRoute, type Route } from '../../http/route.ts';
import { getAccount, updateAccount } from './account.ts';
import { accountChangesSchema, accountSchema } from './schemas.ts';

export const ownUserRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: "Get the caller's account",
    tags: ['Account'],
    authorization: 'user',
    response: accountSchema,
    handle: ({ db, userId }) => getAccount(db, userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/account',
    operationId: 'updateAccount',
    summary: 'Change the handle, the avatar or follower approval',
    tags: ['Account', 'Friends'],
    authorization: 'user',
    body: accountChangesSchema,
    response: accountSchema,
    handle: ({ db, userId, body }) => updateAccount(db, userId, body),
  }),
];
