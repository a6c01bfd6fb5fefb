import type { Show } from '../api/generated';
import { normalizeName } from './names';

export type { Show };
export type ShowKind = Show['kind'];
export type DatePrecision = Show['datePrecision'];

/** What took place. Sync treats these properties as one field. */
export type ShowEvent = Pick<
  Show,
  | 'artistName'
  | 'artistMbid'
  | 'venueName'
  | 'city'
  | 'date'
  | 'datePrecision'
  | 'setlistId'
  | 'setlistUrl'
>;

/** Everything that the editor can change, except the photo. */
export type ShowFields = ShowEvent &
  Pick<
    Show,
    | 'supportingArtists'
    | 'stars'
    | 'review'
    | 'kind'
    | 'visibility'
    | 'taggedUserIds'
  >;

export type FestivalFields = Pick<
  Show,
  'festivalEditionId' | 'festivalSetId' | 'festival'
>;

/**
 * A show as the phone holds it. The keys (normalized names and the date) are
 * stored with the show, so that start-up, filters and Stats compute none.
 */
export interface DiaryShow extends Show {
  artistKey: string;
  venueKey: string;
  cityKey: string;
  supportingArtistKeys: string[];
  /** The date as YYYYMMDD. Numbers sort twice as fast as strings at start-up. */
  dateKey: number;
  /** The stored file that holds the photo, until the server's copy is cached. */
  localPhotoName: string | null;
}

export const MAX_REVIEW_LENGTH = 500;
export const MAX_STARS = 4;

export function toDiaryShow(
  show: Show,
  localPhotoName: string | null = null,
): DiaryShow {
  return {
    ...show,
    artistKey: normalizeName(show.artistName),
    venueKey: normalizeName(show.venueName),
    cityKey: normalizeName(show.city),
    supportingArtistKeys: show.supportingArtists.map(normalizeName),
    dateKey: Number(show.date.replace(/-/g, '')),
    localPhotoName,
  };
}

export function getMatchState(
  event: Pick<ShowEvent, 'setlistId'>,
): Show['matchState'] {
  return event.setlistId === null ? 'unmatched' : 'matched';
}

export function getShowEvent(show: ShowEvent): ShowEvent {
  return {
    artistName: show.artistName,
    artistMbid: show.artistMbid,
    venueName: show.venueName,
    city: show.city,
    date: show.date,
    datePrecision: show.datePrecision,
    setlistId: show.setlistId,
    setlistUrl: show.setlistUrl,
  };
}

export function getShowFields(show: ShowFields): ShowFields {
  return {
    ...getShowEvent(show),
    supportingArtists: show.supportingArtists,
    stars: show.stars,
    review: show.review,
    kind: show.kind,
    visibility: show.visibility,
    taggedUserIds: show.taggedUserIds,
  };
}

/** The server counts the review the same way, so an emoji costs one on both sides. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Only a circled festival set can lie in the future. */
export function isUpcoming(show: Pick<Show, 'festival'>, now: Date): boolean {
  return (
    show.festival !== null &&
    Date.parse(show.festival.upcomingUntil) > now.getTime()
  );
}

/** Returns a random unsigned 32-bit integer. */
export function createDesignSeed(): number {
  return Math.floor(Math.random() * 2 ** 32);
}

function compareSameDay(left: Show, right: Show): number {
  if (left.createdAt !== right.createdAt) {
    return left.createdAt > right.createdAt ? -1 : 1;
  }
  return left.id < right.id ? -1 : 1;
}

/** The Archive's order: by date, then by when the show was logged. */
export function compareNewestFirst(left: DiaryShow, right: DiaryShow): number {
  return right.dateKey - left.dateKey || compareSameDay(left, right);
}
