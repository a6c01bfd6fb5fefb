import type {
  FeedItem,
  Notification,
  TopMate,
  UserSummary,
} from '../../api/generated';
import {
  readCachedValue,
  removeCachedValues,
  writeCachedValue,
} from '../../services/accountCache';
import { requireAccount, writeAsAccount } from '../account';
import type { AppThunk } from '../types';

/** The item type of each list that the phone saves as `{ items }`, by cache key. */
export interface SavedListItems {
  feed: FeedItem;
  notifications: Notification;
  taggableFriends: UserSummary;
  topMates: TopMate;
}

export type SavedListKey = keyof SavedListItems;

/** The prefix of the cache keys that hold who saw which set, one key for each edition. */
export const FESTIVAL_FRIENDS_PREFIX = 'festivalFriends/';

export function removeSavedItems<Key extends SavedListKey>(
  cacheKey: Key,
  isRemoved: (item: SavedListItems[Key]) => boolean,
): AppThunk {
  return async (dispatch, getState, { platform: { storage } }) => {
    const account = requireAccount(getState());
    await dispatch(
      writeAsAccount(account, async () => {
        const list = await readCachedValue<{ items: SavedListItems[Key][] }>(
          storage,
          account.userId,
          cacheKey,
        );
        if (list) {
          const items = list.items.filter(item => !isRemoved(item));
          await writeCachedValue(storage, account.userId, cacheKey, { items });
        }
      }),
    );
  };
}

/** Opening a schedule saves its friends again. */
export function removeSavedFestivalFriends(): AppThunk {
  return async (dispatch, getState, { platform: { storage } }) => {
    const account = requireAccount(getState());
    await dispatch(
      writeAsAccount(account, () =>
        removeCachedValues(storage, account.userId, FESTIVAL_FRIENDS_PREFIX),
      ),
    );
  };
}
