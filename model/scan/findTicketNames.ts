import { normalizeName } from '../names';
import { createCityFilter, removeRegion } from '../query/splitPlace';
import type { NameFilter } from '../query/types';
import {
  hasVenueWord,
  isArticle,
  isConnector,
  isKnownCity,
} from '../query/vocabulary';
import type { LineRole, TicketLine } from './classifyLines';
import { repairWords } from './repairText';

/** One line, or the consecutive lines over which a name wraps. */
interface Phrase {
  lines: TicketLine[];
  text: string;
  role: LineRole;
  /** From 0 to 1, relative to the tallest name. */
  size: number;
  previousRole?: LineRole;
  next?: TicketLine;
}

interface RankedPhrase {
  phrase: Phrase;
  score: number;
}

export interface TicketNames {
  artistNames: string[];
  place: NameFilter;
}

const MAX_WRAPPED_LINE_COUNT = 3;
const MAX_ARTIST_COUNT = 3;
/** An alternative that scores lower is more likely a person or a sponsor, and must not leave the device. */
const MAX_ALTERNATIVE_SCORE_GAP = 3;
const MIN_ALTERNATIVE_SIZE = 0.6;
const MIN_HEADLINE_SIZE = 0.7;
const MIN_VENUE_SCORE = 1.5;
const PLACE_SEPARATOR = /, | [-–—|·] /;

function getHeight({ frame }: TicketLine): number {
  return frame?.height ?? 1;
}

function isNameRole(role: LineRole): boolean {
  return role === 'name' || role === 'artist' || role === 'venue';
}

function continuesLine(line: TicketLine, next: TicketLine): boolean {
  if (!isNameRole(line.role) || next.role !== 'name') {
    return false;
  }
  const lastWord = line.text.split(' ').pop() ?? '';
  if (
    isConnector(lastWord) ||
    isArticle(lastWord) ||
    isConnector(next.text.split(' ')[0] ?? '')
  ) {
    return true;
  }
  if (!line.frame || !next.frame || line.role === 'artist') {
    return false;
  }
  const heights = [line.frame.height, next.frame.height];
  const gap = next.frame.top - line.frame.top - line.frame.height;
  const isSameCase = /\p{Ll}/u.test(line.text) === /\p{Ll}/u.test(next.text);
  const startsPlace =
    (hasVenueWord(next.text) && next.text.includes(' ')) !==
      hasVenueWord(line.text) &&
    !hasVenueWord(next.text.split(PLACE_SEPARATOR)[0]?.split(' ')[0] ?? '');
  return (
    isSameCase &&
    !startsPlace &&
    !isKnownCity(next.text) &&
    Math.min(...heights) / Math.max(...heights) > 0.72 &&
    gap < Math.min(...heights) * 0.75
  );
}

function createPhrases(lines: TicketLine[]): Phrase[] {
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

function sumWeights(
  ...evidence: [isPresent: boolean, weight: number][]
): number {
  return evidence.reduce(
    (sum, [isPresent, weight]) => (isPresent ? sum + weight : sum),
    0,
  );
}

function getPlaceEvidence({ text, role, next }: Phrase): number {
  return sumWeights(
    [role === 'venue', 10],
    [next?.role === 'address', 4],
    [next?.role === 'city' || isKnownCity(next?.text ?? ''), 2],
    [hasVenueWord(text.replace(/,/g, '')), 2],
    [PLACE_SEPARATOR.test(text), 1.5],
  );
}

function scoreArtist(phrase: Phrase, phrases: Phrase[]): number {
  const key = normalizeName(phrase.text);
  return (
    4 * phrase.size -
    getPlaceEvidence(phrase) +
    sumWeights(
      [phrase.role === 'artist', 8],
      // Small type below the promoter is the tour's name.
      [
        phrase.previousRole === 'presenter',
        phrase.size >= MIN_HEADLINE_SIZE ? 3 : 0.5,
      ],
      [phrase === phrases.find(other => getPlaceEvidence(other) < 4), 1],
      [phrase.next?.role === 'tour' || phrase.next?.role === 'support', 1.5],
      [phrase.next?.role === 'date' || phrase.next?.role === 'venue', 0.5],
      [
        phrases.some(
          other => other !== phrase && normalizeName(other.text) === key,
        ),
        1,
      ],
      [isKnownCity(phrase.text), -1],
    )
  );
}

function scoreVenue(phrase: Phrase): number {
  return (
    phrase.size +
    getPlaceEvidence(phrase) +
    sumWeights(
      [phrase.previousRole === 'date', 1],
      [phrase.next?.role === 'date', 1],
      [phrase.previousRole === 'tour', 0.5],
      [isKnownCity(phrase.text), -3],
    )
  );
}

/** Reads "Venue, City", "Venue - City, ST" and "Venue, street, city, country". */
function readPlace({ text, next }: Phrase): NameFilter {
  const [venueName = '', ...rest] = removeRegion(text).split(PLACE_SEPARATOR);
  const cityBelow =
    next && (next.role === 'city' || isKnownCity(next.text))
      ? next.text
      : undefined;
  const city =
    rest.find(isKnownCity) ?? rest.find(part => !/\d/.test(part)) ?? cityBelow;
  return {
    venueName: repairWords(venueName),
    ...(city ? createCityFilter(city) : {}),
  };
}

function listSpellings({ text, lines }: Phrase): string[] {
  // Lines that look like one wrapped name can be two acts, and a digit in a name can be meant.
  return [
    repairWords(text),
    text,
    ...lines.map(line => repairWords(line.text)),
  ];
}

function isAlternative(
  { phrase, score }: RankedPhrase,
  best: RankedPhrase,
): boolean {
  // A tour's name can stand between the promoter and the artist.
  const followsTitle =
    best.phrase.previousRole === 'presenter' &&
    best.phrase.next === phrase.lines[0] &&
    getPlaceEvidence(phrase) === 0;
  const isClose =
    followsTitle || score >= best.score - MAX_ALTERNATIVE_SCORE_GAP;
  return isClose && phrase.size >= best.phrase.size * MIN_ALTERNATIVE_SIZE;
}

function rankPhrases(
  phrases: Phrase[],
  getScore: (phrase: Phrase) => number,
): RankedPhrase[] {
  return phrases
    .map(phrase => ({ phrase, score: getScore(phrase) }))
    .sort((first, second) => second.score - first.score);
}

/** Picks the likely artists, best first, and the place. Neither the first line nor the tallest is enough. */
export function findTicketNames(lines: TicketLine[]): TicketNames {
  const phrases = createPhrases(lines);
  const artists = rankPhrases(
    phrases.filter(({ role }) => role !== 'venue'),
    phrase => scoreArtist(phrase, phrases),
  );
  const [best] = artists;
  const bestKey = normalizeName(best?.phrase.text ?? '');
  const [venue] = rankPhrases(
    phrases.filter(
      ({ role, text }) => role !== 'artist' && normalizeName(text) !== bestKey,
    ),
    scoreVenue,
  ).filter(({ score }) => score >= MIN_VENUE_SCORE);
  const alternatives = artists.filter(
    candidate => best && isAlternative(candidate, best),
  );
  return {
    artistNames: [
      ...new Set(
        alternatives
          .slice(0, MAX_ARTIST_COUNT)
          .flatMap(({ phrase }) => listSpellings(phrase)),
      ),
    ],
    place: venue ? readPlace(venue.phrase) : {},
  };
}
