import type { SetlistFilters } from '../provider/client.ts';
import type { Venue } from '../provider/responses.ts';
import type { ShowQuery } from '../schemas.ts';
import { getPlaceFit } from './rank.ts';
import { containsAll, getWords, getWrittenWords } from './words.ts';

export interface Attempt {
  filters: SetlistFilters;
  /**
   * "query" asks for what was typed. "shared" asks for the words that several
   * queries share. "relaxed" leaves a field out. "misspelled" does not trust the
   * artist's spelling. "venueLookup" first asks for the venue's complete name.
   */
  kind: 'query' | 'shared' | 'relaxed' | 'misspelled' | 'venueLookup';
}

/** With more dates than this, one request without a date is cheaper than a request for each. */
const MAX_SEPARATE_DATE_COUNT = 2;
const FILTER_NAMES = [
  'artistName',
  'artistMbid',
  'venueName',
  'cityName',
  'date',
  'year',
] as const;

/** An artist and a day identify a show, and the written venue may be abbreviated or renamed. */
export function toFilters({
  artistName,
  venueName,
  cityName,
  date,
  year,
}: ShowQuery): SetlistFilters {
  const time = date ? { date } : { year };
  if (artistName && date) {
    return { artistName, date };
  }
  // People often name the nearest large city, so beside a venue the city only ranks.
  return artistName && venueName
    ? { artistName, venueName, ...time }
    : { artistName, venueName, cityName, ...time };
}

/** True when every setlist that `filters` finds is also found by `broaderFilters`. */
export function isWithin(
  filters: SetlistFilters,
  broaderFilters: SetlistFilters,
): boolean {
  return FILTER_NAMES.every(name => {
    const words = getWords(String(filters[name] ?? ''));
    const broaderWords = getWords(String(broaderFilters[name] ?? ''));
    // The provider may match only complete venue names.
    const needsEquality = name === 'venueName' || name === 'date';
    return (
      broaderWords.length === 0 ||
      (needsEquality
        ? words.join() === broaderWords.join()
        : containsAll(words, broaderWords))
    );
  });
}

function getShortest(names: (string | undefined)[]): string | undefined {
  return names.toSorted(
    (first = '', second = '') => first.length - second.length,
  )[0];
}

/**
 * The provider searches by words, so one request finds every way to split
 * "phoebe bridgers red rocks": the artist "phoebe" at the venue "rocks".
 */
function mergeQueries(queries: ShowQuery[]): Attempt[] {
  const groups = Map.groupBy(
    queries.map(toFilters),
    ({ artistName, venueName, cityName, date, year }) =>
      JSON.stringify([
        getWords(artistName)[0],
        getWords(venueName).at(-1),
        getWords(cityName).at(-1),
        date,
        year,
      ]),
  );
  return [...groups.values()].map(group => {
    const filters = {
      ...group[0],
      artistName: getShortest(group.map(({ artistName }) => artistName)),
      venueName: getShortest(group.map(({ venueName }) => venueName)),
      cityName: getShortest(group.map(({ cityName }) => cityName)),
    };
    const isFirstQuery =
      filters.artistName === group[0]?.artistName &&
      filters.venueName === group[0]?.venueName &&
      filters.cityName === group[0]?.cityName;
    return { filters, kind: isFirstQuery ? 'query' : 'shared' };
  });
}

function listMisspelledAttempts({
  artistName,
  venueName,
  cityName,
  date,
  year,
}: ShowQuery): Attempt[] {
  const words = getWrittenWords(artistName);
  const filters = date
    ? { date }
    : { venueName, cityName: venueName ? undefined : cityName, year };
  const partialNames = words.length > 1 ? [words.at(-1), words[0]] : [];
  return partialNames.map(word => ({
    filters: { ...filters, artistName: word },
    kind: 'misspelled',
  }));
}

