import { useCallback, useEffect, useState } from 'react';
import type { Story } from '../../model/share/story';
import { useAppDispatch } from '../../store/hooks';
import { loadPhotoUri } from '../../store/usePhotoUri';
import type { StoryPhotos } from './storyProps';

/** A pending photo is downloading until it has a `uri`, and decoding after that. */
interface PhotoProgress {
  status: 'pending' | 'loaded' | 'failed';
  uri?: string;
}

interface StoryPhotosResult {
  photos: StoryPhotos;
  isSettled: boolean;
  failedPhotoCount: number;
}

export const PHOTO_TIMEOUT_MS = 15_000;

/** Loads a story's photos. One that fails or exceeds PHOTO_TIMEOUT_MS is left out. */
export function useStoryPhotos(story: Story): StoryPhotosResult {
  const dispatch = useAppDispatch();
  const [showsWithPhoto] = useState(() =>
    story.shows.filter(show => show.photoKey || show.localPhotoName),
  );
  const [progressById, setProgressById] = useState(
    () =>
      new Map<string, PhotoProgress>(
        showsWithPhoto.map(show => [show.id, { status: 'pending' }]),
      ),
  );
  const size = story.kind === 'show' ? 'full' : 'thumbnail';

  const updatePendingPhoto = useCallback(
    (showId: string, changes: Partial<PhotoProgress>) => {
      setProgressById(current => {
        const progress = current.get(showId);
        return progress?.status === 'pending'
          ? new Map(current).set(showId, { ...progress, ...changes })
          : current;
      });
    },
    [],
  );

  useEffect(() => {
    showsWithPhoto.forEach(async show => {
      const uri = await dispatch(loadPhotoUri(show, size));
      updatePendingPhoto(
        show.id,
        uri === null ? { status: 'failed' } : { uri },
      );
    });
    const timer = setTimeout(
      () =>
        showsWithPhoto.forEach(show =>
          updatePendingPhoto(show.id, { status: 'failed' }),
        ),
      PHOTO_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, showsWithPhoto, size, updatePendingPhoto]);

  const statuses = Array.from(
    progressById.values(),
    progress => progress.status,
  );
  return {
    photos: {
      getUri(showId) {
        const progress = progressById.get(showId);
        return progress?.status === 'failed' ? undefined : progress?.uri;
      },
      reportLoad: showId => updatePendingPhoto(showId, { status: 'loaded' }),
      reportError: showId => updatePendingPhoto(showId, { status: 'failed' }),
    },
    isSettled: !statuses.includes('pending'),
    failedPhotoCount: statuses.filter(status => status === 'failed').length,
  };
}
