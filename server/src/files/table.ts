export interface TableRow {
  /** The 1-based line of the file, or row of the sheet, on which the row starts. */
  lineNumber: number;
  /** Not trimmed. Rows of one table can differ in length. */
  cells: string[];
}

export function hasContent(row: TableRow): boolean {
  return row.cells.some(cell => cell.trim() !== '');
}

export class UnclosedQuoteError extends Error {
  readonly lineNumber: number;

  constructor(lineNumber: number) {
    super(`the quote in the row at line ${lineNumber} is not closed`);
    this.lineNumber = lineNumber;
  }
}

export class RowLimitError extends Error {
  constructor(maxRowCount: number) {
    super(`the table has more than maxRowCount (${maxRowCount}) rows`);
  }
}

export interface Sheet {
  /** Null for delimited text. */
  name: string | null;
  rows: TableRow[];
}
