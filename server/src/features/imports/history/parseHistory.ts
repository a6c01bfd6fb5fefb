import type { TableRow } from '../../../files/table.ts';
import type { ParsedRows } from '../draftShow.ts';
import {
  findHeaderDateOrder,
  resolveDateOrder,
  type DateOrderInfo,
} from './dateOrder.ts';
import { readDateCandidates } from './dates.ts';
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
  sheetName = '',
): ParsedHistory {
  const layout = detectLayout(table);
  const columns = applyColumnChoices(layout.columns, options.columns);
  const isConcertArchives = isConcertArchivesHeader(
    columns.map(column => column.header),
  );
  const rows = applyYearHeadings(
    readRowValues(layout.dataRows, columns, isConcertArchives),
    layout.dataRows,
    sheetName,
  );

  const datedRows = rows.map(row => ({
    row,
    text: row.dateCells.date,
    candidates: readDateCandidates(row.dateCells, currentYear),
  }));
  const dateOrder = resolveDateOrder(datedRows, {
    chosenOrder: options.dateOrder,
    declaredOrder: isConcertArchives
      ? 'month_first'
      : findHeaderDateOrder(getHeader(columns, 'date')),
  });

  const ratingTexts = rows.map(row => row.rating).filter(Boolean);
  const ratingScale =
    options.ratingScale ??
    detectRatingScale(getHeader(columns, 'rating'), ratingTexts);

  const settings = { dateOrder: dateOrder.order, ratingScale };
  const results = datedRows.map(({ row, candidates }) =>
    parseRow(row, candidates, settings),
  );
  return {
    isConcertArchives,
    columns,
    dateOrder: dateOrder.info,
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

/** A row that holds nothing but a year is a heading, and dates the rows below it that lack one. So does a sheet's name. */
function applyYearHeadings(
  rows: RowValues[],
  tableRows: TableRow[],
  sheetName: string,
): RowValues[] {
  let headingYear = /^\D*((?:19|20)\d\d)\D*$/.exec(sheetName)?.[1] ?? '';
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

function getHeader(columns: Column[], field: ColumnField): string {
  return columns.find(column => column.field === field)?.header ?? '';
}
