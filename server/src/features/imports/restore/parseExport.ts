import type { TableRow } from '../../../files/table.ts';
import { createCsvRowReader } from '../../exports/csv.ts';
import {
  exportedShowSchema,
  type RestorableShow,
} from '../../exports/format.ts';
import { truncateDate } from '../../shows/events.ts';
import {
  formatSummary,
  shortenText,
  type DraftShow,
  type ParsedRows,
} from '../draftShow.ts';
import { resolveDateOrder, type DateOrderInfo } from '../history/dateOrder.ts';
import { chooseDate, readDateCandidates } from '../history/dates.ts';
import type { DateOrder } from '../history/dateText.ts';

interface ExportRecord {
  lineNumber: number | null;
  value: unknown;
}

/** Validates the shows of an export, which its owner may have edited. */
export function parseExportedShows(records: ExportRecord[]): ParsedRows {
  const rows: ParsedRows = { shows: [], skippedRows: [], warnings: [] };
  for (const { lineNumber, value } of records) {
    const result = exportedShowSchema.safeParse(value, { reportInput: true });
    if (!result.success) {
      const { artistName, venueName, date } = Object(value) as Record<
        string,
        unknown
      >;
      const input = result.error.issues[0]?.input;
      rows.skippedRows.push({
        lineNumber,
        reason: 'invalid_value',
        summary: formatSummary(
          [artistName, venueName, date].filter(
            part => typeof part === 'string',
          ),
        ),
        value:
          typeof input === 'string' || typeof input === 'number'
            ? shortenText(String(input))
            : null,
      });
      continue;
    }
    rows.shows.push(toDraftShow(result.data, lineNumber));
  }
  return rows;
}

function toDraftShow(
  show: RestorableShow,
  lineNumber: number | null,
): DraftShow {
  return {
    lineNumber,
    artistName: show.artistName,
    artistMbid: show.artistMbid,
    supportingArtists: show.supportingArtists,
    venueName: show.venueName,
    city: show.city,
    date: truncateDate(show),
    datePrecision: show.datePrecision,
    setlistId: show.setlistId,
    setlistUrl: show.setlistUrl,
    stars: show.stars,
    review: show.review,
    restored: show,
  };
}

/** Reads shows.csv. Its dates are read like any file's, because a spreadsheet rewrites them on saving. */
export function parseExportCsv(
  header: TableRow,
  rows: TableRow[],
  chosenOrder: DateOrder | undefined,
  currentYear: number,
): ParsedRows & { dateOrder: DateOrderInfo | null } {
  const readRow = createCsvRowReader(header.cells);
  const records = rows.map(({ lineNumber, cells }) => {
    const value = readRow(cells);
    const text = String(value.date);
    const candidates = readDateCandidates(
      { date: text, year: '', month: '', day: '' },
      currentYear,
    );
    return { lineNumber, value, text, candidates };
  });
  const { order, info } = resolveDateOrder(records, { chosenOrder });
  const parsedRows = parseExportedShows(
    records.map(({ lineNumber, value, text, candidates }) => ({
      lineNumber,
      value: {
        ...value,
        date:
          typeof candidates === 'string'
            ? text
            : chooseDate(candidates, order).date,
        photoFile: null,
      },
    })),
  );
  return { ...parsedRows, dateOrder: info };
}
