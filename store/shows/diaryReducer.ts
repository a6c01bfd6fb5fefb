import type { UnknownAction } from '@reduxjs/toolkit';
import { findPartitionIndex } from '../../model/findPartitionIndex';
import { compareNewestFirst, type DiaryShow } from '../../model/show';
import { isSameJson } from '../../model/showChanges';
import { getVisibleShow, type ShowRecord } from '../../model/showRecord';
import {
  EMPTY_DIARY,
  type DiaryUpdate,
  type StoredDiary,
} from '../../services/diaryStorage';
import { diaryUpdated, sessionEnded, signedIn } from '../actions';

export interface DiaryState extends Pick<
  StoredDiary,
  'favorites' | 'position'
> {
  /** What the user sees, newest first. */
  shows: DiaryShow[];
  /** A Map, because copying one is several times faster than spreading an object. */
  showsById: ReadonlyMap<string, DiaryShow>;
  /** Only the records that have mutations. */
  unsyncedRecords: ReadonlyMap<string, ShowRecord>;
}

export function createDiaryState({
  syncedShows,
  unsyncedRecords,
  favorites,
  position,
}: StoredDiary): DiaryState {
  const shows = syncedShows.concat(
    unsyncedRecords.flatMap(record => getVisibleShow(record) ?? []),
  );
  const showsById = new Map<string, DiaryShow>();
  for (const show of shows) {
    showsById.set(show.id, show);
  }
  return {
    shows: shows.sort(compareNewestFirst),
    showsById,
    unsyncedRecords: new Map(
      unsyncedRecords.map(record => [record.base.id, record]),
    ),
    favorites,
    position,
  };
}

export function getRecord(
  diary: DiaryState,
  id: string,
): ShowRecord | undefined {
  const show = diary.showsById.get(id);
  return (
    diary.unsyncedRecords.get(id) ?? (show && { base: show, mutations: [] })
  );
}

type RecordEntry = [id: string, record: ShowRecord | null];

/** A show that looks the same keeps its identity, and so does the list when all do. */
function updateShows(
  state: DiaryState,
  entries: RecordEntry[],
): Pick<DiaryState, 'shows' | 'showsById'> {
  const changedShows = entries
    .map(([id, record]) => ({
      id,
      previous: state.showsById.get(id) ?? null,
      next: record && getVisibleShow(record),
    }))
    .filter(({ previous, next }) => !isSameJson(previous, next));
  if (changedShows.length === 0) {
    return { shows: state.shows, showsById: state.showsById };
  }

  const shows = state.shows.slice();
  const showsById = new Map(state.showsById);
  for (const { id, previous, next } of changedShows) {
    if (previous !== null) {
      shows.splice(shows.indexOf(previous), 1);
      showsById.delete(id);
    }
    if (next !== null) {
      const index = findPartitionIndex(
        shows,
        show => compareNewestFirst(show, next) < 0,
      );
      shows.splice(index, 0, next);
      showsById.set(id, next);
    }
  }
  return { shows, showsById };
}

function applyUpdate(state: DiaryState, update: DiaryUpdate): DiaryState {
  const entries = Object.entries(update.records ?? {});
  const unsyncedRecords = new Map(state.unsyncedRecords);
  for (const [id, record] of entries) {
    if (record !== null && record.mutations.length > 0) {
      unsyncedRecords.set(id, record);
    } else {
      unsyncedRecords.delete(id);
    }
  }
  return {
    ...updateShows(state, entries),
    unsyncedRecords,
    favorites: update.favorites ?? state.favorites,
    position: update.position ?? state.position,
  };
}

const EMPTY_STATE = createDiaryState(EMPTY_DIARY);

/** Not a createSlice reducer, because Immer would deep-freeze every show on the first edit. */
export function diaryReducer(
  state: DiaryState = EMPTY_STATE,
  action: UnknownAction,
): DiaryState {
  if (diaryUpdated.match(action)) {
    return applyUpdate(state, action.payload);
  }
  if (signedIn.match(action)) {
    return createDiaryState(action.payload.diary);
  }
  return sessionEnded.match(action) ? EMPTY_STATE : state;
}
