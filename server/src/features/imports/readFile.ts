import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { decodeText } from '../../files/decodeText.ts';
import { parseDelimitedText } from '../../files/parseDelimitedText.ts';
import { isWorkbook, readWorkbook } from '../../files/readWorkbook.ts';
import {
  RowLimitError,
  UnclosedQuoteError,
  type Sheet,
} from '../../files/table.ts';
import {
  CorruptZipError,
  ExpansionLimitError,
  hasZipSignature,
} from '../../files/zip.ts';
import { ApiError } from '../../http/errors.ts';
import { createFileSizeError } from '../../http/upload.ts';
import { isExportHeader } from '../exports/csv.ts';
import type { ParsedRows } from './draftShow.ts';
import { HEADER_SEARCH_ROW_COUNT, scoreTable } from './history/layout.ts';
import {
  parseHistory,
  type HistoryOptions,
  type ParsedHistory,
} from './history/parseHistory.ts';
import {
  createRowLimitError,
  MAX_EXPANDED_BYTES,
  MAX_FILE_BYTES,
  MAX_ROW_COUNT,
  MAX_WORKBOOK_CELL_COUNT,
} from './limits.ts';
import {
  findExportDocument,
  openUploadedZip,
  readExportZip,
} from './restore/exportZip.ts';
import { parseExportCsv } from './restore/parseExport.ts';

export const SOURCE_FORMATS = [
  'table',
  'concert_archives',
  'houselights',
  'setlistfm',
] as const;

export interface FileOptions extends HistoryOptions {
  sheetIndex?: number;
}

export interface ParsedSource
  extends ParsedRows, Pick<ParsedHistory, 'columns' | 'dateOrder' | 'rating'> {
  format: (typeof SOURCE_FORMATS)[number];
  /** Null unless the source is a workbook with several sheets in use. */
  sheets: { names: string[]; index: number } | null;
}

export const NO_TABLE_DETAILS = {
  columns: [],
  dateOrder: null,
  rating: null,
  sheets: null,
};

const MAX_TABLE_ROW_COUNT = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

/** Reads the file at path by its content, whatever its name says. */
export async function readImportFile(
  path: string,
  options: FileOptions,
  currentYear: number,
): Promise<ParsedSource> {
  const content = await readContent(path).catch(throwFileError);
  const source = Array.isArray(content)
    ? parseSheets(content, options, currentYear)
    : { ...content, ...NO_TABLE_DETAILS, format: 'houselights' as const };
  const rowCount = source.shows.length + source.skippedRows.length;
  if (rowCount > MAX_ROW_COUNT) {
    throw createRowLimitError();
  }
  if (rowCount === 0 && !source.sheets) {
    throw new ApiError(422, 'empty_file', 'file has no data rows');
  }
  return source;
}

async function readContent(path: string): Promise<Sheet[] | ParsedRows> {
  // `end` is inclusive, so a file past the limit yields one byte too many.
  const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES }));
  using archive = hasZipSignature(bytes) ? await openUploadedZip(path) : null;
  const exportDocument = archive && findExportDocument(archive);
  if (archive && exportDocument) {
    return await readExportZip(archive, exportDocument);
  }
  if (archive && !isWorkbook(archive)) {
    throw createUnsupportedFileError();
  }
  if (bytes.length > MAX_FILE_BYTES) {
    throw createFileSizeError(MAX_FILE_BYTES);
  }
  if (archive) {
    return await readWorkbook(path, archive, {
      maxRowCount: MAX_TABLE_ROW_COUNT,
      maxExpandedByteCount: MAX_EXPANDED_BYTES,
      maxCellCount: MAX_WORKBOOK_CELL_COUNT,
    });
  }
  const text = decodeText(bytes);
  if (isOtherFormat(text)) {
    throw createUnsupportedFileError();
  }
  return [{ name: null, rows: parseDelimitedText(text, MAX_TABLE_ROW_COUNT) }];
}

/** PDF, HTML, RTF, JSON, and binary files such as .xls, which have more than a stray NUL. */
function isOtherFormat(text: string): boolean {
  return /^\s*(?:%PDF|<[!?a-z]|\{|\[\s*\{)|(?:\0[^\0]*){3}/i.test(
    text.slice(0, 1024),
  );
}

function parseSheets(
  allSheets: Sheet[],
  options: FileOptions,
  currentYear: number,
): ParsedSource {
  const usedSheets = allSheets.filter(sheet => sheet.rows.length > 0);
  const index = Math.min(
    options.sheetIndex ?? findHistorySheetIndex(usedSheets),
    usedSheets.length - 1,
  );
  const rows = usedSheets[index]?.rows ?? [];
  const sheets =
    usedSheets.length > 1
      ? { names: usedSheets.map(sheet => sheet.name ?? ''), index }
      : null;

  const exportHeader = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .find(row => isExportHeader(row.cells));
  if (exportHeader) {
    const dataRows = rows.slice(rows.indexOf(exportHeader) + 1);
    const parsedRows = parseExportCsv(
      exportHeader,
      dataRows,
      options.dateOrder,
      currentYear,
    );
    return {
      ...NO_TABLE_DETAILS,
      ...parsedRows,
      sheets,
      format: 'houselights',
    };
  }
  const { isConcertArchives, ...history } = parseHistory(
    rows,
    options,
    currentYear,
    usedSheets[index]?.name ?? '',
  );
  return {
    ...history,
    sheets,
    format: isConcertArchives ? 'concert_archives' : 'table',
  };
}

function findHistorySheetIndex(sheets: Sheet[]): number {
  const scores = sheets.map(sheet => scoreTable(sheet.rows));
  return scores.indexOf(Math.max(...scores));
}

function createUnsupportedFileError(): ApiError {
  return new ApiError(
    415,
    'unsupported_file',
    'file must be CSV, TSV, .xlsx or a Houselights export',
  );
}

function throwFileError(error: unknown): never {
  if (error instanceof RowLimitError) {
    throw createRowLimitError();
  }
  if (error instanceof UnclosedQuoteError) {
    throw new ApiError(422, 'unclosed_quote', error.message, {
      lineNumber: error.lineNumber,
    });
  }
  if (error instanceof ExpansionLimitError) {
    throw new ApiError(413, 'expansion_too_large', error.message, {
      maxBytes: MAX_EXPANDED_BYTES,
      maxCellCount: MAX_WORKBOOK_CELL_COUNT,
    });
  }
  if (error instanceof CorruptZipError) {
    throw new ApiError(422, 'corrupt_file', error.message);
  }
  throw error;
}
