import {
  hasVenueWord,
  isArticle,
  isConnector,
  isKnownCity,
} from '../query/vocabulary';
import {
  getHeight,
  isNameRole,
  type LineRole,
  type TicketLine,
} from './classifyLines';

/** One line, or the consecutive lines over which a name wraps. */
export interface Phrase {
  lines: TicketLine[];
  text: string;
  role: LineRole;
  /** From 0 to 1, relative to the tallest name. */
  size: number;
  previousRole?: LineRole;
  next?: TicketLine;
}

export const PLACE_SEPARATOR = /, | [-–—|·] /;

const MAX_WRAPPED_LINE_COUNT = 3;
const MIN_HEIGHT_RATIO = 0.72;
const MAX_GAP_RATIO = 0.75;

function continuesLine(line: TicketLine, next: TicketLine): boolean {
  if (!isNameRole(line.role) || next.role !== 'name') {
    return false;
  }
  const lastWord = line.text.split(' ').pop() ?? '';
  const startsWithConnector =
    isConnector(next.text.split(' ')[0] ?? '') &&
    getHeight(next) < 1.5 * getHeight(line);
  if (isConnector(lastWord) || isArticle(lastWord) || startsWithConnector) {
    return true;
  }
  if (!line.frame || !next.frame || line.role === 'artist') {
    return false;
  }
  const heights = [line.frame.height, next.frame.height];
  const gap = next.frame.top - line.frame.top - line.frame.height;
  const isSameCase = /\p{Ll}/u.test(line.text) === /\p{Ll}/u.test(next.text);
  // "Riviera Theatre" below an artist starts a new name; "Center, Louisville" ends one.
  const startsPlace =
    (hasVenueWord(next.text) && next.text.includes(' ')) !==
      hasVenueWord(line.text) &&
    !hasVenueWord(next.text.split(PLACE_SEPARATOR)[0]?.split(' ')[0] ?? '');
  return (
    isSameCase &&
    !startsPlace &&
    !isKnownCity(next.text) &&
    Math.min(...heights) / Math.max(...heights) > MIN_HEIGHT_RATIO &&
    gap < Math.min(...heights) * MAX_GAP_RATIO
  );
}

/** Returns the lines that can name the artist or the venue, with wrapped names joined. */
export function createPhrases(lines: TicketLine[]): Phrase[] {
  const groups: TicketLine[][] = [];
  for (const line of lines.filter(
    ({ role }) => role !== 'noise' && role !== 'personal',
  )) {
    const group = groups[groups.length - 1] ?? [];
    const last = group[group.length - 1];
    const isAdjacent =
      last !== undefined && lines[lines.indexOf(line) - 1] === last;
    if (
      isAdjacent &&
      group.length < MAX_WRAPPED_LINE_COUNT &&
      continuesLine(last, line)
    ) {
      group.push(line);
    } else {
      groups.push([line]);
    }
  }
  const tallest = Math.max(
    ...lines.filter(({ role }) => isNameRole(role)).map(getHeight),
  );
  return groups
    .map((group, index) => ({
      lines: group,
      text: group.map(({ text }) => text).join(' '),
      role: group[0]?.role ?? 'noise',
      size: Math.max(...group.map(getHeight)) / tallest,
      previousRole: groups[index - 1]?.[0]?.role,
      next: groups[index + 1]?.[0],
    }))
    .filter(({ role }) => isNameRole(role));
}
