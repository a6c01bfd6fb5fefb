import Fuse from 'fuse.js';
import { normalizeName } from '../names';
import type { DiaryShow } from '../show';
import { listBigrams, type IndexedName, type SearchIndex } from './searchIndex';

const MIN_FUZZY_QUERY_LENGTH = 4;
/** Fuse.js costs about 0.1 ms a name without a JIT, so it sees only the likeliest names. */
const SHORTLIST_LENGTH = 8;
const FUSE_OPTIONS = {
  keys: ['key'],
  threshold: 0.4,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  includeScore: true,
};

export interface SearchResult {
  /** Newest first. */
  shows: DiaryShow[];
  /** The artist whom the query most likely names. */
  artist: IndexedName | null;
}

/** Matches names by each word, reviews by substring, and tolerates typos when no name matches. */
export function searchArchive(index: SearchIndex, text: string): SearchResult {
  const query = normalizeName(text);
  if (query === '') {
    return { shows: [], artist: null };
  }
  const words = query.split(' ').sort((a, b) => b.length - a.length);
  const [longestWord = query] = words;
  const hasWords = (names: string): boolean =>
    names.includes(longestWord) &&
    (words.length === 1 || words.every(word => names.includes(word)));

  if (index.shows.some(({ names }) => hasWords(names))) {
    return {
      shows: findShows(index, query, hasWords),
      artist: findNamedArtist(index.names, query),
    };
  }
  const similarNames = findSimilarNames(index, query);
  const lines = similarNames.map(({ key }) => `\n${key}\n`);
  return {
    shows: findShows(index, query, names =>
      lines.some(line => names.includes(line)),
    ),
    artist: similarNames.find(isArtist) ?? null,
  };
}

function isArtist({ artistShows }: IndexedName): boolean {
  return artistShows.length > 0;
}

function findShows(
  index: SearchIndex,
  query: string,
  matchesNames: (names: string) => boolean,
): DiaryShow[] {
  return index.shows
    .filter(
      ({ names, review }) => matchesNames(names) || review.includes(query),
    )
    .map(({ show }) => show);
}

/** Returns the artist with exactly that name, or else the only one whose name contains query. */
function findNamedArtist(
  names: IndexedName[],
  query: string,
): IndexedName | null {
  const artists = names.filter(
    name => name.key.includes(query) && isArtist(name),
  );
  const exactArtist = artists.find(({ key }) => key === query);
  return exactArtist ?? (artists.length === 1 ? artists[0] : null) ?? null;
}

/** Returns the names that are equally the closest to query. */
function findSimilarNames(index: SearchIndex, query: string): IndexedName[] {
  if (query.length < MIN_FUZZY_QUERY_LENGTH) {
    return [];
  }
  const shortlist = shortlistNames(index, query);
  const results = new Fuse(shortlist, FUSE_OPTIONS).search(query);
  return results
    .filter(({ score }) => score === results[0]?.score)
    .map(({ item }) => item);
}

function shortlistNames(index: SearchIndex, query: string): IndexedName[] {
  const bigrams = listBigrams(query);
  const minSharedCount = Math.ceil(bigrams.size * 0.4);
  const sharedCounts = new Uint16Array(index.names.length);
  const candidateIndexes: number[] = [];
  const getSharedCount = (nameIndex: number): number =>
    sharedCounts[nameIndex] ?? 0;

  for (const bigram of bigrams) {
    index.nameIndexesByBigram.get(bigram)?.forEach(nameIndex => {
      const sharedCount = getSharedCount(nameIndex) + 1;
      sharedCounts[nameIndex] = sharedCount;
      if (sharedCount === minSharedCount) {
        candidateIndexes.push(nameIndex);
      }
    });
  }
  return candidateIndexes
    .sort((a, b) => getSharedCount(b) - getSharedCount(a))
    .slice(0, SHORTLIST_LENGTH)
    .flatMap(nameIndex => index.names[nameIndex] ?? []);
}
