import { STORAGE_ERROR_MESSAGE } from '../../formatters/errors';
import type { FavoriteIds } from '../../model/favorites';
import { clearSlot } from '../../model/favoriteSlots';
import { useToast } from '../../primitives/Toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFavoriteIds } from '../../store/shows/selectors';
import { setFavorites } from '../../store/shows/thunks';

interface Favorites {
  favoriteIds: FavoriteIds;
  /** Resolves false, after telling the user, when the phone could not store the change. */
  saveFavorites(showIds: FavoriteIds, confirmation?: string): Promise<boolean>;
  unpinShow(showId: string): void;
}

export function useFavorites(): Favorites {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const favoriteIds = useAppSelector(selectFavoriteIds);

  async function saveFavorites(
    showIds: FavoriteIds,
    confirmation?: string,
  ): Promise<boolean> {
    try {
      await dispatch(setFavorites(showIds));
    } catch {
      showToast(STORAGE_ERROR_MESSAGE);
      return false;
    }
    if (confirmation !== undefined) {
      showToast(confirmation);
    }
    return true;
  }

  function unpinShow(showId: string): void {
    saveFavorites(
      clearSlot(favoriteIds, showId),
      'Removed from your favorite four.',
    );
  }

  return { favoriteIds, saveFavorites, unpinShow };
}
