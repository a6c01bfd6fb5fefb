import { getRemotePhoto, type PhotoSize } from '../../services/photoFiles';
import type { Account } from '../account';
import { getRecord } from '../shows/diaryReducer';
import { updateDiary } from '../shows/updateDiary';
import type { AppThunk } from '../types';

const PHOTO_SIZES: PhotoSize[] = ['thumbnail', 'full'];

/**
 * Deletes the stored file of each attached photo once the cache has the
 * server's copies, so that the photo stays visible offline throughout.
 */
export function releasePhotos(account: Account): AppThunk {
  return async (dispatch, getState, { platform, config }) => {
    const { shows, unsyncedRecords } = getState().diary;
    for (const { id, photoKey, localPhotoName } of shows.filter(
      show => show.localPhotoName !== null,
    )) {
      if (photoKey === null || unsyncedRecords.has(id)) {
        continue;
      }
      const downloads = await Promise.allSettled(
        PHOTO_SIZES.map(size =>
          platform.files.getCachedFileUri(
            getRemotePhoto(config.apiUrl, account.token, photoKey, size),
          ),
        ),
      );
      if (downloads.some(download => download.status === 'rejected')) {
        return;
      }
      await dispatch(
        updateDiary(account, diary => {
          const record = getRecord(diary, id);
          if (record?.base.localPhotoName !== localPhotoName) {
            return null;
          }
          return {
            records: {
              [id]: {
                ...record,
                base: { ...record.base, localPhotoName: null },
              },
            },
          };
        }),
      );
    }
  };
}
