import type { ManipulateType } from 'dayjs';
import type { ShowInput } from '../client/shows';

export interface DiaryEntry extends ShowInput {
  artistName: string;
  /** The color of the stage lights in the show's photo, from 1 to 360. */
  photoHue?: number;
  isFavorite?: boolean;
}

export interface MatchedEntry extends DiaryEntry {
  /** A year or a date on which the setlist.fm stand-in lists the artist. */
  datePrefix: string;
}

export interface ManualEntry extends DiaryEntry {
  /** How long before today the show was. */
  age: [number, ManipulateType];
}
