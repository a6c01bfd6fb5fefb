import { normalizeName } from '../names';
import { createCityFilter, removeRegion } from '../query/splitPlace';
import type { NameFilter } from '../query/types';
import {
  hasVenueWord,
  isArticle,
  isConnector,
  isKnownCity,
} from '../query/vocabulary';
import type { TicketLine } from './classifyLines';
import { createPhrases, PLACE_SEPARATOR, type Phrase } from './createPhrases';
import { repairWords } from './repairText';

interface RankedPhrase {
  phrase: Phrase;
  score: number;
}

export interface TicketNames {
  artistNames: string[];
  /** True when a possible artist is left out of artistNames because it can be the buyer. */
  hasOmittedName: boolean;
  place: NameFilter;
}

const MAX_ARTIST_COUNT = 3;
/** An alternative that scores lower is more likely a person or a sponsor, and must not leave the device. */
const MAX_ALTERNATIVE_SCORE_GAP = 3;
const MIN_ALTERNATIVE_SIZE = 0.6;
const MAX_BUYER_SIZE = 0.85;
const MIN_HEADLINE_SIZE = 0.7;
const MIN_VENUE_SCORE = 1.5;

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

const PERSON_NAME = /^\p{Lu}[\p{L}'’-]+,?(?: \p{Lu}[\p{L}'’.-]*){1,2}$/u;

/** Two or three capitalized words that no label or promoter introduces. */
function canBeBuyer({ text, role, previousRole }: Phrase): boolean {
  return (
    role === 'name' &&
    previousRole !== 'presenter' &&
    PERSON_NAME.test(text) &&
    !hasVenueWord(text) &&
    !text.split(' ').some(word => isArticle(word) || isConnector(word))
  );
}

/** The first name is usually the artist, unless it can be the buyer and the next name is in larger type. */
function findLeadingPhrase(phrases: Phrase[]): Phrase | undefined {
  const [first, second] = phrases.filter(
    phrase => getPlaceEvidence(phrase) < 4,
  );
  const isBuyerFirst =
    first &&
    second &&
    canBeBuyer(first) &&
    getPlaceEvidence(second) === 0 &&
    first.size < second.size * MAX_BUYER_SIZE;
  return isBuyerFirst ? second : first;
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
      [phrase === findLeadingPhrase(phrases), 1],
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
  // The attendee's name is usually printed below the artist and the venue.
  const eventEndIndex = Math.max(
    ...[best, venue].map(ranked =>
      ranked ? phrases.indexOf(ranked.phrase) : Infinity,
    ),
  );
  const isBelowEvent = (phrase: Phrase): boolean =>
    phrases.indexOf(phrase) > eventEndIndex;
  const alternatives = artists.filter(
    candidate =>
      best && isAlternative(candidate, best) && !isBelowEvent(candidate.phrase),
  );
  const sendable = alternatives.filter(
    candidate => candidate === best || !canBeBuyer(candidate.phrase),
  );
  return {
    hasOmittedName: sendable.length < alternatives.length,
    artistNames: [
      ...new Set(
        sendable
          .slice(0, MAX_ARTIST_COUNT)
          .flatMap(({ phrase }) => listSpellings(phrase)),
      ),
    ],
    place: venue ? readPlace(venue.phrase) : {},
  };
}
