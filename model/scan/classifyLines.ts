import { normalizeName } from '../names';
import { findDates } from '../query/findDates';
import { MONTH_PATTERN } from '../query/calendarNames';
import { removeRegion } from '../query/splitPlace';
import { hasVenueWord } from '../query/vocabulary';
import type { LineFrame, RecognizedLine } from '../recognizedLine';
import * as patterns from './linePatterns';
import { repairDateText, repairWords } from './repairText';

export type LineRole =
  | 'name'
  | 'artist'
  | 'venue'
  | 'city'
  | 'address'
  | 'date'
  | 'tour'
  | 'support'
  | 'presenter'
  | 'personal'
  | 'noise';

/** The role "name" is a line that can be the artist or the venue; "artist" and "venue" are labelled as such. */
export interface TicketLine {
  text: string;
  role: LineRole;
  frame?: LineFrame;
}

const MAX_NAME_WORD_COUNT = 12;
const MIN_ARTIST_HEIGHT_RATIO = 0.9;
/** A month in its own box, or before an unreadable day. */
const DATE_FRAGMENT = new RegExp(
  `^(?:${MONTH_PATTERN})\\.?(?: .{1,4} \\d{4})?$`,
  'i',
);

/** The role that each label gives to the line below it. */
const LABELS: [RegExp, LineRole][] = [
  [patterns.PERSON_LABEL, 'personal'],
  [patterns.ORGANIZER_LABEL, 'presenter'],
  [patterns.VENUE_LABEL, 'venue'],
  [patterns.ARTIST_LABEL, 'artist'],
  [patterns.SUPPORT_LABEL, 'support'],
];

export function getHeight({ frame }: TicketLine): number {
  return frame?.height ?? 1;
}

export function isNameRole(role: LineRole): boolean {
  return role === 'name' || role === 'artist' || role === 'venue';
}

function getLabelledRole(text: string): LineRole | undefined {
  const key = normalizeName(repairWords(text));
  return LABELS.find(([pattern]) => pattern.test(key))?.[1];
}

export function isLabel(text: string): boolean {
  return (
    getLabelledRole(text) !== undefined ||
    patterns.ORDER_DATE_LABEL.test(normalizeName(text))
  );
}

function isDateLine(text: string, today: string): boolean {
  const repaired = repairDateText(text);
  return (
    DATE_FRAGMENT.test(repaired) ||
    findDates(repaired, today).some(
      ({ kind }) => kind === 'full' || kind === 'yearless' || kind === 'month',
    )
  );
}

function isNoise(text: string): boolean {
  const keys = [normalizeName(text), normalizeName(repairWords(text))];
  return (
    text.split(' ').length > MAX_NAME_WORD_COUNT ||
    patterns.NOISE.some(pattern => keys.some(key => pattern.test(key)))
  );
}

function isCityLine(text: string): boolean {
  const city = removeRegion(text.replace(/ \d{5}$/, ''));
  return (
    city !== text &&
    !/,| - /.test(city) &&
    !hasVenueWord(city.replace(/ park$/i, ''))
  );
}

function getOwnRole(text: string, today: string): LineRole {
  const key = normalizeName(repairWords(text));
  if (patterns.PERSONAL.test(key)) {
    return 'personal';
  }
  if (isLabel(text)) {
    return 'noise';
  }
  if (
    patterns.PRESENTER.test(key) ||
    patterns.INTRODUCTION.test(key) ||
    patterns.ORGANIZER.test(key)
  ) {
    return 'presenter';
  }
  if (isDateLine(text, today)) {
    return 'date';
  }
  if (patterns.ADDRESS.test(normalizeName(text.split(/,| - /)[0] ?? ''))) {
    return 'address';
  }
  if (
    isNoise(
      text.split(/,| - /).length > 2 ? text.replace(/(?:,| - ).*/, '') : text,
    )
  ) {
    return 'noise';
  }
  if (patterns.SUPPORT.test(key)) {
    return 'support';
  }
  if (patterns.TOUR.test(key)) {
    return 'tour';
  }
  return isCityLine(text) ? 'city' : 'name';
}

function classifyLine(
  line: RecognizedLine,
  previous: string,
  next: string,
  today: string,
): TicketLine {
  if (patterns.LABELLED_VENUE.test(line.text)) {
    return {
      ...line,
      text: line.text.replace(patterns.LABELLED_VENUE, ''),
      role: 'venue',
    };
  }
  if (patterns.LABELLED_ARTIST.test(line.text)) {
    return {
      ...line,
      text: line.text.replace(patterns.LABELLED_ARTIST, ''),
      role: 'artist',
    };
  }
  const role = getOwnRole(line.text, today);
  if (role !== 'name') {
    return { ...line, role };
  }
  const isAboveBarePresents =
    normalizeName(repairWords(next)).search(patterns.PRESENTER) === 0;
  return {
    ...line,
    role: isAboveBarePresents
      ? 'presenter'
      : (getLabelledRole(previous) ?? 'name'),
  };
}

/** When the venue is the only name, the line above it is the artist even if it looks like noise. */
function restoreArtist(lines: TicketLine[]): TicketLine[] {
  const [venue, ...otherNames] = lines.filter(({ role }) => isNameRole(role));
  if (
    !venue ||
    otherNames.length > 0 ||
    !(venue.role === 'venue' || hasVenueWord(venue.text))
  ) {
    return lines;
  }
  const artist = lines
    .slice(0, lines.indexOf(venue))
    .filter(
      ({ role, text }) =>
        role === 'noise' && patterns.NAME_LIKE_NOISE.test(normalizeName(text)),
    )
    .at(-1);
  return lines.map(line =>
    line === artist &&
    getHeight(line) >= getHeight(venue) * MIN_ARTIST_HEIGHT_RATIO
      ? { ...line, role: 'artist' }
      : line,
  );
}

export function classifyLines(
  lines: RecognizedLine[],
  today: string,
): TicketLine[] {
  return restoreArtist(
    lines.map((line, index) =>
      classifyLine(
        line,
        lines[index - 1]?.text ?? '',
        lines[index + 1]?.text ?? '',
        today,
      ),
    ),
  );
}
