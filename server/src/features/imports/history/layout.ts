import type { TableRow } from '../../../files/table.ts';
import { shortenText } from '../draftShow.ts';
import { readCellLine } from './cells.ts';
import { readDateText } from './dateText.ts';
import {
  isNumberedHeader,
  matchHeader,
  type ColumnField,
  type HeaderMeaning,
} from './headers.ts';
import { readRating } from './ratings.ts';
import { readSetlistLink } from './setlistLinks.ts';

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
const SAMPLE_ROW_COUNT = 200;
const MAX_LABEL_LENGTH = 80;

/** Finds the header below any title rows, and what each column holds. */
export function detectLayout(table: TableRow[]): TableLayout {
  const rows = table.map(clipRow);
  const headerIndex = findHeaderIndex(rows);
  const headers = rows[headerIndex]?.cells.map(readCellLine) ?? [];
  const dataRows = rows
    .slice(headerIndex + 1)
    .filter(row => !isRepeatedHeader(row, rows[headerIndex]));
  const columns = listColumns(headers, dataRows);
  const sampleRows = dataRows.slice(0, SAMPLE_ROW_COUNT);
  assignByHeader(columns, sampleRows);
  assignTrailingActColumns(columns);
  assignByContent(columns, sampleRows, headerIndex < 0);
  assignSetlistColumn(columns, dataRows);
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

export function countKnownHeaders(row: TableRow): number {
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
  const rowAbove = rows[firstShowIndex - 1];
  if (rowAbove && countValues(rowAbove) > 1) {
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

function assignByHeader(columns: Column[], sampleRows: TableRow[]): void {
  const matches = columns
    .flatMap(column => {
      const match = matchHeader(column.header);
      return match ? [{ column, ...match }] : [];
    })
    // "location" comes last, because it takes whichever of venue and city is left.
    .sort(
      (a, b) =>
        Number(a.meaning === 'location') - Number(b.meaning === 'location') ||
        a.rank - b.rank,
    );
  for (const { column, meaning } of matches) {
    const field = chooseField(
      meaning,
      hasField(columns, 'venue'),
      listValues(column, sampleRows),
    );
    if (field === 'supportingArtists' || !hasField(columns, field)) {
      column.field = field;
    } else if (field === 'artist' && isNumberedHeader(column.header)) {
      column.field = 'supportingArtists';
    }
  }
}

function chooseField(
  meaning: HeaderMeaning,
  hasVenue: boolean,
  values: string[],
): ColumnField {
  if (meaning === 'location') {
    return hasVenue ? 'city' : 'venue';
  }
  // "Note" and "Nota" mean a rating in French, German, Spanish and Portuguese.
  if (
    meaning === 'review' &&
    holdsMostly(values, text => readRating(text) !== null)
  ) {
    return 'rating';
  }
  return meaning;
}

/** One act a column, where only the first column has a header. */
function assignTrailingActColumns(columns: Column[]): void {
  columns.forEach((column, position) => {
    const previous = columns[position - 1];
    const continuesActs =
      previous?.index === column.index - 1 &&
      (previous.field === 'artist' || previous.field === 'supportingArtists') &&
      !isNumberedHeader(previous.header);
    if (continuesActs && column.header === '' && !isDateLike(column.sample)) {
      column.field = 'supportingArtists';
    }
  });
}

/** Without known headers, text columns are taken as artist, venue and city in that order. */
function assignByContent(
  columns: Column[],
  sampleRows: TableRow[],
  isHeaderless: boolean,
): void {
  const hasNoKnownHeader =
    isHeaderless || columns.every(column => !column.field);
  const assignFirst = (
    field: ColumnField,
    isMatch: (text: string) => boolean,
  ): void => {
    const column = columns.find(
      item => !item.field && holdsMostly(listValues(item, sampleRows), isMatch),
    );
    if (column && !hasField(columns, field)) {
      column.field = field;
    }
  };
  if (!hasField(columns, 'month')) {
    assignFirst('date', isDateLike);
  }
  assignFirst('artist', isNameLike);
  if (hasNoKnownHeader) {
    assignFirst('venue', isNameLike);
    assignFirst('city', isNameLike);
  }
}

/** The links decide, because their header can be "Link" and a "Setlist" column can hold "Yes". */
function assignSetlistColumn(columns: Column[], dataRows: TableRow[]): void {
  const candidates = columns.filter(
    column => !column.field || column.field === 'setlist',
  );
  const linkColumn = candidates.find(({ index }) =>
    dataRows.some(row => readSetlistLink(row.cells[index]?.trim() ?? '')),
  );
  for (const column of candidates) {
    column.field = column === linkColumn ? 'setlist' : null;
  }
}

function hasField(columns: Column[], field: ColumnField): boolean {
  return columns.some(column => column.field === field);
}

function listValues(column: Column, rows: TableRow[]): string[] {
  return rows
    .map(row => readCellLine(row.cells[column.index]))
    .filter(text => text !== '');
}

function countValues(row: TableRow): number {
  return row.cells.filter(cell => cell.trim() !== '').length;
}

function holdsMostly(
  values: string[],
  isMatch: (text: string) => boolean,
): boolean {
  return values.filter(isMatch).length * 2 > values.length;
}

/** Stricter than readDateText, which also finds a year in "The 1975". */
function isDateLike(cell: string): boolean {
  const text = cell.trim();
  if (!/\d/.test(text) || /^\d+[.,]\d+$/.test(text)) {
    return false;
  }
  const readings = readDateText(text);
  const parts = readings?.any ?? readings?.day_first;
  return /^(?:19|20)\d\d$/.test(text) || Boolean(parts?.year && parts.month);
}

function isNameLike(text: string): boolean {
  return (
    /\p{L}.|.\p{L}/u.test(text) && !/^https?:/i.test(text) && !isDateLike(text)
  );
}
