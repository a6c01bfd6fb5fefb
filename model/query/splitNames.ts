import {
  createCityFilter,
  createVenueFilter,
  removeRegion,
  splitPlace,
} from './splitPlace';
import { splitWords } from './splitWords';
import type { NameFilter } from './types';
import {
  hasVenueWord,
  isArticle,
  isConnector,
  isKnownCity,
} from './vocabulary';

type SeparatorKind = 'at' | 'dash' | 'comma' | 'in';

interface Boundary {
  kind: SeparatorKind;
  before: string;
  after: string;
}

const SEPARATORS: [SeparatorKind, RegExp][] = [
  ['at', /\sat\s|\s?@\s?/gi],
  ['dash', /\s[-–—/]\s|\s?[–—|·]\s?|:\s/g],
  ['comma', /[,;]\s?(?!\d{3}\b)/g],
  ['in', /\sin\s/gi],
];
const MAX_BOUNDARY_COUNT = 4;
const TOUR_ARTIST_WORD_COUNTS = [2, 1, 3, 4];
const EDGE_PUNCTUATION = /^[\s,;:|·@/–—-]+|[\s,;:|·@/–—-]+$/g;
const ARTIST_SUFFIX =
  /[\s,–—-]+(?:live|in concert|concert|gig|playing|played|perform(?:ing)?)$/i;
const COMPANION =
  /\s(?:with|w\/|feat\.?|ft\.?|supporting|supported by|opening for)\s.*$/i;

export function trimPunctuation(text: string): string {
  return text.replace(EDGE_PUNCTUATION, '');
}

function cleanArtistName(text: string): string {
  return trimPunctuation(text.replace(ARTIST_SUFFIX, ''));
}

/** The words between two equal separators can continue the name: "Panic! at the Disco", "Earth, Wind & Fire". */
function orderBoundaries(boundaries: Boundary[]): Boundary[] {
  const [first, second, ...rest] = boundaries;
  if (!first || first.kind !== second?.kind) {
    return boundaries;
  }
  const middle = second.before.slice(first.before.length);
  const continuesName =
    first.kind === 'at' ||
    (first.kind === 'comma' && /^, the | & | and /.test(middle));
  return continuesName && !hasVenueWord(middle)
    ? [second, first, ...rest]
    : boundaries;
}

function findBoundaries(text: string): Boundary[] {
  const boundaries = SEPARATORS.flatMap(([kind, pattern]) =>
    [...text.matchAll(pattern)].map(({ 0: separator, index }) => ({
      kind,
      before: cleanArtistName(text.slice(0, index)),
      after: trimPunctuation(text.slice(index + separator.length)),
    })),
  );
  return orderBoundaries(
    boundaries.filter(({ before, after }) => before && after),
  ).slice(0, MAX_BOUNDARY_COUNT);
}

function listPlaces({ kind, after }: Boundary): NameFilter[] {
  const text = after.replace(COMPANION, '');
  if (kind === 'in') {
    const city = createCityFilter(text);
    return hasVenueWord(text)
      ? [...splitPlace(text), city]
      : [city, ...splitPlace(text)];
  }
  return kind === 'at'
    ? splitPlace(text)
    : [...splitPlace(text), createCityFilter(text)];
}

function splitAtBoundary(boundary: Boundary): NameFilter[] {
  const { kind, before, after } = boundary;
  const [, artistName, cityName = ''] = /^(.+) in (.+)$/i.exec(before) ?? [];
  const withLeadingCity =
    kind === 'at' && artistName
      ? [
          {
            artistName,
            ...createVenueFilter(after),
            ...createCityFilter(cityName),
          },
        ]
      : [];
  const places = listPlaces(boundary);
  const readings = [before, before.replace(COMPANION, '')].flatMap(name =>
    places.map(place => ({ artistName: name, ...place })),
  );
  return isKnownCity(cityName)
    ? [...withLeadingCity, ...readings]
    : [...readings, ...withLeadingCity];
}

function splitAtSeparators(text: string): NameFilter[] {
  const boundaries = findBoundaries(removeRegion(text));
  const [first] = boundaries;
  if (!first) {
    return splitWords(cleanArtistName(text));
  }
  const readings = boundaries.flatMap(splitAtBoundary);
  if (first.kind === 'at') {
    return [...readings, { artistName: text }];
  }
  // A comma or "in" can be part of the name, and the venue can come first.
  const venueFirst =
    first.kind === 'in'
      ? []
      : [{ artistName: first.after, ...createVenueFilter(first.before) }];
  return [
    ...readings,
    { artistName: text },
    ...venueFirst,
    ...(first.kind === 'dash' ? [] : splitWords(text)),
  ];
}

/** In "Taylor Swift Eras Tour Wembley" the tour's name starts somewhere before "Tour". */
function splitAtTour(text: string): NameFilter[] {
  const [, title, place] =
    /^(.+?) tour(?:$|[\s,–—-]+(?:at |in |@ ?)?(.*))/i.exec(text) ?? [];
  if (!title || /\sat\s|@/i.test(title)) {
    return [];
  }
  const words = title.split(' ');
  const [placeFilter] = place ? splitPlace(place) : [];
  const canEndName = (word = ''): boolean =>
    !isArticle(word) && !isConnector(word);
  return TOUR_ARTIST_WORD_COUNTS.filter(count =>
    canEndName(words[count - 1]),
  ).map(count => ({
    artistName: trimPunctuation(words.slice(0, count).join(' ')),
    ...placeFilter,
  }));
}

/** Returns the ways to read text as an artist, a venue and a city, most likely first. */
export function splitNames(text: string): NameFilter[] {
  return [...splitAtTour(text), ...splitAtSeparators(text)];
}
