export const DATE_KINDS = ['calendar', 'festival-days'] as const;
export type DateKind = (typeof DATE_KINDS)[number];

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const SKIP_REASONS = [
  'missing_artist',
  'missing_date',
  'invalid_date',
  'invalid_time',
  'outside_dates',
  'name_too_long',
  'duplicate',
  'cancelled',
  'recurring',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** Values that a file can leave out. */
export interface ScheduleOptions {
  timeZone?: string;
  /** Applies when neither `timeZone` nor the file names a zone. */
  fallbackTimeZone?: string;
  startDate?: string;
  endDate?: string;
  dateKind?: DateKind;
  dateOrder?: DateOrder;
}

/** One set as its source spells it. Absent values are empty strings. */
export interface ScheduleRow {
  line: number;
  artistName: string;
  artistMbid?: string;
  stage: string;
  /** A date, weekday or day number; null when the source has no dates at all. */
  date: string | null;
  /** A clock time, a range of clock times or a timestamp. */
  start: string;
  /** A clock time or a timestamp. */
  end: string;
  isCancelled?: boolean;
}

export interface SkippedRow {
  line: number;
  reason: SkipReason;
  text: string;
}

/** What the reader of one file format returns. */
export interface ScheduleSource {
  name?: string;
  timeZone?: string;
  rows: ScheduleRow[];
  skippedRows: SkippedRow[];
}

export interface ScheduledSet {
  artistName: string;
  artistMbid: string | null;
  stage: string | null;
  /** The festival day. */
  date: string;
  startsAt: Date | null;
  endsAt: Date | null;
  setlistId?: string | null;
  setlistUrl?: string | null;
}

export interface Schedule {
  name: string | null;
  timeZone: string;
  startDate: string;
  endDate: string;
  /** Null when no set depends on it. */
  dateKind: DateKind | null;
  sets: ScheduledSet[];
  /** Sets without a day, which are listed on the first day. */
  undatedSetCount: number;
  skippedRows: SkippedRow[];
}
