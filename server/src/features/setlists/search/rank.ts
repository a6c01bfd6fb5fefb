import { normalizeName } from '../../shows/names.ts';
import type { Setlist, Venue } from '../provider/responses.ts';
import type { ShowQuery } from '../schemas.ts';
import { containsAll, getCoverage, getSimilarity, getWords } from './words.ts';

export const ArtistFit = { none: 0, similar: 1, partial: 2, exact: 3 } as const;

/** How well a setlist fits the query that it fits best. */
export interface Match {
  setlist: Setlist;
  queryIndex: number;
  artistFit: number;
  fitsPlace: boolean;
  fitsDate: boolean;
  score: number;
}

const MIN_ARTIST_SIMILARITY = 0.7;

export function getArtistFit(artistName: string, typedName?: string): number {
  const words = getWords(artistName);
  const typedWords = getWords(typedName);
  if (words.join('') === typedWords.join('')) {
    return ArtistFit.exact;
  }
  if (containsAll(words, typedWords)) {
    return ArtistFit.partial;
  }
  // A typo, or two acts on one line.
  const isSimilar =
    getSimilarity(words.join(''), typedWords.join('')) >=
      MIN_ARTIST_SIMILARITY || containsAll(typedWords, words);
  return isSimilar ? ArtistFit.similar : ArtistFit.none;
}

/** `coverage` is the share of the typed place that the venue explains; `score` also rewards complete names. */
export function getPlaceFit(
  venue: Venue,
  query: ShowQuery,
): { coverage: number; score: number } {
  const typedWords = [
    ...getWords(query.venueName),
    ...getWords(query.cityName),
  ];
  if (typedWords.length === 0) {
    return { coverage: 1, score: 4 };
  }
  const venueWords = getWords(venue.venueName);
  const cityWords = getWords(venue.city);
  const coverage = getCoverage(typedWords, [
    ...venueWords,
    ...cityWords,
    ...getWords(venue.region),
  ]);
  const isSameVenue =
    venueWords.join('') === getWords(query.venueName).join('');
  const venueScore =
    query.venueName && venue.venueName
      ? getCoverage(venueWords, typedWords) + Number(isSameVenue)
      : 0;
  const cityScore =
    query.cityName && venue.city ? getCoverage(cityWords, typedWords) : 0;
  return { coverage, score: 4 * coverage + (venueScore + cityScore) / 2 };
}

function getDateScore(date: string, query: ShowQuery): number {
  if (query.date) {
    const dayCount =
      Math.abs(Date.parse(date) - Date.parse(query.date)) / 86_400_000;
    // People are often a day off; a ticket can be for a postponed show.
    return dayCount === 0 ? 6 : 1 / (1 + dayCount);
  }
  const [year, month] = date.split('-').map(Number);
  return query.year === year ? 2 + Number(query.month === month) : 0;
}

function matchQuery(
  setlist: Setlist,
  query: ShowQuery,
  queryIndex: number,
): Match {
  const place = getPlaceFit(setlist, query);
  // A query without an artist accepts whoever played at its place.
  const anyArtistFit =
    place.coverage === 1 ? ArtistFit.similar : ArtistFit.none;
  const artistFit = query.artistName
    ? getArtistFit(setlist.artistName, query.artistName)
    : anyArtistFit;
  return {
    setlist,
    queryIndex,
    artistFit,
    fitsPlace: place.coverage === 1,
    fitsDate: setlist.date.startsWith(query.date ?? String(query.year ?? '')),
    score: place.score + getDateScore(setlist.date, query),
  };
}

/** A date without a year arrives as the same day in several recent years, and the show can be older. */
function fitsYearlessDate(date: string, queries: ShowQuery[]): boolean {
  const sameDays = queries.flatMap(query =>
    query.date?.endsWith(date.slice(4)) ? [query.date] : [],
  );
  return new Set(sameDays).size > 1;
}

/** Separates names that differ only in an article or in punctuation: "Midnight" and "The Midnight". */
function getSpellingScore(
  { artistName, venueName }: Setlist,
  query: ShowQuery,
  text: string,
): number {
  const agreements = [
    normalizeName(artistName) === normalizeName(query.artistName ?? ''),
    normalizeName(text).includes(normalizeName(artistName)),
    venueName !== '' &&
      normalizeName(venueName) === normalizeName(query.venueName ?? ''),
  ];
  return agreements.filter(Boolean).length / 4;
}

function getPrimaryScore({ artistFit, score }: Match): number {
  return 3 * artistFit + score;
}

function matchSetlist(
  setlist: Setlist,
  queries: ShowQuery[],
  text: string,
): Match {
  const best = queries
    .map((query, index) => matchQuery(setlist, query, index))
    .reduce((first, second) =>
      getPrimaryScore(second) > getPrimaryScore(first) ? second : first,
    );
  const query = queries[best.queryIndex] ?? {};
  return {
    ...best,
    fitsDate: best.fitsDate || fitsYearlessDate(setlist.date, queries),
    score: best.score + getSpellingScore(setlist, query, text),
  };
}

/** A different artist never ranks above an exact one. Equal matches are newest first. */
export function compareMatches(first: Match, second: Match): number {
  return (
    second.artistFit - first.artistFit ||
    second.score - first.score ||
    second.setlist.date.localeCompare(first.setlist.date)
  );
}

export function isCompleteMatch({
  artistFit,
  fitsPlace,
  fitsDate,
}: Match): boolean {
  return artistFit > ArtistFit.none && fitsPlace && fitsDate;
}

export function rankSetlists(
  setlists: Setlist[],
  queries: ShowQuery[],
  text: string,
): Match[] {
  return setlists
    .map(setlist => matchSetlist(setlist, queries, text))
    .sort(compareMatches);
}
