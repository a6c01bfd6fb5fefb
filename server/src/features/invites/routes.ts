import { defineRoute, type Route } from '../../http/route.ts';
import { sendLandingPage } from './landingPage.ts';
import {
  claimedInviteSchema,
  invitePreviewSchema,
  inviteSchema,
  newInviteSchema,
  tokenParamsSchema,
} from './schemas.ts';
import { claimInvite, createInvite, getInvitePreview } from './service.ts';

export const inviteRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/invites',
    operationId: 'createInvite',
    summary: 'Create a single-use link to a published show',
    tags: ['Invites'],
    authorization: 'user',
    rateLimit: { name: 'invite', requestCount: 100, windowSeconds: 86_400 },
    // An outcome stored under an Idempotency-Key would hold the token in plain text.
    isTransactional: false,
    body: newInviteSchema,
    status: 201,
    response: inviteSchema,
    handle: ({ context, db, userId, body }) =>
      createInvite(db, context.config.PUBLIC_URL, userId, body.showId),
  }),
  defineRoute({
    method: 'get',
    path: '/invites/{token}',
    operationId: 'getInvite',
    summary: 'Preview an invite without claiming it',
    tags: ['Invites'],
    authorization: 'public',
    params: tokenParamsSchema,
    response: invitePreviewSchema,
    handle: ({ db, params }) => getInvitePreview(db, params.token),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/{token}/claim',
    operationId: 'claimInvite',
    summary: "Claim an invite, which puts its show in the caller's suggestions",
    tags: ['Mates'],
    authorization: 'user',
    params: tokenParamsSchema,
    response: claimedInviteSchema,
    handle: ({ db, userId, params }) => claimInvite(db, userId, params.token),
  }),
  defineRoute({
    method: 'get',
    path: '/invite/{token}',
    operationId: 'getInvitePage',
    summary: 'The page behind an invite link; it claims nothing',
    tags: ['Pages'],
    authorization: 'public',
    params: tokenParamsSchema,
    contentType: 'text/html',
    handle: ({ context, params, response }) =>
      sendLandingPage(context, params.token, response),
  }),
];
