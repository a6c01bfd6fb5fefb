import { isApiError } from '../../../api/errors';
import type { FestivalPreview } from '../../../api/generated';
import { formatError } from '../../../formatters/errors';

export const SKIP_REASON_TEXTS: Record<
  FestivalPreview['skippedRows'][number]['reason'],
  string
> = {
  missing_artist: 'no artist',
  missing_date: 'no day',
  invalid_date: 'can’t read the date',
  invalid_time: 'can’t read the time',
  outside_dates: 'outside the festival’s dates',
  name_too_long: 'the name is too long',
  duplicate: 'listed twice',
  cancelled: 'cancelled',
  recurring: 'a repeating event',
};

const MESSAGES_BY_CODE = {
  schedule_unreadable:
    'Can’t read that. Use a Clashfinder export, a calendar (.ics), or a CSV with columns such as Artist, Date and Time.',
  schedule_empty:
    'No sets found. Check the line-up against the festival’s first and last day.',
  schedule_too_large: 'That’s too big. A festival can have up to 10,000 sets.',
  schedule_too_long:
    'These sets span more than 92 days. Choose the first and last day to narrow them down.',
  start_date_required:
    'This schedule has no full dates. Choose the festival’s first day.',
  time_zone_required: 'Choose the festival’s time zone.',
  meridiem_required: 'Add am or pm to the times, or use the 24-hour clock.',
  file_too_large: 'That file is too big. The limit is 10 MB.',
  body_too_large: 'That’s too much text. Choose it as a file instead.',
  festival_not_ended:
    'setlist.fm only knows a festival once it’s over. Paste the line-up instead.',
  line_up_too_long: 'setlist.fm can be searched for up to 7 days at a time.',
  setlists_unavailable:
    'setlist.fm isn’t answering right now. Try again later, or paste the line-up.',
};

/** Quotes the line that a refusal names, if any. */
export function formatErrorPosition(error: unknown): string | undefined {
  const details = isApiError(error) ? error.details : undefined;
  return details?.line ? `Line ${details.line}: “${details.value}”` : undefined;
}

export function formatPreviewError(error: unknown): string {
  const position = formatErrorPosition(error);
  const message = formatError(error, MESSAGES_BY_CODE);
  return position ? `${message}\n${position}` : message;
}
