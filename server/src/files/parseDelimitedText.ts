import { CsvError, parse, type Options } from 'csv-parse/sync';
import {
  hasContent,
  RowLimitError,
  UnclosedQuoteError,
  type TableRow,
} from './table.ts';

const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_SAMPLE_ROW_COUNT = 50;
const DELIMITER_SAMPLE_LENGTH = 32_768;
/** Bounds the work on a file that consists of empty rows. */
const MAX_RECORDS_PER_ROW = 3;

const PARSE_OPTIONS: Options = {
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

/**
 * Parses comma-, semicolon-, tab- or pipe-separated text into its non-empty
 * rows, including any title and header. Throws RowLimitError or UnclosedQuoteError.
 */
export function parseDelimitedText(
  text: string,
  maxRowCount: number,
): TableRow[] {
  const delimiter = detectDelimiter(text);
  const maxRecordCount = maxRowCount * MAX_RECORDS_PER_ROW;
  const records = parseRecords(trimEmptyTail(text, delimiter), {
    delimiter,
    to: maxRecordCount + 1,
  });
  const rows = addLineNumbers(records).filter(hasContent);
  if (records.length > maxRecordCount || rows.length > maxRowCount) {
    throw new RowLimitError(maxRowCount);
  }
  return rows;
}

function parseRecords(text: string, options: Options): string[][] {
  try {
    return parse(text, { ...PARSE_OPTIONS, ...options });
  } catch (error) {
    if (error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED') {
      const recordCount = Number(error.records);
      const completeRecords =
        recordCount > 0
          ? parseRecords(text, { ...options, to: recordCount })
          : [];
      throw new UnclosedQuoteError(
        completeRecords.reduce((sum, cells) => sum + countLines(cells), 1),
      );
    }
    throw error;
  }
}

/** csv-parse's own delimiter_auto throws on characters outside ASCII. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = DELIMITERS.map(delimiter =>
    sample.includes(delimiter) ? scoreDelimiter(sample, delimiter) : 0,
  );
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? (DELIMITERS[scores.indexOf(bestScore)] ?? ',') : ',';
}

/** Higher when more rows split into the same number of cells, and into more cells. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const records = parse(sample, {
    ...PARSE_OPTIONS,
    delimiter,
    skip_empty_lines: true,
    skip_records_with_error: true,
    to: DELIMITER_SAMPLE_ROW_COUNT,
  });
  const scores = [...Map.groupBy(records, cells => cells.length)].map(
    ([width, group]) => (group.length / records.length) ** 2 * Math.log2(width),
  );
  return Math.max(0, ...scores);
}

/** Spreadsheets write formatted but empty rows, up to a million of them. */
function trimEmptyTail(text: string, delimiter: string): string {
  const emptyCharacters = `${delimiter} \r\n`;
  let endIndex = text.length;
  while (endIndex > 0 && emptyCharacters.includes(text.charAt(endIndex - 1))) {
    endIndex -= 1;
  }
  return text.slice(0, endIndex);
}

function addLineNumbers(records: string[][]): TableRow[] {
  let nextLineNumber = 1;
  return records.map(cells => {
    const lineNumber = nextLineNumber;
    nextLineNumber += countLines(cells);
    return { lineNumber, cells };
  });
}

function countLines(cells: string[]): number {
  return cells.reduce(
    (sum, cell) => sum + (cell.match(/\r\n|\n|\r/g)?.length ?? 0),
    1,
  );
}
