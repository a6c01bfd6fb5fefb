import { isApiError } from '../../api/errors';
import type {
  Import,
  ImportColumnField,
  ImportSkippedRow,
  ImportWarning,
} from '../../api/generated';
import { formatCount, formatNumber } from '../../formatters/counts';
import { formatError } from '../../formatters/errors';
import { MAX_REVIEW_LENGTH } from '../../model/show';

export type RowReport = ImportSkippedRow | ImportWarning;

export const FIELD_LABELS: Record<ImportColumnField, string> = {
  artist: 'Artist',
  supportingArtists: 'Supporting artists',
  date: 'Date',
  venue: 'Venue',
  city: 'City',
  rating: 'Rating',
  review: 'Review',
  festival: 'Festival, if no venue',
  year: 'Year',
  month: 'Month',
  day: 'Day',
  status: 'Cancelled or not',
  setlist: 'setlist.fm link',
};

const REASON_LABELS: Record<RowReport['reason'], string> = {
  missing_artist: 'No artist',
  missing_date: 'No date',
  missing_year: 'The date has no year',
  invalid_date: 'Couldn’t read the date',
  future_date: 'Hasn’t happened yet',
  not_attended: 'Marked as not attended',
  name_too_long: 'A name is over 500 characters',
  invalid_value: 'Couldn’t read a value',
  repeated_row: 'Listed twice',
  already_logged: 'Already in your archive',
  review_truncated: `Note shortened to ${MAX_REVIEW_LENGTH} characters`,
  invalid_rating: 'Left unrated, couldn’t read the rating',
  supporting_artists_truncated: 'Only the first 200 supporting artists fit',
  date_order_differs: 'Day and month read the other way round',
  photo_missing: 'The photo isn’t in the zip',
  festival_missing: 'Its festival isn’t available to you',
};

const MESSAGES_BY_CODE: Record<string, string> = {
  empty_file: 'There are no shows in that file.',
  unsupported_file:
    'That kind of file can’t be imported. Save it as CSV or .xlsx and try again.',
  corrupt_file:
    'That file is damaged. Save or download it again, then try the new copy.',
  export_too_new: 'That export comes from a newer version of Houselights.',
  too_many_rows:
    'An import takes up to 20,000 rows. Split the list and import each part.',
  expansion_too_large:
    'Unpacked, that file is over the limit of 64 MB or 5 million cells. Save the sheet with your shows as CSV.',
  file_too_complex:
    'That file holds more than we can read at once. Save the sheet with your shows as CSV, without the columns you don’t need.',
  show_limit_reached:
    'This would take your archive past its limit of 20,000 shows.',
  no_attended_setlists:
    'setlist.fm lists no attended shows under that user name. Check the spelling.',
  setlists_unavailable:
    'setlist.fm can’t be reached right now. Try again later, or import a file.',
  not_found: 'This import has expired. Start it again.',
  internal_error:
    'Something went wrong on our side, and nothing was saved. Please try again.',
};

export function formatReportReason({ reason, value }: RowReport): string {
  return value ? `${REASON_LABELS[reason]}: “${value}”` : REASON_LABELS[reason];
}

/** Formats the distinct reasons as "No date · Listed twice". */
export function formatReportReasons(reports: RowReport[]): string {
  return [...new Set(reports.map(report => REASON_LABELS[report.reason]))].join(
    ' · ',
  );
}

export function formatImportError(error: unknown): string {
  const details = isApiError(error) ? error.details : undefined;
  const megabyteCount = Number(details?.maxBytes) / 2 ** 20;
  return formatError(error, {
    ...MESSAGES_BY_CODE,
    file_too_large:
      megabyteCount < 1024
        ? `That file is over the limit of ${megabyteCount} MB. Split it and import each part.`
        : `That zip is over the limit of ${megabyteCount / 1024} GB. Import the shows.csv inside it instead.`,
    unclosed_quote: `A quotation mark on line ${details?.lineNumber} is never closed. Close or remove it, then try again.`,
  });
}

export function formatFailure({ failureCode }: Import): string {
  return (
    MESSAGES_BY_CODE[failureCode ?? ''] ??
    'The import stopped, and nothing was saved. Please try again.'
  );
}

export function formatImportName({ source, name }: Import): string {
  return source === 'setlistfm' ? `${name} on setlist.fm` : name;
}

export function formatProgress({
  processedCount,
  totalCount,
  state,
}: Import): string {
  return totalCount === null
    ? 'Starting…'
    : `${formatNumber(processedCount)} of ${formatCount(totalCount, state === 'saving' ? 'photo' : 'set')}`;
}

export function formatImportStatus(record: Import): string {
  switch (record.state) {
    case 'fetching':
    case 'saving':
      return formatProgress(record);
    case 'draft':
      return 'Ready to check';
    case 'completed':
      return formatCount(record.importedCount, 'show');
    case 'undone':
      return 'Undone';
    case 'failed':
      return 'Didn’t finish';
  }
}
