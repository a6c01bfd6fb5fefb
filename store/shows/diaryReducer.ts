import type { UnknownAction } from '@reduxjs/toolkit';
import { compareNewestFirst, type DiaryShow } from '../../model/show';
import { isSameJson } from '../../model/showChanges';
import { getVisibleShow, type ShowRecord } from '../../model/showRecord';
import {
  EMPTY_DIARY,
  type DiaryUpdate,
  type StoredDiary,
} from '../../services/diaryStorage';
import { diaryUpdated, sessionEnded, signedIn } from '../actions';

export interface DiaryState extends Omit<StoredDiary, 'records'> {
  /** What the user sees, newest first. */
  shows: DiaryShow[];
  /** A Map, because copying one is several times faster than spreading an object. */
  showsById: ReadonlyMap<string, DiaryShow>;
  /** Only the records that have mutations. */
  unsyncedRecords: ReadonlyMap<string, ShowRecord>;
}

export function createDiaryState({
  records,
  favorites,
  position,
}: StoredDiary): DiaryState {
  const showsById = new Map<string, DiaryShow>();
  const unsyncedRecords = new Map<string, ShowRecord>();
  for (const record of records) {
    const show = getVisibleShow(record);
    if (show !== null) {
      showsById.set(show.id, show);
    }
    if (record.mutations.length > 0) {
      unsyncedRecords.set(record.base.id, record);
    }
  }
  const shows = Array.from(showsById.values()).sort(compareNewestFirst);
  return { shows, showsById, unsyncedRecords, favorites, position };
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

function findInsertionIndex(shows: DiaryShow[], show: DiaryShow): number {
  let lowIndex = 0;
  let highIndex = shows.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareNewestFirst(shows[middleIndex] as DiaryShow, show) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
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
      shows.splice(findInsertionIndex(shows, next), 0, next);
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
