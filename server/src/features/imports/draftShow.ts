import type { ShowDate } from './history/dates.ts';

export const SKIP_REASONS = [
  'missing_artist',
  'missing_date',
  'missing_year',
  'invalid_date',
  'future_date',
  'not_attended',
  'name_too_long',
  'invalid_value',
  'repeated_row',
  'already_logged',
] as const;

export const WARNING_REASONS = [
  'review_truncated',
  'invalid_rating',
  'supporting_artists_truncated',
  'date_order_differs',
  'photo_missing',
  'festival_missing',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];
export type WarningReason = (typeof WARNING_REASONS)[number];

export interface RowReport<Reason> {
  /** Null when the source is not a table. */
  lineNumber: number | null;
  reason: Reason;
  /** What identifies the row to its author: artist, venue and date. */
  summary: string;
  /** The cell that caused the report. */
  value: string | null;
}

/** What only a Houselights export supplies. */
export interface RestoredFields {
  kind: 'first' | 'repeat' | 'surprise';
  designSeed: number;
  visibility: 'followers' | 'private';
  createdAt: string;
  updatedAt: string;
  festivalEditionId: string | null;
  festivalSetId: string | null;
  festivalKey: string | null;
  /** The photo's entry name in the zip. */
  photoFile: string | null;
  favoriteSlot: number | null;
}

/** A show that was read from a source and is not saved yet. */
export interface DraftShow extends ShowDate {
  lineNumber: number | null;
  artistName: string;
  artistMbid: string | null;
  venueName: string;
  city: string;
  supportingArtists: string[];
  setlistId: string | null;
  setlistUrl: string | null;
  stars: number | null;
  review: string | null;
  songCount?: number;
  restored?: RestoredFields;
}

/** Every row of a source is in shows or in skippedRows. */
export interface ParsedRows {
  shows: DraftShow[];
  skippedRows: RowReport<SkipReason>[];
  warnings: RowReport<WarningReason>[];
}

const MAX_REPORT_TEXT_LENGTH = 80;
const DATE_LENGTHS = { day: 10, month: 7, year: 4 };

export function shortenText(text: string): string {
  return text.length > MAX_REPORT_TEXT_LENGTH
    ? `${text.slice(0, MAX_REPORT_TEXT_LENGTH).toWellFormed()}…`
    : text;
}

export function formatSummary(parts: string[]): string {
  return parts.filter(Boolean).map(shortenText).join(' · ');
}

export function createShowReport<Reason>(
  show: DraftShow,
  reason: Reason,
  value: string | null = null,
): RowReport<Reason> {
  const date = show.date.slice(0, DATE_LENGTHS[show.datePrecision]);
  return {
    lineNumber: show.lineNumber,
    reason,
    summary: formatSummary([show.artistName, show.venueName, date]),
    value: value && shortenText(value),
  };
}
