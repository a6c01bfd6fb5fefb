import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  createDuplicateIndex,
  findIndexedDuplicate,
  type DuplicateCandidate,
} from '../../model/duplicates';
import { getFavoriteIds, type FavoriteIds } from '../../model/favorites';
import { normalizeName } from '../../model/names';
import type { DiaryShow, ShowKind } from '../../model/show';
import {
  discardRefusedMutations,
  getSyncProblem,
  getUpdates,
  type SyncProblem,
} from '../../model/showRecord';
import type { RootState } from '../types';

export type ShowSyncStatus = 'synced' | 'pending' | 'uploading' | 'attention';
export type InitialSyncStatus = 'loading' | 'failed' | 'done';

/** Newest first. A show keeps its identity until it changes. */
export function selectShows(state: RootState): DiaryShow[] {
  return state.diary.shows;
}

export function selectShowById(
  state: RootState,
  id: string,
): DiaryShow | undefined {
  return state.diary.showsById.get(id);
}

const getDuplicateIndex = lruMemoize(createDuplicateIndex);

export function selectDuplicate(
  state: RootState,
  event: DuplicateCandidate,
  excludedId?: string,
): DiaryShow | undefined {
  return findIndexedDuplicate(
    getDuplicateIndex(selectShows(state)),
    event,
    excludedId,
  );
}

const getArtistKeys = lruMemoize(
  (shows: DiaryShow[]) =>
    new Set(
      shows.flatMap(show => [show.artistKey, ...show.supportingArtistKeys]),
    ),
);

export function selectDefaultKind(
  state: RootState,
  artistName: string,
): ShowKind {
  const artistKeys = getArtistKeys(selectShows(state));
  return artistKeys.has(normalizeName(artistName)) ? 'repeat' : 'first';
}

export function selectSyncProblem(
  state: RootState,
  id: string,
): SyncProblem | null {
  const record = state.diary.unsyncedRecords.get(id);
  return record ? getSyncProblem(record) : null;
}

/** True when the server has no version of the show, so that discarding its refused work removes it. */
export function selectIsOnlyOnPhone(state: RootState, id: string): boolean {
  const record = state.diary.unsyncedRecords.get(id);
  return record !== undefined && discardRefusedMutations(record) === null;
}

/** 'uploading' means that a photo is waiting, also while the phone is offline. */
export function selectShowSyncStatus(
  state: RootState,
  id: string,
): ShowSyncStatus {
  const record = state.diary.unsyncedRecords.get(id);
  if (record === undefined) {
    return 'synced';
  }
  if (getSyncProblem(record) !== null) {
    return 'attention';
  }
  return getUpdates(record).some(update => update.changes.localPhotoName)
    ? 'uploading'
    : 'pending';
}

/** Counts shows with unsynced work, and the favorites as one. */
export function selectUnsyncedCount({ diary }: RootState): number {
  return diary.unsyncedRecords.size + (diary.favorites.mutation ? 1 : 0);
}

export function selectInitialSyncStatus(state: RootState): InitialSyncStatus {
  if (state.diary.position.hasCompletedPull) {
    return 'done';
  }
  // Stays 'failed' during the automatic retries, so that the screen does not flicker.
  return state.sync.failureCount > 0 ? 'failed' : 'loading';
}

/** Always four entries. The slot of a deleted show is null. */
export const selectFavoriteIds: (state: RootState) => FavoriteIds =
  createSelector(
    [
      (state: RootState) => state.diary.favorites,
      (state: RootState) => state.diary.showsById,
    ],
    (favorites, showsById) =>
      getFavoriteIds(favorites).map(id =>
        id !== null && showsById.has(id) ? id : null,
      ),
    {
      memoize: lruMemoize,
      memoizeOptions: { resultEqualityCheck: shallowEqual },
    },
  );
