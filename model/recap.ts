import { compareNewestFirst, type DiaryShow } from './show';
import { rankArtists, rankVenues, type RankedEntry } from './stats/rankings';

export interface YearRecap {
  year: number;
  showCount: number;
  venueCount: number;
  /** Counts the artists, supporting ones too, that no show of an earlier year has. */
  newArtistCount: number;
  topArtist?: RankedEntry;
  topVenue?: RankedEntry;
  /** Absent when no show of the year is rated. */
  bestShow?: DiaryShow;
  /** Most stars first. Among equals a reviewed show comes first, then the newer one. */
  showsByRating: DiaryShow[];
}

function compareBestFirst(left: DiaryShow, right: DiaryShow): number {
  return (
    (right.stars ?? 0) - (left.stars ?? 0) ||
    Number(Boolean(right.review)) - Number(Boolean(left.review)) ||
    compareNewestFirst(left, right)
  );
}

function collectArtistKeys(shows: readonly DiaryShow[]): Set<string> {
  return new Set(
    shows.flatMap(show => [show.artistKey, ...show.supportingArtistKeys]),
  );
}

/** The figures describe `yearShows`. `allShows` only decides which artists are new. */
export function getYearRecap(
  year: number,
  yearShows: readonly DiaryShow[],
  allShows: readonly DiaryShow[],
): YearRecap {
  const showsByRating = [...yearShows].sort(compareBestFirst);
  const earlierArtistKeys = collectArtistKeys(
    allShows.filter(show => show.date < `${year}-01-01`),
  );
  const venues = rankVenues(showsByRating, 1, compareBestFirst);
  return {
    year,
    showCount: yearShows.length,
    venueCount: venues.distinctCount,
    newArtistCount: [...collectArtistKeys(yearShows)].filter(
      key => !earlierArtistKeys.has(key),
    ).length,
    topArtist: rankArtists(showsByRating, 1, compareBestFirst).entries[0],
    topVenue: venues.entries[0],
    bestShow: showsByRating.find(show => show.stars !== null),
    showsByRating,
  };
}
