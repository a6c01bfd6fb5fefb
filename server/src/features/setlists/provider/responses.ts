import { z } from 'zod';

export interface Setlist {
  setlistId: string;
  setlistUrl: string;
  artistName: string;
  artistMbid: string;
  venueId: string;
  /** Can be empty, as can `city`. */
  venueName: string;
  city: string;
  /** The state code in the US, Canada and Australia; elsewhere the country. */
  region: string;
  date: string;
  tourName: string | null;
  info: string | null;
  songCount: number;
}

export interface SetlistPage {
  setlists: Setlist[];
  total: number;
  hasMore: boolean;
}

export type Venue = Pick<Setlist, 'venueName' | 'city' | 'region'>;

const COUNTRIES_WITH_STATE_CODES = ['US', 'CA', 'AU'];

const namedSchema = z.object({ name: z.string().default('') });
const artistSchema = z.object({ mbid: z.string(), name: z.string() });

const venueSchema = z
  .object({
    id: z.string(),
    name: z.string().default(''),
    city: z
      .object({
        name: z.string(),
        stateCode: z.string().default(''),
        country: z.object({ code: z.string(), name: z.string() }).optional(),
      })
      .optional(),
  })
  .transform(({ id, name, city }) => {
    const hasStateCode =
      COUNTRIES_WITH_STATE_CODES.includes(city?.country?.code ?? '') &&
      /^[A-Z]+$/.test(city?.stateCode ?? '');
    return {
      venueId: id,
      venueName: name,
      city: city?.name ?? '',
      region: (hasStateCode ? city?.stateCode : city?.country?.name) ?? '',
    };
  });

const songSchema = namedSchema
  .extend({
    cover: namedSchema.optional(),
    with: namedSchema.optional(),
    info: z.string().optional(),
    tape: z.boolean().default(false),
  })
  .transform(song => ({
    name: song.name,
    coverArtistName: song.cover?.name || null,
    guestArtistName: song.with?.name || null,
    info: song.info || null,
    isTape: song.tape,
  }));

const setSchema = z
  .object({
    name: z.string().optional(),
    encore: z.number().optional(),
    song: z.array(songSchema).default([]),
  })
  .transform(set => ({
    name: set.name || null,
    encore: set.encore ?? null,
    songs: set.song,
  }));

const setlistSchema = z.object({
  id: z.string(),
  // The app opens this link.
  url: z.url({ protocol: /^https?$/ }),
  eventDate: z
    .string()
    .transform(date => date.split('-').reverse().join('-'))
    .pipe(z.iso.date()),
  artist: artistSchema,
  venue: venueSchema,
  tour: namedSchema.optional(),
  info: z.string().optional(),
  // The documentation shows a top-level "set", but responses have this wrapper.
  sets: z.object({ set: z.array(setSchema).default([]) }).default({ set: [] }),
});

function toSetlist(setlist: z.output<typeof setlistSchema>): Setlist {
  return {
    setlistId: setlist.id,
    setlistUrl: setlist.url,
    artistName: setlist.artist.name,
    artistMbid: setlist.artist.mbid,
    ...setlist.venue,
    date: setlist.eventDate,
    tourName: setlist.tour?.name || null,
    info: setlist.info || null,
    songCount: setlist.sets.set.flatMap(({ songs }) => songs).length,
  };
}

export const setlistPageResponseSchema = z
  .object({
    itemsPerPage: z.number(),
    page: z.number(),
    total: z.number(),
    setlist: z.array(setlistSchema),
  })
  .transform(({ itemsPerPage, page, total, setlist }): SetlistPage => ({
    setlists: setlist.map(toSetlist),
    total,
    hasMore: page * itemsPerPage < total,
  }));

export const songsResponseSchema = setlistSchema.transform(({ url, sets }) => ({
  setlistUrl: url,
  sets: sets.set.filter(({ songs }) => songs.length > 0),
}));
export type SetlistSongs = z.output<typeof songsResponseSchema>;

export const venuesResponseSchema = z
  .object({ venue: z.array(venueSchema) })
  .transform(({ venue }): Venue[] => venue);

export const artistsResponseSchema = z
  .object({ artist: z.array(artistSchema) })
  .transform(({ artist }) => artist);
export type Artist = z.output<typeof artistSchema>;
