import { findDates, type DateMatch } from './query/findDates';
import { limitQueries } from './query/limitQueries';
import { splitNames, trimPunctuation } from './query/splitNames';
import { splitPlace } from './query/splitPlace';
import type { NameFilter, ShowQuery } from './query/types';

export type { ShowQuery } from './query/types';

export const MAX_LINE_LENGTH = 300;

const MAX_DATE_MATCH_COUNT = 3;
const LEAD_IN =
  /^(?:(?:i|we|just|finally)\s){0,3}(?:saw|went to see|went to|caught|watched|seen|seeing)\s(?=\S)/i;
const TIME_OF_DAY = /\s(?:at |@ ?)?\d{1,2}(?::\d\d)?\s?[ap]m\b/gi;
const DATE_PREPOSITION =
  /(?:^|\s)(?:on the|on|back in|in the|in|from|during)\s$/i;

function cleanLine(text: string): string {
  return text
    .slice(0, MAX_LINE_LENGTH)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(TIME_OF_DAY, '')
    .replace(/ \(([^()]+)\)$/, ', $1');
}

function removeDate(line: string, { start, end }: DateMatch): string {
  const before = line
    .slice(0, start)
    .replace(/[([]$/, '')
    .replace(DATE_PREPOSITION, '');
  const after = line.slice(end).replace(/^[)\].!]+/, '');
  const hasSeparator = /^\s?(?:[,@–—-]|at\s|in\s)/i.test(after);
  // A date between two names separates them.
  return trimPunctuation(
    `${trimPunctuation(before)}${hasSeparator ? '' : ','}${after}`,
  );
}

function parseNames(text: string): NameFilter[] {
  const names = trimPunctuation(text).replace(LEAD_IN, '');
  return /[\p{L}\p{N}!]/u.test(names) ? splitNames(names) : [];
}

/** "The 1975" and "1975 at the O2" name an artist, not a year. */
function isArtistName(line: string, match: DateMatch): boolean {
  const before = line.slice(0, match.start).trim().replace(LEAD_IN, '');
  const after = line.slice(match.end);
  const isAlone = before === '' && /^\s?(?:$|@|at\s|in\s)/i.test(after);
  return (
    match.kind !== 'full' &&
    match.kind !== 'relative' &&
    (isAlone || (match.kind === 'year' && /(?:^|\s)the$/i.test(before)))
  );
}

function createDatedQueries(line: string, match: DateMatch): ShowQuery[] {
  const rest = removeDate(line, match);
  // A place and a day are enough to list who played.
  const place = rest.replace(/^at /i, '');
  const canBePlace =
    place !== '' &&
    match.kind !== 'year' &&
    match.kind !== 'month' &&
    !/ at |@/i.test(place);
  const names = [
    ...parseNames(rest),
    ...(canBePlace ? splitPlace(place).slice(0, 1) : []),
  ];
  const [bestNames = {}, ...otherNames] = names;
  return [
    ...match.filters.map(filter => ({ ...bestNames, ...filter })),
    ...otherNames.flatMap(other =>
      match.filters.slice(0, 2).map(filter => ({ ...other, ...filter })),
    ),
  ];
}

/** Gives each list's best query a high rank, so that one long list cannot displace the others. */
function mergeRankedLists(lists: ShowQuery[][]): ShowQuery[] {
  const [first = [], ...others] = lists;
  const leadingCount = 14;
  return [
    ...first.slice(0, leadingCount),
    ...others.flatMap(list => list.slice(0, 3)),
    ...lists.flat(),
  ];
}

/**
 * Returns the interpretations of a typed line, most likely first. Anything
 * that looks like a date can be part of a name, so both readings are kept.
 */
export function parseShowQueries(text: string, today: string): ShowQuery[] {
  const line = cleanLine(text);
  const matches = findDates(line, today)
    .filter(match => !isArtistName(line, match))
    .slice(0, MAX_DATE_MATCH_COUNT);
  const [best] = matches;
  const undated = parseNames(line);
  if (!best) {
    return limitQueries(undated);
  }
  const dated = matches
    .filter(match => isAlternative(match, best, line))
    .map(match => createDatedQueries(line, match));
  if (best.kind === 'full') {
    return limitQueries(mergeRankedLists(dated));
  }
  const isLikelyName = best.kind === 'weekday' && !/ at |@| - |,/i.test(line);
  return limitQueries(
    mergeRankedLists(isLikelyName ? [undated, ...dated] : [...dated, undated]),
  );
}

/** A shorter match is an alternative if the words that it leaves can end a name: "Maroon 5", "Brian May". */
function isAlternative(
  match: DateMatch,
  best: DateMatch,
  line: string,
): boolean {
  const isInside = match.start >= best.start && match.end <= best.end;
  if (match === best || !isInside) {
    return match === best || best.kind !== 'full';
  }
  const leftOver = line.slice(best.start, match.start);
  return (
    best.start > 0 &&
    match.end === best.end &&
    /^[\p{L}\d]+,? $/u.test(leftOver)
  );
}
