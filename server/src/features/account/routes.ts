import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.ts';
import { deleteAccount } from './deletion.ts';
import { deletionPageRoutes } from './deletionPage.ts';

const operatorLinksSchema = z
  .object({
    privacyUrl: z.string().nullable(),
    termsUrl: z.string().nullable(),
    contactUrl: z.string().nullable(),
  })
  .meta({ id: 'OperatorLinks' });

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: "Delete the caller's account, shows, photos and connections",
    tags: ['Account deletion'],
    authorization: 'user',
    isTransactional: false,
    handle: ({ context, userId }) => deleteAccount(context, userId),
  }),
  defineRoute({
    method: 'get',
    path: '/links',
    operationId: 'getOperatorLinks',
    summary: "Get the operator's privacy, terms and contact links",
    tags: ['Links'],
    authorization: 'public',
    response: operatorLinksSchema,
    handle: ({ context: { config } }) => ({
      privacyUrl: config.PRIVACY_URL ?? null,
      termsUrl: config.TERMS_URL ?? null,
      contactUrl: config.CONTACT_URL ?? null,
    }),
  }),
  ...deletionPageRoutes,
];
