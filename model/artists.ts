import type { DiaryShow } from './show';

/** True when the artist headlined the show or supported it. */
export function hasArtist(show: DiaryShow, artistKey: string): boolean {
  return (
    show.artistKey === artistKey ||
    show.supportingArtistKeys.includes(artistKey)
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
