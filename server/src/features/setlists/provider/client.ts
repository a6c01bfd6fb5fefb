import { type ProviderClient, requestProvider } from './request.ts';
import {
  type Artist,
  artistsResponseSchema,
  type Setlist,
  type SetlistPage,
  setlistPageResponseSchema,
  type SetlistSongs,
  songsResponseSchema,
  type Venue,
  venuesResponseSchema,
} from './responses.ts';

// Call these outside a transaction. Each rejects with ProviderUnavailableError.

export interface SetlistFilters {
  artistName?: string;
  artistMbid?: string;
  venueName?: string;
  cityName?: string;
  /** YYYY-MM-DD. */
  date?: string;
  year?: number;
}

const EMPTY_PAGE: SetlistPage = { setlists: [], total: 0, hasMore: false };
const MAX_VENUE_PAGE_COUNT = 10;

export async function searchSetlists(
  client: ProviderClient,
  filters: SetlistFilters,
  page = 1,
): Promise<SetlistPage> {
  const parameters = {
    ...filters,
    date: filters.date?.split('-').reverse().join('-'),
    p: page,
  };
  return (
    (await requestProvider(
      client,
      '/search/setlists',
      parameters,
      setlistPageResponseSchema,
    )) ?? EMPTY_PAGE
  );
}

/** Returns every artist's setlist at a venue on one day. */
export async function listSetlistsAtVenue(
  client: ProviderClient,
  filters: { venueName: string; cityName?: string; date: string },
  maxPageCount = MAX_VENUE_PAGE_COUNT,
): Promise<Setlist[]> {
  const setlists: Setlist[] = [];
  for (let page = 1; page <= maxPageCount; page += 1) {
    const result = await searchSetlists(client, filters, page);
    setlists.push(...result.setlists);
    if (!result.hasMore) {
      break;
    }
  }
  return setlists;
}

/** An unknown user and a user without shows both give an empty first page. */
export async function listAttendedSetlists(
  client: ProviderClient,
  providerUserId: string,
  page: number,
): Promise<SetlistPage> {
  const path = `/user/${encodeURIComponent(providerUserId)}/attended`;
  return (
    (await requestProvider(
      client,
      path,
      { p: page },
      setlistPageResponseSchema,
    )) ?? EMPTY_PAGE
  );
}

export function getSetlistSongs(
  client: ProviderClient,
  setlistId: string,
): Promise<SetlistSongs | null> {
  return requestProvider(
    client,
    `/setlist/${encodeURIComponent(setlistId)}`,
    {},
    songsResponseSchema,
  );
}

export async function searchVenues(
  client: ProviderClient,
  name: string,
  cityName?: string,
): Promise<Venue[]> {
  return (
    (await requestProvider(
      client,
      '/search/venues',
      { name, cityName },
      venuesResponseSchema,
    )) ?? []
  );
}

export async function searchArtists(
  client: ProviderClient,
  artistName: string,
): Promise<Artist[]> {
  return (
    (await requestProvider(
      client,
      '/search/artists',
      { artistName, sort: 'relevance' },
      artistsResponseSchema,
    )) ?? []
  );
}
