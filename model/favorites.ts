import type { MutationStamp } from './showRecord';

export const FAVORITE_SLOT_COUNT = 4;

/** One entry per slot; null is an empty slot. */
export type FavoriteIds = (string | null)[];

export interface FavoritesMutation extends MutationStamp {
  showIds: FavoriteIds;
  baseUpdatedAt?: string;
}

export interface FavoritesRecord {
  /** The server's latest version, or null before it has one. */
  base: { showIds: FavoriteIds; updatedAt: string } | null;
  mutation: FavoritesMutation | null;
}

export const EMPTY_FAVORITES: FavoritesRecord = { base: null, mutation: null };

export function getFavoriteIds({
  base,
  mutation,
}: FavoritesRecord): FavoriteIds {
  const showIds = (mutation ?? base)?.showIds ?? [];
  return Array.from(
    { length: FAVORITE_SLOT_COUNT },
    (_, slotIndex) => showIds[slotIndex] ?? null,
  );
}

/** A show that is listed twice keeps its first slot. */
export function editFavorites(
  record: FavoritesRecord,
  showIds: FavoriteIds,
  stamp: MutationStamp,
): FavoritesRecord {
  if (showIds.length !== FAVORITE_SLOT_COUNT) {
    throw new RangeError(
      `showIds must have ${FAVORITE_SLOT_COUNT} entries, received ${showIds.length}`,
    );
  }
  const distinctIds = showIds.map((id, slotIndex) =>
    showIds.indexOf(id) === slotIndex ? id : null,
  );
  return {
    base: record.base,
    mutation: {
      ...stamp,
      showIds: distinctIds,
      baseUpdatedAt: record.base?.updatedAt,
    },
  };
}
