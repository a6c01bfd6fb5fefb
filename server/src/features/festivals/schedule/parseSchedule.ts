import { decodeText } from '../../../files/decodeText.ts';
import { parseDelimitedText } from '../../../files/parseDelimitedText.ts';
import { RowLimitError, UnclosedQuoteError } from '../../../files/table.ts';
import { MAX_ROW_COUNT } from '../../imports/limits.ts';
import { buildSchedule } from './buildSchedule.ts';
import { readClashfinderJson } from './readClashfinderJson.ts';
import { readICalendar } from './readICalendar.ts';
import { readLineUp } from './readLineUp.ts';
import { readTable } from './readTable.ts';
import { ScheduleError } from './ScheduleError.ts';
import type { Schedule, ScheduleOptions, ScheduleSource } from './types.ts';

/** Reads Clashfinder JSON or CSV, iCalendar, a table with a header, or a line-up saved as .txt. */
export function parseScheduleFile(
  file: { name: string; bytes: Buffer },
  options: ScheduleOptions,
): Schedule {
  const text = decodeText(file.bytes);
  if (file.name.toLowerCase().endsWith('.txt')) {
    return parsePastedSchedule(text, options);
  }
  const source = readStructuredText(text);
  if (!source) {
    throw new ScheduleError(
      'schedule_unreadable',
      'the file must be Clashfinder JSON, iCalendar, or CSV whose header names an artist column and a date, time or stage column',
    );
  }
  return buildSchedule(limitRows(source), options);
}

/** Reads the text of any supported file, or else a line-up with one act a line. */
export function parsePastedSchedule(
  text: string,
  options: ScheduleOptions,
): Schedule {
  // Quotes in a line-up belong to names, so they must not stop the search for a header.
  const isTable =
    readDelimitedText(text.slice(0, 2000).replaceAll('"', '')) !== null;
  const isStructured = isTable || isJson(text) || isICalendar(text);
  const source = (isStructured && readStructuredText(text)) || readLineUp(text);
  return buildSchedule(limitRows(source), options);
}

function readStructuredText(text: string): ScheduleSource | null {
  if (isJson(text)) {
    return readClashfinderJson(text);
  }
  return isICalendar(text)
    ? readICalendar(text, MAX_ROW_COUNT)
    : readDelimitedText(text);
}

function isJson(text: string): boolean {
  return /^\s*(\[\s*)?\{\s*"/.test(text);
}

function isICalendar(text: string): boolean {
  return /^\s*BEGIN:VCALENDAR/.test(text);
}

function readDelimitedText(text: string): ScheduleSource | null {
  try {
    return readTable(parseDelimitedText(text, MAX_ROW_COUNT));
  } catch (error) {
    if (error instanceof RowLimitError) {
      throw new ScheduleError('schedule_too_large', error.message);
    }
    if (error instanceof UnclosedQuoteError) {
      throw new ScheduleError(
        'schedule_unreadable',
        'the quote is not closed',
        {
          line: error.lineNumber,
          value: '"',
        },
      );
    }
    throw error;
  }
}

function limitRows(source: ScheduleSource): ScheduleSource {
  const rowCount = source.rows.length + source.skippedRows.length;
  if (rowCount > MAX_ROW_COUNT) {
    throw new ScheduleError(
      'schedule_too_large',
      `a schedule has at most ${MAX_ROW_COUNT} rows, received ${rowCount}`,
    );
  }
  return source;
}
