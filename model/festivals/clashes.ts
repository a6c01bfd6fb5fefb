import type { FestivalSet } from '../../api/generated';
import { getSetInterval } from './festivalClock';

/** Maps a set's id to the artists whose sets overlap it. Acts on one stage share a bill and never clash. */
export function findClashes(sets: FestivalSet[]): Map<string, string[]> {
  const timedSets = sets.flatMap(set => {
    const interval = getSetInterval(set);
    return interval ? { set, ...interval } : [];
  });
  const clashes = new Map<string, string[]>();
  for (const { set, startMs, endMs } of timedSets) {
    const artistNames = timedSets
      .filter(
        other =>
          other.set !== set &&
          other.startMs < endMs &&
          startMs < other.endMs &&
          (set.stage === null || other.set.stage !== set.stage),
      )
      .map(other => other.set.artistName);
    if (artistNames.length > 0) {
      clashes.set(set.id, artistNames);
    }
  }
  return clashes;
}
