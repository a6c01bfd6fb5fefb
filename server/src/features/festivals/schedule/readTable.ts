import type { TableRow } from '../../../files/table.ts';
import { normalizeName } from '../../shows/names.ts';
import type { ScheduleSource } from './types.ts';

/** Header names without case, accents or punctuation, the preferred one first. */
// prettier-ignore
const COLUMN_NAMES = {
  artist: [
    'artist', 'artistname', 'artists', 'act', 'actname', 'band', 'bandname', 'performer', 'artiste', 'artista',
    'kunstler', 'artiest', 'groupe', 'name', 'title', 'subject', 'summary', 'event', 'eventname',
  ],
  stage: [
    'stage', 'stagename', 'scene', 'escenario', 'buhne', 'palco', 'podium', 'location', 'venue', 'tent', 'room', 'area',
  ],
  date: [
    'date', 'startdate', 'setdate', 'festivaldate', 'datum', 'fecha', 'data', 'festivalday', 'day', 'weekday', 'jour',
    'dia', 'tag', 'dag',
  ],
  start: [
    'timestampstart', 'starttimestamp', 'startdatetime', 'startsat', 'starttime', 'timestart', 'start', 'starts',
    'begin', 'beginn', 'debut', 'inicio', 'datetime', 'settime', 'settimes', 'time', 'times', 'timeslot', 'slot',
    'heure', 'hora', 'uhrzeit', 'zeit', 'tijd', 'from',
  ],
  end: [
    'timestampend', 'endtimestamp', 'enddatetime', 'endsat', 'endtime', 'timeend', 'end', 'ends', 'finish',
    'finishtime', 'stop', 'ende', 'fin', 'until', 'to',
  ],
};
const MAX_HEADER_ROW_INDEX = 30;
/** Clashfinder writes its metadata and its header as comments. */
const COMMENT_PREFIX = /^\s*\/\/ ?/;

type Column = keyof typeof COLUMN_NAMES;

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
  const [artist, stage, date, start, end] = (
    ['artist', 'stage', 'date', 'start', 'end'] as const
  ).map(column => findColumn(header, column));

  return {
    name: metadata.get('name'),
    timeZone: metadata.get('timezone'),
    rows: rows
      .slice(headerIndex + 1)
      .filter(row => row.cells.join() !== header.cells.join())
      .map(row => ({
        line: row.lineNumber,
        artistName: getCell(row, artist),
        stage: getCell(row, stage),
        date: date === undefined ? null : getCell(row, date),
        start: getCell(row, start),
        end: getCell(row, end),
      })),
    skippedRows: [],
  };
}

/** An artist column and one more, so that a title such as "Name, Harbor Lights" is no header. */
function isHeader(row: TableRow, rowIndex: number): boolean {
  const hasOtherColumn = (['stage', 'date', 'start'] as const).some(
    column => findColumn(row, column) !== undefined,
  );
  const isOnlyColumn = rowIndex === 0 && row.cells.length === 1;
  return (
    findColumn(row, 'artist') !== undefined && (hasOtherColumn || isOnlyColumn)
  );
}

function findColumn(header: TableRow, column: Column): number | undefined {
  const keys = header.cells.map(getColumnKey);
  return COLUMN_NAMES[column]
    .map(name => keys.indexOf(name))
    .find(index => index >= 0);
}

function getColumnKey(cell: string): string {
  return normalizeName(cell).replace(/\([^()]*\)|[^a-z]/g, '');
}

function getCell(row: TableRow, columnIndex: number | undefined): string {
  const cell = columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
  return cell.replace(/\s+/g, ' ').trim();
}
