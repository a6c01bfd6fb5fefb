import { readFile } from 'node:fs/promises';
// The universal build reads the same central directory that is checked here.
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';
import { hasContent, RowLimitError, type Sheet } from './table.ts';
import {
  ExpansionLimitError,
  getExpandedByteCount,
  throwCorruptZipError,
  type ZipArchive,
} from './zip.ts';

export interface WorkbookLimits {
  maxRowCount: number;
  maxExpandedByteCount: number;
  /** Counts empty cells too, because the parser allocates them. */
  maxCellCount: number;
}

export function isWorkbook(archive: ZipArchive): boolean {
  return archive.entries.has('xl/workbook.xml');
}

/**
 * Reads the non-empty rows of each sheet of the .xlsx file at path, with dates
 * as YYYY-MM-DD. Throws ExpansionLimitError, RowLimitError or CorruptZipError.
 */
export async function readWorkbook(
  path: string,
  archive: ZipArchive,
  limits: WorkbookLimits,
): Promise<Sheet[]> {
  await assertWithinLimits(archive, limits);
  const sheets = await readXlsxFile(await readFile(path), {
    trim: false,
  }).catch(throwCorruptZipError);
  return sheets.map(({ sheet, data }) => {
    const rows = data
      .map((row, index) => ({
        lineNumber: index + 1,
        cells: row.map(formatCell),
      }))
      .filter(hasContent);
    if (rows.length > limits.maxRowCount) {
      throw new RowLimitError(limits.maxRowCount);
    }
    return { name: sheet, rows };
  });
}

function formatCell(value: CellValue | null): string {
  // A workbook's dates have no time zone; the parser represents them in UTC.
  return value instanceof Date
    ? (value.toJSON()?.slice(0, 10) ?? '')
    : String(value ?? '');
}

async function assertWithinLimits(
  archive: ZipArchive,
  { maxExpandedByteCount, maxCellCount }: WorkbookLimits,
): Promise<void> {
  const byteCount = getExpandedByteCount(archive);
  if (byteCount > maxExpandedByteCount) {
    throw new ExpansionLimitError(
      `the workbook must expand to at most ${maxExpandedByteCount} bytes, received ${byteCount}`,
    );
  }
  let cellCount = 0;
  for (const entry of archive.entries.values()) {
    const xml = (await archive.readEntry(entry)).toString('latin1');
    cellCount += countSpannedCells(xml);
  }
  if (cellCount > maxCellCount) {
    throw new ExpansionLimitError(
      `the workbook must span at most ${maxCellCount} cells, received ${cellCount}`,
    );
  }
}

/** One value in cell XFD1048576 makes a sheet of a few bytes span 17 billion cells. */
function countSpannedCells(xml: string): number {
  const tagPattern =
    /<(?:\w+:)?(row|c)\b(?:[^<>]*?\sr\s*=\s*["']([A-Z]*)(\d+))?/g;
  let rowCount = 0;
  let columnCount = 0;
  let columnNumber = 0;
  for (const [, tagName, letters, digits] of xml.matchAll(tagPattern)) {
    if (tagName === 'row') {
      rowCount += 1;
      columnNumber = 0;
    } else {
      columnNumber = letters ? getColumnNumber(letters) : columnNumber + 1;
    }
    rowCount = Math.max(rowCount, Number(digits ?? 0));
    columnCount = Math.max(columnCount, columnNumber, 1);
  }
  return rowCount * columnCount;
}

function getColumnNumber(letters: string): number {
  return [...letters].reduce(
    (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
    0,
  );
}
