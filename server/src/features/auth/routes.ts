import { defineRoute, type Route } from '../../http/route.ts';
import { loadTemplate, sendPage } from '../../http/templates.ts';
import {
  CODE_ATTEMPT_IP_LIMIT,
  CODE_REQUEST_IP_LIMIT,
  RESEND_COOLDOWN_SECONDS,
} from './codes.ts';
import {
  codeReceiptSchema,
  codeRequestSchema,
  confirmationSchema,
  sessionSchema,
} from './schemas.ts';
import { confirmSignIn, startSignIn } from './service.ts';
import { deleteSession } from './sessions.ts';

const renderConfirmPage = loadTemplate<{
  email?: string;
  code?: string;
  appUrl?: string;
}>('pages/confirm');

/** Sign-up and login are one flow, so that neither reveals whether an address is registered. */
function defineCodeRequestRoute(path: string, operationId: string): Route {
  return defineRoute({
    method: 'post',
    path,
    operationId,
    summary: 'Mail a sign-in code, creating the account if it is new',
    tags: ['Auth'],
    authorization: 'public',
    rateLimit: CODE_REQUEST_IP_LIMIT,
    isTransactional: false,
    body: codeRequestSchema,
    status: 202,
    response: codeReceiptSchema,
    async handle({ context, body }) {
      await startSignIn(context, body.email);
      return { resendAfterSeconds: RESEND_COOLDOWN_SECONDS };
    },
  });
}

export const authRoutes: Route[] = [
  defineCodeRequestRoute('/auth/signup', 'signUp'),
  defineCodeRequestRoute('/auth/login', 'logIn'),
  defineRoute({
    method: 'post',
    path: '/auth/confirm',
    operationId: 'confirmCode',
    summary: 'Exchange a code for a bearer token',
    tags: ['Auth'],
    authorization: 'public',
    rateLimit: CODE_ATTEMPT_IP_LIMIT,
    isTransactional: false,
    body: confirmationSchema,
    response: sessionSchema,
    handle: ({ context, body }) =>
      confirmSignIn(context, body.email, body.code),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logOut',
    summary: 'Revoke the bearer token and its push tokens',
    tags: ['Auth'],
    authorization: 'user',
    handle: ({ db, sessionId }) => deleteSession(db, sessionId),
  }),
  defineRoute({
    method: 'get',
    path: '/confirm',
    operationId: 'getConfirmPage',
    summary: 'The page behind the mailed link; it consumes nothing',
    tags: ['Pages'],
    authorization: 'public',
    contentType: 'text/html',
    handle({ request, response }) {
      // Parsed here, so that a truncated link gets a page instead of a JSON error.
      const link = confirmationSchema.safeParse(request.query).data;
      const content = renderConfirmPage(
        link
          ? {
              ...link,
              appUrl: `houselights://confirm?${new URLSearchParams(link)}`,
            }
          : {},
      );
      sendPage(response.status(link ? 200 : 400), 'Sign in', content);
    },
  }),
];
