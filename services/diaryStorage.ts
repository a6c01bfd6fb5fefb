import { EMPTY_FAVORITES, type FavoritesRecord } from '../model/favorites';
import type { DiaryShow } from '../model/show';
import type { ShowRecord } from '../model/showRecord';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { getAccountPrefix, getKeysWithPrefix } from './accountStorage';
import { parseStoredJson } from './storedJson';

export interface PullPosition {
  cursor: string | null;
  /** True once a pull has reached the last page. */
  hasCompletedPull: boolean;
}

export interface StoredDiary {
  syncedShows: DiaryShow[];
  unsyncedRecords: ShowRecord[];
  favorites: FavoritesRecord;
  position: PullPosition;
}

/** A change that is written as a whole or not at all. */
export interface DiaryUpdate {
  /** By show id; null removes the record. */
  records?: Record<string, ShowRecord | null>;
  favorites?: FavoritesRecord;
  position?: PullPosition;
}

export const EMPTY_DIARY: StoredDiary = {
  syncedShows: [],
  unsyncedRecords: [],
  favorites: EMPTY_FAVORITES,
  position: { cursor: null, hasCompletedPull: false },
};

// Storage cannot write and remove in one step, so a removal first writes this value.
const REMOVED = 'null';

function getDiaryPrefix(userId: string): string {
  return `${getAccountPrefix(userId)}diary/`;
}

function isShow(value: Partial<DiaryShow> | undefined): boolean {
  return (
    typeof value?.id === 'string' &&
    typeof value.dateKey === 'number' &&
    typeof value.artistKey === 'string'
  );
}

/** A synced show is stored without its record, which start-up would otherwise parse for every show. */
function serializeRecord(record: ShowRecord | null): string {
  return JSON.stringify(record?.mutations.length === 0 ? record.base : record);
}

/**
 * Keeps a copy of values that cannot be parsed, and restarts the pull so that
 * the server's versions replace them.
 */
async function quarantineValues(
  storage: KeyValueStorage,
  userId: string,
  corruptValues: [key: string, text: string][],
): Promise<void> {
  const prefix = getDiaryPrefix(userId);
  const entries: Record<string, string> = {};
  for (const [key, text] of corruptValues) {
    const name = key.slice(prefix.length);
    entries[`${getAccountPrefix(userId)}quarantine/${name}`] = text;
    entries[key] = REMOVED;
  }
  entries[`${prefix}position`] = JSON.stringify(EMPTY_DIARY.position);
  await storage.setMany(entries);
}

/** Rejects when storage cannot be read. */
export async function loadDiary(
  storage: KeyValueStorage,
  userId: string,
): Promise<StoredDiary> {
  const prefix = getDiaryPrefix(userId);
  const favoritesKey = `${prefix}favorites`;
  const positionKey = `${prefix}position`;
  const keys = await getKeysWithPrefix(storage, prefix);
  const texts = await storage.getMany(keys);

  const diary: StoredDiary = {
    ...EMPTY_DIARY,
    syncedShows: [],
    unsyncedRecords: [],
  };
  const corruptValues: [string, string][] = [];
  for (const key of keys) {
    const text = texts[key] ?? REMOVED;
    if (text === REMOVED) {
      continue;
    }
    const value = parseStoredJson<
      DiaryShow & ShowRecord & FavoritesRecord & PullPosition
    >(text);
    if (value && isShow(value)) {
      diary.syncedShows.push(value);
    } else if (value && isShow(value.base) && Array.isArray(value.mutations)) {
      diary.unsyncedRecords.push(value);
    } else if (key === favoritesKey && value?.mutation !== undefined) {
      diary.favorites = value;
    } else if (key === positionKey && value?.cursor !== undefined) {
      diary.position = value;
    } else {
      corruptValues.push([key, text]);
    }
  }

  if (corruptValues.length > 0) {
    await quarantineValues(storage, userId, corruptValues);
    diary.position = EMPTY_DIARY.position;
  }
  return diary;
}

/** Resets the cursor first, so that an interrupted removal is repaired by the next pull. */
export async function removeAccountData(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  await writeDiaryUpdate(storage, userId, { position: EMPTY_DIARY.position });
  await storage.removeMany(
    await getKeysWithPrefix(storage, getAccountPrefix(userId)),
  );
}

export async function writeDiaryUpdate(
  storage: KeyValueStorage,
  userId: string,
  { records = {}, favorites, position }: DiaryUpdate,
): Promise<void> {
  const prefix = getDiaryPrefix(userId);
  const entries: Record<string, string> = {};
  for (const [id, record] of Object.entries(records)) {
    entries[`${prefix}show/${id}`] = serializeRecord(record);
  }
  if (favorites) {
    entries[`${prefix}favorites`] = JSON.stringify(favorites);
  }
  if (position) {
    entries[`${prefix}position`] = JSON.stringify(position);
  }
  await storage.setMany(entries);

  const removedKeys = Object.keys(entries).filter(
    key => entries[key] === REMOVED,
  );
  if (removedKeys.length > 0) {
    // The update is already durable, and loadDiary skips a key that stays behind.
    await storage.removeMany(removedKeys).catch(() => undefined);
  }
}
