import { eq } from 'drizzle-orm';
import type { Response } from 'express';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit, getClientAddress } from '../../http/rateLimit.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { loadTemplate, sendPage } from '../../http/templates.ts';
import {
  CODE_ATTEMPT_IP_LIMIT,
  CODE_REQUEST_IP_LIMIT,
  consumeEmailCode,
  requestEmailCode,
} from '../auth/codes.ts';
import { emailSchema } from '../auth/schemas.ts';
import { deleteAccount } from './deletion.ts';

interface FormValues {
  email?: string;
  error?: string;
}

const STEP_TEMPLATES = {
  email: loadTemplate<FormValues>('pages/deleteAccountEmail'),
  code: loadTemplate<FormValues>('pages/deleteAccountCode'),
  done: loadTemplate<FormValues>('pages/deleteAccountDone'),
};

const REFUSAL_MESSAGES: Record<string, string> = {
  invalid_code: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  too_many_attempts: 'That code was tried too often. Ask for a new one.',
  resend_too_soon:
    'A code was sent a moment ago. Use that one, or wait 30 seconds.',
  rate_limited: 'That’s a lot of tries. Please come back in an hour.',
};

function sendStep(
  response: Response,
  step: keyof typeof STEP_TEMPLATES,
  values: FormValues = {},
): void {
  sendPage(response, 'Delete your account', STEP_TEMPLATES[step](values));
}

async function requestDeletion(
  context: AppContext,
  clientAddress: string,
  email: string,
): Promise<void> {
  await consumeRateLimit(context, CODE_REQUEST_IP_LIMIT, clientAddress);
  await requestEmailCode(context, email, 'delete_account');
}

async function confirmDeletion(
  context: AppContext,
  clientAddress: string,
  email: string,
  code: string,
): Promise<void> {
  await consumeRateLimit(context, CODE_ATTEMPT_IP_LIMIT, clientAddress);
  await consumeEmailCode(context, email, 'delete_account', code);
  const [user] = await context.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email));
  if (user) {
    await deleteAccount(context, user.id);
  }
}

export const deletionPageRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/delete-account',
    operationId: 'getDeletionPage',
    summary: 'The page for deleting an account without the app',
    tags: ['Pages'],
    authorization: 'public',
    contentType: 'text/html',
    handle: ({ response }) => sendStep(response, 'email'),
  }),
  defineRoute({
    method: 'post',
    path: '/delete-account',
    operationId: 'submitDeletionPage',
    summary: 'Mail a deletion code or, given the code, delete the account',
    tags: ['Pages'],
    authorization: 'public',
    contentType: 'text/html',
    isTransactional: false,
    isForm: true,
    // The handler validates and rate-limits, so that a refusal is a page instead of JSON.
    body: z.object({
      email: z.string().default(''),
      code: z.string().optional(),
    }),
    async handle({ context, body, request, response }) {
      const email = emailSchema.safeParse(body.email).data;
      if (email === undefined) {
        return sendStep(response.status(400), 'email', {
          email: body.email,
          error: 'That doesn’t look like an email address.',
        });
      }
      try {
        if (body.code === undefined) {
          await requestDeletion(context, getClientAddress(request), email);
          sendStep(response, 'code', { email });
        } else {
          await confirmDeletion(
            context,
            getClientAddress(request),
            email,
            body.code.replace(/\s/g, ''),
          );
          sendStep(response, 'done', { email });
        }
      } catch (error) {
        if (!(error instanceof ApiError)) {
          throw error;
        }
        sendStep(response.status(error.status), 'code', {
          email,
          error: REFUSAL_MESSAGES[error.code],
        });
      }
    },
  }),
];
