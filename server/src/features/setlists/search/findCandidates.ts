import { DateTime } from 'luxon';
import {
  searchArtists,
  searchSetlists,
  searchVenues,
  type SetlistFilters,
} from '../provider/client.ts';
import { ProviderUnavailableError } from '../provider/errors.ts';
import type { ProviderClient } from '../provider/request.ts';
import type { SearchRequest, SearchResponse, ShowQuery } from '../schemas.ts';
import {
  type Attempt,
  isWithin,
  planSearch,
  planVenueAttempts,
  toFilters,
} from './plan.ts';
import {
  ArtistFit,
  compareMatches,
  getArtistFit,
  isCompleteMatch,
  type Match,
  rankSetlists,
} from './rank.ts';

interface Result {
  attempt: Attempt;
  matches: Match[];
  hasMore: boolean;
  /** The provider has no setlist for the filters. */
  isEmpty: boolean;
}

interface Search {
  client: ProviderClient;
  text: string;
  queries: ShowQuery[];
  results: Result[];
  remainingRequestCount: number;
}

const MAX_REQUEST_COUNT = 4;
/** No further request starts after this time, because the app offers manual entry at 10 s. */
const MAX_DURATION_MS = 8000;
const EARLIEST_TIME_ZONE = 'UTC+14';

function isAnswered({ results }: Search, filters: SetlistFilters): boolean {
  return results.some(
    ({ attempt, isEmpty }) =>
      isWithin(filters, attempt.filters) &&
      (isEmpty || isWithin(attempt.filters, filters)),
  );
}

/** The provider also knows aliases, so whatever it finds for the typed name is kept. */
function isRelevant(
  { kind, filters }: Attempt,
  match: Match,
  { queries }: Search,
): boolean {
  if (kind === 'shared') {
    return isCompleteMatch(match);
  }
  const isTypedName =
    kind !== 'misspelled' && filters.artistName === queries[0]?.artistName;
  return kind === 'query' || isTypedName || match.artistFit > ArtistFit.none;
}

async function requestPage(
  search: Search,
  attempt: Attempt,
  page: number,
): Promise<Result> {
  const { setlists, hasMore } = await searchSetlists(
    search.client,
    attempt.filters,
    page,
  );
  const today = DateTime.now()
    .setZone(EARLIEST_TIME_ZONE)
    .toFormat('yyyy-MM-dd');
  const pastSetlists = setlists.filter(({ date }) => date <= today);
  const matches = rankSetlists(
    pastSetlists,
    search.queries,
    search.text,
  ).filter(match => isRelevant(attempt, match, search));
  return { attempt, matches, hasMore, isEmpty: setlists.length === 0 };
}

async function runAttempt(
  search: Search,
  attempt: Attempt,
): Promise<Result | undefined> {
  if (
    search.remainingRequestCount === 0 ||
    isAnswered(search, attempt.filters)
  ) {
    return undefined;
  }
  search.remainingRequestCount -= 1;
  const result = await requestPage(search, attempt, 1);
  search.results.push(result);
  return result;
}

/** Finds the complete name of the venue, which also shows where the artist's name ends. */
async function lookUpVenue(
  search: Search,
  { artistName, venueName = '', year }: SetlistFilters,
): Promise<Attempt[]> {
  const isArtistUnknown = search.results.some(
    ({ attempt, isEmpty }) =>
      isEmpty && isWithin({ artistName, year }, attempt.filters),
  );
  if (search.remainingRequestCount < 2 || isArtistUnknown) {
    return [];
  }
  search.remainingRequestCount -= 1;
  const venues = await searchVenues(search.client, venueName);
  return planVenueAttempts(
    search.queries.filter(query => query.artistName && query.year === year),
    venues,
  );
}

/** Narrows a result that other artists' setlists spread over several pages. */
async function narrowResult(
  search: Search,
  { attempt, matches }: Result,
): Promise<void> {
  const [best] = matches;
  const query = search.queries[best?.queryIndex ?? 0] ?? {};
  if (attempt.kind === 'shared') {
    await runAttempt(search, { filters: toFilters(query), kind: 'query' });
  } else if (
    attempt.kind === 'query' &&
    query.artistName &&
    best?.artistFit !== ArtistFit.exact &&
    search.remainingRequestCount >= 2
  ) {
    search.remainingRequestCount -= 1;
    const artists = await searchArtists(search.client, query.artistName);
    const artist = artists.find(
      ({ name }) => getArtistFit(name, query.artistName) === ArtistFit.exact,
    );
    if (artist) {
      await runAttempt(search, {
        filters: {
          ...attempt.filters,
          artistName: undefined,
          artistMbid: artist.mbid,
        },
        kind: 'query',
      });
    }
  }
}

function isConclusive({ attempt, matches: [best] }: Result): boolean {
  return (
    best !== undefined &&
    (isCompleteMatch(best) || (attempt.kind === 'query' && best.fitsDate))
  );
}

/** Of two results with the same best match, the later one is the narrower. */
function getBestResult({ results }: Search): Result | undefined {
  const found = results.flatMap(result =>
    result.matches[0] ? [{ result, best: result.matches[0] }] : [],
  );
  return found
    .reverse()
    .sort(
      (first, second) =>
        Number(isConclusive(second.result)) -
          Number(isConclusive(first.result)) ||
        compareMatches(first.best, second.best),
    )[0]?.result;
}

async function runPlan(search: Search): Promise<void> {
  const deadline = Date.now() + MAX_DURATION_MS;
  const attempts = planSearch(search.queries);
  for (let attempt = attempts.shift(); attempt; attempt = attempts.shift()) {
    if (Date.now() > deadline) {
      throw new ProviderUnavailableError(
        `no result within ${MAX_DURATION_MS} ms`,
      );
    }
    if (attempt.kind === 'venueLookup') {
      attempts.unshift(...(await lookUpVenue(search, attempt.filters)));
      continue;
    }
    const result = await runAttempt(search, attempt);
    if (result?.hasMore) {
      await narrowResult(search, result);
    }
    if (
      search.remainingRequestCount === 0 ||
      search.results.some(isConclusive)
    ) {
      return;
    }
  }
}

function hasName({ artistName, venueName, cityName }: ShowQuery): boolean {
  return Boolean(artistName || venueName || cityName);
}

/**
 * Runs the queries within the request budget and ranks what they find. A later
 * page repeats the same requests from the cache to learn which one to continue.
 */
export async function findCandidates(
  client: ProviderClient,
  { text, queries, page = 1 }: SearchRequest,
): Promise<SearchResponse> {
  const search: Search = {
    client,
    text,
    queries: queries.filter(hasName),
    results: [],
    remainingRequestCount: MAX_REQUEST_COUNT,
  };
  try {
    await runPlan(search);
  } catch (error) {
    // What earlier requests found is still worth showing.
    if (!(error instanceof ProviderUnavailableError && getBestResult(search))) {
      throw error;
    }
  }
  const firstPage = getBestResult(search);
  const [best] = firstPage?.matches ?? [];
  if (!firstPage || !best) {
    return {
      candidates: [],
      hasMore: false,
      queryIndex: 0,
      isApproximate: false,
    };
  }
  const { matches, hasMore } =
    page === 1 ? firstPage : await requestPage(search, firstPage.attempt, page);
  return {
    candidates: matches.map(
      ({
        setlist: { venueId: _venueId, songCount: _songCount, ...candidate },
      }) => candidate,
    ),
    hasMore,
    queryIndex: queries.findIndex(
      query => query === search.queries[best.queryIndex],
    ),
    isApproximate: !isConclusive(firstPage),
  };
}
