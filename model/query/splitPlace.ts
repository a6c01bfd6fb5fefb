import type { NameFilter } from './types';
import {
  expandCityName,
  expandVenueName,
  isArticle,
  isConnector,
  isKnownCity,
  isRegion,
} from './vocabulary';

const CITY_SEPARATOR = /\s?[,|·]\s?|\s(?:in|[-–—])\s/gi;
const MAX_CITY_WORD_COUNT = 3;

export function createVenueFilter(text: string): NameFilter {
  // A lower-case article belongs to the sentence: "at the Ryman".
  return { venueName: expandVenueName(text.replace(/^the (?=\S)/, '')) };
}

export function createCityFilter(text: string): NameFilter {
  return { cityName: expandCityName(removeRegion(text)) };
}

/** Removes the state or country of "Morrison, CO", "Portland, Oregon" and "Austin TX". */
export function removeRegion(text: string): string {
  const [, rest = '', separator = '', region = ''] =
    /^(.+)(, ?)([^,]+)$/.exec(text) ?? /^(.+)( )(\S+)$/.exec(text) ?? [];
  const followsKnownCity =
    isKnownCity(rest) || splitTrailingCity(rest) !== null;
  // "LA" and "New York" are also cities.
  const isCertain =
    followsKnownCity || (separator !== ' ' && !isKnownCity(region));
  return isRegion(region) && isCertain ? rest : text;
}

/** Splits "red rocks denver", but not "coliseu do porto", whose city is part of the name. */
export function splitTrailingCity(
  text: string,
): { rest: string; city: string } | null {
  const words = text.split(' ');
  for (
    let wordCount = Math.min(MAX_CITY_WORD_COUNT, words.length - 1);
    wordCount > 0;
    wordCount -= 1
  ) {
    const city = words.slice(-wordCount).join(' ');
    const previousWord = words[words.length - wordCount - 1] ?? '';
    // Two letters more often end a name: "Fontaines D.C.".
    const isInitialism = city.replace(/\./g, '').length <= 2;
    if (
      isKnownCity(city) &&
      !isInitialism &&
      !isConnector(previousWord) &&
      !isArticle(previousWord)
    ) {
      return { rest: words.slice(0, -wordCount).join(' '), city };
    }
  }
  return null;
}

/** Returns the ways to read text as a venue, a city or both, most likely first. */
export function splitPlace(placeText: string): NameFilter[] {
  const text = removeRegion(placeText);
  const venue = createVenueFilter(text);
  if (isKnownCity(text)) {
    return [createCityFilter(text), venue];
  }
  const splits = [...text.matchAll(CITY_SEPARATOR)]
    .reverse()
    .map(({ 0: separator, index }) => ({
      rest: text.slice(0, index),
      city: text.slice(index + separator.length),
    }))
    .slice(0, 2);
  const trailingCity = splits.length === 0 ? splitTrailingCity(text) : null;
  const withCity = [...splits, ...(trailingCity ? [trailingCity] : [])].map(
    ({ rest, city }) => ({
      ...createVenueFilter(rest),
      ...createCityFilter(city),
    }),
  );
  // Without a separator the city can be part of the name: "O2 Academy Leeds".
  return trailingCity ? [venue, ...withCity] : [...withCity, venue];
}
