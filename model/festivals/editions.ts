import type { FestivalEdition } from '../../api/generated';
import { normalizeName } from '../names';
import { findTextIndexes } from './findTextIndexes';

export type EditionPhase = 'current' | 'upcoming' | 'past';

export interface EditionGroup<Edition> {
  phase: EditionPhase;
  editions: Edition[];
}

export function getEditionPhase(
  edition: Pick<FestivalEdition, 'startsAt' | 'endsAt'>,
  nowMs: number,
): EditionPhase {
  if (nowMs < Date.parse(edition.startsAt)) {
    return 'upcoming';
  }
  return nowMs < Date.parse(edition.endsAt) ? 'current' : 'past';
}

/** What is on now, then the soonest, then the most recent. Empty groups are left out. */
export function groupEditions<Edition extends FestivalEdition>(
  editions: Edition[],
  nowMs: number,
): EditionGroup<Edition>[] {
  const ascending = [...editions].sort(
    (left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt),
  );
  return (['current', 'upcoming', 'past'] as const)
    .map(phase => {
      const members = ascending.filter(
        edition => getEditionPhase(edition, nowMs) === phase,
      );
      return {
        phase,
        editions: phase === 'past' ? members.reverse() : members,
      };
    })
    .filter(group => group.editions.length > 0);
}

/** Matches name, year and city, and forgives a typo. */
export function searchEditions<Edition extends FestivalEdition>(
  editions: Edition[],
  query: string,
): Edition[] {
  const texts = editions.map(({ name, year, city }) =>
    normalizeName(`${name} ${year} ${city}`),
  );
  const indexes = findTextIndexes(texts, query);
  return editions.filter((_edition, index) => indexes.has(index));
}
