import {
  createCityFilter,
  createVenueFilter,
  removeRegion,
  splitTrailingCity,
} from './splitPlace';
import type { NameFilter } from './types';
import {
  hasVenueWord,
  isArticle,
  isConnector,
  isVenuePrefix,
  isVenueSuffix,
} from './vocabulary';

interface Split {
  artistName: string;
  place: string;
}

const TYPICAL_ARTIST_WORD_COUNT = 2;
const MAX_ARTIST_WORD_COUNT = 8;

function canSplitAt(words: string[], index: number): boolean {
  const previousWord = words[index - 1] ?? '';
  const nextWord = words[index] ?? '';
  const isBareSuffix =
    words.slice(index).every(isVenueSuffix) && !isArticle(previousWord);
  return (
    !isArticle(previousWord) &&
    !isConnector(previousWord) &&
    !isConnector(nextWord) &&
    !isBareSuffix
  );
}

function getSplitCost(words: string[], index: number): number {
  const nextWord = words[index] ?? '';
  const artistWordCount = words
    .slice(0, index)
    .filter(word => !isArticle(word) && !isConnector(word)).length;
  const distance = Math.abs(artistWordCount - TYPICAL_ARTIST_WORD_COUNT);
  const startsVenue = isVenuePrefix(nextWord) || isArticle(nextWord);
  return distance - (startsVenue ? 1.5 : 0) + (isVenueSuffix(nextWord) ? 2 : 0);
}

function listSplits(text: string): Split[] {
  const words = text.split(' ');
  return words
    .map((_, index) => index)
    .slice(1, MAX_ARTIST_WORD_COUNT + 1)
    .filter(index => canSplitAt(words, index))
    .sort(
      (left, right) => getSplitCost(words, left) - getSplitCost(words, right),
    )
    .map(index => ({
      artistName: words.slice(0, index).join(' '),
      place: words.slice(index).join(' '),
    }));
}

function splitArtistAndVenue(text: string): NameFilter[] {
  const splits = listSplits(text);
  const withVenue = splits.map(({ artistName, place }) => ({
    artistName,
    ...createVenueFilter(place),
  }));
  const artistOnly = { artistName: text };
  return splits.some(({ place }) => hasVenueWord(place))
    ? [...withVenue, artistOnly]
    : [artistOnly, ...withVenue];
}

/** Returns the ways to read a line that has no separator, most likely first. */
export function splitWords(text: string): NameFilter[] {
  const trailingCity = splitTrailingCity(removeRegion(text));
  if (trailingCity) {
    const city = createCityFilter(trailingCity.city);
    return [
      ...splitArtistAndVenue(trailingCity.rest).map(names => ({
        ...names,
        ...city,
      })),
      ...splitArtistAndVenue(text),
    ];
  }
  const withCity = listSplits(text)
    .filter(({ place }) => !isVenueSuffix(place.split(' ').pop() ?? ''))
    .map(({ artistName, place }) => ({
      artistName,
      ...createCityFilter(place),
    }));
  return [...splitArtistAndVenue(text), ...withCity];
}
