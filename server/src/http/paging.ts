import { z } from 'zod';
import { ValidationError } from './errors.ts';
import { idSchema } from './schemas.ts';

export const PAGE_SIZE = 20;

export const pageQuerySchema = z.object({
  cursor: z.string().optional().describe('nextCursor of the previous page.'),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  id: string,
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z
    .object({ items: z.array(itemSchema), nextCursor: z.string().nullable() })
    .meta({ id });
}

/** A sort key and the id that breaks its ties. */
export type Position = [sortKey: string | number, id: string];

export function encodeCursor(position: Position): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Output>(
  schema: z.ZodType<Output>,
  cursor: string,
): Output {
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ValidationError('cursor', 'must come from a previous response');
  }
}

const timeSchema = z
  .union([z.iso.date(), z.iso.datetime({ precision: 3 })])
  .refine(time => time >= '1000');
const timePositionSchema = z.tuple([timeSchema, idSchema]);

/** For a list that is ordered by a date or an instant, newest first. */
export function decodeTimeCursor(
  cursor: string | undefined,
): [time: string, id: string] {
  return cursor
    ? decodeCursor(timePositionSchema, cursor)
    : ['infinity', '00000000-0000-0000-0000-000000000000'];
}

/** `rows` come from a query with a limit of PAGE_SIZE + 1; the extra row signals a next page. */
export function createPage<Row>(
  rows: Row[],
  getPosition: (row: Row) => Position,
): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor:
      lastItem && rows.length > PAGE_SIZE
        ? encodeCursor(getPosition(lastItem))
        : null,
  };
}
