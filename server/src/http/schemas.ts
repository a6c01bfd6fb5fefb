import { z } from 'zod';

export const MAX_NAME_LENGTH = 500;

/** Text that PostgreSQL can store, of at most `maxLength` Unicode code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      text => text.isWellFormed() && !text.includes('\0'),
      'must not contain NUL or an unpaired surrogate',
    )
    .refine(
      text => text.length <= maxLength || [...text].length <= maxLength,
      `must be at most ${maxLength} characters`,
    )
    .meta({ maxLength });
}

/** Trimmed, and possibly empty. */
export const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH).trim();
export const nameSchema = optionalNameSchema.min(1, 'must not be empty');

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const dateSchema = z.iso
  .date()
  .refine(
    date => date >= '1000' && date < '3000',
    'must be in a year from 1000 to 2999',
  );

export const instantSchema = z.iso.datetime({ offset: true });

/** Other users open this link, so it must lead to the provider. */
export const setlistUrlSchema = createTextSchema(2000).regex(
  /^https?:\/\/(www\.)?setlist\.fm\//,
  'must be a setlist.fm address',
);
