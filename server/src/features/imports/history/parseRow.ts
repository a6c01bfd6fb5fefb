import { MAX_NAME_LENGTH } from '../../../http/schemas.ts';
import {
  MAX_REVIEW_LENGTH,
  MAX_SUPPORTING_ARTIST_COUNT,
} from '../../shows/schemas.ts';
import {
  createShowReport,
  formatSummary,
  shortenText,
  type DraftShow,
  type ParsedRows,
  type SkipReason,
  type WarningReason,
} from '../draftShow.ts';
import { chooseDate, type DateCandidates, type DateProblem } from './dates.ts';
import type { DateOrder } from './dateText.ts';
import { convertToStars, type RatingScale } from './ratings.ts';
import type { RowValues } from './rowReader.ts';
import { readSetlistLink } from './setlistLinks.ts';

export interface RowSettings {
  dateOrder: DateOrder;
  ratingScale: RatingScale;
}

/** Returns the row as one show with its warnings, or as one skipped row. */
export function parseRow(
  row: RowValues,
  candidates: DateCandidates | DateProblem,
  { dateOrder, ratingScale }: RowSettings,
): ParsedRows {
  const [artistName, ...supportingArtists] = row.acts;
  if (row.absence) {
    return skipRow(row, 'not_attended', row.absence);
  }
  if (!artistName) {
    return skipRow(row, 'missing_artist', '');
  }
  if (typeof candidates === 'string') {
    return skipRow(row, candidates, getDateText(row));
  }
  const longName = [...row.acts, row.venueName, row.city].find(name =>
    isLongerThan(name, MAX_NAME_LENGTH),
  );
  if (longName) {
    return skipRow(row, 'name_too_long', longName);
  }

  const stars = row.rating ? convertToStars(row.rating, ratingScale) : null;
  const isReviewTooLong = isLongerThan(row.review, MAX_REVIEW_LENGTH);
  const link = readSetlistLink(row.setlist);
  const { date, datePrecision } = chooseDate(candidates, dateOrder);
  const show: DraftShow = {
    lineNumber: row.lineNumber,
    artistName,
    artistMbid: null,
    venueName: row.venueName,
    city: row.city,
    date,
    datePrecision,
    supportingArtists: supportingArtists.slice(0, MAX_SUPPORTING_ARTIST_COUNT),
    setlistId: link?.setlistId ?? null,
    setlistUrl: link?.setlistUrl ?? null,
    stars: stars ?? null,
    review: isReviewTooLong ? truncateReview(row.review) : row.review || null,
  };

  const warnings: ParsedRows['warnings'] = [];
  const addWarning = (reason: WarningReason, value?: string): void => {
    warnings.push(createShowReport(show, reason, value));
  };
  if (isReviewTooLong) {
    addWarning('review_truncated');
  }
  if (stars === undefined) {
    addWarning('invalid_rating', row.rating);
  }
  if (supportingArtists.length > MAX_SUPPORTING_ARTIST_COUNT) {
    addWarning('supporting_artists_truncated');
  }
  if (!candidates.any && !candidates[dateOrder]) {
    addWarning('date_order_differs', getDateText(row));
  }
  return { shows: [show], skippedRows: [], warnings };
}

function skipRow(
  row: RowValues,
  reason: SkipReason,
  value: string,
): ParsedRows {
  const summary = formatSummary([
    row.acts[0] ?? '',
    row.venueName,
    getDateText(row),
  ]);
  return {
    shows: [],
    skippedRows: [
      {
        lineNumber: row.lineNumber,
        reason,
        summary,
        value: shortenText(value) || null,
      },
    ],
    warnings: [],
  };
}

function getDateText({ dateCells }: RowValues): string {
  const { date, day, month, year } = dateCells;
  return date || [day, month, year].filter(Boolean).join(' ');
}

function isLongerThan(text: string, maxLength: number): boolean {
  return text.length > maxLength && [...text].length > maxLength;
}

function truncateReview(review: string): string {
  return `${[...review].slice(0, MAX_REVIEW_LENGTH - 1).join('')}…`;
}
