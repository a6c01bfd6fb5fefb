import { getYearRecap, type YearRecap } from '../recap';
import { isUpcoming, type DiaryShow } from '../show';
import { rankArtists, rankVenues } from '../stats/rankings';

export type StorySubject =
  | { kind: 'show'; showId: string }
  | { kind: 'archive' }
  | { kind: 'festival'; editionId: string }
  | { kind: 'recap'; year: number };

interface StoryBase {
  /** The tickets in the image, the most prominent first. */
  shows: DiaryShow[];
}

export interface ShowStory extends StoryBase {
  kind: 'show';
  show: DiaryShow;
  isUpcoming: boolean;
}

export interface ArchiveStory extends StoryBase {
  kind: 'archive';
  showCount: number;
  artistCount: number;
  venueCount: number;
}

export interface FestivalStory extends StoryBase {
  kind: 'festival';
  editionId: string;
  festival: NonNullable<DiaryShow['festival']>;
  setCount: number;
}

export interface RecapStory extends StoryBase {
  kind: 'recap';
  recap: YearRecap;
}

/** The content of one share image. */
export type Story = ShowStory | ArchiveStory | FestivalStory | RecapStory;

export const MAX_COLLAGE_TICKETS = 24;
const MAX_RECAP_TICKETS = 3;

function isShareable(show: DiaryShow, now: Date): boolean {
  return show.visibility !== 'private' && !isUpcoming(show, now);
}

function selectSubjectShows(
  subject: StorySubject,
  shows: DiaryShow[],
): DiaryShow[] {
  switch (subject.kind) {
    case 'show':
      return shows.filter(show => show.id === subject.showId);
    case 'archive':
      return shows;
    case 'festival':
      return shows.filter(show => show.festivalEditionId === subject.editionId);
    case 'recap':
      return shows.filter(show => show.date.startsWith(`${subject.year}-`));
  }
}

/** Counts the subject's private and upcoming shows, which a collage leaves out. */
export function countOmittedShows(
  subject: StorySubject,
  allShows: DiaryShow[],
  now: Date,
): number {
  return subject.kind === 'show'
    ? 0
    : selectSubjectShows(subject, allShows).filter(
        show => !isShareable(show, now),
      ).length;
}

/**
 * Returns null when the subject has no ticket to show. `allShows` is newest first. A single
 * show is shared whatever its visibility, because the user chose it.
 */
export function createStory(
  subject: StorySubject,
  allShows: DiaryShow[],
  now: Date,
): Story | null {
  const shows = selectSubjectShows(subject, allShows).filter(
    show => subject.kind === 'show' || isShareable(show, now),
  );
  const [newestShow] = shows;
  if (!newestShow) {
    return null;
  }
  const collageShows = shows.slice(0, MAX_COLLAGE_TICKETS);

  switch (subject.kind) {
    case 'show':
      return {
        kind: 'show',
        shows,
        show: newestShow,
        isUpcoming: isUpcoming(newestShow, now),
      };
    case 'archive':
      return {
        kind: 'archive',
        shows: collageShows,
        showCount: shows.length,
        artistCount: rankArtists(shows, 1).distinctCount,
        venueCount: rankVenues(shows, 1).distinctCount,
      };
    case 'festival':
      return (
        newestShow.festival && {
          ...subject,
          shows: collageShows,
          festival: newestShow.festival,
          setCount: shows.length,
        }
      );
    case 'recap': {
      const recap = getYearRecap(subject.year, shows, allShows);
      return {
        kind: 'recap',
        shows: recap.showsByRating.slice(0, MAX_RECAP_TICKETS),
        recap,
      };
    }
  }
}
