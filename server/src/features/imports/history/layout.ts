import type { TableRow } from '../../../files/table.ts';
import { shortenText } from '../draftShow.ts';
import { readCellLine } from './cells.ts';
import { assignFields } from './columnFields.ts';
import { isDateLike } from './dateText.ts';
import { matchHeader, type ColumnField } from './headers.ts';

export interface Column {
  index: number;
  /** '' when the column has none. */
  header: string;
  /** The column's first value. */
  sample: string;
  field: ColumnField | null;
}

export interface TableLayout {
  /** Columns with neither a header nor a value are left out. */
  columns: Column[];
  dataRows: TableRow[];
}

export const MAX_COLUMN_COUNT = 256;
export const HEADER_SEARCH_ROW_COUNT = 30;
/** Excel's own limit. What is cut here is past every field's limit, and reported there. */
const MAX_CELL_LENGTH = 32_767;
const MAX_LABEL_LENGTH = 80;

/** Finds the header below any title rows, and what each column holds. */
export function detectLayout(table: TableRow[]): TableLayout {
  const rows = table.map(clipRow).filter(hasValue);
  const headerIndex = findHeaderIndex(rows);
  const headers = rows[headerIndex]?.cells.map(readCellLine) ?? [];
  const dataRows = rows
    .slice(headerIndex + 1)
    .filter(row => !isRepeatedHeader(row, rows[headerIndex]));
  const columns = listColumns(headers, dataRows);
  assignFields(columns, dataRows);
  return { columns, dataRows };
}

function clipRow({ lineNumber, cells }: TableRow): TableRow {
  return {
    lineNumber,
    cells: cells
      .slice(0, MAX_COLUMN_COUNT)
      .map(cell => cell.slice(0, MAX_CELL_LENGTH)),
  };
}

/** Google Sheets fills its unused rows with the FALSE of their checkboxes. */
function hasValue(row: TableRow): boolean {
  return row.cells.some(cell => !/^\s*(?:FALSE\s*)?$/i.test(cell));
}

/** Higher for a table that is more likely to list shows. Known headers break a tie of dated rows. */
export function scoreTable(table: TableRow[]): number {
  const firstRows = table.slice(0, HEADER_SEARCH_ROW_COUNT).map(clipRow);
  const datedRows = firstRows.filter(row => row.cells.some(isDateLike));
  const hasHeader = firstRows.some(row => countKnownHeaders(row) >= 2);
  return datedRows.length * 2 + Number(hasHeader);
}

function countKnownHeaders(row: TableRow): number {
  const meanings = row.cells
    .slice(0, MAX_COLUMN_COUNT)
    .flatMap(
      cell => matchHeader(cell.slice(0, MAX_LABEL_LENGTH))?.meaning ?? [],
    );
  return new Set(meanings).size;
}

/** Returns -1 when the table has no header. */
function findHeaderIndex(rows: TableRow[]): number {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const counts = firstRows.map(row =>
    row.cells.some(isDateLike) ? 0 : countKnownHeaders(row),
  );
  const bestCount = Math.max(0, ...counts);
  if (bestCount >= 2) {
    return counts.indexOf(bestCount);
  }
  // Unknown headers stand directly above the first show.
  const firstShowIndex = firstRows.findIndex(
    row => countValues(row) > 1 && row.cells.some(isDateLike),
  );
  const dateIndex = rows[firstShowIndex]?.cells.findIndex(isDateLike) ?? -1;
  const rowAbove = rows[firstShowIndex - 1];
  // A row with "?" or "31/31/2003" above the date is a show too.
  const dateHeader = readCellLine(rowAbove?.cells[dateIndex]);
  if (
    rowAbove &&
    countValues(rowAbove) > 1 &&
    (/^\D+$/.test(dateHeader) || countKnownHeaders(rowAbove) > 0)
  ) {
    return firstShowIndex - 1;
  }
  return firstShowIndex < 0 && bestCount > 0 ? counts.indexOf(bestCount) : -1;
}

function isRepeatedHeader(row: TableRow, header?: TableRow): boolean {
  return (
    header?.cells.every((cell, index) => cell === (row.cells[index] ?? '')) ??
    false
  );
}

function listColumns(headers: string[], dataRows: TableRow[]): Column[] {
  const width = dataRows.reduce(
    (max, row) => Math.max(max, row.cells.length),
    headers.length,
  );
  return Array.from({ length: width }, (_, index): Column => {
    const sampleRow = dataRows.find(
      row => row.cells[index] && readCellLine(row.cells[index]),
    );
    return {
      index,
      header: shortenText(headers[index] ?? ''),
      sample: shortenText(readCellLine(sampleRow?.cells[index])),
      field: null,
    };
  }).filter(column => column.header || column.sample);
}

function countValues(row: TableRow): number {
  return row.cells.filter(cell => cell.trim() !== '').length;
}
