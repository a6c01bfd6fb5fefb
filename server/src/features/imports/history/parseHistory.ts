import type { TableRow } from '../../../files/table.ts';
import type { ParsedRows } from '../draftShow.ts';
import {
  detectDateOrder,
  findHeaderDateOrder,
  isAmbiguousDate,
  readDateCandidates,
  type DateCandidates,
} from './dates.ts';
import type { DateOrder } from './dateText.ts';
import { isConcertArchivesHeader, type ColumnField } from './headers.ts';
import { detectLayout, type Column } from './layout.ts';
import { parseRow } from './parseRow.ts';
import {
  detectRatingScale,
  listRatingMappings,
  type RatingMapping,
  type RatingScale,
} from './ratings.ts';
import { readRowValues, type RowValues } from './rowReader.ts';

/** The user's corrections; whatever is absent is detected. */
export interface HistoryOptions {
  /** Columns that are not listed are not imported. */
  columns?: { index: number; field: ColumnField }[];
  dateOrder?: DateOrder;
  ratingScale?: RatingScale;
}

export interface DateOrderInfo {
  /** Null until the user answers; the shows are then provisional. */
  order: DateOrder | null;
  /** A date of the file that reads both ways, and its two readings. */
  example: { text: string; dayFirst: string; monthFirst: string };
}

export interface ParsedHistory extends ParsedRows {
  isConcertArchives: boolean;
  columns: Column[];
  /** Null when no date of the file reads both ways. */
  dateOrder: DateOrderInfo | null;
  /** Null when the file has no ratings. */
  rating: { scale: RatingScale; mappings: RatingMapping[] } | null;
}

/** Turns a table of attended shows into draft shows. The header and any title above it are not rows. */
export function parseHistory(
  table: TableRow[],
  options: HistoryOptions,
  currentYear: number,
): ParsedHistory {
  const layout = detectLayout(table);
  const columns = applyColumnChoices(layout.columns, options.columns);
  const isConcertArchives = isConcertArchivesHeader(
    columns.map(column => column.header),
  );
  const rows = applyYearHeadings(
    readRowValues(layout.dataRows, columns, isConcertArchives),
    layout.dataRows,
  );

  const datedRows = rows.map(row => ({
    row,
    candidates: readDateCandidates(row.dateCells, currentYear),
  }));
  const dates = datedRows.flatMap(({ row, candidates }) =>
    typeof candidates === 'string'
      ? []
      : { text: row.dateCells.date, candidates },
  );
  const order =
    options.dateOrder ??
    detectDateOrder(dates.map(date => date.candidates)) ??
    findHeaderDateOrder(getHeader(columns, 'date')) ??
    (isConcertArchives ? 'month_first' : null);

  const ratingTexts = rows.map(row => row.rating).filter(Boolean);
  const ratingScale =
    options.ratingScale ??
    detectRatingScale(getHeader(columns, 'rating'), ratingTexts);

  const settings = { dateOrder: order ?? 'month_first', ratingScale };
  const results = datedRows.map(({ row, candidates }) =>
    parseRow(row, candidates, settings),
  );
  const example = findAmbiguousExample(dates);
  return {
    isConcertArchives,
    columns,
    dateOrder: example && { order, example },
    rating:
      ratingTexts.length > 0
        ? {
            scale: ratingScale,
            mappings: listRatingMappings(ratingTexts, ratingScale),
          }
        : null,
    shows: results.flatMap(result => result.shows),
    skippedRows: results.flatMap(result => result.skippedRows),
    warnings: results.flatMap(result => result.warnings),
  };
}

function applyColumnChoices(
  columns: Column[],
  choices: HistoryOptions['columns'],
): Column[] {
  if (!choices) {
    return columns;
  }
  const fieldsByIndex = new Map(
    choices.map(({ index, field }) => [index, field]),
  );
  return columns.map(column => ({
    ...column,
    field: fieldsByIndex.get(column.index) ?? null,
  }));
}

/** A row that holds nothing but a year is a heading, and dates the rows below it that lack one. */
function applyYearHeadings(
  rows: RowValues[],
  tableRows: TableRow[],
): RowValues[] {
  let headingYear = '';
  return rows.flatMap((row, index) => {
    const text = row.venueName
      ? ''
      : (tableRows[index]?.cells.join('').trim() ?? '');
    if (/^(?:19|20)\d\d$/.test(text)) {
      headingYear = text;
      return [];
    }
    return headingYear && !row.dateCells.year
      ? { ...row, dateCells: { ...row.dateCells, year: headingYear } }
      : row;
  });
}

export function findAmbiguousExample(
  dates: { text: string; candidates: DateCandidates }[],
): DateOrderInfo['example'] | null {
  const example = dates.find(({ candidates }) => isAmbiguousDate(candidates));
  const { day_first, month_first } = example?.candidates ?? {};
  return example && day_first && month_first
    ? {
        text: example.text,
        dayFirst: day_first.date,
        monthFirst: month_first.date,
      }
    : null;
}

function getHeader(columns: Column[], field: ColumnField): string {
  return columns.find(column => column.field === field)?.header ?? '';
}
