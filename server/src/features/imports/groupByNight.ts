import { MAX_SUPPORTING_ARTIST_COUNT } from '../shows/schemas.ts';
import { normalizeName } from '../shows/names.ts';
import type { DraftShow } from './draftShow.ts';
import { removeRepeatedActs } from './history/acts.ts';

const SUPPORT_NOTE_PATTERN =
  /^(?:support|supporting|support act|opener|opening act)$/i;

/**
 * Turns the acts of one venue and day into one show with supporting artists.
 * An act with its own rating or review keeps its own ticket, and so does a
 * headliner's second performance of the day.
 */
export function groupByNight(shows: DraftShow[]): DraftShow[] {
  const nights = Map.groupBy(shows, show =>
    show.datePrecision === 'day' && show.venueName && !show.restored
      ? `${show.date}\n${normalizeName(`${show.venueName},${show.city}`)}`
      : show,
  );
  return [...nights.values()].flatMap(groupNight);
}

function groupNight(shows: DraftShow[]): DraftShow[] {
  const [headliner, ...others] = shows.toSorted(compareBilling);
  if (!headliner || others.length === 0) {
    return shows;
  }
  const headlinerKey = normalizeName(headliner.artistName);
  const { openers = [], separateShows = [] } = Object.groupBy(others, show =>
    hasOwnOpinion(show) || normalizeName(show.artistName) === headlinerKey
      ? 'separateShows'
      : 'openers',
  );
  const supportingArtists = removeRepeatedActs(
    [headliner, ...openers].flatMap(show => [
      show.artistName,
      ...show.supportingArtists,
    ]),
  ).slice(1);
  return supportingArtists.length > MAX_SUPPORTING_ARTIST_COUNT
    ? shows
    : [{ ...headliner, supportingArtists }, ...separateShows];
}

/** No source names the headliner. It is the act with the longest set, or else the first listed. */
function compareBilling(a: DraftShow, b: DraftShow): number {
  return (
    Number(isMarkedAsSupport(a)) - Number(isMarkedAsSupport(b)) ||
    (b.songCount ?? 0) - (a.songCount ?? 0)
  );
}

function isMarkedAsSupport(show: DraftShow): boolean {
  return SUPPORT_NOTE_PATTERN.test(show.review ?? '');
}

function hasOwnOpinion(show: DraftShow): boolean {
  return (
    show.stars !== null || (show.review !== null && !isMarkedAsSupport(show))
  );
}
