import type { TableRow } from '../../../files/table.ts';
import {
  createActSplitter,
  hasActSeparator,
  removeRepeatedActs,
} from './acts.ts';
import { describeAbsence } from './attendance.ts';
import { readCellLine, readCellText } from './cells.ts';
import type { DateCells } from './dates.ts';
import {
  isLineupHeader,
  isNumberedHeader,
  type ColumnField,
} from './headers.ts';
import type { Column } from './layout.ts';
import { restorePercentages } from './ratings.ts';

/** A row's text by meaning; '' where the table has no such column. */
export interface RowValues {
  lineNumber: number;
  /** The headliner first. */
  acts: string[];
  venueName: string;
  city: string;
  dateCells: DateCells;
  rating: string;
  review: string;
  /** The status that says the show was not seen. */
  absence: string;
  setlist: string;
}

export function readRowValues(
  rows: TableRow[],
  columns: Column[],
  isConcertArchives: boolean,
): RowValues[] {
  const columnsByField = Map.groupBy(columns, column => column.field);
  const getCell = (row: TableRow, field: ColumnField): string | undefined =>
    row.cells[columnsByField.get(field)?.[0]?.index ?? -1];
  const readLine = (row: TableRow, field: ColumnField): string => {
    const cell = getCell(row, field);
    return cell ? readCellLine(cell) : '';
  };

  const artistCells = rows.map(row => getCell(row, 'artist') ?? '');
  const supportingColumns = columnsByField.get('supportingArtists') ?? [];
  // Under "Artist", and wherever acts have another separator, a comma belongs to the name.
  const isCommaSeparatedLineup =
    isLineupHeader(columnsByField.get('artist')?.[0]?.header ?? '') &&
    !isConcertArchives &&
    supportingColumns.length === 0 &&
    !artistCells.some(hasActSeparator);
  const splitActs = createActSplitter(
    isCommaSeparatedLineup ? [] : artistCells,
  );

  const readActs = (row: TableRow): string[] => {
    const mainActs = splitActs(getCell(row, 'artist'), isCommaSeparatedLineup);
    const supportingActs = supportingColumns.flatMap(({ index, header }) =>
      splitActs(row.cells[index], header !== '' && !isNumberedHeader(header)),
    );
    return removeRepeatedActs([...mainActs, ...supportingActs]);
  };

  const readAbsence = (row: TableRow): string =>
    (columnsByField.get('status') ?? [])
      .map(({ index, header }) =>
        describeAbsence(header, readCellLine(row.cells[index])),
      )
      .find(Boolean) ?? '';
  const ratings = restorePercentages(rows.map(row => readLine(row, 'rating')));

  return rows.map((row, rowIndex) => ({
    lineNumber: row.lineNumber,
    acts: readActs(row),
    ...readLocation(
      readLine(row, 'venue') || readLine(row, 'festival'),
      columnsByField.has('city') ? readLine(row, 'city') : null,
    ),
    dateCells: {
      date: readLine(row, 'date'),
      year: readLine(row, 'year'),
      month: readLine(row, 'month'),
      day: readLine(row, 'day'),
    },
    rating: ratings[rowIndex] ?? '',
    review: readCellText(getCell(row, 'review')),
    absence: readAbsence(row),
    setlist: readLine(row, 'setlist'),
  }));
}

/** Drops the state and country. Without a city column, the city follows the venue's first comma. */
function readLocation(
  venueText: string,
  cityText: string | null,
): Pick<RowValues, 'venueName' | 'city'> {
  const [venueName = '', city = ''] =
    cityText === null
      ? venueText.split(',')
      : [venueText, ...cityText.split(',')];
  return { venueName: venueName.trim(), city: city.trim() };
}
