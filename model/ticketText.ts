import { formatQuery } from './query/formatQuery';
import { limitQueries } from './query/limitQueries';
import type { RecognizedLine } from './recognizedLine';
import { classifyLines, isLabel } from './scan/classifyLines';
import { expandSentences } from './scan/expandSentences';
import { findTicketDates } from './scan/findTicketDates';
import { findTicketNames } from './scan/findTicketNames';
import { orderLines } from './scan/orderLines';
import { cleanLineText } from './scan/repairText';
import { MAX_LINE_LENGTH, type ShowQuery } from './showQuery';

/** Holds only the extracted names and dates, because it is sent to the server. */
export interface TicketSearch {
  /** The best query as a line that the user could have typed. */
  text: string;
  queries: ShowQuery[];
}

export const MAX_LINE_COUNT = 150;
export const MAX_RECOGNIZED_LINE_LENGTH = 140;

export function cleanLines(lines: RecognizedLine[]): RecognizedLine[] {
  return lines
    .slice(0, MAX_LINE_COUNT)
    .map(line => ({
      ...line,
      text: cleanLineText(line.text.slice(0, MAX_RECOGNIZED_LINE_LENGTH)),
    }))
    .filter(({ text }) => text !== '');
}

/** Extracts the show from the lines of a ticket, a poster or a confirmation email. */
export function parseTicketText(
  recognizedLines: RecognizedLine[],
  today: string,
): TicketSearch {
  const lines = expandSentences(
    orderLines(cleanLines(recognizedLines), isLabel),
    today,
  );
  const { artistNames, hasOmittedName, place } = findTicketNames(
    classifyLines(lines, today),
  );
  const dates = findTicketDates(lines, today);
  // A query without an artist finds the omitted one by the place and the date.
  const canSearchByPlace = hasOmittedName && dates[0]?.date !== undefined;
  const artists =
    artistNames.length === 0 || canSearchByPlace
      ? [...artistNames, undefined]
      : artistNames;
  const queries = limitQueries(
    artists.flatMap(artistName =>
      (dates.length > 0 ? dates : [{}]).map(date => ({
        artistName,
        ...place,
        ...date,
      })),
    ),
  );
  return {
    text: formatQuery(queries[0] ?? {}).slice(0, MAX_LINE_LENGTH),
    queries,
  };
}
