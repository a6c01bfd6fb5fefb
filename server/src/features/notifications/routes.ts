import { pageQuerySchema } from '../../http/paging.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import {
  deletePushToken,
  listUndelivered,
  recordDeliveries,
  registerPushToken,
} from './pushTokens.ts';
import { countUnread, listNotifications, markRead } from './queries.ts';
import {
  deliveryReceiptSchema,
  notificationPageSchema,
  pushRegistrationSchema,
  pushTokenParamsSchema,
  readRequestSchema,
  undeliveredNotificationsSchema,
  unreadCountSchema,
} from './schemas.ts';

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List the caller's notifications, newest first",
    tags: ['Notifications'],
    authorization: 'user',
    query: pageQuerySchema,
    response: notificationPageSchema,
    handle: ({ db, userId, query }) =>
      listNotifications(db, userId, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    operationId: 'getUnreadCount',
    summary: 'Count the unread notifications, a group as one',
    tags: ['Notifications', 'UnreadCount'],
    authorization: 'user',
    response: unreadCountSchema,
    handle: ({ db, userId }) => countUnread(db, userId),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markNotificationsRead',
    summary: 'Mark notifications and their groups as read',
    tags: ['UnreadCount'],
    authorization: 'user',
    body: readRequestSchema,
    handle: ({ db, userId, body }) => markRead(db, userId, body.ids),
  }),
  defineRoute({
    method: 'put',
    path: '/push-tokens/{token}',
    operationId: 'registerPushToken',
    summary: "Register an installation's token until its session ends",
    tags: ['Push'],
    authorization: 'user',
    params: pushTokenParamsSchema,
    body: pushRegistrationSchema,
    handle: ({ db, userId, sessionId, params, body }) =>
      registerPushToken(db, { ...params, ...body, userId, sessionId }),
  }),
  defineRoute({
    method: 'delete',
    path: '/push-tokens/{token}',
    operationId: 'deletePushToken',
    summary: 'Remove a token',
    tags: ['Push'],
    authorization: 'user',
    params: pushTokenParamsSchema,
    handle: ({ db, userId, params }) =>
      deletePushToken(db, userId, params.token),
  }),
  defineRoute({
    method: 'get',
    path: '/push-tokens/{token}/notifications',
    operationId: 'listUndeliveredNotifications',
    summary:
      'List the newest unread notifications that the token has not acknowledged',
    tags: ['Push'],
    authorization: 'user',
    params: pushTokenParamsSchema,
    response: undeliveredNotificationsSchema,
    async handle({ db, userId, params }) {
      const items = await listUndelivered(db, userId, params.token);
      return { items, ...(await countUnread(db, userId)) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/push-tokens/{token}/deliveries',
    operationId: 'acknowledgeNotifications',
    summary: 'Record that the installation has displayed these notifications',
    tags: ['Push'],
    authorization: 'user',
    params: pushTokenParamsSchema,
    body: deliveryReceiptSchema,
    handle: ({ db, userId, params, body }) =>
      recordDeliveries(db, userId, params.token, body.ids),
  }),
];
