import { compareNewestFirst, type DiaryShow } from '../show';
import { formatFestivalTitle } from '../ticket/ticketFacts';
import {
  addToGroup,
  findMostFrequent,
  selectLargestGroups,
  type ShowGroups,
  type ShowOrder,
} from './groups';

export interface RankedEntry {
  key: string;
  name: string;
  /** Empty for an artist, and when it is unknown. */
  city: string;
  shows: DiaryShow[];
}

export interface Ranking {
  /** Counts every artist, venue or festival, also those below the limit. */
  distinctCount: number;
  /** Most shows first. The order in which the shows are sorted decides a tie. */
  entries: RankedEntry[];
}

type EntryLabel = Pick<RankedEntry, 'name' | 'city'>;

function rankGroups(
  groups: ShowGroups,
  limit: number,
  order: ShowOrder,
  getLabel: (shows: DiaryShow[], key: string) => EntryLabel,
): Ranking {
  return {
    distinctCount: groups.size,
    entries: selectLargestGroups(groups, limit, order).map(([key, shows]) => ({
      key,
      shows,
      ...getLabel(shows, key),
    })),
  };
}

function getArtistSpelling(show: DiaryShow, artistKey: string): string {
  const supportIndex = show.supportingArtistKeys.indexOf(artistKey);
  return show.supportingArtists[supportIndex] ?? show.artistName;
}

/** A supporting artist counts like a headliner. */
export function rankArtists(
  shows: readonly DiaryShow[],
  limit: number,
  order: ShowOrder = compareNewestFirst,
): Ranking {
  const groups: ShowGroups = new Map();
  shows.forEach(show => {
    addToGroup(groups, show.artistKey, show);
    if (show.supportingArtistKeys.length > 0) {
      show.supportingArtistKeys.forEach(key => addToGroup(groups, key, show));
    }
  });
  return rankGroups(groups, limit, order, (artistShows, key) => ({
    name: findMostFrequent(
      artistShows.map(show => getArtistSpelling(show, key)),
    ),
    city: '',
  }));
}

function hasSeveralCities(shows: DiaryShow[]): boolean {
  const cityKey = shows.find(show => show.cityKey !== '')?.cityKey;
  return shows.some(show => show.cityKey !== cityKey && show.cityKey !== '');
}

/** One name in two cities is two venues. A show without a city joins its venue unless that is ambiguous. */
export function rankVenues(
  shows: readonly DiaryShow[],
  limit: number,
  order: ShowOrder = compareNewestFirst,
): Ranking {
  const groups: ShowGroups = new Map();
  shows.forEach(show => addToGroup(groups, show.venueKey, show));
  groups.delete('');
  const ambiguousKeys: string[] = [];
  groups.forEach((venueShows, venueKey) => {
    if (venueShows.length > 1 && hasSeveralCities(venueShows)) {
      ambiguousKeys.push(venueKey);
    }
  });
  for (const venueKey of ambiguousKeys) {
    // A normalized name contains no line break.
    groups
      .get(venueKey)
      ?.forEach(show =>
        addToGroup(groups, `${venueKey}\n${show.cityKey}`, show),
      );
    groups.delete(venueKey);
  }
  return rankGroups(groups, limit, order, venueShows => ({
    name: findMostFrequent(venueShows.map(show => show.venueName)),
    city: findMostFrequent(venueShows.map(show => show.city).filter(Boolean)),
  }));
}

/** Ranks editions by their circled sets. */
export function rankFestivals(
  shows: readonly DiaryShow[],
  limit: number,
): Ranking {
  const groups: ShowGroups = new Map();
  shows.forEach(show => {
    if (show.festivalEditionId !== null) {
      addToGroup(groups, show.festivalEditionId, show);
    }
  });
  return rankGroups(groups, limit, compareNewestFirst, ([set]) => ({
    name: set?.festival ? formatFestivalTitle(set.festival) : '',
    city: set?.festival?.city ?? '',
  }));
}
