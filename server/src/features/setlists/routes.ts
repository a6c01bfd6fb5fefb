import { NotFoundError } from '../../http/errors.ts';
import type { RateLimit } from '../../http/rateLimit.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { normalizeName } from '../shows/names.ts';
import { getSetlistSongs, listSetlistsAtVenue } from './provider/client.ts';
import {
  lineupQuerySchema,
  lineupSchema,
  searchRequestSchema,
  searchResponseSchema,
  setlistParamsSchema,
  songsSchema,
} from './schemas.ts';
import { findCandidates } from './search/findCandidates.ts';

const rateLimit: RateLimit = {
  name: 'setlists',
  requestCount: 30,
  windowSeconds: 60,
};

export const setlistRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/setlists/search',
    operationId: 'searchSetlists',
    summary: 'Find past setlists for a typed line or a scanned ticket',
    tags: ['SetlistSearch'],
    authorization: 'user',
    rateLimit,
    isTransactional: false,
    body: searchRequestSchema,
    response: searchResponseSchema,
    handle: ({ context, userId, body }) =>
      findCandidates({ context, userId, priority: 'live' }, body),
  }),
  defineRoute({
    method: 'get',
    path: '/setlists/lineup',
    operationId: 'getLineup',
    summary:
      'List the artists who played a venue on one day, longest set first',
    tags: ['Setlists'],
    authorization: 'user',
    rateLimit,
    query: lineupQuerySchema,
    response: lineupSchema,
    async handle({ context, userId, query: { venueName, city, date } }) {
      const setlists = await listSetlistsAtVenue(
        { context, userId, priority: 'background' },
        { venueName, cityName: city, date },
        1,
      );
      const artistNames = setlists
        .filter(
          setlist =>
            normalizeName(setlist.venueName) === normalizeName(venueName),
        )
        .toSorted((first, second) => second.songCount - first.songCount)
        .map(({ artistName }) => artistName);
      return { artistNames: [...new Set(artistNames)] };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/setlists/{id}/songs',
    operationId: 'getSetlistSongs',
    summary: "Get a setlist's songs from the provider",
    tags: ['Setlists'],
    authorization: 'user',
    rateLimit,
    params: setlistParamsSchema,
    response: songsSchema,
    async handle({ context, userId, params }) {
      const songs = await getSetlistSongs(
        { context, userId, priority: 'live' },
        params.id,
      );
      if (!songs) {
        throw new NotFoundError('Setlist');
      }
      return songs;
    },
  }),
];
