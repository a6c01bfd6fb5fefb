import { useEffect, useState } from 'react';
import { getRemotePhoto, type PhotoSize } from '../services/photoFiles';
import { selectToken } from './account';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectIsOnline } from './network';
import type { AppThunk } from './types';

export interface PhotoSource {
  photoKey: string | null;
  localPhotoName?: string | null;
}

export type PhotoState =
  | { status: 'ready'; uri: string }
  | { status: 'none' | 'loading' | 'failed'; uri: null };

interface LoadedPhoto extends PhotoSource {
  uri: string | null;
}

/** Resolves null when the photo is neither on the phone nor downloadable. */
export function loadPhotoUri(
  { photoKey, localPhotoName }: PhotoSource,
  size: PhotoSize,
): AppThunk<Promise<string | null>> {
  return async (_, getState, { platform: { files }, config }) => {
    const token = selectToken(getState());
    try {
      const storedUri =
        localPhotoName && (await files.getStoredFileUri(localPhotoName));
      if (storedUri) {
        return storedUri;
      }
      return photoKey && token
        ? await files.getCachedFileUri(
            getRemotePhoto(config.apiUrl, token, photoKey, size),
          )
        : null;
    } catch {
      return null;
    }
  };
}

/** A photo gains its key and then loses its local name, and must not flicker at either step. */
function isSamePhoto(left: PhotoSource, right: PhotoSource): boolean {
  return Boolean(
    (left.photoKey && left.photoKey === right.photoKey) ||
    (left.localPhotoName && left.localPhotoName === right.localPhotoName),
  );
}

/** Returns a local URI for a show's photo or an avatar. A failed download is retried on reconnection. */
export function usePhotoUri(source: PhotoSource, size: PhotoSize): PhotoState {
  const { photoKey, localPhotoName } = source;
  const hasPhoto = Boolean(photoKey || localPhotoName);
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(state => hasPhoto && selectIsOnline(state));
  const [loaded, setLoaded] = useState<LoadedPhoto | null>(null);

  useEffect(() => {
    let isCurrent = true;
    if (hasPhoto) {
      dispatch(loadPhotoUri({ photoKey, localPhotoName }, size)).then(uri => {
        if (isCurrent) {
          setLoaded({ photoKey, localPhotoName, uri });
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, hasPhoto, photoKey, localPhotoName, size, isOnline]);

  if (!hasPhoto) {
    return { status: 'none', uri: null };
  }
  // A recycled list cell still holds the previous item's photo.
  if (loaded === null || !isSamePhoto(loaded, source)) {
    return { status: 'loading', uri: null };
  }
  return loaded.uri === null
    ? { status: 'failed', uri: null }
    : { status: 'ready', uri: loaded.uri };
}
