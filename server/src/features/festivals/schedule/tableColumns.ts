import type { TableRow } from '../../../files/table.ts';
import { normalizeName } from '../../shows/names.ts';
import { parseClockRange } from './clockTimes.ts';
import { parseDayLabel } from './dayLabels.ts';
import { isStageName } from './stageNames.ts';

/** Header names without case, accents or punctuation, the preferred one first. */
// prettier-ignore
const COLUMN_NAMES = {
  artist: [
    'artist', 'artistname', 'artists', 'act', 'actname', 'band', 'bandname', 'performer', 'artiste', 'artista',
    'kunstler', 'artiest', 'groupe', 'name', 'title', 'subject', 'summary', 'event', 'eventname', 'who',
  ],
  stage: [
    'stage', 'stagename', 'scene', 'escenario', 'buhne', 'palco', 'podium', 'location', 'venue', 'tent', 'room', 'area', 'where',
  ],
  date: [
    'date', 'startdate', 'setdate', 'festivaldate', 'datum', 'fecha', 'data', 'festivalday', 'day', 'weekday', 'jour',
    'dia', 'tag', 'dag',
  ],
  start: [
    'timestampstart', 'starttimestamp', 'startdatetime', 'startsat', 'starttime', 'timestart', 'start', 'starts',
    'begin', 'beginn', 'debut', 'inicio', 'datetime', 'settime', 'settimes', 'time', 'times', 'timeslot', 'slot',
    'heure', 'hora', 'uhrzeit', 'zeit', 'tijd', 'from', 'von', 'when',
  ],
  end: [
    'timestampend', 'endtimestamp', 'enddatetime', 'endsat', 'endtime', 'timeend', 'end', 'ends', 'finish',
    'finishtime', 'stop', 'ende', 'fin', 'until', 'to', 'bis',
  ],
  status: ['status', 'statut', 'estado'],
};
/** "1:00" under such a name is no clock time. */
const DURATION_NAME = /dur[aé]|length|dauer/i;
const SAMPLE_ROW_COUNT = 50;

type Column = keyof typeof COLUMN_NAMES;
export type Columns = Record<Column, number | undefined> & {
  /** The columns under other names, which in a grid are the stages. */
  otherIndexes: number[];
};

/** An artist column and one more, so that a title such as "Name, Harbor Lights" is no header. */
export function isHeader(row: TableRow, rowIndex: number): boolean {
  const hasOtherColumn = (['stage', 'date', 'start'] as const).some(
    column => findColumn(row, column) !== undefined,
  );
  const isOnlyColumn = rowIndex === 0 && row.cells.length === 1;
  return findColumn(row, 'artist') === undefined
    ? isGridHeader(row)
    : hasOtherColumn || isOnlyColumn;
}

/** A grid has a time column and then a column of acts for each stage. */
function isGridHeader(row: TableRow): boolean {
  return (
    findColumn(row, 'start') !== undefined &&
    findColumn(row, 'stage') === undefined &&
    row.cells.some(cell => isStageName(cell.trim()))
  );
}

/** A column under an unknown name is recognized by its values, so that no day or time is dropped silently. */
export function findColumns(header: TableRow, rows: TableRow[]): Columns {
  const names = Object.keys(COLUMN_NAMES) as Column[];
  const namedIndexes = names.map(column => findColumn(header, column));
  const otherIndexes = [...header.cells.keys()].filter(
    index =>
      !namedIndexes.includes(index) &&
      !DURATION_NAME.test(getCell(header, index)),
  );
  const findByValues = (isMatch: (cell: string) => boolean): number[] =>
    otherIndexes.filter(index => {
      const cells = rows
        .slice(0, SAMPLE_ROW_COUNT)
        .map(row => getCell(row, index))
        .filter(Boolean);
      return cells.filter(isMatch).length > cells.length / 2;
    });
  const start = findColumn(header, 'start');
  const timeIndexes = start === undefined ? findByValues(isClockCell) : [];
  return {
    artist: findColumn(header, 'artist'),
    stage: findColumn(header, 'stage'),
    status: findColumn(header, 'status'),
    date: findColumn(header, 'date') ?? findByValues(isDayCell)[0],
    start: start ?? timeIndexes[0],
    end: findColumn(header, 'end') ?? timeIndexes[1],
    otherIndexes,
  };
}

function isClockCell(cell: string): boolean {
  return /\d[:h]|\d ?[ap]m/i.test(cell) && parseClockRange(cell) !== null;
}

/** A lone number or a decimal is a count or a price, though a date column can hold one. */
function isDayCell(cell: string): boolean {
  return (
    /\p{L}{3}|\d[-./]\d+[-./]\d/u.test(cell) && parseDayLabel(cell) !== null
  );
}

function findColumn(header: TableRow, column: Column): number | undefined {
  const keys = header.cells.map(getColumnKey);
  return COLUMN_NAMES[column]
    .map(name => keys.indexOf(name))
    .find(index => index >= 0);
}

export function getColumnKey(cell: string): string {
  return normalizeName(cell).replace(/\([^()]*\)|[^a-z]/g, '');
}

export function getCell(
  row: TableRow,
  columnIndex: number | undefined,
): string {
  const cell = columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
  return cell.replace(/\s+/g, ' ').trim();
}
