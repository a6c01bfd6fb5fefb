import type { TableRow } from '../../../files/table.ts';
import { isAttendanceHeader } from './attendance.ts';
import { readCellLine, readCheckbox } from './cells.ts';
import { isDateLike, isFullDate } from './dateText.ts';
import {
  isNumberedHeader,
  matchHeader,
  type ColumnField,
  type HeaderMeaning,
} from './headers.ts';
import { isWeekdayName } from './calendarNames.ts';
import { readRating } from './ratings.ts';
import { readSetlistLink } from './setlistLinks.ts';
import type { Column } from './layout.ts';

const SAMPLE_ROW_COUNT = 200;

/** Sets the field of each column, by its header or else by its values. */
export function assignFields(columns: Column[], dataRows: TableRow[]): void {
  const sampleRows = dataRows.slice(0, SAMPLE_ROW_COUNT);
  // A checkbox under "Headliner?" or "Festival" holds no name.
  const { checkboxColumns = [], textColumns = [] } = Object.groupBy(
    columns,
    column =>
      isCheckboxColumn(column, listValues(column, sampleRows))
        ? 'checkboxColumns'
        : 'textColumns',
  );
  assignByHeader(textColumns, sampleRows);
  assignTrailingActColumns(textColumns);
  assignByContent(textColumns, sampleRows);
  assignSetlistColumn(textColumns, dataRows);
  for (const column of checkboxColumns) {
    column.field = isAttendanceHeader(column.header) ? 'status' : null;
  }
}

/** Yes is also a band, so a column of nothing else is a checkbox only when its header says so. */
function isCheckboxColumn({ header }: Column, values: string[]): boolean {
  return (
    values.length > 0 &&
    values.every(text => readCheckbox(text) !== undefined) &&
    (values.some(text => !/^(?:yes|x)$/i.test(text)) ||
      /\?$|^(?:headliner|festival)$/i.test(header) ||
      isAttendanceHeader(header))
  );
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
  if (meaning === 'day' && holdsMostly(values, isFullDate)) {
    return 'date';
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
function assignByContent(columns: Column[], sampleRows: TableRow[]): void {
  const hasNoKnownHeader = columns.every(column => !column.field);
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
    assignFirst('rating', isExplicitRating);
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

function holdsMostly(
  values: string[],
  isMatch: (text: string) => boolean,
): boolean {
  return values.filter(isMatch).length * 2 > values.length;
}

function isNameLike(text: string): boolean {
  return (
    /\p{L}.|.\p{L}/u.test(text) &&
    !/^https?:/i.test(text) &&
    !isDateLike(text) &&
    !isWeekdayName(text)
  );
}

/** True for "8/10" and "★★★", but not for a bare number, which can be a price. */
function isExplicitRating(text: string): boolean {
  return /\/(?:5|10)$|^[★⭐]/u.test(text) && readRating(text) !== null;
}
