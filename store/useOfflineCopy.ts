import { useEffect, useState } from 'react';
import { readCachedValue, writeCachedValue } from '../services/accountCache';
import { requireAccount, writeAsAccount } from './account';
import { useAppDispatch } from './hooks';
import type { AppThunk } from './types';

interface SavedCopy<Value> {
  cacheKey: string;
  value: Value | undefined;
}

export interface OfflineCopyState<Value> {
  value: Value | undefined;
  /** True while the saved copy is being read. */
  isLoading: boolean;
}

/** Reads in the write queue, so that it never sees half of a write. */
export function loadOfflineCopy<Value>(
  cacheKey: string,
): AppThunk<Promise<Value | undefined>> {
  return async (dispatch, getState, { platform }) => {
    const account = requireAccount(getState());
    return dispatch(
      writeAsAccount(account, () =>
        readCachedValue<Value>(platform.storage, account.userId, cacheKey),
      ),
    );
  };
}

/** Stores a JSON value for the signed-in account until it signs out. undefined removes it. */
export function saveOfflineCopy(cacheKey: string, value: unknown): AppThunk {
  return async (dispatch, getState, { platform }) => {
    const account = requireAccount(getState());
    await dispatch(
      writeAsAccount(account, () =>
        writeCachedValue(platform.storage, account.userId, cacheKey, value),
      ),
    );
  };
}

/**
 * Returns freshData and saves it, or the saved copy while freshData is
 * undefined. freshData must keep its identity between renders and belong to
 * cacheKey: pass a query's currentData, not its data.
 */
export function useOfflineCopyState<Value>(
  cacheKey: string,
  freshData: Value | undefined,
): OfflineCopyState<Value> {
  const dispatch = useAppDispatch();
  const [saved, setSaved] = useState<SavedCopy<Value> | null>(null);

  // The copy is a convenience, so a storage failure only means that there is none.
  useEffect(() => {
    let isCurrent = true;
    if (freshData === undefined) {
      dispatch(loadOfflineCopy<Value>(cacheKey))
        .catch(() => undefined)
        .then(value => isCurrent && setSaved({ cacheKey, value }));
    } else {
      dispatch(saveOfflineCopy(cacheKey, freshData)).catch(() => undefined);
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, cacheKey, freshData]);

  if (freshData !== undefined) {
    return { value: freshData, isLoading: false };
  }
  return saved?.cacheKey === cacheKey
    ? { value: saved.value, isLoading: false }
    : { value: undefined, isLoading: true };
}

export function useOfflineCopy<Value>(
  cacheKey: string,
  freshData: Value | undefined,
): Value | undefined {
  return useOfflineCopyState(cacheKey, freshData).value;
}
