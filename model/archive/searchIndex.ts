import { normalizeName } from '../names';
import type { DiaryShow } from '../show';

export interface IndexedName {
  key: string;
  /** The spelling on the most recent ticket. */
  name: string;
  /** The shows at which this name was an act, newest first. */
  artistShows: DiaryShow[];
}

export interface IndexedShow {
  show: DiaryShow;
  /** The keys of the show's artists, venue, city and festival, each between line feeds. */
  names: string;
  review: string;
}

export interface SearchIndex {
  shows: IndexedShow[];
  names: IndexedName[];
  /** Indexes into names, by each pair of adjacent characters in the key. */
  nameIndexesByBigram: Map<string, number[]>;
}

export function listBigrams(key: string): Set<string> {
  const padded = ` ${key} `;
  const bigrams = new Set<string>();
  for (let index = 0; index < padded.length - 1; index += 1) {
    bigrams.add(padded.slice(index, index + 2));
  }
  return bigrams;
}

/** Normalizes each distinct name once, so that a keystroke only compares strings. */
export function buildSearchIndex(shows: readonly DiaryShow[]): SearchIndex {
  const namesByKey = new Map<string, IndexedName>();
  const namesBySpelling = new Map<string, IndexedName>();

  function addName(name: string): IndexedName {
    let entry = namesBySpelling.get(name);
    if (!entry) {
      const key = normalizeName(name);
      entry = namesByKey.get(key) ?? { key, name, artistShows: [] };
      namesByKey.set(key, entry);
      namesBySpelling.set(name, entry);
    }
    return entry;
  }

  const indexedShows = shows.map(show => {
    const artists = new Set(
      [show.artistName, ...show.supportingArtists].map(addName),
    );
    artists.forEach(artist => artist.artistShows.push(show));
    const places = [show.venueName, show.city, show.festival?.name ?? ''];
    const keys = [...artists, ...places.map(addName)].map(({ key }) => key);
    return {
      show,
      names: `\n${keys.join('\n')}\n`,
      review: show.review ? normalizeName(show.review) : '',
    };
  });

  const names = [...namesByKey.values()];
  const nameIndexesByBigram = new Map<string, number[]>();
  names.forEach(({ key }, nameIndex) => {
    for (const bigram of listBigrams(key)) {
      const nameIndexes = nameIndexesByBigram.get(bigram) ?? [];
      nameIndexes.push(nameIndex);
      nameIndexesByBigram.set(bigram, nameIndexes);
    }
  });
  return { shows: indexedShows, names, nameIndexesByBigram };
}
