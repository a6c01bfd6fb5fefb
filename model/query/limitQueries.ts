import type { ShowQuery } from './types';

/** The server accepts no more. */
export const MAX_QUERY_COUNT = 24;

/** Removes empty fields and repeated queries, and keeps the first MAX_QUERY_COUNT. */
export function limitQueries(queries: ShowQuery[]): ShowQuery[] {
  const entries = queries
    .map(query =>
      Object.entries(query)
        .filter(([, value]) => value)
        .sort(),
    )
    .filter(fields => fields.length > 0);
  const distinct = new Map(
    entries.map(fields => [JSON.stringify(fields), fields]),
  );
  return [...distinct.values()]
    .slice(0, MAX_QUERY_COUNT)
    .map(fields => Object.fromEntries(fields));
}
