import { findDates } from './findDates';
import { formatDateFilter } from './formatQuery';
import { limitQueries } from './limitQueries';
import type { NameFilter, ShowQuery } from './types';

export type QueryField = keyof NameFilter | 'when';

export function getFieldText(query: ShowQuery, field: QueryField): string {
  return field === 'when' ? formatDateFilter(query) : (query[field] ?? '');
}

/** Returns the queries in which field has the value text, or null when text should be a date and is none. */
export function editQuery(
  query: ShowQuery,
  field: QueryField,
  text: string,
  today: string,
): ShowQuery[] | null {
  const value = text.trim();
  if (field !== 'when') {
    return limitQueries([{ ...query, [field]: value }]);
  }
  const { artistName, venueName, cityName } = query;
  const filters = value === '' ? [{}] : findDates(value, today)[0]?.filters;
  return filters
    ? limitQueries(
        filters.map(filter => ({ artistName, venueName, cityName, ...filter })),
      )
    : null;
}
