import type { TableRow } from '../../../files/table.ts';
import {
  type Columns,
  findColumns,
  getCell,
  getColumnKey,
  isHeader,
} from './tableColumns.ts';
import type { ScheduleRow, ScheduleSource } from './types.ts';

const MAX_HEADER_ROW_INDEX = 30;
/** Clashfinder writes its metadata and its header as comments. */
const COMMENT_PREFIX = /^\s*\/\/ ?/;

const CANCELLED_STATUS = /^(cancel|annul|abgesagt)/i;

/** Reads a plain or Clashfinder table. Returns null when no row is a recognized header. */
export function readTable(rows: TableRow[]): ScheduleSource | null {
  const headerIndex = rows.slice(0, MAX_HEADER_ROW_INDEX).findIndex(isHeader);
  const header = rows[headerIndex];
  if (!header) {
    return null;
  }
  const metadata = new Map(
    rows
      .slice(0, headerIndex)
      .filter(row => COMMENT_PREFIX.test(row.cells[0] ?? ''))
      .map(({ cells: [key = '', ...values] }) => [
        getColumnKey(key),
        values.filter(Boolean).join(', ').trim(),
      ]),
  );
  const bodyRows = rows
    .slice(headerIndex + 1)
    .filter(row => row.cells.join() !== header.cells.join());
  const columns = findColumns(header, bodyRows);

  return {
    name: metadata.get('name'),
    timeZone: metadata.get('timezone'),
    rows: bodyRows.flatMap(row => readRow(row, header, columns)),
    skippedRows: [],
  };
}

/** One set, or in a grid one for each stage that has an act. */
function readRow(
  row: TableRow,
  header: TableRow,
  columns: Columns,
): ScheduleRow[] {
  const set = {
    line: row.lineNumber,
    artistName: getCell(row, columns.artist),
    stage: getCell(row, columns.stage),
    date: columns.date === undefined ? null : getCell(row, columns.date),
    start: getTimeCell(header, row, columns.start),
    end: getTimeCell(header, row, columns.end),
    isCancelled: CANCELLED_STATUS.test(getCell(row, columns.status)),
  };
  if (columns.artist !== undefined) {
    return [set];
  }
  return columns.otherIndexes
    .filter(index => getCell(row, index) !== '')
    .map(index => ({
      ...set,
      artistName: getCell(row, index),
      stage: getCell(header, index),
    }));
}

/** Adds the zone that a header such as "Start (UTC)" gives to its timestamps. */
function getTimeCell(
  header: TableRow,
  row: TableRow,
  columnIndex: number | undefined,
): string {
  const cell = getCell(row, columnIndex);
  const isUtc = /(\b|_)utc\b/i.test(getCell(header, columnIndex));
  return isUtc && /:\d\d$/.test(cell) && !/[+-]\d\d:\d\d$/.test(cell)
    ? `${cell} UTC`
    : cell;
}
