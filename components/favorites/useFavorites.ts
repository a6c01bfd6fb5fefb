import { STORAGE_ERROR_MESSAGE } from '../../formatters/errors';
import type { FavoriteIds } from '../../model/favorites';
import { useToast } from '../../primitives/Toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFavoriteIds } from '../../store/shows/selectors';
import { setFavorites } from '../../store/shows/thunks';

interface Favorites {
  favoriteIds: FavoriteIds;
  /** Resolves false, after telling the user, when the phone could not store the change. */
  saveFavorites(showIds: FavoriteIds, confirmation?: string): Promise<boolean>;
}

export function useFavorites(): Favorites {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return {
    favoriteIds: useAppSelector(selectFavoriteIds),
    async saveFavorites(showIds, confirmation) {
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
    },
  };
}