function planDatedSearch(best: ShowQuery, queries: ShowQuery[]): Attempt[] {
  const { artistName, venueName, cityName, date = '' } = best;
  const attempts = mergeQueries(queries);
  const place = venueName ? { venueName } : { cityName };
  const hasPlace = Boolean(venueName ?? cityName);
  const withoutDate: Attempt = {
    filters: hasPlace
      ? { artistName, ...place }
      : { artistName, year: Number(date.slice(0, 4)) },
    kind: 'relaxed',
  };
  const withoutArtist: Attempt[] = hasPlace
    ? [{ filters: { ...place, date }, kind: 'misspelled' }]
    : [];
  const dates = new Set(queries.flatMap(query => query.date ?? []));
  if (hasPlace && dates.size > MAX_SEPARATE_DATE_COUNT) {
    return [withoutDate, ...attempts, ...withoutArtist];
  }
  // The place and the day find every other reading of the artist at once.
  return [
    ...attempts.slice(0, dates.size),
    ...withoutArtist,
    ...attempts.slice(0, hasPlace ? dates.size + 1 : 3),
    withoutDate,
    ...listMisspelledAttempts(best),
    ...attempts,
  ];
}

/** False for a line without a separator, where the artist's name can end at any word. */
function isArtistCertain(best: ShowQuery, queries: ShowQuery[]): boolean {
  const [firstWord] = getWords(best.artistName);
  return queries.every(
    ({ artistName, venueName }) =>
      !venueName ||
      artistName === best.artistName ||
      getWords(artistName)[0] !== firstWord,
  );
}

function planUndatedSearch(best: ShowQuery, queries: ShowQuery[]): Attempt[] {
  const attempts = mergeQueries(queries);
  const venueIndex = attempts.findIndex(({ filters }) => filters.venueName);
  const venueAttempt = attempts[venueIndex];
  const misspelled = listMisspelledAttempts(best);
  if (!venueAttempt || venueIndex > 1) {
    return [...attempts.slice(0, 3), ...misspelled, ...attempts];
  }
  const { artistName, year } = venueAttempt.filters;
  const cityName = best.cityName;
  const withoutVenue: Attempt = {
    filters: { artistName, cityName, year },
    kind: 'relaxed',
  };
  const venueLookup: Attempt = { ...venueAttempt, kind: 'venueLookup' };
  if (
    venueIndex === 0 &&
    (cityName || year || isArtistCertain(best, queries))
  ) {
    return [
      venueAttempt,
      withoutVenue,
      venueLookup,
      ...attempts,
      ...misspelled,
    ];
  }
  return [
    ...attempts.slice(0, 2),
    ...(year ? [withoutVenue] : []),
    venueLookup,
    ...attempts,
    withoutVenue,
    ...misspelled,
  ];
}

/** Lists the requests worth making, most promising first. The search skips repeats, and stops at its budget. */
export function planSearch(queries: ShowQuery[]): Attempt[] {
  const [best] = queries;
  if (!best) {
    return [];
  }
  if (!best.artistName) {
    return mergeQueries(queries);
  }
  return best.date
    ? planDatedSearch(best, queries)
    : planUndatedSearch(best, queries);
}

/** Continues a venue lookup. The venues give their complete names, or show that the typed place is their city. */
export function planVenueAttempts(
  queries: ShowQuery[],
  venues: Venue[],
): Attempt[] {
  const cityKeys = new Set(venues.map(({ city }) => getWords(city).join()));
  const inCity = queries.filter(
    ({ venueName, cityName }) =>
      !venueName && cityName && cityKeys.has(getWords(cityName).join()),
  );
  const atVenue = queries
    .filter(query => query.venueName)
    .flatMap(query =>
      venues.map(venue => ({
        query: { ...query, venueName: venue.venueName },
        ...getPlaceFit(venue, query),
      })),
    )
    .filter(({ coverage }) => coverage === 1)
    .sort((first, second) => second.score - first.score)
    .map(({ query }) => query);
  return [...inCity, ...atVenue]
    .slice(0, 2)
    .map(query => ({ filters: toFilters(query), kind: 'query' }));
}
