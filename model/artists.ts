import type { DiaryShow } from './show';

/** Returns the shows that the artist headlined or supported. */
export function filterByArtist(
  shows: readonly DiaryShow[],
  artistKey: string,
): DiaryShow[] {
  // Most shows have no support, and the length check saves a call for each of them.
  return shows.filter(
    show =>
      show.artistKey === artistKey ||
      (show.supportingArtistKeys.length > 0 &&
        show.supportingArtistKeys.includes(artistKey)),
  );
}

/** Returns 3 for the third time that the user saw the show's artist. shows must be sorted newest first. */
export function getAttendanceNumber(
  shows: readonly DiaryShow[],
  show: DiaryShow,
): number {
  const artistShows = filterByArtist(shows, show.artistKey);
  return artistShows.length - artistShows.findIndex(({ id }) => id === show.id);
}
