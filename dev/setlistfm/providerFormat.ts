import { createHash } from 'node:crypto';
import type { Performance } from './catalog';
import { REPERTOIRES, type Song } from './songs';
import { COUNTRY_NAMES, type Venue } from './venues';

const SITE_URL = 'https://www.setlist.fm';

function createId(key: string, length = 8): string {
  return createHash('sha256').update(key).digest('hex').slice(0, length);
}

export function getSetlistId({
  artistName,
  venue,
  date,
  info,
}: Performance): string {
  return createId([artistName, venue.name, date, info].join());
}

export function getVenueId(venue: Venue): string {
  return createId(venue.name + venue.city);
}

export function getArtistMbid(artistName: string): string {
  return createId(artistName, 32).replace(
    /(.{8})(.{4})(.{4})(.{4})/,
    '$1-$2-$3-$4-',
  );
}

export function formatEventDate(date: string): string {
  return date.split('-').reverse().join('-');
}

function formatArtist(name: string): object {
  return {
    mbid: getArtistMbid(name),
    name,
    sortName: name,
    disambiguation: '',
    url: `${SITE_URL}/setlists/sample-${createId(name)}.html`,
  };
}

export function formatVenue(venue: Venue): object {
  return {
    id: getVenueId(venue),
    name: venue.name,
    city: {
      id: String(parseInt(createId(venue.city, 5), 16)),
      name: venue.city,
      stateCode: venue.stateCode,
      country: {
        code: venue.countryCode,
        name: COUNTRY_NAMES[venue.countryCode],
      },
    },
    url: `${SITE_URL}/venue/sample-${getVenueId(venue)}.html`,
  };
}

function formatSong(song: string | Song): object {
  if (typeof song === 'string') {
    return { name: song };
  }
  return {
    name: song.name,
    cover: song.coverArtistName && formatArtist(song.coverArtistName),
    with: song.guestArtistName && formatArtist(song.guestArtistName),
    info: song.info,
    tape: song.isTape,
  };
}

function formatSets(artistName: string): object[] {
  const { main, encore } = REPERTOIRES[artistName] ?? { main: [], encore: [] };
  return [
    { song: main.map(formatSong) },
    { encore: 1, song: encore.map(formatSong) },
  ].filter(set => set.song.length > 0);
}

export function formatSetlist(performance: Performance): object {
  const { artistName, venue, date, tourName, info } = performance;
  const id = getSetlistId(performance);
  return {
    id,
    versionId: createId(id),
    eventDate: formatEventDate(date),
    lastUpdated: `${date}T23:30:00.000+0000`,
    artist: formatArtist(artistName),
    venue: formatVenue(venue),
    tour: tourName && { name: tourName },
    sets: { set: formatSets(artistName) },
    info,
    url: `${SITE_URL}/setlist/sample-${id}.html`,
  };
}
