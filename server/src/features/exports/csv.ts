import type { ExportedShow } from './format.ts';

type CellType = 'text' | 'nullableText' | 'number' | 'list';

const COLUMNS: { key: keyof ExportedShow; header: string; type: CellType }[] = [
  { key: 'artistName', header: 'Artist', type: 'text' },
  { key: 'supportingArtists', header: 'Supporting artists', type: 'list' },
  { key: 'venueName', header: 'Venue', type: 'text' },
  { key: 'city', header: 'City', type: 'text' },
  { key: 'date', header: 'Date', type: 'text' },
  { key: 'datePrecision', header: 'Date precision', type: 'text' },
  { key: 'stars', header: 'Stars (out of 4)', type: 'number' },
  { key: 'review', header: 'Review', type: 'nullableText' },
  { key: 'kind', header: 'Kind', type: 'text' },
  { key: 'festivalName', header: 'Festival', type: 'nullableText' },
  { key: 'stage', header: 'Stage', type: 'nullableText' },
  { key: 'showMates', header: 'Show mates', type: 'list' },
  { key: 'favoriteSlot', header: 'Favorite', type: 'number' },
  { key: 'visibility', header: 'Visibility', type: 'text' },
  { key: 'photoFile', header: 'Photo', type: 'nullableText' },
  { key: 'setlistUrl', header: 'Setlist', type: 'nullableText' },
  { key: 'setlistId', header: 'Setlist ID', type: 'nullableText' },
  { key: 'artistMbid', header: 'Artist MBID', type: 'nullableText' },
  { key: 'festivalEditionId', header: 'Festival ID', type: 'nullableText' },
  { key: 'festivalSetId', header: 'Set ID', type: 'nullableText' },
  { key: 'festivalKey', header: 'Festival key', type: 'nullableText' },
  { key: 'designSeed', header: 'Ticket design', type: 'number' },
  { key: 'createdAt', header: 'Logged at', type: 'text' },
  { key: 'updatedAt', header: 'Updated at', type: 'text' },
];

export const CSV_HEADERS = COLUMNS.map(column => column.header);

/** Text that already has apostrophes before a formula gets one more, so that reading is exact. */
const FORMULA_PATTERN = /^'*[\s=+\-@＝＋－＠]/;
/** A spreadsheet would turn these into numbers: the band 007, the setlist 13e45678. */
const NUMBER_PATTERN = /^'*(?:0\d+|\d+e\d+)$/i;

export function formatCsvRow(show: ExportedShow): string[] {
  return COLUMNS.map(({ key }) => {
    const value = show[key];
    const text = Array.isArray(value)
      ? value.map(escapeListItem).join('\n')
      : String(value ?? '');
    return needsApostrophe(text) ? `'${text}` : text;
  });
}

export function isExportHeader(cells: string[]): boolean {
  const headers = cells.map(normalizeHeader);
  return ['artist', 'ticket design', 'logged at'].every(header =>
    headers.includes(header),
  );
}

/** Creates the inverse of formatCsvRow for a file with these headers. Its result is not validated. */
export function createCsvRowReader(
  headerCells: string[],
): (cells: string[]) => Record<string, unknown> {
  const headers = headerCells.map(normalizeHeader);
  const columns = COLUMNS.map(column => ({
    ...column,
    index: headers.indexOf(normalizeHeader(column.header)),
  }));
  return cells =>
    Object.fromEntries(
      columns.map(({ key, type, index }) => [
        key,
        readCell(cells[index] ?? '', type),
      ]),
    );
}

function readCell(cell: string, type: CellType): unknown {
  const text =
    cell.startsWith("'") && needsApostrophe(cell) ? cell.slice(1) : cell;
  switch (type) {
    case 'text':
      return text.trim();
    case 'nullableText':
      return text || null;
    case 'number':
      return text.trim() ? Number(text) : null;
    case 'list':
      return text
        .split(/\r?\n/)
        .filter(item => item.trim())
        .map(unescapeListItem);
  }
}

function needsApostrophe(text: string): boolean {
  return FORMULA_PATTERN.test(text) || NUMBER_PATTERN.test(text);
}

/** A list has one item a line, so a line break inside an item is written as a backslash sequence. */
function escapeListItem(item: string): string {
  return item.replaceAll('\\', '\\\\').replaceAll('\n', '\\n');
}

function unescapeListItem(item: string): string {
  return item.replace(/\\([\\n])/g, (_, character) =>
    character === 'n' ? '\n' : '\\',
  );
}

function normalizeHeader(header: string): string {
  return header.trim().toLowerCase();
}
