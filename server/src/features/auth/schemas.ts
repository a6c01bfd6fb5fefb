import { z } from 'zod';
import type { codePurpose } from '../../db/schema/users.ts';
import { accountSchema } from '../users/schemas.ts';

export type CodePurpose = (typeof codePurpose.enumValues)[number];

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, 'must be an email address')
  .refine(email => /@.+\./.test(email), 'must have a full domain name');

export const codeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'must be six digits');

export const codeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'CodeRequest' });

export const codeReceiptSchema = z
  .object({ resendAfterSeconds: z.int() })
  .meta({ id: 'CodeReceipt' });

export const confirmationSchema = z
  .object({ email: emailSchema, code: codeSchema })
  .meta({ id: 'Confirmation' });

export const sessionSchema = z
  .object({ token: z.string(), user: accountSchema })
  .meta({ id: 'Session' });
