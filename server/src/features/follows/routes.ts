import { pageQuerySchema } from '../../http/paging.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import {
  userIdParamsSchema,
  userListSchema,
  userPageSchema,
  userSummarySchema,
} from '../users/schemas.ts';
import { listFriends, listRelatedUsers, type UserListName } from './queries.ts';
import { approveFollower, deleteFollow, followUser } from './service.ts';

/** A change of relationship alters what every social list holds. */
export const RELATIONSHIP_TAGS = ['Friends', 'Feed', 'Mates', 'Notifications'];

export function defineUserListRoute(
  listName: UserListName,
  route: Pick<Route, 'path' | 'operationId' | 'summary'>,
): Route {
  return defineRoute({
    ...route,
    method: 'get',
    tags: ['Friends'],
    authorization: 'user',
    query: pageQuerySchema,
    response: userPageSchema,
    handle: ({ db, userId, query }) =>
      listRelatedUsers(db, userId, listName, query.cursor),
  });
}

export const followRoutes: Route[] = [
  defineUserListRoute('following', {
    path: '/follows',
    operationId: 'listFollowing',
    summary: 'List the users whom the caller follows',
  }),
  defineUserListRoute('followers', {
    path: '/followers',
    operationId: 'listFollowers',
    summary: "List the caller's followers",
  }),
  defineUserListRoute('requests', {
    path: '/follow-requests',
    operationId: 'listFollowRequests',
    summary: 'List the users who wait for approval',
  }),
  defineRoute({
    method: 'get',
    path: '/friends',
    operationId: 'listFriends',
    summary: 'List everyone whom the caller can tag, by handle',
    tags: ['Friends'],
    authorization: 'user',
    response: userListSchema,
    handle: async ({ db, userId }) => ({
      items: await listFriends(db, userId),
    }),
  }),
  defineRoute({
    method: 'put',
    path: '/follows/{userId}',
    operationId: 'followUser',
    summary: 'Follow a user, or request to',
    tags: RELATIONSHIP_TAGS,
    authorization: 'user',
    params: userIdParamsSchema,
    response: userSummarySchema,
    handle: ({ db, userId, params }) => followUser(db, userId, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/follows/{userId}',
    operationId: 'unfollowUser',
    summary: 'Unfollow a user, or withdraw the request',
    tags: RELATIONSHIP_TAGS,
    authorization: 'user',
    params: userIdParamsSchema,
    handle: ({ db, userId, params }) => deleteFollow(db, userId, params.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/followers/{userId}',
    operationId: 'approveFollower',
    summary: 'Approve a follow request',
    tags: RELATIONSHIP_TAGS,
    authorization: 'user',
    params: userIdParamsSchema,
    response: userSummarySchema,
    handle: ({ db, userId, params }) =>
      approveFollower(db, userId, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/followers/{userId}',
    operationId: 'removeFollower',
    summary: 'Remove a follower, or decline the request',
    tags: RELATIONSHIP_TAGS,
    authorization: 'user',
    params: userIdParamsSchema,
    handle: ({ db, userId, params }) => deleteFollow(db, params.userId, userId),
  }),
];
