import { normalizeName } from '../shows/names.ts';
import { getSetKey } from './schedule/buildSchedule.ts';
import type { ScheduledSet } from './schedule/types.ts';

type MatchableSet = Pick<
  ScheduledSet,
  'artistName' | 'stage' | 'date' | 'startsAt'
>;

/**
 * Pairs the sets of a corrected schedule with the stored ones: unchanged sets
 * first, and then the remaining sets of each artist by nearest time.
 */
export function matchSets<
  Stored extends MatchableSet,
  Incoming extends MatchableSet,
>(storedSets: Stored[], incomingSets: Incoming[]): Map<Incoming, Stored> {
  const matches = new Map<Incoming, Stored>();
  const unmatched = new Set(storedSets);
  const addMatch = (incoming: Incoming, stored: Stored | undefined): void => {
    if (stored && !matches.has(incoming) && unmatched.delete(stored)) {
      matches.set(incoming, stored);
    }
  };

  const storedByKey = new Map(storedSets.map(set => [getSetKey(set), set]));
  for (const incoming of incomingSets) {
    addMatch(incoming, storedByKey.get(getSetKey(incoming)));
  }

  const storedByArtist = Map.groupBy(unmatched, set =>
    normalizeName(set.artistName),
  );
  const candidates = incomingSets
    .filter(incoming => !matches.has(incoming))
    .flatMap(incoming =>
      (storedByArtist.get(normalizeName(incoming.artistName)) ?? []).map(
        stored => ({
          incoming,
          stored,
          distance: getDistance(incoming, stored),
        }),
      ),
    )
    .sort((left, right) => left.distance - right.distance);
  for (const { incoming, stored } of candidates) {
    addMatch(incoming, stored);
  }
  return matches;
}

/** Milliseconds apart, by day when either has no time. The same stage breaks a tie. */
function getDistance(left: MatchableSet, right: MatchableSet): number {
  const timeDistance =
    left.startsAt && right.startsAt
      ? left.startsAt.getTime() - right.startsAt.getTime()
      : Date.parse(left.date) - Date.parse(right.date);
  return Math.abs(timeDistance) + (left.stage === right.stage ? 0 : 1);
}
