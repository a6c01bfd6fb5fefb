import type { DiaryShow } from './show';

/** True when the artist headlined the show or supported it. */
export function hasArtist(show: DiaryShow, artistKey: string): boolean {
  const { supportingArtistKeys } = show;
  // Most shows have no support, and the length check saves a call for each of them.
  return (
    show.artistKey === artistKey ||
    (supportingArtistKeys.length > 0 &&
      supportingArtistKeys.includes(artistKey))
  );
}

/** Returns 3 for the third time that the user saw the show's artist. shows must be sorted newest first. */
export function getAttendanceNumber(
  shows: readonly DiaryShow[],
  show: DiaryShow,
): number {
  const artistShows = shows.filter(other => hasArtist(other, show.artistKey));
  return artistShows.length - artistShows.findIndex(({ id }) => id === show.id);
}
