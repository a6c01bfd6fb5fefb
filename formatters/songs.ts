import type { Song, SongSet } from '../api/generated';
import { joinParts } from './names';

export interface SongRow {
  /** Null for a recording, which the artist did not perform. */
  number: string | null;
  title: string;
  note: string;
}

export interface SongSection {
  title: string | null;
  rows: SongRow[];
}

export function countPerformedSongs(sets: SongSet[]): number {
  return sets.flatMap(({ songs }) => songs).filter(({ isTape }) => !isTape)
    .length;
}

function formatSongNote({
  coverArtistName,
  guestArtistName,
  info,
  isTape,
}: Song): string {
  const origin = isTape
    ? joinParts(['From tape', coverArtistName])
    : coverArtistName && `${coverArtistName} cover`;
  return joinParts([
    origin,
    guestArtistName && `With ${guestArtistName}`,
    info,
  ]);
}

/** Numbers the songs through all sets, and titles the encores. */
export function formatSongSections(sets: SongSet[]): SongSection[] {
  const hasSeveralEncores =
    sets.filter(({ encore }) => encore !== null).length > 1;
  let songNumber = 0;
  return sets.map(({ name, encore, songs }) => ({
    title:
      encore === null
        ? name
        : hasSeveralEncores
          ? `Encore ${encore}`
          : 'Encore',
    rows: songs.map(song => {
      songNumber += song.isTape ? 0 : 1;
      return {
        number: song.isTape ? null : String(songNumber).padStart(2, '0'),
        title: song.name || 'Unknown song',
        note: formatSongNote(song),
      };
    }),
  }));
}
