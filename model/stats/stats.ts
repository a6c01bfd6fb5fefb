import { isUpcoming, type DiaryShow } from '../show';
import { listYears, type YearGroup } from './calendar';
import {
  rankArtists,
  rankFestivals,
  rankVenues,
  type Ranking,
} from './rankings';

export interface RatingGroup {
  /** Null for the unrated shows. */
  stars: number | null;
  shows: DiaryShow[];
}

export interface Stats {
  showCount: number;
  /** The years that have shows, newest first. */
  years: YearGroup[];
  artists: Ranking;
  venues: Ranking;
  festivals: Ranking;
  /** From four stars down to unrated. */
  ratings: RatingGroup[];
}

const TOP_ARTIST_COUNT = 10;
const TOP_VENUE_COUNT = 10;
const TOP_FESTIVAL_COUNT = 5;

export function filterAttended(
  shows: readonly DiaryShow[],
  now: Date,
): DiaryShow[] {
  return shows.filter(show => !isUpcoming(show, now));
}

function groupByRating(shows: readonly DiaryShow[]): RatingGroup[] {
  const groups = [null, 1, 2, 3, 4].map((stars): RatingGroup => ({
    stars,
    shows: [],
  }));
  shows.forEach(show => groups[show.stars ?? 0]?.shows.push(show));
  return groups.reverse();
}

/** Leaves out sets that have not started. shows must be sorted newest first. */
export function computeStats(shows: readonly DiaryShow[], now: Date): Stats {
  const attendedShows = filterAttended(shows, now);
  return {
    showCount: attendedShows.length,
    years: listYears(attendedShows),
    artists: rankArtists(attendedShows, TOP_ARTIST_COUNT),
    venues: rankVenues(attendedShows, TOP_VENUE_COUNT),
    festivals: rankFestivals(attendedShows, TOP_FESTIVAL_COUNT),
    ratings: groupByRating(attendedShows),
  };
}
