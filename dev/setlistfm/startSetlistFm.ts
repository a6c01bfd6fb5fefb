import express, { type Express, type Request, type Response } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { normalizeName } from '../../model/names';
import {
  ATTENDED_PERFORMANCES,
  PERFORMANCES,
  SAMPLE_USER_ID,
  type Performance,
} from './catalog';
import {
  formatEventDate,
  formatSetlist,
  formatVenue,
  getArtistMbid,
  getSetlistId,
  getVenueId,
} from './providerFormat';

export interface SetlistFmStandIn {
  baseUrl: string;
  close(): Promise<void>;
}

type Filters = Record<string, string | undefined>;

const BASE_PATH = '/rest/1.0';
const SETLISTS_PAGE = { type: 'setlists', key: 'setlist', size: 20 };
const VENUES_PAGE = { type: 'venues', key: 'venue', size: 30 };

function splitWords(name: string): string[] {
  return normalizeName(name)
    .replace(/'/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(word => !['', 'the', 'and'].includes(word));
}

/** The provider searches by whole words and corrects no typos. */
function matchesName(name: string, filter = ''): boolean {
  return splitWords(filter).every(word => splitWords(name).includes(word));
}

function matchesFilters(
  { artistName, venue, date }: Performance,
  filters: Filters,
): boolean {
  return (
    (!filters.date || filters.date === formatEventDate(date)) &&
    (!filters.year || date.startsWith(filters.year)) &&
    (!filters.venueId || filters.venueId === getVenueId(venue)) &&
    (!filters.artistMbid || filters.artistMbid === getArtistMbid(artistName)) &&
    matchesName(artistName, filters.artistName) &&
    matchesName(venue.name, filters.venueName) &&
    matchesName(venue.city, filters.cityName)
  );
}

function sendError(response: Response, code: number, status: string): void {
  response.status(code).json({
    code,
    status,
    message: status.toLowerCase(),
    timestamp: new Date().toISOString(),
  });
}

function sendPage(
  request: Request,
  response: Response,
  { type, key, size }: typeof SETLISTS_PAGE,
  items: object[],
): void {
  const page = Number(request.query.p ?? 1);
  const pageItems = items.slice((page - 1) * size, page * size);
  if (pageItems.length === 0) {
    sendError(response, 404, 'Not Found');
    return;
  }
  response.json({
    type,
    itemsPerPage: size,
    page,
    total: items.length,
    [key]: pageItems,
  });
}

function sendSetlists(
  request: Request,
  response: Response,
  performances: Performance[],
): void {
  const newestFirst = [...performances].sort((left, right) =>
    right.date.localeCompare(left.date),
  );
  sendPage(request, response, SETLISTS_PAGE, newestFirst.map(formatSetlist));
}

function createRouter(): express.Router {
  const router = express.Router();
  router.use('/search', (request, response, next) => {
    const hasFilter = Object.keys(request.query).some(name => name !== 'p');
    return hasFilter ? next() : sendError(response, 400, 'Bad Request');
  });
  router.get('/search/setlists', (request, response) => {
    const filters = request.query as Filters;
    sendSetlists(
      request,
      response,
      PERFORMANCES.filter(performance => matchesFilters(performance, filters)),
    );
  });
  router.get('/search/venues', (request, response) => {
    const { name, cityName } = request.query as Filters;
    const venues = [...new Set(PERFORMANCES.map(({ venue }) => venue))].filter(
      venue =>
        matchesName(venue.name, name) && matchesName(venue.city, cityName),
    );
    sendPage(request, response, VENUES_PAGE, venues.map(formatVenue));
  });
  router.get('/setlist/:id', (request, response, next) => {
    const match = PERFORMANCES.find(
      performance => getSetlistId(performance) === request.params.id,
    );
    return match ? response.json(formatSetlist(match)) : next();
  });
  router.get(`/user/${SAMPLE_USER_ID}/attended`, (request, response) => {
    sendSetlists(request, response, ATTENDED_PERFORMANCES);
  });
  return router;
}

function createApp(): Express {
  const app = express();
  app.use((request, response, next) => {
    if (!request.get('x-api-key')) {
      response.status(403).json({ message: 'Forbidden' });
    } else if (!request.get('accept')?.includes('application/json')) {
      // XML is the provider's default format.
      response.type('xml').send('<setlists/>');
    } else {
      next();
    }
  });
  app.use(BASE_PATH, createRouter());
  app.use((_request, response) => sendError(response, 404, 'Not Found'));
  return app;
}

/** Serves the sample catalog in the format of the setlist.fm REST API 1.0. Any API key is accepted. */
export async function startSetlistFm({
  host,
  port,
}: {
  host: string;
  port: number;
}): Promise<SetlistFmStandIn> {
  const server = createApp().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  return {
    baseUrl: `http://${host}:${address.port}${BASE_PATH}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
